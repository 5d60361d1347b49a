import { getDotNumbers } from "@/braille/dots";
import type { BrailleCell } from "@/braille/types";
import { LOW_CONFIDENCE_THRESHOLD } from "@/recognition/types";

const NEIGHBOUR_COLUMN_DISTANCE = 2;
const NEIGHBOUR_ROW_DISTANCE = 2;

interface ScoredCell extends BrailleCell {
  confidence: number;
}

/** A pin hole or a speck can pass for one dot, but hardly for two that are a dot pitch apart. */
function isCertainlyBraille(cell: ScoredCell): boolean {
  return cell.confidence >= LOW_CONFIDENCE_THRESHOLD
    ? (cell.dots & (cell.dots - 1)) !== 0
    : getDotNumbers(cell.dots).length >= 3;
}

function areNeighbours(a: ScoredCell, b: ScoredCell): boolean {
  return a.row === b.row
    ? a !== b && Math.abs(a.col - b.col) <= NEIGHBOUR_COLUMN_DISTANCE
    : a.col === b.col && Math.abs(a.row - b.row) <= NEIGHBOUR_ROW_DISTANCE;
}

/** Removes the marks that stand apart from all Braille. `cells` holds no blank cell. */
export function removeStrayCells<T extends ScoredCell>(cells: readonly T[]): T[] {
  if (!cells.some(isCertainlyBraille)) return [];
  return cells.filter(
    (cell) => isCertainlyBraille(cell) || cells.some((other) => areNeighbours(cell, other)),
  );
}
