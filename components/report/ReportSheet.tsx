import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Sheet } from "@/components/common/Sheet";
import { TextField } from "@/components/common/TextField";
import { useThemedStyles } from "@/context/ThemeContext";
import { useReportForm } from "@/hooks/useReportForm";
import { MAX_EXPECTED_TEXT_LENGTH, MAX_NOTE_LENGTH } from "@/stores/reportFiles";
import { defineStyles, spacing } from "@/theme";

import { ReportImage } from "./ReportImage";

interface ReportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Reports the scan that the scan store holds, whether it was read, empty or failed. */
export function ReportSheet({ isOpen, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const form = useReportForm(onClose);

  return (
    <Sheet isOpen={isOpen} title={t("report.title")} onClose={onClose}>
      <View style={styles.summary}>
        <ReportImage />
        <AppText color="secondaryText" style={styles.description}>
          {form.hasImage ? t("report.description") : t("report.descriptionWithoutImage")}
        </AppText>
      </View>
      <TextField
        label={t("report.note")}
        value={form.note}
        onChangeText={form.setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <TextField
        label={t("report.expectedText")}
        value={form.expectedText}
        onChangeText={form.setExpectedText}
        maxLength={MAX_EXPECTED_TEXT_LENGTH}
        // The text becomes a training label, so it must keep the page's own spelling and case.
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <ButtonRow>
        <Button variant="outlined" label={t("common.cancel")} onPress={onClose} />
        <Button
          icon="share-outline"
          label={t("report.send")}
          isBusy={form.send.isPending}
          onPress={form.send.run}
        />
      </ButtonRow>
    </Sheet>
  );
}

const createStyles = defineStyles(({ isLargeText }) => ({
  summary: { flexDirection: isLargeText ? "column" : "row", alignItems: "center", gap: spacing.md },
  description: { flexShrink: 1 },
}));
