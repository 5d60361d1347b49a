import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View, type AccessibilityActionEvent } from "react-native";
import { shallow } from "zustand/shallow";

import { BLANK_CELL } from "@/braille/dots";
import { formatUnicodeLine } from "@/braille/formatBraille";
import { describeLineCells, getSpokenLine, spellLine } from "@/braille/spokenText";
import type { CellPosition, SymbolLine } from "@/braille/types";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useThemedStyles } from "@/context/ThemeContext";
import type { ContentKind } from "@/hooks/useScanExport";
import { defineStyles, spacing } from "@/theme";

import { getLineSpans } from "./lineSpans";

export interface LineRowProps {
  line: SymbolLine;
  contentKind: ContentKind;
  /** The columns of the cells that need review. */
  reviewCols: readonly number[];
  startsParagraph: boolean;
  onSelect: (position: CellPosition) => void;
  onSpeak: (text: string) => void;
}

function listComparableValues({ line, reviewCols, ...otherProps }: LineRowProps): unknown[] {
  const outputs = line.symbols.map((symbol) => symbol.output);
  return [
    line.row,
    line.dots.join(),
    outputs.join(),
    reviewCols.join(),
    ...Object.values(otherProps),
  ];
}

/** A correction rebuilds every line but changes few, so lines are compared by value. */
export const LineRow = memo(LineRowContent, (previous, next) =>
  shallow(listComparableValues(previous), listComparableValues(next)),
);

function LineRowContent({
  line,
  contentKind,
  reviewCols,
  startsParagraph,
  onSelect,
  onSpeak,
}: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const styles = useThemedStyles(createStyles);
  const isText = contentKind === "text";
  const spans = getLineSpans(line, contentKind, reviewCols);

  /** A screen reader needs words for unknown cells; voice control needs the text as it is shown. */
  function getLabel(): string {
    const visibleText = spans
      .map(({ text }) => text)
      .join("")
      .trim();
    const spokenText = isText ? getSpokenLine(line) : formatUnicodeLine(line);
    // A line of indicators has no print, so its dots name it.
    return (isScreenReaderEnabled ? spokenText : visibleText) || describeLineCells(line);
  }

  function selectFirstCell(): void {
    onSelect({ row: line.row, col: line.dots.findIndex((dots) => dots !== BLANK_CELL) });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "spellLine") onSpeak(spellLine(line));
    if (nativeEvent.actionName === "speakCells") onSpeak(describeLineCells(line));
  }

  return (
    <View style={[styles.row, startsParagraph && styles.paragraphStart]}>
      <AppText
        aria-hidden
        variant="caption"
        color="secondaryText"
        align="center"
        isEnglish
        style={styles.lineNumber}
      >
        {line.row + 1}
      </AppText>
      <Touchable
        label={getLabel()}
        hint={t("result.lineHint", { line: line.row + 1 })}
        accessibilityLanguage="en"
        accessibilityActions={[
          { name: "spellLine", label: t("result.spellLine") },
          { name: "speakCells", label: t("result.speakCells") },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={selectFirstCell}
        style={styles.content}
      >
        <AppText variant={isText ? "scannedText" : "braille"} isEnglish>
          {spans.map(({ text, isHighlighted }, index) =>
            isHighlighted ? (
              <Text key={index} allowFontScaling={false} style={styles.highlight}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </AppText>
      </Touchable>
    </View>
  );
}

const createStyles = defineStyles(({ colors, fontScale }) => ({
  row: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  paragraphStart: { marginTop: spacing.md },
  lineNumber: { minWidth: 22 * fontScale },
  content: {
    flex: 1,
    // The platforms' minimum target size. The usual 48 would spread the lines too far apart.
    minHeight: 44,
    paddingVertical: 7,
  },
  highlight: {
    color: colors.warningText,
    backgroundColor: colors.warningTint,
    textDecorationLine: "underline",
  },
}));
