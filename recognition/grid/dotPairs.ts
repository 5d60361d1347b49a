import { sampleIndices } from "@/recognition/math";
import type { Point } from "@/recognition/types";

const MIN_PAIR_DISTANCE = 0.55;
const SAMPLE_SIZE_FACTOR = 6;

export type Axis = "x" | "y";

export interface DotPair<T extends Point> {
  from: T;
  to: T;
  /** Along the axis of the search. Always positive. */
  distance: number;
}

export interface PairSearch {
  axis: Axis;
  maxDistance: number;
  /** The greatest offset across `axis`. */
  tolerance: number;
  sampleCount: number;
}

/** The sample grows slowly with the page: 60 of 100 dots, and 300 of 2,500. */
export function getSampleCount(dots: readonly Point[]): number {
  return Math.ceil(SAMPLE_SIZE_FACTOR * Math.sqrt(dots.length));
}

/** For each dot of a sample, returns its pairs with the dots that follow it along the axis. */
export function findDotPairs<T extends Point>(
  dots: readonly T[],
  { axis, maxDistance, tolerance, sampleCount }: PairSearch,
): DotPair<T>[][] {
  const crossAxis = axis === "x" ? "y" : "x";
  const bandWidth = 2 * tolerance;
  const dotsByBand = new Map<number, T[]>();
  dots.forEach((dot) => {
    const band = Math.floor(dot[crossAxis] / bandWidth);
    const bandDots = dotsByBand.get(band);
    if (bandDots) bandDots.push(dot);
    else dotsByBand.set(band, [dot]);
  });

  return sampleIndices(dots.length, sampleCount).map((index) => {
    const from = dots[index];
    const start = from[axis];
    const firstBand = Math.floor((from[crossAxis] - tolerance) / bandWidth);
    const pairs: DotPair<T>[] = [];
    for (let band = firstBand; band <= firstBand + 1; band++) {
      dotsByBand.get(band)?.forEach((to) => {
        const distance = to[axis] - start;
        if (distance <= MIN_PAIR_DISTANCE || distance >= maxDistance) return;
        if (Math.abs(to[crossAxis] - from[crossAxis]) < tolerance)
          pairs.push({ from, to, distance });
      });
    }
    return pairs;
  });
}
