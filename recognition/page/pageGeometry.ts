import {
  createScaleHomography,
  invertHomography,
  multiplyHomographies,
  type Homography,
} from "@/recognition/imaging/homography";
import { scaleToLongSide } from "@/recognition/imaging/imageSize";
import type { Corners, Size } from "@/recognition/types";

export const PAGE_LONG_SIDE_PX = 1600;
/** The focal length of a phone's main camera (26 mm equivalent), in long sides of the photo. */
const TYPICAL_FOCAL_LENGTH = 0.75;
const MIN_FOCAL_LENGTH = 0.5;
const MAX_FOCAL_LENGTH = 2.5;
/** The perspective, as defined in `estimateFocalLength`, at which estimate and prior weigh the same. */
const PRIOR_PERSPECTIVE = 0.02;

export interface PageGeometry {
  /** The corrected page: 1600 px on its long side, in the proportions of the sheet. */
  size: Size;
  photoToPage: Homography;
}

/** A side of the sheet in camera space, up to scale. `z` is divided by the focal length. */
interface SideVector {
  x: number;
  y: number;
  z: number;
}

export function getPageGeometry(corners: Corners, imageSize: Size): PageGeometry {
  const squareToPhoto = mapUnitSquare(corners);
  const photoToSquare = invertHomography(squareToPhoto);
  const size = scaleToLongSide(estimateProportions(squareToPhoto, imageSize), PAGE_LONG_SIDE_PX);
  const squareToPage = createScaleHomography({ width: 1, height: 1 }, size);
  return { size, photoToPage: multiplyHomographies(squareToPage, photoToSquare) };
}

/** The homography that takes (0, 0), (1, 0), (1, 1) and (0, 1) to the corners. */
function mapUnitSquare([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Corners): Homography {
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const h = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  // prettier-ignore
  return [
    x1 - x0 + g * x1, x3 - x0 + h * x3, x0,
    y1 - y0 + g * y1, y3 - y0 + h * y3, y0,
    g, h, 1,
  ];
}

/** Back-projects the sides through a pinhole camera whose axis meets the center of the photo. */
function estimateProportions(squareToPhoto: Homography, { width, height }: Size): Size {
  const longSide = Math.max(width, height);
  const [top, left] = [0, 1].map((column): SideVector => {
    const z = squareToPhoto[6 + column];
    return {
      x: (squareToPhoto[column] - (z * width) / 2) / longSide,
      y: (squareToPhoto[3 + column] - (z * height) / 2) / longSide,
      z,
    };
  });
  const focalLength = estimateFocalLength(top, left);
  return {
    width: Math.hypot(top.x, top.y, focalLength * top.z),
    height: Math.hypot(left.x, left.y, focalLength * left.z),
  };
}

/**
 * Solves for the focal length that makes the sides perpendicular. That equation is singular unless
 * the camera is tilted about both axes, so a least-squares prior pulls toward the typical value.
 */
function estimateFocalLength(top: SideVector, left: SideVector): number {
  const scale = Math.hypot(top.x, top.y) * Math.hypot(left.x, left.y);
  const cosine = (top.x * left.x + top.y * left.y) / scale;
  const perspective = (top.z * left.z) / scale;
  const squaredFocalLength =
    ((PRIOR_PERSPECTIVE * TYPICAL_FOCAL_LENGTH) ** 2 - cosine * perspective) /
    (PRIOR_PERSPECTIVE ** 2 + perspective ** 2);
  return Math.min(Math.sqrt(Math.max(squaredFocalLength, MIN_FOCAL_LENGTH ** 2)), MAX_FOCAL_LENGTH);
}
