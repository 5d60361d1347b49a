import type { SkRect, SkRRect } from "@shopify/react-native-skia";

import { DOT_NUMBERS, hasDot } from "@/braille/dots";
import { getDotCenter, getDotPitch } from "@/recognition/review/cellGeometry";
import type { BoundingBox, Point, RecognizedCell } from "@/recognition/types";

// Lengths are in dot pitches. An outline is just under one standard line pitch (4) high.
export const LABEL_HEIGHT = 1.36;
const OUTLINE_TOP_OFFSET = -1.13;
const OUTLINE_HEIGHT = 3.98;
const OUTLINE_SIDE_PADDING = 0.11;
const OUTLINE_RADIUS = 0.36;
const CONTENT_MARGIN = 1.6;

/** The vertical distance, in dot pitches, from the centre of an outline to that of its dots. */
export const DOTS_CENTER_OFFSET = 1.5 - (OUTLINE_TOP_OFFSET + OUTLINE_HEIGHT / 2);

type OverlayCell = Pick<RecognizedCell, "bbox" | "dots">;

/** Returns the outline that encloses a cell's dots and the label above them. */
export function getCellOutline(bbox: BoundingBox): SkRRect {
  const dotPitch = getDotPitch(bbox);
  const rect = {
    x: bbox.x - OUTLINE_SIDE_PADDING * dotPitch,
    y: bbox.y + OUTLINE_TOP_OFFSET * dotPitch,
    width: bbox.w + 2 * OUTLINE_SIDE_PADDING * dotPitch,
    height: OUTLINE_HEIGHT * dotPitch,
  };
  return { rect, rx: OUTLINE_RADIUS * dotPitch, ry: OUTLINE_RADIUS * dotPitch };
}

export function getDotCenters(cells: readonly OverlayCell[]): Point[] {
  const centers: Point[] = [];
  for (const { bbox, dots } of cells) {
    for (const dotNumber of DOT_NUMBERS) {
      if (hasDot(dots, dotNumber)) centers.push(getDotCenter(bbox, dotNumber));
    }
  }
  return centers;
}

/** Returns the rectangle around the outlines of `cells`, which must not be empty, with a margin. */
export function getContentBounds(cells: readonly OverlayCell[]): SkRect {
  const xs = cells.map(({ bbox }) => bbox.x);
  const ys = cells.map(({ bbox }) => bbox.y);
  const topLeftBox = { ...cells[0].bbox, x: Math.min(...xs), y: Math.min(...ys) };
  const { rect } = getCellOutline(topLeftBox);
  const margin = CONTENT_MARGIN * getDotPitch(topLeftBox);
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: Math.max(...xs) - topLeftBox.x + rect.width + 2 * margin,
    height: Math.max(...ys) - topLeftBox.y + rect.height + 2 * margin,
  };
}
