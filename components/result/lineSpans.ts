import { formatUnicodeLine } from "@/braille/formatBraille";
import type { SymbolLine } from "@/braille/types";
import type { ContentKind } from "@/hooks/useScanExport";

interface LineSpan {
  text: string;
  isHighlighted: boolean;
}

/** Not every text engine breaks a line at U+2800, so a zero-width space follows it. */
function allowWordWrap(brailleUnicode: string): string {
  return brailleUnicode.replace("\u2800", "\u2800\u200B");
}

/** Splits `line` into runs of text, highlighting each symbol with a cell in `highlightedCols`. */
export function getLineSpans(
  line: SymbolLine,
  contentKind: ContentKind,
  highlightedCols: readonly number[],
): LineSpan[] {
  const brailleUnicode = formatUnicodeLine(line);
  const spans: LineSpan[] = [];
  for (const { col: startCol, cellCount, output } of line.symbols) {
    const endCol = startCol + cellCount;
    const text =
      contentKind === "text" ? output : allowWordWrap(brailleUnicode.slice(startCol, endCol));
    const isHighlighted = highlightedCols.some((col) => col >= startCol && col < endCol);
    const lastSpan = spans.at(-1);
    if (lastSpan?.isHighlighted === isHighlighted) lastSpan.text += text;
    else spans.push({ text, isHighlighted });
  }
  return spans;
}
