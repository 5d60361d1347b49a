import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { Icon } from "@/components/common/Icon";
import { useTheme } from "@/context/ThemeContext";
import type { RecognitionStage } from "@/recognition/types";
import type { ScanStatus } from "@/stores/scanState";
import { sizes, spacing } from "@/theme";

const STAGES: readonly RecognitionStage[] = ["correcting", "recognising", "converting"];
const MARKER_SIZE = 26;

type StageProgress = "Done" | "Active" | "Pending";

function getStageProgress(stageIndex: number, status: ScanStatus): StageProgress {
  if (status === "converted") return "Done";
  // Decoding the photo, in status "captured", counts as part of the first stage.
  const activeIndex = Math.max(
    0,
    STAGES.findIndex((stage) => stage === status),
  );
  if (stageIndex === activeIndex) return "Active";
  return stageIndex < activeIndex ? "Done" : "Pending";
}

export function StageList({ status }: { status: ScanStatus }): ReactElement {
  return (
    <Card role="list" style={styles.list}>
      {STAGES.map((stage, index) => (
        <Fragment key={stage}>
          {index > 0 && <Divider />}
          <StageRow stage={stage} progress={getStageProgress(index, status)} />
        </Fragment>
      ))}
    </Card>
  );
}

interface StageRowProps {
  stage: RecognitionStage;
  progress: StageProgress;
}

function StageRow({ stage, progress }: StageRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`processing.${stage}`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(`processing.stage${progress}`, { stage: name })}
      style={styles.row}
    >
      <View aria-hidden style={styles.marker}>
        {progress === "Done" && <Icon name="checkmark-circle" size={MARKER_SIZE} color="success" />}
        {progress === "Active" && <ActivityIndicator color={colors.brandText} />}
        {progress === "Pending" && (
          <Icon name="ellipse-outline" size={MARKER_SIZE} color="controlBorder" />
        )}
      </View>
      <AppText
        variant="label"
        color={progress === "Pending" ? "secondaryText" : "text"}
        style={styles.name}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  marker: { width: MARKER_SIZE, alignItems: "center" },
  name: { flexShrink: 1 },
});
