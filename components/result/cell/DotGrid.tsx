import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasDot } from "@/braille/dots";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { LEFT_TO_RIGHT } from "@/components/result/leftToRight";
import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, sizes, spacing } from "@/theme";

import { capitalizeFirstLetter } from "./describeCell";

const DOT_COLUMNS = [
  [1, 2, 3],
  [4, 5, 6],
];

interface DotGridProps {
  dots: number;
  onToggle: (dotNumber: number) => void;
}

export function DotGrid({ dots, onToggle }: DotGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  function renderDot(dotNumber: number): ReactElement {
    const isRaised = hasDot(dots, dotNumber);
    return (
      <Touchable
        key={dotNumber}
        role="checkbox"
        label={capitalizeFirstLetter(t("cell.oneDot", { dot: dotNumber }))}
        aria-checked={isRaised}
        onPress={() => onToggle(dotNumber)}
        style={[styles.dot, isRaised && styles.raisedDot]}
      >
        <AppText variant="button" color={isRaised ? "onBrandFill" : "secondaryText"} isEnglish>
          {dotNumber}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.grid, LEFT_TO_RIGHT]}>
      {DOT_COLUMNS.map((dotNumbers) => (
        <View key={dotNumbers[0]} style={styles.column}>
          {dotNumbers.map(renderDot)}
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  grid: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.sm },
  dot: {
    width: sizes.button,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radii.round,
  },
  raisedDot: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));
