import { greatest } from "d3-array";

import { MIN_ACCEPTED_CONFIDENCE } from "@/recognition/dots/dotLattice";
import type { Point } from "@/recognition/types";

import { estimateCellSpacing, MAX_CELL_PITCH } from "./cellSpacing";
import { findAlignedPairs, type Axis, type DotPair } from "./dotPairs";
import {
  evaluatePolynomial,
  fitPolynomial,
  ZERO_POLYNOMIAL,
  type DifferenceConstraint,
  type Polynomial,
} from "./polynomial";
import type { CellSpacing, GridDot } from "./types";

/** Each fit straightens the rows enough for the next one to pair dots that are farther apart. */
const PAIR_DISTANCES = [MAX_CELL_PITCH, 6, 18];
const PERIOD_TOLERANCE = 0.35;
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

/** Fits the displacement along `axis` that levels `crossPairs` and gives `axisPairs` `period`. */
function fitDisplacement(
  axis: Axis,
  period: number,
  axisPairs: DotPair<CorrectedDot>[][],
  crossPairs: DotPair<CorrectedDot>[][],
): Polynomial {
  const levelConstraints = crossPairs
    .flatMap((pairs) => greatest(pairs, (pair) => pair.distance) ?? [])
    .map((pair) => createConstraint(pair, axis, 0));
  const periodConstraints = axisPairs
    .flat()
    .filter((pair) => Math.abs(pair.distance - period) < PERIOD_TOLERANCE)
    .map((pair) => createConstraint(pair, axis, period));
  return fitPolynomial([...levelConstraints, ...periodConstraints]);
}

/**
 * Removes perspective and paper curl, so that rows are level, columns are vertical and the pitches
 * are uniform. `dots` must be centred on the origin.
 */
export function straightenDots(dots: readonly GridDot[]): StraightenedDots {
  const acceptedDots = dots.filter((dot) => dot.confidence >= MIN_ACCEPTED_CONFIDENCE);
  let correction: Correction = { x: ZERO_POLYNOMIAL, y: ZERO_POLYNOMIAL };
  let spacing = estimateCellSpacing([]);
  for (const maxDistance of PAIR_DISTANCES) {
    const correctedDots = acceptedDots.map((dot) => correctDot(dot, correction));
    const rowPairs = findAlignedPairs(correctedDots, "x", maxDistance);
    const columnPairs = findAlignedPairs(correctedDots, "y", maxDistance);
    spacing = estimateCellSpacing(rowPairs.flat().map((pair) => pair.distance));
    correction = {
      x: fitDisplacement("x", spacing.cellPitch, rowPairs, columnPairs),
      y: fitDisplacement("y", 1, columnPairs, rowPairs),
    };
  }
  return {
    dots: dots.map((dot) => correctDot(dot, correction)),
    spacing,
    restorePoint: (point) => invertCorrection(point, correction),
  };
}
