import { maxIndex, range } from "d3-array";

import { getPhaseOffset } from "@/recognition/math";

import type { CellSpacing, GridDot } from "./types";

const PHASE_COUNT = 24;
/** A dot counts toward a column with a weight that falls to zero at this distance. */
const COLUMN_RADIUS = 0.4;
/** A line that uses only one column of its cells, such as "a b", is taken to use the left one. */
const RIGHT_COLUMN_WEIGHT = 0.98;
// The cost of lying half a cell away from the nearby lines: in dots, and as a share of the dots.
const SHIFT_COST = 0.5;
const SHIFT_COST_RATIO = 0.1;
const NEARBY_LINE_COUNT = 2;

/** Returns the weight of a dot at each phase after the left column of a cell. */
function createCellTemplate({ cellPitch, columnPitch }: CellSpacing): number[] {
  const getWeight = (x: number): number =>
    Math.max(0, 1 - (getPhaseOffset(x, cellPitch) / COLUMN_RADIUS) ** 2);
  return range(PHASE_COUNT)
    .map((phase) => (phase * cellPitch) / PHASE_COUNT)
    .map((x) => getWeight(x) + RIGHT_COLUMN_WEIGHT * getWeight(x - columnPitch));
}

/** Returns how many of `dots` fit the cells, for each phase of the left column. */
function scorePhases(dots: readonly GridDot[], cellPitch: number, template: number[]): number[] {
  const counts = new Array<number>(PHASE_COUNT).fill(0);
  for (const { x, confidence } of dots) {
    const cellFraction = x / cellPitch - Math.floor(x / cellPitch);
    counts[Math.round(cellFraction * PHASE_COUNT) % PHASE_COUNT] += confidence;
  }
  return counts.map((_, phase) => {
    let score = 0;
    for (let offset = 0; offset < PHASE_COUNT; offset++) {
      score += template[offset] * counts[(phase + offset) % PHASE_COUNT];
    }
    return score;
  });
}

function sumScores(lineScores: number[][], getWeight: (lineIndex: number) => number): number[] {
  const totals = new Array<number>(PHASE_COUNT).fill(0);
  lineScores.forEach((scores, lineIndex) => {
    const weight = getWeight(lineIndex);
    for (let phase = 0; phase < PHASE_COUNT; phase++) totals[phase] += weight * scores[phase];
  });
  return totals;
}

/**
 * Returns the x of dot 1 in column 0, for the dots of each line. Lines differ because a slate
 * shifts as it is moved down the sheet.
 */
export function findLineOrigins(lineDots: readonly GridDot[][], spacing: CellSpacing): number[] {
  const template = createCellTemplate(spacing);
  const lineScores = lineDots.map((dots) => scorePhases(dots, spacing.cellPitch, template));
  const pagePhase = maxIndex(sumScores(lineScores, () => 1));
  return lineScores.map((scores, lineIndex) => {
    const nearbyPhase = maxIndex(
      sumScores(lineScores, (index) => 1 / (NEARBY_LINE_COUNT ** 2 + (index - lineIndex) ** 2)),
    );
    const linePhase = maxIndex(scores, (score, phase) => {
      const shift = Math.abs(getPhaseOffset(phase - nearbyPhase, PHASE_COUNT)) / (PHASE_COUNT / 2);
      return score - shift * (SHIFT_COST + SHIFT_COST_RATIO * score);
    });
    const unwrappedPhase = pagePhase + getPhaseOffset(linePhase - pagePhase, PHASE_COUNT);
    return (unwrappedPhase * spacing.cellPitch) / PHASE_COUNT;
  });
}
