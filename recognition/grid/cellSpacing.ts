import { median } from "d3-array";

import type { CellSpacing } from "./types";

const STANDARD_SPACING: CellSpacing = { cellPitch: 2.45, columnPitch: 1 };
const MIN_CELL_PITCH = 1.9;
export const MAX_CELL_PITCH = 3.1;

/** `distances` are between dots of the same row. A very short text gets the standard spacing. */
export function estimateCellSpacing(distances: readonly number[]): CellSpacing {
  const cellPitch =
    median(distances.filter((length) => length > MIN_CELL_PITCH && length < MAX_CELL_PITCH)) ??
    STANDARD_SPACING.cellPitch;
  // A shorter distance spans either one cell or the gap between two cells, which is wider.
  const columnPitch =
    median(
      distances.filter((length) => length < 0.72 * cellPitch),
      (length) => Math.min(length, cellPitch - length),
    ) ?? STANDARD_SPACING.columnPitch;
  return { cellPitch, columnPitch };
}
