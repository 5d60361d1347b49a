import { sum } from "d3-array";

import { LOW_CONFIDENCE_THRESHOLD } from "@/recognition/types";

import { computeCellF1, type CellOutcome } from "./matchCells";
import type { PageScore } from "./scorePage";

/** In diagonals of the page. */
export const MAX_CORNER_ERROR = 0.03;

/** The name of a rendered short page ends with its light's azimuth, which is 0° at the top. */
const TOP_LIGHT_SUFFIX = "-light-000";

interface MetricValue {
  value: number;
  /** The counts behind the value, such as "22/24". */
  detail: string;
}

export interface Metric {
  title: string;
  /** Whether a threshold is the lowest or the highest acceptable value. */
  bound: "min" | "max";
  unit: "score" | "percent";
  compute(pages: readonly PageScore[]): MetricValue;
}

export const METRICS = {
  cellF1: {
    title: "cell F1",
    bound: "min",
    unit: "score",
    compute: (pages) => {
      const outcomes = poolOutcomes(pages);
      return {
        value: computeCellF1(outcomes),
        detail: `${outcomes.filter(isError).length} errors`,
      };
    },
  },
  cellErrorRate: {
    title: "cell error rate",
    bound: "max",
    unit: "percent",
    compute: (pages) =>
      divideCounts(
        sum(pages, (page) => page.editCount),
        sum(pages, (page) => page.expectedLength),
        0,
      ),
  },
  highlightedErrors: {
    title: "wrong cells that are highlighted",
    bound: "min",
    unit: "percent",
    compute: (pages) => computeHighlightedRatio(poolOutcomes(pages).filter(isError), 1),
  },
  highlightedCells: {
    title: "cells that are highlighted",
    bound: "max",
    unit: "percent",
    compute: (pages) => computeHighlightedRatio(poolOutcomes(pages), 0),
  },
  exactPages: definePageMetric("pages exactly right", "min", isExact),
  exactTopLitPages: {
    title: "pages exactly right, lit from the top",
    bound: "min",
    unit: "percent",
    compute: (pages) =>
      computePageRatio(
        pages.filter((page) => page.name.endsWith(TOP_LIGHT_SUFFIX)),
        isExact,
      ),
  },
  accurateCorners: definePageMetric(
    "pages with every corner within 3%",
    "min",
    (page) => page.cornerError <= MAX_CORNER_ERROR,
  ),
  emptyPages: definePageMetric(
    "pages with no cell reported",
    "min",
    (page) => page.scan.cells.length === 0,
  ),
  wrongWarnings: definePageMetric(
    "pages with a wrong warning",
    "max",
    (page) => page.hasWrongWarning,
  ),
} satisfies Record<string, Metric>;

export type MetricName = keyof typeof METRICS;

export function meetsThreshold({ bound }: Metric, value: number, threshold: number): boolean {
  return bound === "min" ? value >= threshold : value <= threshold;
}

function definePageMetric(
  title: string,
  bound: Metric["bound"],
  predicate: (page: PageScore) => boolean,
): Metric {
  return { title, bound, unit: "percent", compute: (pages) => computePageRatio(pages, predicate) };
}

function computePageRatio(
  pages: readonly PageScore[],
  predicate: (page: PageScore) => boolean,
): MetricValue {
  return divideCounts(pages.filter(predicate).length, pages.length, 0);
}

/** Counts only the non-blank cells that were reported: a missed cell has no confidence. */
function computeHighlightedRatio(
  outcomes: readonly CellOutcome[],
  emptyValue: number,
): MetricValue {
  const cells = outcomes.flatMap((outcome) => (outcome.kind === "missed" ? [] : [outcome.cell]));
  const highlighted = cells.filter((cell) => cell.confidence < LOW_CONFIDENCE_THRESHOLD);
  return divideCounts(highlighted.length, cells.length, emptyValue);
}

function divideCounts(count: number, total: number, emptyValue: number): MetricValue {
  return { value: total === 0 ? emptyValue : count / total, detail: `${count}/${total}` };
}

function poolOutcomes(pages: readonly PageScore[]): CellOutcome[] {
  return pages.flatMap((page) => page.outcomes);
}

function isError(outcome: CellOutcome): boolean {
  return outcome.kind !== "correct";
}

function isExact({ scan, label, hasWrongWarning }: PageScore): boolean {
  return label.text === null ? !hasWrongWarning : scan.text === label.text;
}
