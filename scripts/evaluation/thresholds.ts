import type { MetricName } from "./metrics";
import type { SetName } from "./sets";

/** `npm run evaluate` fails if a figure is worse than its value here. A percentage is a fraction. */
export const THRESHOLDS: Partial<Record<SetName, Partial<Record<MetricName, number>>>> = {
  "books-and-slate": { cellF1: 0.99, wrongWarnings: 0 },
  uploads: { cellF1: 0.979, highlightedErrors: 0.3, highlightedCells: 0.03, wrongWarnings: 0 },
  flatbed: { cellF1: 0.993, wrongWarnings: 0 },
  "side-lit-interpoint": { cellF1: 0.89, wrongWarnings: 0 },
  english: { cellErrorRate: 0.003, wrongWarnings: 0 },
  "english-rotated": { cellErrorRate: 0.003, wrongWarnings: 0 },
  "rendered-english": { exactPages: 0.7, cellErrorRate: 0.004, wrongWarnings: 0 },
  "rendered-short": { exactPages: 1, exactTopLitPages: 1, wrongWarnings: 0 },
  "rendered-scenarios": { exactPages: 1, wrongWarnings: 0 },
  "page-corners": { accurateCorners: 0.95, emptyPages: 1 },
};
