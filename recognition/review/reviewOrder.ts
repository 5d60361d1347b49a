import { comparePositions } from "@/braille/positions";
import type { CellPosition } from "@/braille/types";
import { LOW_CONFIDENCE_THRESHOLD } from "@/recognition/types";

import { isEdited, type EditableCell } from "./corrections";

/** The confidence describes the detected dots, so it no longer applies to an edited cell. */
export function isLowConfidence(cell: EditableCell): boolean {
  return cell.confidence < LOW_CONFIDENCE_THRESHOLD && !isEdited(cell);
}

export function needsReview(cell: EditableCell): boolean {
  return cell.role === "unknown" || isLowConfidence(cell);
}

export function findNextCellToReview(
  cells: readonly EditableCell[],
  position: CellPosition,
): EditableCell | undefined {
  return cells.find((cell) => comparePositions(cell, position) > 0 && needsReview(cell));
}
