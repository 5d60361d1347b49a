import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { groupCellsIntoLines } from "@/braille/groupCellsIntoLines";
import { useServices } from "@/context/ServicesContext";
import { needsReview } from "@/recognition/review/reviewOrder";
import type { ScanReading } from "@/storage/types";

/** Announces a summary of `reading` on arrival and after a rotation, but not after a correction. */
export function useScanAnnouncement({ cells, warnings, rotationDegrees }: ScanReading): void {
  const { t } = useTranslation();
  const { accessibility } = useServices();

  const announceSummary = useEffectEvent(() => {
    const reviewCount = cells.filter(needsReview).length;
    const sentences = [
      ...warnings.map((warning) => t(`result.${warning}Title`)),
      t("result.linesRead", { count: groupCellsIntoLines(cells).length }),
      reviewCount > 0
        ? t("result.cellsToCheck", { count: reviewCount })
        : t("result.noCellsToCheck"),
    ];
    accessibility.announce(sentences.join(". "));
  });

  useEffect(() => announceSummary(), [rotationDegrees]);
}
