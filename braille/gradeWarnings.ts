import { BLANK_CELL, FULL_CELL } from "./dots";
import type { TranslatedCell } from "./types";

type GradeWarning = "notGrade1" | "contracted";

const NOT_GRADE_1_UNKNOWN_RATIO = 0.4;

// Contracted prose has about 10% to 27% unknown cells, so it never reaches the ratio above.
const CONTRACTED_UNKNOWN_RATIO = 0.06;
const CONTRACTED_MIN_UNKNOWN_COUNT = 5;

/** Returns at most one warning, the stronger. Blank cells and cross-outs are not counted. */
export function getGradeWarnings(
  cells: readonly Pick<TranslatedCell, "dots" | "role">[],
): GradeWarning[] {
  const countedCells = cells.filter(({ dots }) => dots !== BLANK_CELL && dots !== FULL_CELL);
  const unknownCount = countedCells.filter(({ role }) => role === "unknown").length;
  if (unknownCount === 0) return [];

  const unknownRatio = unknownCount / countedCells.length;
  if (unknownRatio > NOT_GRADE_1_UNKNOWN_RATIO) return ["notGrade1"];
  const isContracted =
    unknownCount >= CONTRACTED_MIN_UNKNOWN_COUNT && unknownRatio >= CONTRACTED_UNKNOWN_RATIO;
  return isContracted ? ["contracted"] : [];
}
