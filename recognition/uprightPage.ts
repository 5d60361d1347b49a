import type { Homography } from "./imaging/homography";
import { scaleToLongSide } from "./imaging/imageSize";
import type { Size } from "./types";

/** A smaller skew is left in the picture, where it is less visible than tilted borders would be. */
const MIN_CORRECTED_SKEW_RADIANS = (3 * Math.PI) / 180;

export interface UprightTransform {
  homography: Homography;
  size: Size;
  scale: number;
  isIdentity: boolean;
}

/** Rotates an image of `size` clockwise about its centre, cropping nothing and keeping its long side. */
export function getUprightTransform(size: Size, angleRadians: number): UprightTransform {
  const quarterTurns = (Math.round(angleRadians / (Math.PI / 2)) * Math.PI) / 2;
  const isSkewed = Math.abs(angleRadians - quarterTurns) >= MIN_CORRECTED_SKEW_RADIANS;
  const angle = isSkewed ? angleRadians : quarterTurns;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const bounds = {
    width: Math.abs(size.width * cosine) + Math.abs(size.height * sine),
    height: Math.abs(size.width * sine) + Math.abs(size.height * cosine),
  };
  const longSidePx = Math.max(size.width, size.height);
  const uprightSize = scaleToLongSide(bounds, longSidePx);
  const scale = longSidePx / Math.max(bounds.width, bounds.height);
  const [a, b] = [scale * cosine, scale * sine];
  const offsetX = (uprightSize.width - a * size.width + b * size.height) / 2;
  const offsetY = (uprightSize.height - b * size.width - a * size.height) / 2;
  return {
    homography: [a, -b, offsetX, b, a, offsetY, 0, 0, 1],
    size: uprightSize,
    scale,
    isIdentity: angle === 0,
  };
}
