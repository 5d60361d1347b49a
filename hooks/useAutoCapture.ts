import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { DetectedPage, FrameInspection } from "@/recognition/capture/inspectPreviewFrame";
import {
  getAbsenceDurationMs,
  isPageSteady,
  updatePageTrack,
  type PageTrack,
} from "@/recognition/capture/pageTrack";
import type { FramingHint } from "@/recognition/types";
import type { FrameSource } from "@/services/types";

import { usePreviewFrames } from "./usePreviewFrames";

const SEARCH_TIMEOUT_MS = 5000;

/** Longer than a single missed frame, or the dark frames of a camera that is starting. */
const PAGE_REMOVAL_DURATION_MS = 700;

interface AutoCaptureOptions {
  /** Null pauses detection. */
  frameSource: FrameSource | null;
  /** Suspends capture, because the page in view has just been scanned. */
  isAwaitingNextPage: boolean;
  onPageRemoved: () => void;
  onPageSteady: () => void;
}

export interface Detection {
  page: DetectedPage | null;
  /** When the page came to rest. Null if there is no page to capture. */
  steadySinceMs: number | null;
  framingHint: FramingHint | null;
  hasSearchTimedOut: boolean;
}

export function useAutoCapture({
  frameSource,
  isAwaitingNextPage,
  onPageRemoved,
  onPageSteady,
}: AutoCaptureOptions): Detection {
  const { haptics } = useServices();
  const [inspection, setInspection] = useState<FrameInspection>({ page: null, framingHint: null });
  const [track, setTrack] = useState<PageTrack | null>(null);

  // Time spent paused does not count as steady.
  if (frameSource === null && track !== null) {
    setTrack(null);
  }

  usePreviewFrames(frameSource, (nextInspection) => {
    const nextTrack = updatePageTrack(track, nextInspection.page, performance.now());
    setInspection(nextInspection);
    setTrack(nextTrack);
    if (isAwaitingNextPage) {
      if (getAbsenceDurationMs(nextTrack) >= PAGE_REMOVAL_DURATION_MS) {
        onPageRemoved();
      }
    } else if (isPageSteady(nextTrack)) {
      onPageSteady();
    } else if (nextInspection.page && !inspection.page) {
      haptics.play("pageFound");
    }
  });

  const page = isAwaitingNextPage ? null : inspection.page;
  return {
    page,
    steadySinceMs: page && track && track.startTimeMs,
    framingHint: inspection.framingHint,
    hasSearchTimedOut: track !== null && getAbsenceDurationMs(track) >= SEARCH_TIMEOUT_MS,
  };
}
