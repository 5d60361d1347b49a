import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { SymbolLine } from "@/braille/types";
import { Card } from "@/components/common/Card";
import { spacing } from "@/theme";

import { LEFT_TO_RIGHT } from "./leftToRight";
import { LineRow, type LineRowProps } from "./LineRow";

interface LineListProps extends Pick<LineRowProps, "contentKind" | "onSelect" | "onSpeak"> {
  lines: readonly SymbolLine[];
}

/** The scan's text or Braille characters, with one control for each line. */
export function LineList({ lines, ...rowProps }: LineListProps): ReactElement {
  return (
    <Card style={[styles.card, LEFT_TO_RIGHT]}>
      {lines.map((line, index) => (
        <LineRow
          key={line.row}
          line={line}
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
