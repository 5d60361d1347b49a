export const BLANK_CELL = 0;

/** Dots 123456, which writers emboss over a mistake to cross it out. */
export const FULL_CELL = 0b111111;

export const DOT_NUMBERS = [1, 2, 3, 4, 5, 6] as const;

/** The code point of a cell is this value plus its dot mask. */
export const BRAILLE_BLOCK_START = 0x2800;

export function getDotMask(dotNumber: number): number {
  return 1 << (dotNumber - 1);
}

export function hasDot(dots: number, dotNumber: number): boolean {
  return (dots & getDotMask(dotNumber)) !== 0;
}

export function getDotNumbers(dots: number): number[] {
  return DOT_NUMBERS.filter((dotNumber) => hasDot(dots, dotNumber));
}

/** Converts the dot numbers of one cell, such as "125", to its mask. */
export function parseDotNumbers(dotNumbers: string): number {
  return [...dotNumbers].reduce((dots, digit) => dots | getDotMask(Number(digit)), BLANK_CELL);
}
