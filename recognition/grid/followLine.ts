import { cross, least, maxIndex, range, sum } from "d3-array";

import type { Point } from "@/recognition/types";

import { findDotSlot } from "./dotSlot";
import type { CellSpacing, GridDot } from "./types";

/** The grid of a line is shifted separately for each segment. */
const MAX_SEGMENT_LENGTH = 4.4;
/** In cell pitches. */
const MIN_WORD_GAP = 1.5;
/** The weight, in dots, of keeping the shift of the previous segment. */
const SHIFT_INERTIA = 1;
/** A sudden shift must bring this many more dots onto the grid. */
const SLIP_COST = 2.2;
const SLIP_SHIFTS = cross(range(-1.2, 1.3, 0.2), [0, -0.4, 0.4]);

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

function getMisfit(dots: readonly GridDot[], origin: Point, spacing: CellSpacing): number {
  let misfit = 0;
  for (const dot of dots) misfit += dot.confidence * (1 - findDotSlot(dot, origin, spacing).fit);
  return misfit;
}

/** Shifts `origin` if the paper slipped in the slate or the brailler, or has a fold, before `dots`. */
function compensateSlip(dots: readonly GridDot[], origin: Point, spacing: CellSpacing): Point {
  const maxMisfit = getMisfit(dots, origin, spacing) - SLIP_COST;
  if (maxMisfit <= 0) return origin;
  const candidates = SLIP_SHIFTS.map(([x, y]) => ({ x: origin.x + x, y: origin.y + y }));
  const best = least(candidates, (candidate) => getMisfit(dots, candidate, spacing)) ?? origin;
  return getMisfit(dots, best, spacing) < maxMisfit ? best : origin;
}

/** Splits a line between its words, and within words that are longer than MAX_SEGMENT_LENGTH. */
function splitIntoSegments(dots: readonly GridDot[], cellPitch: number): GridDot[][] {
  const segments: GridDot[][] = [];
  let startX = -Infinity;
  let previousX = -Infinity;
  for (const dot of [...dots].sort((a, b) => a.x - b.x)) {
    if (dot.x - startX > MAX_SEGMENT_LENGTH || dot.x - previousX > MIN_WORD_GAP * cellPitch) {
      segments.push([]);
      startX = dot.x;
    }
    segments[segments.length - 1].push(dot);
    previousX = dot.x;
  }
  return segments;
}

export interface LineSegment {
  /** Sorted by x, and never empty. */
  dots: GridDot[];
  origin: Point;
}

/** Follows a line across creases and slate skew, outward from the segment that fits `origin` best. */
export function followLine(
  dots: readonly GridDot[],
  origin: Point,
  spacing: CellSpacing,
): LineSegment[] {
  const segments = splitIntoSegments(dots, spacing.cellPitch).map((segmentDots) => ({
    dots: segmentDots,
    origin,
  }));
  const startIndex = maxIndex(segments, (segment) =>
    sum(segment.dots, (dot) => dot.confidence * findDotSlot(dot, origin, spacing).fit ** 4),
  );
  for (const step of [-1, 1]) {
    let localOrigin = origin;
    for (let index = startIndex; index >= 0 && index < segments.length; index += step) {
      const segment = segments[index];
      localOrigin = compensateSlip(segment.dots, localOrigin, spacing);
      localOrigin = refineOrigin(segment.dots, localOrigin, spacing);
      segment.origin = localOrigin;
    }
  }
  return segments;
}
