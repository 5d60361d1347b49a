import type { SkImage } from "@shopify/react-native-skia";

import { ImageTooLargeError, ImageTooSmallError } from "@/recognition/errors";
import type { Corners, Size } from "@/recognition/types";

export const MIN_IMPORT_SHORT_SIDE_PX = 800;
export const MAX_IMAGE_MEGAPIXELS = 110;

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function getImageCorners({ width, height }: Size): Corners {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

/** Scales `size` to whole pixels, keeping its aspect ratio. */
export function scaleToLongSide({ width, height }: Size, longSidePx: number): Size {
  const scale = longSidePx / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function assertMinimumImportSize({ width, height }: Size): void {
  const shortSidePx = Math.min(width, height);
  if (shortSidePx < MIN_IMPORT_SHORT_SIDE_PX) {
    throw new ImageTooSmallError(shortSidePx, MIN_IMPORT_SHORT_SIDE_PX);
  }
}

export function assertMaximumImageSize({ width, height }: Size): void {
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_IMAGE_MEGAPIXELS) {
    throw new ImageTooLargeError(megapixels, MAX_IMAGE_MEGAPIXELS);
  }
}
