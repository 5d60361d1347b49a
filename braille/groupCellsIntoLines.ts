import { BLANK_CELL } from "./dots";
import type { BrailleCell, BrailleLine } from "./types";

/** `cells` must be in reading order. A missing column becomes a blank; blank rows are omitted. */
export function groupCellsIntoLines(cells: readonly BrailleCell[]): BrailleLine[] {
  const lines: BrailleLine[] = [];
  let line: BrailleLine | undefined;
  for (const cell of cells) {
    if (cell.dots === BLANK_CELL) continue;
    if (line?.row !== cell.row) {
      line = { row: cell.row, dots: [] };
      lines.push(line);
    }
    while (line.dots.length < cell.col) line.dots.push(BLANK_CELL);
    line.dots.push(cell.dots);
  }
  return lines;
}
