import { scaleToLongSide } from "@/recognition/imaging/imageSize";
import type { Size } from "@/recognition/types";

/** A page that spans half of the photo still has the 1600 px of the corrected image. */
export const PHOTO_LONG_SIDE_PX = 3200;

export const PREVIEW_FRAME_LONG_SIDE_PX = 512;

export const JPEG_QUALITY = 0.92;

/** Never enlarges. */
export function getReducedSize({ width, height }: Size, maxLongSidePx: number): Size {
  return scaleToLongSide({ width, height }, Math.min(maxLongSidePx, Math.max(width, height)));
}
