import { convertToProbability } from "@/recognition/math";
import type { Dot } from "@/recognition/types";

/** Side of the model's square RGBA input. training/export.py declares the same input and output. */
export const TILE_SIZE_PX = 352;

/** The dot pitch that the model is most accurate at. */
export const NOMINAL_DOT_PITCH_PX = 11;

const VALUES_PER_DOT = 7;

/** Far below acceptance, because a faint dot lowers the confidence of its cell. */
const MIN_DOT_LOGIT = -3.5;

/** Decodes the model's output, which lists its peaks from the most confident to the least. */
export function decodeDots(output: Float32Array): Dot[] {
  const dots: Dot[] = [];
  for (let start = 0; output[start + 2] >= MIN_DOT_LOGIT; start += VALUES_PER_DOT) {
    dots.push({
      x: output[start],
      y: output[start + 1],
      confidence: convertToProbability(output[start + 2]),
      shadingX: output[start + 3],
      shadingY: output[start + 4],
      convexity: output[start + 5],
      contrast: output[start + 6],
    });
  }
  return dots;
}
