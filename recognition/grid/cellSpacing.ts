import { greatest, median, range } from "d3-array";

import type { Point } from "@/recognition/types";

import { findDotPairs, type PairSearch } from "./dotPairs";
import type { CellSpacing } from "./types";

export const STANDARD_SPACING: CellSpacing = { cellPitch: 2.45, columnPitch: 1 };

/** From a tight slate to a jumbo cell with standard dots. */
const CELL_PITCHES = range(2.05, 3.7, 0.08);
const MAX_COLUMN_PITCH_RATIO = 0.455;
/** About three cells of a dot's own row and of the rows above and below it. */
const NEIGHBOUR_SEARCH: PairSearch = {
  axis: "x",
  maxDistance: 7.6,
  tolerance: 1.3,
  sampleCount: 50,
};
const TOLERANCE = 0.35;
/** In dots, for each dot pitch away from the standard. */
const UNUSUAL_PITCH_COST = 3;
/** A wider grid has fewer positions, so a dot that fits it is stronger evidence. */
const SPARSITY_EXPONENT = 0.35;

/** Counts the `distances` that reach a dot column, from a left or a right column, whichever is more. */
function countFittingDistances(distances: readonly number[], cellPitch: number): number {
  const columnPitch = Math.min(1, MAX_COLUMN_PITCH_RATIO * cellPitch);
  let countFromLeft = 0;
  let countFromRight = 0;
  for (let index = 0; index < distances.length; index++) {
    const remainder = ((distances[index] + cellPitch / 2) % cellPitch) - cellPitch / 2;
    const columnStep = remainder > columnPitch / 2 ? 1 : remainder < -columnPitch / 2 ? -1 : 0;
    const error = (remainder - columnStep * columnPitch) / TOLERANCE;
    const fit = 1 - error * error;
    if (fit > 0 && columnStep >= 0) countFromLeft += fit;
    if (fit > 0 && columnStep <= 0) countFromRight += fit;
  }
  return Math.max(countFromLeft, countFromRight);
}

function scoreCellPitch(distanceLists: readonly number[][], cellPitch: number): number {
  let count = 0;
  for (const distances of distanceLists) count += countFittingDistances(distances, cellPitch);
  return (
    count * cellPitch ** SPARSITY_EXPONENT -
    UNUSUAL_PITCH_COST * Math.abs(cellPitch - STANDARD_SPACING.cellPitch)
  );
}

/** On weak evidence, the result is close to the standard spacing. */
export function estimateCellSpacing(dots: readonly Point[]): CellSpacing {
  const distanceLists = findDotPairs(dots, NEIGHBOUR_SEARCH).map((pairs) =>
    pairs.map((pair) => pair.distance),
  );
  const coarsePitch =
    greatest(CELL_PITCHES, (pitch) => scoreCellPitch(distanceLists, pitch)) ??
    STANDARD_SPACING.cellPitch;

  const distances = distanceLists.flat();
  const cellPitch =
    median(distances.filter((distance) => Math.abs(distance - coarsePitch) < TOLERANCE)) ??
    coarsePitch;
  // A shorter distance spans either one cell or the gap between two cells, which is wider.
  const columnPitch =
    median(
      distances.filter((distance) => distance < cellPitch - 2 * TOLERANCE),
      (distance) => Math.min(distance, cellPitch - distance, MAX_COLUMN_PITCH_RATIO * cellPitch),
    ) ?? STANDARD_SPACING.columnPitch;
  return { cellPitch, columnPitch };
}
