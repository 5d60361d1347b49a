import type { BrailleLine } from "./types";

/** Formats each of `lines` on its own line, with at most `maxEmptyLines` for a run of blank rows. */
export function joinLines<T extends BrailleLine>(
  lines: readonly T[],
  formatLine: (line: T) => string,
  maxEmptyLines = Infinity,
): string {
  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1];
      const blankRowCount = previousLine ? line.row - previousLine.row - 1 : 0;
      return "\n".repeat(Math.min(blankRowCount, maxEmptyLines)) + formatLine(line);
    })
    .join("\n");
}
