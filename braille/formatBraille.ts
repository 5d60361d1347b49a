import { BLANK_CELL, BRAILLE_BLOCK_START, getDotNumbers } from "./dots";
import { groupCellsIntoLines } from "./groupCellsIntoLines";
import { joinLines } from "./joinLines";
import type { BrailleCell, BrailleFormat, BrailleLine } from "./types";

export function formatUnicodeLine(line: BrailleLine): string {
  return line.dots.map((dots) => String.fromCharCode(BRAILLE_BLOCK_START + dots)).join("");
}

function formatDotsLine(line: BrailleLine): string {
  return line.dots
    .map((dots, col) => {
      if (dots === BLANK_CELL) return " ";
      const startsWord = (line.dots[col - 1] ?? BLANK_CELL) === BLANK_CELL;
      return (startsWord ? "" : "-") + getDotNumbers(dots).join("");
    })
    .join("");
}

/** Writes `cells` as Braille characters or dot numbers, keeping lines, indents and blank rows. */
export function formatBraille(cells: readonly BrailleCell[], format: BrailleFormat): string {
  const formatLine = format === "unicode" ? formatUnicodeLine : formatDotsLine;
  return joinLines(groupCellsIntoLines(cells), formatLine);
}
