import { formatBraille } from "@/braille/formatBraille";
import { getGradeWarnings } from "@/braille/gradeWarnings";
import { translateCells } from "@/braille/translateCells";
import type { CellPosition } from "@/braille/types";
import { toggleDot } from "@/recognition/review/corrections";
import type { ScanReading } from "@/storage/types";

/** Returns `reading` with one dot inverted, and its text and warnings updated to match. */
export function correctReading(
  reading: ScanReading,
  position: CellPosition,
  dotNumber: number,
): ScanReading {
  const { cells, text } = translateCells(toggleDot(reading.cells, position, dotNumber));
  return {
    ...reading,
    cells,
    text,
    brailleUnicode: formatBraille(cells, "unicode"),
    // "mirrored" describes the photo, and explains the unknown cells better than a grade warning.
    warnings: reading.warnings.includes("mirrored") ? reading.warnings : getGradeWarnings(cells),
  };
}
