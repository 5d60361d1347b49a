import { max } from "d3-array";

import type { BrailleCell } from "@/braille/types";

const LEFT_DOTS = 0b000111;
const TOP_DOTS = 0b001001;
const MIDDLE_DOTS = 0b010010;
const BOTTOM_DOTS = 0b100100;

function sortCells(cells: BrailleCell[]): BrailleCell[] {
  return cells.sort((a, b) => a.row - b.row || a.col - b.col);
}

export function flipCellsHorizontally(cells: readonly BrailleCell[]): BrailleCell[] {
  const lastColumn = max(cells, (cell) => cell.col) ?? 0;
  return sortCells(
    cells.map(({ row, col, dots }) => ({
      row,
      col: lastColumn - col,
      dots: (dots >> 3) | ((dots & LEFT_DOTS) << 3),
    })),
  );
}

/** Text with no bottom dots stays in the upper rows, where the grid would have located it. */
export function flipCellsVertically(cells: readonly BrailleCell[]): BrailleCell[] {
  const lastRow = max(cells, (cell) => cell.row) ?? 0;
  const emptyRowCount = cells.some((cell) => cell.dots & BOTTOM_DOTS) ? 0 : 1;
  return sortCells(
    cells.map(({ row, col, dots }) => {
      const flippedDots =
        ((dots & TOP_DOTS) << 2) | (dots & MIDDLE_DOTS) | ((dots & BOTTOM_DOTS) >> 2);
      return { row: lastRow - row, col, dots: flippedDots >> emptyRowCount };
    }),
  );
}
