import type { MetricName } from "./metrics";
import type { SetName } from "./sets";

/** `npm run evaluate` fails if a figure is worse than its value here. A percentage is a fraction. */
export const THRESHOLDS: Partial<Record<SetName, Partial<Record<MetricName, number>>>> = {
  "books-and-slate": { cellF1: 0.985 },
  uploads: { cellF1: 0.9 },
  english: { cellErrorRate: 0.08 },
  "rendered-short": { exactTopLitPages: 1 },
  "page-corners": { accurateCorners: 0.7 },
};
