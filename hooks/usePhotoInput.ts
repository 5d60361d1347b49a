import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import type { FrameSource, Photo } from "@/services/types";

import { useToast } from "./useToast";

type PhotoOperation = "capture" | "import";

export interface PhotoInput {
  pendingOperation: PhotoOperation | null;
  /** True from a capture until `markPageRemoved`, so that one page is not captured repeatedly. */
  isAwaitingNextPage: boolean;
  capturePhoto: (frameSource: FrameSource) => void;
  importPhoto: () => void;
  markPageRemoved: () => void;
}

/** Gets a photo from the camera or the picker, one operation at a time. */
export function usePhotoInput(onPhoto: (photo: Photo) => void): PhotoInput {
  const { t } = useTranslation();
  const { haptics, photos } = useServices();
  const { showError } = useToast();
  const [pendingOperation, setPendingOperation] = useState<PhotoOperation | null>(null);
  const [isAwaitingNextPage, setIsAwaitingNextPage] = useState(false);
  // The shutter and the automatic capture can both fire before the next render.
  const isLocked = useRef(false);

  async function runOperation(
    operation: PhotoOperation,
    getPhoto: () => Promise<Photo | null>,
  ): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setPendingOperation(operation);
    try {
      const photo = await getPhoto();
      if (photo) {
        setIsAwaitingNextPage(true);
        onPhoto(photo);
      }
    } catch {
      showError(t(`scanner.${operation}Failed`));
    }
    isLocked.current = false;
    setPendingOperation(null);
  }

  function capturePhoto(frameSource: FrameSource): void {
    // Set before the capture, so that a failing camera is not retried every second.
    setIsAwaitingNextPage(true);
    void runOperation("capture", async () => {
      const photo = await frameSource.capturePhoto();
      haptics.play("captured");
      return photo;
    });
  }

  return {
    pendingOperation,
    isAwaitingNextPage: isAwaitingNextPage && pendingOperation !== "capture",
    capturePhoto,
    importPhoto: () => void runOperation("import", () => photos.pick()),
    markPageRemoved: () => setIsAwaitingNextPage(false),
  };
}
