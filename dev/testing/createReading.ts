import { formatBraille } from "@/braille/formatBraille";
import { getGradeWarnings } from "@/braille/gradeWarnings";
import { parseBraille } from "@/braille/parseBraille";
import { translateCells } from "@/braille/translateCells";
import { getImageCorners } from "@/recognition/imaging/imageSize";
import type { ScanReading } from "@/storage/types";

/**
 * Returns a confident reading of the Unicode `braille`. The first box is at (40, 60) and measures
 * 20×30 px. Cells are 25 px apart and lines 40 px.
 */
export function createReading(braille: string): ScanReading {
  const { cells, text } = translateCells(
    parseBraille(braille).map((cell) => ({
      ...cell,
      detectedDots: cell.dots,
      confidence: 0.95,
      bbox: { x: 40 + 25 * cell.col, y: 60 + 40 * cell.row, w: 20, h: 30 },
    })),
  );
  return {
    corners: getImageCorners({ width: 1200, height: 1600 }),
    rotationDegrees: 0,
    cells,
    text,
    brailleUnicode: formatBraille(cells, "unicode"),
    warnings: getGradeWarnings(cells),
  };
}
