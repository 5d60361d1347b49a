import { getDotNumbers } from "@/braille/dots";
import { parseBraille } from "@/braille/parseBraille";
import type { Dot, DotDetector } from "@/recognition/types";

// Standard Braille on a Letter page that is 1600 px high.
const DOT_PITCH_PX = 14;
const CELL_PITCH_PX = 35;
const LINE_PITCH_PX = 58;
const MARGIN_PX = 100;

/** Lays out lines of Unicode Braille as the dots of a flat page that is lit from the top. */
export function createDots(brailleUnicode: string): Dot[] {
  return parseBraille(brailleUnicode).flatMap(({ row, col, dots }) =>
    getDotNumbers(dots).map((dotNumber) => ({
      x: MARGIN_PX + col * CELL_PITCH_PX + (dotNumber > 3 ? DOT_PITCH_PX : 0),
      y: MARGIN_PX + row * LINE_PITCH_PX + ((dotNumber - 1) % 3) * DOT_PITCH_PX,
      confidence: 0.99,
      shadingX: 0,
      shadingY: -1,
      convexity: 4,
      contrast: 0.2,
    })),
  );
}

export const HELLO_DOTS = createDots("⠠⠓⠑⠇⠇⠕");
export const TWELVE_DOTS = createDots("⠼⠁⠃");

/** Detects the same `dots` in every image. */
export function createFakeDotDetector(dots: readonly Dot[]): DotDetector {
  return { detect: async () => dots.map((dot) => ({ ...dot })) };
}
