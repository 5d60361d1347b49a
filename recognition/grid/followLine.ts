import { extent, maxIndex, range, sum } from "d3-array";

import { clampValue } from "@/recognition/math";
import type { Point } from "@/recognition/types";

import type { CellSpacing, GridDot } from "./types";

/** The grid of a line is shifted separately for each segment of this length. */
const SEGMENT_LENGTH = 6;
/** The weight, in dots, of keeping the shift of the previous segment. */
const SHIFT_INERTIA = 2;
/** A dot farther than this from its position does not fit the grid. */
const MAX_FIT_DISTANCE = 0.55;

/** The dot position that is nearest to a dot. */
export interface DotSlot {
  col: number;
  /** 0 for dot 1, up to 5 for dot 6. */
  bit: number;
  /** The vector from the position to the dot. */
  errorX: number;
  errorY: number;
  /** 1 on the position, falling to 0 at MAX_FIT_DISTANCE. */
  fit: number;
}

/** `origin` is the position of dot 1 in column 0. */
export function findDotSlot(dot: Point, origin: Point, spacing: CellSpacing): DotSlot {
  const { cellPitch, columnPitch } = spacing;
  const col = Math.round((dot.x - origin.x - columnPitch / 2) / cellPitch);
  const x = dot.x - origin.x - col * cellPitch;
  const y = dot.y - origin.y;
  const dotColumn = x > columnPitch / 2 ? 1 : 0;
  const dotRow = y < 0.5 ? 0 : y < 1.5 ? 1 : 2;
  const errorX = x - dotColumn * columnPitch;
  const errorY = y - dotRow;
  const fit = Math.max(0, 1 - (errorX * errorX + errorY * errorY) / MAX_FIT_DISTANCE ** 2);
  return { col, bit: 3 * dotColumn + dotRow, errorX, errorY, fit };
}

function refineOrigin(dots: readonly GridDot[], origin: Point, spacing: CellSpacing): Point {
  let totalWeight = SHIFT_INERTIA;
  let x = 0;
  let y = 0;
  for (const dot of dots) {
    const { errorX, errorY, fit } = findDotSlot(dot, origin, spacing);
    const weight = dot.confidence * fit;
    totalWeight += weight;
    x += weight * errorX;
    y += weight * errorY;
  }
  return { x: origin.x + x / totalWeight, y: origin.y + y / totalWeight };
}

/**
 * Follows a line across creases and slate skew, outward from the segment that fits `origin` best.
 * Returns a function that gives the local origin at an x. `dots` must not be empty.
 */
export function followLine(
  dots: readonly GridDot[],
  origin: Point,
  spacing: CellSpacing,
): (x: number) => Point {
  const [minX = 0, maxX = 0] = extent(dots, (dot) => dot.x);
  const getSegmentIndex = (x: number): number => Math.floor((x - minX) / SEGMENT_LENGTH);
  const segments = range(getSegmentIndex(maxX) + 1).map((): GridDot[] => []);
  for (const dot of dots) segments[getSegmentIndex(dot.x)].push(dot);

  const startIndex = maxIndex(segments, (segment) =>
    sum(segment, (dot) => dot.confidence * findDotSlot(dot, origin, spacing).fit ** 4),
  );
  const origins = segments.map(() => origin);
  for (const step of [-1, 1]) {
    let localOrigin = origin;
    for (let index = startIndex; index >= 0 && index < segments.length; index += step) {
      localOrigin = refineOrigin(segments[index], localOrigin, spacing);
      origins[index] = localOrigin;
    }
  }
  return (x) => origins[getSegmentIndex(clampValue(x, minX, maxX))];
}
