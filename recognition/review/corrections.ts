import { BLANK_CELL, getDotMask } from "@/braille/dots";
import { comparePositions, findCell } from "@/braille/positions";
import type { CellPosition } from "@/braille/types";
import type { RecognizedCell } from "@/recognition/types";

import { getCellBox } from "./cellGeometry";

export interface EditableCell extends RecognizedCell {
  /** The dots that recognition read, before any correction. */
  detectedDots: number;
}

export function isEdited(cell: EditableCell): boolean {
  return cell.dots !== cell.detectedDots;
}

/** Returns the cell at `position`, or a new blank cell if `cells` has none there. */
export function getCellAt(cells: readonly EditableCell[], position: CellPosition): EditableCell {
  return (
    findCell(cells, position) ?? {
      row: position.row,
      col: position.col,
      dots: BLANK_CELL,
      detectedDots: BLANK_CELL,
      bbox: getCellBox(cells, position),
      confidence: 1,
      output: " ",
      role: "space",
    }
  );
}

/** Returns a copy of `cells` in reading order with one dot inverted. It is not retranslated. */
export function toggleDot(
  cells: readonly EditableCell[],
  position: CellPosition,
  dotNumber: number,
): EditableCell[] {
  const target = getCellAt(cells, position);
  return [
    ...cells.filter((cell) => comparePositions(cell, position) < 0),
    { ...target, dots: target.dots ^ getDotMask(dotNumber) },
    ...cells.filter((cell) => comparePositions(cell, position) > 0),
  ];
}
