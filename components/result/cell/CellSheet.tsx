import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findSymbol } from "@/braille/positions";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Sheet } from "@/components/common/Sheet";
import { useScanStore } from "@/context/ScanStoreContext";
import { useServices } from "@/context/ServicesContext";
import { useThemedStyles } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToast } from "@/hooks/useToast";
import { getCellAt } from "@/recognition/review/corrections";
import { findNextCellToReview } from "@/recognition/review/reviewOrder";
import type { Cell } from "@/storage/types";
import { defineStyles, spacing } from "@/theme";

import { CellReading } from "./CellReading";
import { CellStatusBadge } from "./CellStatusBadge";
import { CellStepper, type CellStepperProps } from "./CellStepper";
import { describeCell } from "./describeCell";
import { DotGrid } from "./DotGrid";

interface CellSheetProps extends CellStepperProps {
  cells: readonly Cell[];
}

/** Shows the selected cell, and corrects its dots. */
export function CellSheet({ cells, lines, selection, playback }: CellSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showError } = useToast();
  const styles = useThemedStyles(createStyles);
  const correctDot = useScanStore((state) => state.correctDot);
  const cell = getCellAt(cells, selection.position);
  const description = describeCell(t, cell, findSymbol(lines, cell));
  const nextToReview = findNextCellToReview(cells, cell);
  const announcement = selection.isActive ? description.summary : null;
  const { stop: stopSpeech } = playback;

  useAnnouncement(announcement);
  // Speech must not talk over the announcement.
  useEffect(() => {
    if (announcement !== null) stopSpeech();
  }, [announcement, stopSpeech]);

  function toggleDot(dotNumber: number): void {
    haptics.play("selectionChanged");
    correctDot(selection.position, dotNumber).catch(() => showError(t("save.storageFull")));
  }

  return (
    <Sheet
      isOpen={selection.isActive}
      title={description.position}
      headerAccessory={description.status && <CellStatusBadge status={description.status} />}
      hasBackdrop={false}
      onClose={selection.clear}
    >
      <View style={styles.editor}>
        <DotGrid dots={cell.dots} onToggle={toggleDot} />
        <View style={styles.details}>
          <CellReading description={description} />
          <CellStepper lines={lines} selection={selection} playback={playback} />
        </View>
      </View>
      <AppText variant="caption" color="secondaryText">
        {t("cell.correctionHint")}
      </AppText>
      {/* The filled button stays mounted at the last cell, and so keeps the screen reader's focus. */}
      <ButtonRow>
        {nextToReview && (
          <Button variant="outlined" label={t("common.done")} onPress={selection.clear} />
        )}
        <Button
          label={nextToReview ? t("cell.nextToCheck") : t("common.done")}
          onPress={nextToReview ? () => selection.select(nextToReview) : selection.clear}
        />
      </ButtonRow>
    </Sheet>
  );
}

const createStyles = defineStyles(({ isLargeText }) => ({
  editor: { flexDirection: isLargeText ? "column" : "row", alignItems: "center", gap: spacing.sm },
  details: {
    alignSelf: "stretch",
    flex: isLargeText ? undefined : 1,
  },
}));
