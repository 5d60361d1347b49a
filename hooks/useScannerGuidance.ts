import { useTranslation } from "react-i18next";

import type { Detection } from "./useAutoCapture";
import type { PhotoInput } from "./usePhotoInput";
import { useThrottledAnnouncement } from "./useThrottledAnnouncement";

export type ScannerStatus = "searching" | "steadying" | "capturing";

interface ScannerGuidance {
  status: ScannerStatus;
  /** What to do if the search is not succeeding. */
  searchTip: string | null;
}

/** Chooses the status line and the tip, and announces whichever of the two is more specific. */
export function useScannerGuidance(
  detection: Detection,
  photoInput: PhotoInput,
  isCameraReady: boolean,
): ScannerGuidance {
  const { t } = useTranslation();

  function getStatus(): ScannerStatus {
    if (photoInput.pendingOperation === "capture") {
      return "capturing";
    }
    return detection.page ? "steadying" : "searching";
  }

  function getSearchTip(): string | null {
    if (detection.framingHint) {
      return t(`framing.${detection.framingHint}`);
    }
    if (detection.hasSearchTimedOut) {
      return t("scanner.shutterTip");
    }
    return photoInput.isAwaitingNextPage ? t("scanner.rescanTip") : null;
  }

  const status = getStatus();
  const searchTip = status === "searching" ? getSearchTip() : null;
  useThrottledAnnouncement(isCameraReady ? (searchTip ?? t(`scanner.${status}`)) : null);
  return { status, searchTip };
}
