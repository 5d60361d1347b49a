import { mean } from "d3-array";

import { convertToProbability, sampleIndices } from "@/recognition/math";
import type { Dot } from "@/recognition/types";

import { selectAcceptedDots } from "./acceptedDots";
import type { DotRegion } from "./dotRegions";
import { estimateLightField } from "./lightField";

const MIN_SIDE_CONFIDENCE = 0.02;
const MAX_SAMPLE_COUNT = 500;
const PRIOR_ITERATION_COUNT = 6;
const PSEUDOCOUNT = 0.2;

/** The dots that were embossed from one side of the sheet. */
export interface DotSide {
  /** Each confidence is the probability that the dot exists and belongs to this side. */
  dots: Dot[];
  /** The number of accepted dots. */
  dotCount: number;
  meanConvexity: number;
}

function createSide(dots: Dot[]): DotSide {
  const acceptedDots = selectAcceptedDots(dots);
  const meanConvexity = mean(acceptedDots, (dot) => dot.convexity) ?? 0;
  return { dots, dotCount: acceptedDots.length, meanConvexity };
}

interface AlignedDot {
  dot: Dot;
  /** Log-likelihood ratio that the dot is bright toward its region's light axis. */
  alignment: number;
}

/**
 * Returns the prior log-odds that a dot is aligned, by expectation maximization. On a single-sided
 * page they are extreme, so a dot in flat light stays with the others.
 */
function estimateAlignedPrior(alignedDots: readonly AlignedDot[]): number {
  const sample = sampleIndices(alignedDots.length, MAX_SAMPLE_COUNT).map((i) => alignedDots[i]);
  let prior = 0;
  for (let iteration = 0; iteration < PRIOR_ITERATION_COUNT; iteration++) {
    let alignedCount = PSEUDOCOUNT;
    let opposedCount = PSEUDOCOUNT;
    for (const { dot, alignment } of sample) {
      const probability = convertToProbability(alignment + prior);
      alignedCount += dot.confidence * probability;
      opposedCount += dot.confidence * (1 - probability);
    }
    prior = Math.log(alignedCount / opposedCount);
  }
  return prior;
}

/** Splits the dots by their shading. The side with more dots comes first. */
export function splitDotSides(regions: readonly DotRegion[]): [DotSide, DotSide] {
  const alignments = estimateLightField(regions).flatMap(({ axis, dots: regionDots }) =>
    regionDots.map((dot) => ({ dot, alignment: dot.shadingX * axis.x + dot.shadingY * axis.y })),
  );
  const prior = estimateAlignedPrior(alignments);
  const alignedDots: Dot[] = [];
  const opposedDots: Dot[] = [];
  for (const { dot, alignment } of alignments) {
    const aligned = dot.confidence * convertToProbability(alignment + prior);
    const opposed = dot.confidence - aligned;
    if (aligned > MIN_SIDE_CONFIDENCE) alignedDots.push({ ...dot, confidence: aligned });
    if (opposed > MIN_SIDE_CONFIDENCE) opposedDots.push({ ...dot, confidence: opposed });
  }
  const [first, second] = [createSide(alignedDots), createSide(opposedDots)];
  return first.dotCount >= second.dotCount ? [first, second] : [second, first];
}
