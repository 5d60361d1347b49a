import { sum } from "d3-array";

import type { CellPosition } from "@/braille/types";

/** A run is a stretch of a row with no two blank cells together. */
const MAX_COLUMN_STEP = 2;
const MAX_ROW_DISTANCE = 2;
/** More than one dot can give: a pin hole or a speck can pass for one dot, but hardly for two. */
const MIN_ISOLATED_RUN_EVIDENCE = 4.5;
const MIN_ALIGNED_RUN_EVIDENCE = 2.5;

interface ScoredCell extends CellPosition {
  evidence: number;
}

function splitIntoRuns<T extends ScoredCell>(cells: readonly T[]): T[][] {
  const runs: T[][] = [];
  cells.forEach((cell, index) => {
    const previous = cells[index - 1];
    if (previous?.row !== cell.row || cell.col - previous.col > MAX_COLUMN_STEP) runs.push([]);
    runs[runs.length - 1].push(cell);
  });
  return runs;
}

function areAligned(a: CellPosition, b: CellPosition): boolean {
  return a.row === b.row || (a.col === b.col && Math.abs(a.row - b.row) <= MAX_ROW_DISTANCE);
}

/** Removes the faint marks that stand apart. `cells` is in reading order, with no blank cell. */
export function removeStrayCells<T extends ScoredCell>(cells: readonly T[]): T[] {
  const runs = splitIntoRuns(cells).map((run) => ({
    run,
    evidence: sum(run, (cell) => cell.evidence),
  }));
  const certainCells = runs.flatMap(({ run, evidence }) =>
    evidence >= MIN_ISOLATED_RUN_EVIDENCE ? run : [],
  );
  return runs.flatMap(({ run, evidence }) =>
    evidence >= MIN_ISOLATED_RUN_EVIDENCE ||
    (evidence >= MIN_ALIGNED_RUN_EVIDENCE && certainCells.some((cell) => areAligned(cell, run[0])))
      ? run
      : [],
  );
}
