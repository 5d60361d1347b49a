import { BLANK_CELL } from "@/braille/dots";
import type { BrailleSymbol, IndicatorKind, SymbolLine } from "@/braille/types";

export interface CellLabel {
  text: string;
  /** A tag is the small caption of a cell that prints nothing. */
  kind: "letter" | "tag";
}

/** Tags belong to the English Braille tables, so they are not localised. */
const INDICATOR_TAGS: Record<IndicatorKind, string> = {
  accent: "acc",
  capitalLetter: "cap",
  capitalWord: "cap",
  capitalPassage: "cap",
  capitalTerminator: "end",
  grade1: "gr1",
  lineContinuation: "cont",
  numeric: "num",
  numericSpace: "sp",
  typeform: "type",
  typeformTerminator: "end",
};

/** Points from the prefix of a multi-cell sign to the cell that shows its print. */
const PREFIX_TAG = "›";

function getCellLabel(symbol: BrailleSymbol, isLastCell: boolean): CellLabel {
  if (symbol.indicator) return { text: INDICATOR_TAGS[symbol.indicator], kind: "tag" };
  return isLastCell ? { text: symbol.output, kind: "letter" } : { text: PREFIX_TAG, kind: "tag" };
}

/** Returns the label of each non-blank cell, indexed by row and then by column. */
export function getCellLabels(lines: readonly SymbolLine[]): (CellLabel | undefined)[][] {
  const labels: CellLabel[][] = [];
  for (const { row, dots, symbols } of lines) {
    labels[row] = [];
    for (const symbol of symbols) {
      const lastCol = symbol.col + symbol.cellCount - 1;
      for (let col = symbol.col; col <= lastCol && dots[col] !== BLANK_CELL; col++) {
        labels[row][col] = getCellLabel(symbol, col === lastCol);
      }
    }
  }
  return labels;
}
