import { joinLines } from "./joinLines";
import { readSymbols } from "./readSymbols";
import type { BrailleCell, CellTranslation, SymbolLine } from "./types";

export interface Translation<T extends BrailleCell> {
  cells: (T & CellTranslation)[];
  text: string;
}

const BLANK_TRANSLATION: CellTranslation = { output: " ", role: "space" };

function getLineText(line: SymbolLine): string {
  return line.symbols
    .map((symbol) => symbol.output)
    .join("")
    .trimEnd();
}

function getTranslationsByColumn(line: SymbolLine): CellTranslation[] {
  const translations: CellTranslation[] = [];
  for (const { cellCount, output, role } of line.symbols) {
    for (let cellNumber = 1; cellNumber <= cellCount; cellNumber++) {
      translations.push({ output: cellNumber === cellCount ? output : "", role });
    }
  }
  return translations;
}

/**
 * Translates UEB Grade 1 to print. `cells` must be in reading order; a missing column is a blank
 * and a missing row is a blank row. Returns a copy of each cell with its `output` and `role`.
 */
export function translateCells<T extends BrailleCell>(cells: readonly T[]): Translation<T> {
  const lines = readSymbols(cells);
  const translationsByRow = new Map(lines.map((line) => [line.row, getTranslationsByColumn(line)]));
  return {
    cells: cells.map((cell) => {
      const { output, role } = translationsByRow.get(cell.row)?.[cell.col] ?? BLANK_TRANSLATION;
      return { ...cell, output, role };
    }),
    text: joinLines(lines, getLineText, 1),
  };
}
