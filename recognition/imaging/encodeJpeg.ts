import type { SkImage } from "@shopify/react-native-skia";

import { IMAGE_FORMAT_JPEG } from "./skiaEnums";

/** High enough that faint dots survive for a second reading or a report. */
const DEFAULT_QUALITY = 92;

/** Encodes only the pixels: the file has no EXIF data. `quality` is 1 to 100. */
export function encodeJpeg(image: SkImage, quality: number = DEFAULT_QUALITY): Uint8Array {
  // The native method returns null on failure, although its declared type does not say so.
  const bytes: Uint8Array | null = image.encodeToBytes(IMAGE_FORMAT_JPEG, quality);
  if (!bytes) {
    throw new Error(`Could not encode a ${image.width()}×${image.height()} px image as JPEG`);
  }
  return bytes;
}
