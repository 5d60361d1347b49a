import { getGradeWarnings } from "@/braille/gradeWarnings";
import { parseBraille } from "@/braille/parseBraille";
import { translateCells } from "@/braille/translateCells";
import type { PhotoScan } from "@/scripts/support/scanPhoto";

import { computeCornerError } from "./cornerError";
import type { PageLabel } from "./labels";
import { matchCells } from "./matchCells";
import { matchTranscript, type TranscriptMatch } from "./matchTranscript";

export interface PageScore extends TranscriptMatch {
  name: string;
  label: PageLabel;
  scan: PhotoScan;
  /** In diagonals of the page. 0 if the label has no corners. */
  cornerError: number;
  hasWrongWarning: boolean;
}

export function scorePage(name: string, scan: PhotoScan, label: PageLabel): PageScore {
  const match = label.cells
    ? { outcomes: matchCells(scan.cells, label.cells), editCount: 0, expectedLength: 0 }
    : matchTranscript(scan, label.braille ?? "");
  return {
    ...match,
    name,
    label,
    scan,
    cornerError: label.corners ? computeCornerError(scan.corners, label.corners) : 0,
    hasWrongWarning: hasWrongWarning(scan, label),
  };
}

function hasWrongWarning({ warnings }: PhotoScan, label: PageLabel): boolean {
  // A page without a transcript may be in any language, so either grade warning can be right.
  if (label.braille === undefined) return warnings.includes("mirrored");
  const expected =
    label.warnings ?? getGradeWarnings(translateCells(parseBraille(label.braille)).cells);
  return warnings.join() !== expected.join();
}
