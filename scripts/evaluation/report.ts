import { groups } from "d3-array";

import { formatRow } from "@/scripts/support/commandLine";

import { countOutcomes } from "./matchCells";
import { meetsThreshold, METRICS, type Metric, type MetricName } from "./metrics";
import type { PageScore } from "./scorePage";
import type { EvaluationSet } from "./sets";

const COLUMN_WIDTHS = [19, 42, -7, -11, -9, 4];

export const TABLE_HEADING = formatRow(
  ["Set", "Metric", "Value", "Count", "Threshold"],
  COLUMN_WIDTHS,
);

interface ReportRow {
  text: string;
  isPassing: boolean;
}

export function createSetReport(
  setName: string,
  set: EvaluationSet,
  pages: readonly PageScore[],
  thresholds: Partial<Record<MetricName, number>> = {},
): ReportRow[] {
  const [firstRow, ...otherRows] = set.metrics.map((name) =>
    createRow(setName, METRICS[name], pages, thresholds[name]),
  );
  const sheets = set.isReportedBySheet ? groups(pages, (page) => page.label.braille) : [];
  const sheetRows = sheets.map(([, sheetPages]) => {
    const title = `  sheet of ${sheetPages[0].name}, photos: ${sheetPages.length}`;
    return createRow("", { ...METRICS[set.metrics[0]], title }, sheetPages);
  });
  return [firstRow, ...sheetRows, ...otherRows];
}

/** One line of `--verbose` output. */
export function formatPageScore(page: PageScore, set: EvaluationSet): string {
  const { scan, outcomes } = page;
  const metric = METRICS[set.metrics[0]];
  const cornerError = page.label.corners ? `off by ${formatPercent(page.cornerError)}` : "found";
  const fields = [
    `${set.metrics[0]} ${formatValue(metric, metric.compute([page]).value)}`,
    ...(["correct", "wrongDots", "falsePositive", "missed"] as const).map(
      (kind) => `${kind} ${countOutcomes(outcomes, kind)}`,
    ),
    `corners ${scan.corners ? cornerError : "none"}`,
    `rotation ${scan.rotationDegrees}°`,
    `warnings [${scan.warnings.join()}]${page.hasWrongWarning ? " (wrong)" : ""}`,
    `${Math.round(scan.timingsMs.total)} ms`,
  ];
  return `  ${page.name}: ${fields.join(", ")}`;
}

function createRow(
  setName: string,
  metric: Metric,
  pages: readonly PageScore[],
  threshold?: number,
): ReportRow {
  const { value, detail } = metric.compute(pages);
  const columns = [setName, metric.title, formatValue(metric, value), detail];
  const isPassing = threshold === undefined || meetsThreshold(metric, value, threshold);
  if (threshold !== undefined) {
    const operator = metric.bound === "min" ? "≥" : "≤";
    columns.push(`${operator} ${formatValue(metric, threshold)}`, isPassing ? "ok" : "FAIL");
  }
  return { text: formatRow(columns, COLUMN_WIDTHS), isPassing };
}

function formatValue({ unit }: Metric, value: number): string {
  return unit === "percent" ? formatPercent(value) : value.toFixed(4);
}

function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(2)}%`;
}
