import { useEffect, useEffectEvent } from "react";

import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useServices } from "@/context/ServicesContext";
import {
  inspectPreviewFrame,
  type FrameInspection,
} from "@/recognition/capture/inspectPreviewFrame";
import type { FrameSource } from "@/services/types";

/** The pause between preview frames, which leaves the JavaScript thread free for touches. */
const FRAME_INTERVAL_MS = 200;

/** Looks for the page in one preview frame after another, while `frameSource` is not null. */
export function usePreviewFrames(
  frameSource: FrameSource | null,
  onFrame: (inspection: FrameInspection) => void,
): void {
  const services = useServices();
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function inspectNextFrame(source: FrameSource): Promise<void> {
      const inspection = await source
        .capturePreviewFrame()
        .then((jpeg) => inspectPreviewFrame(services, jpeg, isScreenReaderEnabled))
        // A capture can fail while the camera starts or refocuses. The next one is the retry.
        .catch(() => ({ page: null, framingHint: null }));
      if (!isStopped) {
        handleFrame(inspection);
        timer = setTimeout(() => void inspectNextFrame(source), FRAME_INTERVAL_MS);
      }
    }

    if (frameSource) {
      void inspectNextFrame(frameSource);
    }
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [frameSource, isScreenReaderEnabled, services]);
}
