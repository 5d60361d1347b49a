import { BLANK_CELL } from "@/braille/dots";

import type { GridCell } from "./grid/types";
import { applyHomography, type Homography } from "./imaging/homography";
import type { DotReading } from "./readDots";
import { LOW_CONFIDENCE_THRESHOLD, type Point, type Size } from "./types";

// Distances of a cell's centre from the edge of the crop, in dot pitches.
const NEAR_EDGE_DISTANCE = 3.5;
const CLIPPED_DISTANCE = 1.3;

function getEdgeDistance({ x, y }: Point, { width, height }: Size): number {
  return Math.min(x, y, width - x, height - y);
}

function selectConfidentCells({ cells }: DotReading): GridCell[] {
  return cells.filter(
    (cell) => cell.dots !== BLANK_CELL && cell.confidence >= LOW_CONFIDENCE_THRESHOLD,
  );
}

/** True if the crop holds no Braille, or if its Braille could continue past an edge. */
export function mayHaveLostBraille(cropReading: DotReading, cropSize: Size): boolean {
  const maxDistance = NEAR_EDGE_DISTANCE * cropReading.dotPitch;
  return (
    cropReading.cells.length === 0 ||
    cropReading.cells.some((cell) => getEdgeDistance(cell.center, cropSize) < maxDistance)
  );
}

/** True if the whole photo holds more Braille than the crop, some of it on or past the crop's edge. */
export function hasLostBraille(
  cropReading: DotReading,
  cropSize: Size,
  wholeReading: DotReading,
  wholeToCrop: Homography,
): boolean {
  const cells = selectConfidentCells(wholeReading);
  const maxDistance = CLIPPED_DISTANCE * cropReading.dotPitch;
  return (
    cells.length > selectConfidentCells(cropReading).length &&
    cells.some(
      (cell) => getEdgeDistance(applyHomography(wholeToCrop, cell.center), cropSize) < maxDistance,
    )
  );
}
