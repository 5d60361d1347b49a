import { BLANK_CELL, BRAILLE_BLOCK_START, FULL_CELL } from "./dots";
import type { BrailleCell } from "./types";

function parseCharacter(character: string, col: number): number {
  if (character === " ") return BLANK_CELL;
  const dots = character.charCodeAt(0) - BRAILLE_BLOCK_START;
  if (dots < BLANK_CELL || dots > FULL_CELL) {
    throw new RangeError(
      `Character ${col + 1} is ${JSON.stringify(character)}; expected a space or six-dot Braille (U+2800 to U+283F)`,
    );
  }
  return dots;
}

/** Returns one cell for each character of `unicode`. Each line is a row, and a space is a blank. */
export function parseBraille(unicode: string): BrailleCell[] {
  return unicode
    .split(/\r?\n/)
    .flatMap((line, row) =>
      [...line].map((character, col) => ({ row, col, dots: parseCharacter(character, col) })),
    );
}
