import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BLANK_CELL } from "@/braille/dots";
import type { CellPosition } from "@/braille/types";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { needsReview } from "@/recognition/review/reviewOrder";
import type { Cell } from "@/storage/types";
import { defineStyles, spacing } from "@/theme";

interface ReviewBarProps {
  cells: readonly Cell[];
  onSelect: (position: CellPosition) => void;
}

/** With no cell to review the bar is neutral: high confidence does not imply correct Braille. */
export function ReviewBar({ cells, onSelect }: ReviewBarProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useThemedStyles(createStyles);
  const cellsToReview = cells.filter(needsReview);
  const count = cellsToReview.length;
  const firstCell = cellsToReview[0] ?? cells.find(({ dots }) => dots !== BLANK_CELL) ?? cells[0];
  const summary = count > 0 ? t("result.cellsToCheck", { count }) : t("result.noCellsToCheck");
  const actionColor = count > 0 ? "warningText" : "brandText";

  return (
    <View style={[styles.bar, count > 0 && styles.warningBar]}>
      <View aria-hidden style={styles.summary}>
        {count > 0 && !isLargeText && (
          <Icon name="alert-circle-outline" size={20} color="warningText" />
        )}
        <AppText
          variant={count > 0 ? "label" : "caption"}
          color={count > 0 ? "warningText" : "secondaryText"}
          style={styles.summaryText}
        >
          {summary}
        </AppText>
      </View>
      <Touchable
        label={`${t("result.review")}, ${summary}`}
        onPress={() => onSelect(firstCell)}
        style={styles.action}
      >
        <AppText variant="label" color={actionColor}>
          {t("result.review")}
        </AppText>
        <Icon name="chevron-forward" size={18} color={actionColor} />
      </Touchable>
    </View>
  );
}

const createStyles = defineStyles(({ colors, isLargeText }) => ({
  bar: {
    flexDirection: isLargeText ? "column" : "row",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  warningBar: { backgroundColor: colors.warningTint },
  summary: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  summaryText: { flexShrink: 1 },
  action: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
}));
