import type { TFunction } from "i18next";

import { BLANK_CELL, FULL_CELL, getDotNumbers } from "@/braille/dots";
import type { BrailleSymbol } from "@/braille/types";
import { isEdited } from "@/recognition/review/corrections";
import { isLowConfidence } from "@/recognition/review/reviewOrder";
import type { Cell } from "@/storage/types";

export interface CellDescription {
  position: string;
  dots: string;
  /** What the cell's symbol prints. Empty for a blank or an indicator. */
  print: string;
  /** Explains a cell that `print` does not. */
  name: string | null;
  status: "lowConfidence" | "edited" | null;
  /** For the screen reader, as in "Line 5, cell 6, dots 1 and 5, e". */
  summary: string;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function describeDots(t: TFunction, dots: number): string {
  const otherDots = getDotNumbers(dots);
  const lastDot = otherDots.pop();
  if (lastDot === undefined) return t("cell.noDots");
  if (otherDots.length === 0) return t("cell.oneDot", { dot: lastDot });
  return t("cell.manyDots", { otherDots: otherDots.join(", "), lastDot });
}

function getCellName(t: TFunction, dots: number, symbol: BrailleSymbol | undefined): string | null {
  if (dots === BLANK_CELL || !symbol) return t("cell.space");
  if (dots === FULL_CELL) return t("cell.crossedOut");
  if (symbol.role === "unknown") return t("cell.unknown");
  if (symbol.indicator) return t(`indicator.${symbol.indicator}`);
  return symbol.cellCount > 1 ? t("cell.partOf", { symbol: symbol.output }) : null;
}

function getCellStatus(cell: Cell): CellDescription["status"] {
  if (isEdited(cell)) return "edited";
  return isLowConfidence(cell) ? "lowConfidence" : null;
}

export function describeCell(
  t: TFunction,
  cell: Cell,
  symbol: BrailleSymbol | undefined,
): CellDescription {
  const position = t("cell.position", { line: cell.row + 1, cell: cell.col + 1 });
  const dots = describeDots(t, cell.dots);
  const print = symbol?.output.trim() ?? "";
  const name = getCellName(t, cell.dots, symbol);
  const status = getCellStatus(cell);
  const isCapital = print !== print.toLowerCase();
  const spokenPrint = isCapital ? t("cell.capitalLetter", { letter: print }) : print;
  const phrases = [position, dots, name ?? spokenPrint];
  if (status) phrases.push(t(`cell.${status}`));
  return { position, dots, print, name, status, summary: phrases.join(", ") };
}
