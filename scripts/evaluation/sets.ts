import type { RecognitionOptions } from "@/recognition/types";

import type { MetricName } from "./metrics";

export interface EvaluationSet {
  /** "validation" is DATA_DIRECTORY/validation, and "rendered" is dev/pages. */
  source: "validation" | "rendered";
  directories: string[];
  metrics: MetricName[];
  options?: RecognitionOptions;
  /** Each photo is read once for each of these clockwise rotations. The default is [0]. */
  photoRotationsDegrees?: number[];
  /** Also reports the first metric for each group of photos that share a transcript. */
  isReportedBySheet?: boolean;
}

/** Automatic orientation assumes English, so it is off for the sets in other languages. */
function defineCellSet(directories: string[], extraMetrics: MetricName[] = []): EvaluationSet {
  return {
    source: "validation",
    directories,
    metrics: ["cellF1", ...extraMetrics, "wrongWarnings"],
    options: { rotationDegrees: 0 },
  };
}

function defineRenderedSet(directory: string, extraMetric: MetricName): EvaluationSet {
  return {
    source: "rendered",
    directories: [directory],
    metrics: ["exactPages", extraMetric, "wrongWarnings"],
  };
}

const ENGLISH_SET: EvaluationSet = {
  source: "validation",
  directories: ["english"],
  metrics: ["cellErrorRate", "highlightedCells", "wrongWarnings"],
  isReportedBySheet: true,
};

export const SETS = {
  "books-and-slate": defineCellSet(["books", "slate"]),
  uploads: defineCellSet(["uploads"], ["highlightedErrors", "highlightedCells"]),
  flatbed: defineCellSet(["flatbed"]),
  "side-lit-interpoint": defineCellSet(["side-lit-interpoint"]),
  english: ENGLISH_SET,
  "english-rotated": { ...ENGLISH_SET, photoRotationsDegrees: [90, 180, 270] },
  "rendered-english": defineRenderedSet("english", "cellErrorRate"),
  "rendered-short": defineRenderedSet("short", "exactTopLitPages"),
  "rendered-scenarios": defineRenderedSet("scenarios", "highlightedCells"),
  "page-corners": {
    source: "validation",
    directories: ["page-corners"],
    metrics: ["accurateCorners", "emptyPages"],
  },
} satisfies Record<string, EvaluationSet>;

export type SetName = keyof typeof SETS;
