import { BLANK_CELL } from "@/braille/dots";
import type { ScannedCell } from "@/scripts/support/scanPhoto";

import type { CellLabel } from "./labels";

export type CellOutcome =
  | { kind: "correct" | "falsePositive"; cell: ScannedCell }
  | { kind: "wrongDots"; cell: ScannedCell; expectedDots: number }
  | { kind: "missed"; label: CellLabel };

/** In heights of the label. */
const MAX_CENTER_DISTANCE = 1 / 3;

/** Pairs non-blank cells with labels one to one, preferring equal dots and then the nearest. */
export function matchCells(
  cells: readonly ScannedCell[],
  labels: readonly CellLabel[],
): CellOutcome[] {
  const unmatchedCells = new Set(cells.filter((cell) => cell.dots !== BLANK_CELL));
  const unmatchedLabels = new Set(labels);
  const pairs = [...unmatchedCells]
    .flatMap((cell) =>
      labels
        .filter((label) => getDistance(cell, label) <= MAX_CENTER_DISTANCE)
        .map((label) => ({
          cell,
          label,
          cost: getDistance(cell, label) + Number(cell.dots !== label.dots),
        })),
    )
    .sort((a, b) => a.cost - b.cost);

  const outcomes: CellOutcome[] = [];
  for (const { cell, label } of pairs) {
    if (!unmatchedCells.has(cell) || !unmatchedLabels.has(label)) continue;
    unmatchedCells.delete(cell);
    unmatchedLabels.delete(label);
    outcomes.push(compareDots(cell, label.dots));
  }
  unmatchedCells.forEach((cell) => outcomes.push({ kind: "falsePositive", cell }));
  unmatchedLabels.forEach((label) => outcomes.push({ kind: "missed", label }));
  return outcomes;
}

export function compareDots(cell: ScannedCell, expectedDots: number): CellOutcome {
  if (cell.dots === expectedDots) return { kind: "correct", cell };
  return expectedDots === BLANK_CELL
    ? { kind: "falsePositive", cell }
    : { kind: "wrongDots", cell, expectedDots };
}

export function countOutcomes(outcomes: readonly CellOutcome[], kind: CellOutcome["kind"]): number {
  return outcomes.filter((outcome) => outcome.kind === kind).length;
}

/** A cell with wrong dots is both a false positive and a false negative. */
export function computeCellF1(outcomes: readonly CellOutcome[]): number {
  const reportedCount = outcomes.length - countOutcomes(outcomes, "missed");
  const labelCount = outcomes.length - countOutcomes(outcomes, "falsePositive");
  return outcomes.length === 0
    ? 1
    : (2 * countOutcomes(outcomes, "correct")) / (reportedCount + labelCount);
}

function getDistance(cell: ScannedCell, label: CellLabel): number {
  return Math.hypot(cell.sourceX - label.centerX, cell.sourceY - label.centerY) / label.height;
}
