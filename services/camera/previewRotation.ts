import type { RotationDegrees, Size } from "@/recognition/types";

/** The back camera's sensor is mounted so that a portrait picture has EXIF orientation 6. */
const ROTATION_BY_EXIF_ORIENTATION: Partial<Record<number, RotationDegrees>> = {
  6: 0,
  8: 180,
  3: 270,
};

/**
 * Returns the clockwise rotation that aligns a picture, after its EXIF orientation is applied, with
 * the portrait camera preview. Both platforms orient pictures by gravity, which is arbitrary while
 * the phone is level above a page.
 */
export function getPreviewRotation({ width, height }: Size, exifOrientation = 1): RotationDegrees {
  return ROTATION_BY_EXIF_ORIENTATION[exifOrientation] ?? (width > height ? 90 : 0);
}
