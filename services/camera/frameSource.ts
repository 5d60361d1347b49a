import type { CameraCapturedPicture, CameraView } from "expo-camera";

import { discardTemporaryFile } from "@/services/files/temporaryFiles";
import { JPEG_QUALITY, PREVIEW_FRAME_LONG_SIDE_PX } from "@/services/photos/imageLimits";
import { reducePhoto } from "@/services/photos/reducePhoto";
import type { FrameSource, Photo } from "@/services/types";
import { createTaskQueue } from "@/storage/taskQueue";

import { getPreviewRotation } from "./previewRotation";

export const CAPTURE_TIMEOUT_MS = 10_000;

const PREVIEW_FRAME_QUALITY = 0.5;

type Camera = Pick<CameraView, "takePictureAsync">;

/** expo-camera has no frame stream, so a preview frame is a picture that is reduced and deleted. */
export function createFrameSource(getCamera: () => Camera | null): FrameSource {
  // Overlapping captures throw on iOS.
  const enqueueTask = createTaskQueue();
  return {
    capturePhoto: () => enqueueTask(() => capturePhoto(getCamera(), JPEG_QUALITY)),
    capturePreviewFrame: async () => {
      const photo = await enqueueTask(() => capturePhoto(getCamera(), PREVIEW_FRAME_QUALITY));
      try {
        return await reducePhoto(photo, PREVIEW_FRAME_LONG_SIDE_PX);
      } finally {
        discardTemporaryFile(photo.uri);
      }
    },
  };
}

async function capturePhoto(camera: Camera | null, quality: number): Promise<Photo> {
  if (!camera) {
    throw new Error("Camera preview is not mounted");
  }
  // `skipProcessing` spares Android a decode, a rotation and an encode of the full-size picture.
  const { uri, width, height, exif } = await waitForPicture(
    camera.takePictureAsync({ quality, exif: true, shutterSound: false, skipProcessing: true }),
  );
  // iOS resolves without a URI if it cannot write the file.
  if (!uri) {
    throw new Error("Camera could not write the picture to the cache directory");
  }
  const rotationDegrees = getPreviewRotation({ width, height }, exif?.Orientation);
  return { uri, width, height, rotationDegrees };
}

/** On Android a capture never settles if the camera is unbound or the view is destroyed. */
function waitForPicture(capture: Promise<CameraCapturedPicture>): Promise<CameraCapturedPicture> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`Capture did not finish within ${CAPTURE_TIMEOUT_MS} ms`));
      capture.then(({ uri }) => discardTemporaryFile(uri), reject);
    }, CAPTURE_TIMEOUT_MS);
    capture.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
