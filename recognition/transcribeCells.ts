import { formatBraille } from "@/braille/formatBraille";
import { getGradeWarnings } from "@/braille/gradeWarnings";
import { translateCells } from "@/braille/translateCells";

import { applyHomography } from "./imaging/homography";
import type { DotReading } from "./readDots";
import type { PageReading } from "./types";
import type { UprightTransform } from "./uprightPage";

export type Transcription = Pick<PageReading, "cells" | "text" | "brailleUnicode" | "warnings">;

/** Translates the cells of `reading`, and gives each its box in the upright page. */
export function transcribeCells(reading: DotReading, upright: UprightTransform): Transcription {
  const w = 2 * reading.dotPitch * upright.scale;
  const h = 3 * reading.dotPitch * upright.scale;
  const { cells, text } = translateCells(
    reading.cells.map(({ row, col, dots, confidence, center }) => {
      const { x, y } = applyHomography(upright.homography, center);
      return { row, col, dots, confidence, bbox: { x: x - w / 2, y: y - h / 2, w, h } };
    }),
  );
  return {
    cells,
    text,
    brailleUnicode: formatBraille(cells, "unicode"),
    // Mirrored cells are mostly unknown, which says nothing about the grade.
    warnings: reading.isMirrored ? ["mirrored"] : getGradeWarnings(cells),
  };
}
