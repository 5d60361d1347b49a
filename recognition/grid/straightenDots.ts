import { greatest } from "d3-array";

import { selectAcceptedDots } from "@/recognition/dots/acceptedDots";
import { applyHomography, invertHomography } from "@/recognition/imaging/homography";
import type { Point } from "@/recognition/types";

import { estimateCellSpacing, STANDARD_SPACING } from "./cellSpacing";
import { findDotPairs, getSampleCount, type Axis, type DotPair } from "./dotPairs";
import { estimatePerspective } from "./estimatePerspective";
import {
  evaluatePolynomial,
  fitPolynomial,
  ZERO_POLYNOMIAL,
  type DifferenceConstraint,
  type Polynomial,
} from "./polynomial";
import type { CellSpacing, GridDot } from "./types";

/** Each fit straightens the rows enough for the next one to pair dots that are farther apart. */
const PAGE_PAIR_DISTANCES = [1.3, 6, 10, 18];
const ALIGNMENT_TOLERANCE = 0.4;
const PERIOD_TOLERANCE = 0.35;
/** Beyond any page. A stray dot near the horizon of the perspective maps to any distance. */
const MAX_COORDINATE = 250;
const INVERSION_ITERATION_COUNT = 3;

/** The displacement along each axis that straightens the page. */
type Correction = Record<Axis, Polynomial>;

interface CorrectedDot extends GridDot {
  original: GridDot;
}

export interface StraightenedDots {
  dots: GridDot[];
  spacing: CellSpacing;
  /** Maps a straightened point back to the coordinates of the input. */
  restorePoint: (point: Point) => Point;
}

function correctDot(dot: GridDot, correction: Correction): CorrectedDot {
  return {
    x: dot.x + evaluatePolynomial(correction.x, dot),
    y: dot.y + evaluatePolynomial(correction.y, dot),
    confidence: dot.confidence,
    original: dot,
  };
}

function invertCorrection(point: Point, correction: Correction): Point {
  let original = point;
  for (let iteration = 0; iteration < INVERSION_ITERATION_COUNT; iteration++) {
    original = {
      x: point.x - evaluatePolynomial(correction.x, original),
      y: point.y - evaluatePolynomial(correction.y, original),
    };
  }
  return original;
}

function createConstraint(
  pair: DotPair<CorrectedDot>,
  axis: Axis,
  expectedDistance: number,
): DifferenceConstraint {
  const from = pair.from.original;
  const to = pair.to.original;
  return { from, to, difference: expectedDistance - (to[axis] - from[axis]) };
}

function findFarthestPairs(
  pairLists: DotPair<CorrectedDot>[][],
  isEligible: (distance: number) => boolean,
): DotPair<CorrectedDot>[] {
  return pairLists.flatMap((pairs) => {
    const eligiblePairs = pairs.filter((pair) => isEligible(pair.distance));
    return greatest(eligiblePairs, (pair) => pair.distance) ?? [];
  });
}

/** Fits the correction under which dots up to `maxDistance` apart lie on a regular grid. */
function fitCorrection(
  rowPairs: DotPair<CorrectedDot>[][],
  columnPairs: DotPair<CorrectedDot>[][],
  cellPitch: number,
  maxDistance: number,
): Correction {
  const isNear = (distance: number): boolean => distance < maxDistance;
  const isOneRow = (distance: number): boolean => Math.abs(distance - 1) < PERIOD_TOLERANCE;
  const roundToCells = (distance: number): number => cellPitch * Math.round(distance / cellPitch);
  const isWholeCells = (distance: number): boolean =>
    Math.abs(distance - roundToCells(distance)) < PERIOD_TOLERANCE;
  return {
    x: fitPolynomial([
      ...findFarthestPairs(columnPairs, isNear).map((pair) => createConstraint(pair, "x", 0)),
      ...findFarthestPairs(rowPairs, isWholeCells).map((pair) =>
        createConstraint(pair, "x", roundToCells(pair.distance)),
      ),
    ]),
    y: fitPolynomial([
      ...findFarthestPairs(rowPairs, isNear).map((pair) => createConstraint(pair, "y", 0)),
      ...findFarthestPairs(columnPairs, isOneRow).map((pair) => createConstraint(pair, "y", 1)),
    ]),
  };
}

/**
 * Removes perspective and paper curl, so that rows are level, columns are vertical and the pitches
 * are uniform. `distortedDots` must be centred on the origin.
 */
export function straightenDots(
  distortedDots: readonly GridDot[],
  pairDistances: readonly number[] = PAGE_PAIR_DISTANCES,
): StraightenedDots {
  const perspective = estimatePerspective(selectAcceptedDots(distortedDots));
  const inversePerspective = invertHomography(perspective);
  const dots = distortedDots
    .map((dot) => {
      const { x, y } = applyHomography(perspective, dot);
      return { x, y, confidence: dot.confidence };
    })
    .filter((dot) => Math.abs(dot.x) < MAX_COORDINATE && Math.abs(dot.y) < MAX_COORDINATE);

  const acceptedDots = selectAcceptedDots(dots);
  const sampleCount = getSampleCount(acceptedDots);
  let correction: Correction = { x: ZERO_POLYNOMIAL, y: ZERO_POLYNOMIAL };
  let spacing = STANDARD_SPACING;
  for (const maxDistance of pairDistances) {
    const correctedDots = acceptedDots.map((dot) => correctDot(dot, correction));
    spacing = estimateCellSpacing(correctedDots);
    const search = { maxDistance, tolerance: ALIGNMENT_TOLERANCE, sampleCount };
    const rowPairs = findDotPairs(correctedDots, {
      ...search,
      axis: "x",
      maxDistance: Math.max(maxDistance, spacing.cellPitch + PERIOD_TOLERANCE),
    });
    const columnPairs = findDotPairs(correctedDots, { ...search, axis: "y" });
    correction = fitCorrection(rowPairs, columnPairs, spacing.cellPitch, maxDistance);
  }
  return {
    dots: dots.map((dot) => correctDot(dot, correction)),
    spacing,
    restorePoint: (point) =>
      applyHomography(inversePerspective, invertCorrection(point, correction)),
  };
}
