import type { BrailleLine, BrailleSymbol, CellPosition, SymbolLine } from "./types";

/** Returns a negative number if `first` precedes `second` in reading order, and 0 if equal. */
export function comparePositions(first: CellPosition, second: CellPosition): number {
  return first.row - second.row || first.col - second.col;
}

export function findCell<T extends CellPosition>(
  cells: readonly T[],
  { row, col }: CellPosition,
): T | undefined {
  return cells.find((cell) => cell.row === row && cell.col === col);
}

/** Returns the symbol that includes the cell at `position`. */
export function findSymbol(
  lines: readonly SymbolLine[],
  { row, col }: CellPosition,
): BrailleSymbol | undefined {
  const symbols = lines.find((line) => line.row === row)?.symbols;
  return symbols?.find((symbol) => col < symbol.col + symbol.cellCount);
}

function getLineLength(lines: readonly BrailleLine[], row: number): number {
  return lines.find((line) => line.row === row)?.dots.length ?? 0;
}

// Both directions visit the blank after each line's end and column 0 of each blank row, so that a
// missed cell can be added there without touching the image.

export function getNextPosition(
  lines: readonly BrailleLine[],
  { row, col }: CellPosition,
): CellPosition | null {
  if (col < getLineLength(lines, row)) return { row, col: col + 1 };
  return lines.some((line) => line.row > row) ? { row: row + 1, col: 0 } : null;
}

export function getPreviousPosition(
  lines: readonly BrailleLine[],
  { row, col }: CellPosition,
): CellPosition | null {
  if (col > 0) return { row, col: col - 1 };
  return row > 0 ? { row: row - 1, col: getLineLength(lines, row - 1) } : null;
}
