import type { DetectedPage } from "./inspectPreviewFrame";

export const STEADY_DURATION_MS = 1000;

/** The corner movement that is tolerated, as a fraction of the frame's diagonal. */
const MAX_DRIFT_RATIO = 0.03;

/** A run of preview frames that all show the page in one position, or all show no page. */
export interface PageTrack {
  /** The page in the first frame of the run. */
  anchor: DetectedPage | null;
  startTimeMs: number;
  durationMs: number;
}

function isSamePosition(anchor: DetectedPage | null, page: DetectedPage | null): boolean {
  if (anchor === null || page === null) {
    return anchor === page;
  }
  const maxDrift = MAX_DRIFT_RATIO * Math.hypot(page.frameSize.width, page.frameSize.height);
  return page.corners.every(([x, y], index) => {
    const [anchorX, anchorY] = anchor.corners[index];
    return Math.hypot(x - anchorX, y - anchorY) <= maxDrift;
  });
}

/** Extends `track` by a frame taken at `timeMs`, or starts a new track if the page has moved. */
export function updatePageTrack(
  track: PageTrack | null,
  page: DetectedPage | null,
  timeMs: number,
): PageTrack {
  return track && isSamePosition(track.anchor, page)
    ? { ...track, durationMs: timeMs - track.startTimeMs }
    : { anchor: page, startTimeMs: timeMs, durationMs: 0 };
}

export function isPageSteady(track: PageTrack): boolean {
  return track.anchor !== null && track.durationMs >= STEADY_DURATION_MS;
}

export function getAbsenceDurationMs(track: PageTrack): number {
  return track.anchor === null ? track.durationMs : 0;
}
