import type { Bitmap } from "@/recognition/imaging/readPixels";
import type { FramingHint } from "@/recognition/types";

import { findPaperRegion } from "./paperRegion";
import { MIN_PAGE_AREA_FRACTION } from "./quadrilateral";

/** A smaller bright region is a reflection or another object. */
const MIN_PAPER_AREA_FRACTION = 0.02;
/** The fraction of a border of the frame that paper covers when it runs out of the frame there. */
const MIN_BORDER_CONTACT = 0.06;

/** Chooses the camera movement from the borders of a tiny frame that the paper touches. */
export function chooseFramingHint(frame: Bitmap): FramingHint | null {
  const { width, height } = frame;
  const region = findPaperRegion(frame);
  const areaFraction = region.length / (width * height);
  if (areaFraction < MIN_PAPER_AREA_FRACTION) return null;

  const left = region.filter((index) => index % width === 0).length / height;
  const right = region.filter((index) => index % width === width - 1).length / height;
  const top = region.filter((index) => index < width).length / width;
  const bottom = region.filter((index) => index >= width * (height - 1)).length / width;
  if (Math.max(Math.min(left, right), Math.min(top, bottom)) >= MIN_BORDER_CONTACT) {
    return "moveBack";
  }
  const largestContact = Math.max(left, right, top, bottom);
  if (largestContact < MIN_BORDER_CONTACT) {
    return areaFraction < MIN_PAGE_AREA_FRACTION ? "moveCloser" : null;
  }
  if (largestContact === left) return "moveLeft";
  if (largestContact === right) return "moveRight";
  return largestContact === top ? "moveUp" : "moveDown";
}
