import { extent, greatest, maxIndex, pairs, range, sum } from "d3-array";

import { getPhaseOffset } from "@/recognition/math";

import type { GridDot } from "./types";

const BINS_PER_PITCH = 10;
/** A dot counts toward a row with a weight that falls to zero at this distance. */
const ROW_RADIUS = 0.5;
/** A line that uses only one or two rows, such as "a b c", is taken to use the upper ones. */
const ROW_WEIGHTS = [1, 0.98, 0.96];
/** Above 1, so that one line of three rows outscores two lines that share those rows. */
const SCORE_EXPONENT = 1.2;

const MIN_LINE_DISTANCE = 2.8;
/** Lines closer than this share of the line pitch are probably one line, split in two. */
const CROWDED_DISTANCE_RATIO = 0.79;
const STANDARD_LINE_PITCH = 4.05;
const LINE_PITCHES = range(3.2, 6.4, 0.05);
const UNUSUAL_PITCH_DISCOUNT = 0.3;
/** Every gap between two real lines has the same weight in the line pitch estimate. */
const MAX_GAP_WEIGHT = 8;

// Costs are in dots: a line is kept if its dots outweigh them.
const LINE_COST = 0.2;
const IRREGULAR_SPACING_COST = 0.4;
const IRREGULAR_COST_PER_DOT = 0.04;
const CROWDED_COST_PER_DOT = 0.2;
const SPACING_TOLERANCE = 0.7;

export interface Line {
  row: number;
  /** The y of dots 1 and 4. */
  top: number;
}

interface LineCandidate {
  top: number;
  score: number;
}

/** Returns every local maximum of the number of dots that three rows would cover. */
function findCandidates(dots: readonly GridDot[]): LineCandidate[] {
  const [minY = 0, maxY = 0] = extent(dots, (dot) => dot.y);
  const originY = minY - ROW_WEIGHTS.length;
  const counts = new Float64Array(Math.ceil((maxY - originY + 1) * BINS_PER_PITCH));
  // Cubing the confidence keeps weak detections from forming a line.
  for (const dot of dots)
    counts[Math.round((dot.y - originY) * BINS_PER_PITCH)] += dot.confidence ** 3;

  const scores = new Float64Array(counts.length);
  const radius = ROW_RADIUS * BINS_PER_PITCH;
  counts.forEach((count, bin) => {
    if (count === 0) return;
    ROW_WEIGHTS.forEach((weight, dotRow) => {
      const topBin = bin - dotRow * BINS_PER_PITCH;
      for (let offset = 1 - radius; offset < radius; offset++) {
        scores[topBin + offset] += count * weight * (1 - (offset / radius) ** 2);
      }
    });
  });
  return range(1, scores.length - 1)
    .filter((bin) => scores[bin] > Math.max(LINE_COST, scores[bin - 1]))
    .filter((bin) => scores[bin] >= scores[bin + 1])
    .map((bin) => ({ top: originY + bin / BINS_PER_PITCH, score: scores[bin] ** SCORE_EXPONENT }));
}

/** Returns 0 if `distance` is a multiple of `linePitch`, rising to 1 as it departs from one. */
function getIrregularity(distance: number, linePitch: number): number {
  return Math.min((getPhaseOffset(distance, linePitch) / SPACING_TOLERANCE) ** 2, 1);
}

/** An error in the line pitch adds up over blank rows, so the cost falls with the distance. */
function getSpacingCost(upper: LineCandidate, lower: LineCandidate, linePitch: number): number {
  const distance = lower.top - upper.top;
  const isCrowded = distance < CROWDED_DISTANCE_RATIO * linePitch;
  const costPerDot = isCrowded ? CROWDED_COST_PER_DOT : IRREGULAR_COST_PER_DOT;
  const maxCost = IRREGULAR_SPACING_COST + costPerDot * Math.min(upper.score, lower.score);
  return maxCost * getIrregularity(distance, linePitch) * Math.sqrt(linePitch / distance);
}

/** Selects the non-overlapping candidates with the greatest total score, by dynamic programming. */
function selectCandidates(
  candidates: readonly LineCandidate[],
  getPairCost: (upper: LineCandidate, lower: LineCandidate) => number,
): LineCandidate[] {
  const totals: number[] = [];
  const previousIndices: number[] = [];
  candidates.forEach(({ top, score }, index) => {
    let bestTotal = 0;
    previousIndices[index] = -1;
    for (let previous = 0; top - candidates[previous].top >= MIN_LINE_DISTANCE; previous++) {
      const total = totals[previous] - getPairCost(candidates[previous], candidates[index]);
      if (total > bestTotal) {
        bestTotal = total;
        previousIndices[index] = previous;
      }
    }
    totals[index] = bestTotal + score - LINE_COST;
  });
  const selection: LineCandidate[] = [];
  for (let index = maxIndex(totals); index >= 0; index = previousIndices[index]) {
    selection.unshift(candidates[index]);
  }
  return selection;
}

function estimateLinePitch(candidates: readonly LineCandidate[]): number {
  const lines = selectCandidates(candidates, () => 0);
  const gaps = pairs(lines, (upper, lower) => ({
    distance: lower.top - upper.top,
    weight: Math.min(upper.score, lower.score, MAX_GAP_WEIGHT),
  }));
  const getFit = (linePitch: number): number =>
    sum(gaps, ({ distance, weight }) => weight * (1 - getIrregularity(distance, linePitch))) /
    (1 + UNUSUAL_PITCH_DISCOUNT * Math.abs(linePitch - STANDARD_LINE_PITCH));
  return greatest(LINE_PITCHES, getFit) ?? STANDARD_LINE_PITCH;
}

/** Finds the lines of straightened `dots`. Row numbers skip the blank rows. */
export function findLines(dots: readonly GridDot[]): Line[] {
  const candidates = findCandidates(dots);
  const linePitch = estimateLinePitch(candidates);
  const selection = selectCandidates(candidates, (upper, lower) =>
    getSpacingCost(upper, lower, linePitch),
  );
  let row = 0;
  return selection.map(({ top }, index) => {
    if (index > 0) row += Math.max(1, Math.round((top - selection[index - 1].top) / linePitch));
    return { row, top };
  });
}
