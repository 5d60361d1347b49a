import { Directory, File, Paths } from "expo-file-system";

export const SHARED_FILES_DIRECTORY_NAME = "Shared";

/** The cache directories of expo-camera, expo-image-picker, expo-image-manipulator and sharing. */
const TEMPORARY_DIRECTORY_NAMES = [
  "Camera",
  "ImagePicker",
  "ImageManipulator",
  SHARED_FILES_DIRECTORY_NAME,
];

export function discardTemporaryFile(uri: string): void {
  discardEntry(() => new File(uri));
}

/** Deletes the unsaved photos and the exports of earlier launches. Call before the camera starts. */
export function discardAllTemporaryFiles(): void {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    discardEntry(() => new Directory(Paths.cache, directoryName));
  }
}

function discardEntry(getEntry: () => File | Directory): void {
  try {
    getEntry().delete();
  } catch {
    // Either the entry does not exist, or the next launch deletes it.
  }
}
