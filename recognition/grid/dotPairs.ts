import { sampleIndices } from "@/recognition/math";
import type { Point } from "@/recognition/types";

const MAX_SAMPLE_COUNT = 300;
const ALIGNMENT_TOLERANCE = 0.4;
const MIN_PAIR_DISTANCE = 0.55;

export type Axis = "x" | "y";

export interface DotPair<T extends Point> {
  from: T;
  to: T;
  /** Along the axis of the search. Always positive. */
  distance: number;
}

/**
 * For a sample of `dots`, finds the dots that follow each one along `axis`, in the same row or
 * column and within `maxDistance`. Returns one list of pairs for each sampled dot.
 */
export function findAlignedPairs<T extends Point>(
  dots: readonly T[],
  axis: Axis,
  maxDistance: number,
): DotPair<T>[][] {
  const crossAxis = axis === "x" ? "y" : "x";
  const sortedDots = [...dots].sort((a, b) => a[crossAxis] - b[crossAxis]);
  return sampleIndices(dots.length, MAX_SAMPLE_COUNT).map((fromIndex) => {
    const from = sortedDots[fromIndex];
    const pairs: DotPair<T>[] = [];
    for (const step of [-1, 1]) {
      for (let index = fromIndex + step; index >= 0 && index < dots.length; index += step) {
        const to = sortedDots[index];
        if ((to[crossAxis] - from[crossAxis]) * step > ALIGNMENT_TOLERANCE) break;
        const distance = to[axis] - from[axis];
        if (distance > MIN_PAIR_DISTANCE && distance < maxDistance) {
          pairs.push({ from, to, distance });
        }
      }
    }
    return pairs;
  });
}
