import { BLANK_CELL, BRAILLE_BLOCK_START } from "@/braille/dots";
import type { PhotoScan, ScannedCell } from "@/scripts/support/scanPhoto";

import { alignStrings } from "./editDistance";
import { compareDots, type CellOutcome } from "./matchCells";

export interface TranscriptMatch {
  editCount: number;
  /** The length of the normalized label, blanks and line breaks included. */
  expectedLength: number;
  outcomes: CellOutcome[];
}

/** Trims each line, drops the empty ones and collapses each run of blanks to one space. */
function normalizeBraille(braille: string): string {
  return braille
    .split("\n")
    .map((line) => line.replace(/[ \u2800]+/g, " ").trim())
    .filter((line) => line !== "")
    .join("\n");
}

/** Compares a scan with a label that has the Braille but not the positions of its cells. */
export function matchTranscript(
  scan: Pick<PhotoScan, "brailleUnicode" | "cells">,
  expectedBraille: string,
): TranscriptMatch {
  const actual = normalizeBraille(scan.brailleUnicode);
  const expected = normalizeBraille(expectedBraille);
  const { editCount, pairs } = alignStrings(actual, expected);

  const cells = scan.cells.filter((cell) => cell.dots !== BLANK_CELL);
  const outcomes: CellOutcome[] = [];
  let cellIndex = 0;
  for (const { actualIndex, expectedIndex } of pairs) {
    const expectedDots = getDotsAt(expected, expectedIndex);
    if (getDotsAt(actual, actualIndex) !== BLANK_CELL) {
      outcomes.push(compareDots(cells[cellIndex++], expectedDots));
    } else if (expectedDots !== BLANK_CELL) {
      outcomes.push(createMissedOutcome(expectedDots, cells[Math.max(cellIndex - 1, 0)]));
    }
  }
  return { editCount, expectedLength: expected.length, outcomes };
}

/** A gap in the alignment, a space and a line break all count as a blank cell. */
function getDotsAt(braille: string, index: number | null): number {
  return index === null
    ? BLANK_CELL
    : Math.max(braille.charCodeAt(index) - BRAILLE_BLOCK_START, BLANK_CELL);
}

/** The position of a missed cell is unknown, so it is marked on the cell that was read before it. */
function createMissedOutcome(dots: number, previousCell: ScannedCell | undefined): CellOutcome {
  const { sourceX = 0, sourceY = 0 } = previousCell ?? {};
  return {
    kind: "missed",
    label: { centerX: sourceX, centerY: sourceY, width: 0, height: 0, dots },
  };
}
