import { BLANK_CELL, parseDotNumbers } from "./dots";
import { DIGIT_SEPARATORS, DIGITS } from "./symbolTable";
import type { SymbolMatch } from "./symbolTable";
import type { CellRole } from "./types";

const DOT_5 = parseDotNumbers("5");
const FRACTION_LINE_DOTS = parseDotNumbers("34");

const FRACTION_LINE: SymbolMatch = { cellCount: 1, print: "/", role: "punctuation" };
const NUMERIC_SPACE: SymbolMatch = {
  cellCount: 1,
  print: " ",
  role: "indicator",
  indicator: "numericSpace",
};

function indexByDots(
  prints: Readonly<Record<string, string>>,
  role: CellRole,
): ReadonlyMap<number | undefined, SymbolMatch> {
  return new Map(
    Object.entries(prints).map(([notation, print]) => [
      parseDotNumbers(notation),
      { cellCount: 1, print, role },
    ]),
  );
}

const DIGITS_BY_DOTS = indexByDots(DIGITS, "number");
const SEPARATORS_BY_DOTS = indexByDots(DIGIT_SEPARATORS, "punctuation");

/** Whether `dots` can start a number: a digit, a period or a comma. */
export function isNumberCell(dots: number | undefined): boolean {
  return DIGITS_BY_DOTS.has(dots) || SEPARATORS_BY_DOTS.has(dots);
}

/** Matches a final dot 5, or two of them, if the next row goes on with a number cell (§6.10). */
function matchLineContinuation(
  dots: readonly number[],
  col: number,
  nextRowDots: readonly number[],
): SymbolMatch | undefined {
  const cellCount = dots.length - col;
  const isContinued =
    cellCount <= 2 &&
    dots[dots.length - 1] === DOT_5 &&
    isNumberCell(nextRowDots.find((cellDots) => cellDots !== BLANK_CELL));
  return isContinued
    ? { cellCount, print: "", role: "indicator", indicator: "lineContinuation" }
    : undefined;
}

/** Returns the symbol at `col` if it continues a number, or undefined if the number ends there. */
export function matchNumericSymbol(
  dots: readonly number[],
  col: number,
  nextRowDots: readonly number[] = [],
): SymbolMatch | undefined {
  const precedesDigit = DIGITS_BY_DOTS.has(dots[col + 1]);
  switch (dots[col]) {
    case DOT_5:
      return precedesDigit ? NUMERIC_SPACE : matchLineContinuation(dots, col, nextRowDots);
    case FRACTION_LINE_DOTS:
      return precedesDigit ? FRACTION_LINE : undefined;
    default:
      return DIGITS_BY_DOTS.get(dots[col]) ?? SEPARATORS_BY_DOTS.get(dots[col]);
  }
}

/** Whether the number whose first digit is at `startCol` has a fraction line. */
export function isFraction(dots: readonly number[], startCol: number): boolean {
  for (let col = startCol; ; col++) {
    const match = matchNumericSymbol(dots, col);
    if (match === undefined) return false;
    if (match === FRACTION_LINE) return true;
  }
}
