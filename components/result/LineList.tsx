import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { SymbolLine } from "@/braille/types";
import { Card } from "@/components/common/Card";
import { needsReview } from "@/recognition/review/reviewOrder";
import type { Cell } from "@/storage/types";
import { spacing } from "@/theme";

import { LEFT_TO_RIGHT } from "./leftToRight";
import { LineRow, type LineRowProps } from "./LineRow";

interface LineListProps extends Pick<LineRowProps, "contentKind" | "onSelect" | "onSpeak"> {
  cells: readonly Cell[];
  lines: readonly SymbolLine[];
}

/** The scan's text or Braille characters, with one control for each line. */
export function LineList({ cells, lines, ...rowProps }: LineListProps): ReactElement {
  const cellsToReview = cells.filter(needsReview);
  return (
    <Card style={[styles.card, LEFT_TO_RIGHT]}>
      {lines.map((line, index) => (
        <LineRow
          key={line.row}
          line={line}
          reviewCols={cellsToReview.filter(({ row }) => row === line.row).map(({ col }) => col)}
          startsParagraph={index > 0 && line.row > lines[index - 1].row + 1}
          {...rowProps}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
