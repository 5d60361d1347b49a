import { sum } from "d3-array";

import { FULL_CELL } from "@/braille/dots";
import { parseBraille } from "@/braille/parseBraille";
import type { TranslatedCell } from "@/braille/types";

/** Approximate share of each cell in Grade 1 English, raised for the rare letters of practice pages. */
const FREQUENCY_CLASSES: [cells: string, frequency: number][] = [
  ["⠑", 0.1],
  ["⠞⠁⠕⠊⠝", 0.065],
  ["⠎⠓⠗", 0.05],
  ["⠙⠇⠠", 0.035],
  ["⠉⠥⠍⠺⠋⠛⠽⠏⠃⠼", 0.02],
  ["⠧⠅⠚⠭⠟⠵⠲⠂", 0.014],
  ["⠄⠤", 0.006],
];
const RARE_CELL_FREQUENCY = 0.0015;
const UNIFORM_FREQUENCY = 1 / 63;

/** The frequency of each cell that Grade 1 cannot read, and the prior log-odds of such a page. */
const GRADE_MODELS = [
  { unknownCellFrequency: 0.0005, priorLogit: 0 },
  { unknownCellFrequency: 0.007, priorLogit: -4 },
];

// A lower bound on the score, so that another language or code favours no orientation.
const OTHER_CODE_PRIOR_LOGIT = -3;
const OTHER_CODE_CELL_LOGIT = -0.08;

const FREQUENCY_BY_DOTS = new Map(
  FREQUENCY_CLASSES.flatMap(([cells, frequency]) =>
    parseBraille(cells).map(({ dots }) => [dots, frequency] as const),
  ),
);

function getFrequency({ dots, role }: TranslatedCell, unknownCellFrequency: number): number {
  if (dots === FULL_CELL) return UNIFORM_FREQUENCY;
  if (role === "unknown") return unknownCellFrequency;
  return FREQUENCY_BY_DOTS.get(dots) ?? RARE_CELL_FREQUENCY;
}

/**
 * Returns the log-likelihood ratio of non-blank `cells` being English, in Grade 1 or contracted, against
 * their being random. It uses single cells only, so spelling has no effect.
 */
export function getLanguageScore(cells: readonly TranslatedCell[]): number {
  const scores = GRADE_MODELS.map(
    ({ unknownCellFrequency, priorLogit }) =>
      priorLogit +
      sum(cells, (cell) => Math.log(getFrequency(cell, unknownCellFrequency) / UNIFORM_FREQUENCY)),
  );
  return Math.max(...scores, OTHER_CODE_PRIOR_LOGIT + OTHER_CODE_CELL_LOGIT * cells.length);
}
