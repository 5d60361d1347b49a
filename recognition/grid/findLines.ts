import { extent, greatest, maxIndex, pairs, range, sum } from "d3-array";

import { getPhaseOffset } from "@/recognition/math";

import type { GridDot } from "./types";

const BINS_PER_PITCH = 10;
/** A dot counts toward a row with a weight that falls to zero at this distance. */
const ROW_RADIUS = 0.5;
/** A line that uses only one or two rows, such as "a b c", is taken to use the upper ones. */
const ROW_WEIGHTS = [1, 0.98, 0.96];

const MIN_LINE_DISTANCE = 3.05;
const STANDARD_LINE_PITCH = 4.05;
const LINE_PITCHES = range(3.3, 6.4, 0.05);

// Costs are in dots: a line is kept if its dots outweigh them.
const LINE_COST = 0.2;
const IRREGULAR_SPACING_COST = 0.8;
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
  for (const dot of dots) counts[Math.round((dot.y - originY) * BINS_PER_PITCH)] += dot.confidence;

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
    .map((bin) => ({ top: originY + bin / BINS_PER_PITCH, score: scores[bin] }));
}

/** Returns 0 if `distance` is a multiple of `linePitch`, rising to 1 as it departs from one. */
function getIrregularity(distance: number, linePitch: number): number {
  return Math.min((getPhaseOffset(distance, linePitch) / SPACING_TOLERANCE) ** 2, 1);
}

/** Selects the non-overlapping candidates with the greatest total score, by dynamic programming. */
function selectCandidates(
  candidates: readonly LineCandidate[],
  getSpacingCost: (distance: number) => number,
): LineCandidate[] {
  const totals: number[] = [];
  const previousIndices: number[] = [];
  candidates.forEach(({ top, score }, index) => {
    let bestTotal = 0;
    previousIndices[index] = -1;
    for (let previous = 0; top - candidates[previous].top >= MIN_LINE_DISTANCE; previous++) {
      const total = totals[previous] - getSpacingCost(top - candidates[previous].top);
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

function estimateLinePitch(lines: readonly LineCandidate[]): number {
  const gaps = pairs(lines, (upper, lower) => ({
    distance: lower.top - upper.top,
    weight: Math.min(upper.score, lower.score),
  }));
  const getFit = (linePitch: number): number =>
    sum(gaps, ({ distance, weight }) => weight * (1 - getIrregularity(distance, linePitch))) /
    (1 + 0.1 * Math.abs(linePitch - STANDARD_LINE_PITCH));
  return greatest(LINE_PITCHES, getFit) ?? STANDARD_LINE_PITCH;
}

/** Finds the lines of straightened `dots`. Row numbers skip the blank rows. */
export function findLines(dots: readonly GridDot[]): Line[] {
  const candidates = findCandidates(dots);
  const linePitch = estimateLinePitch(selectCandidates(candidates, () => 0));
  const selection = selectCandidates(
    candidates,
    (distance) => IRREGULAR_SPACING_COST * getIrregularity(distance, linePitch),
  );
  let row = 0;
  return selection.map(({ top }, index) => {
    if (index > 0) row += Math.max(1, Math.round((top - selection[index - 1].top) / linePitch));
    return { row, top };
  });
}
