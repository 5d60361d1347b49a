import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, spacing } from "@/theme";

const BORDER_WIDTH = 3;

/** The x and y scales that mirror one mark into each corner. */
const CORNER_SCALES = [
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
];

/** Four corner marks that show where the page should lie. */
export function FramingGuide(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      {CORNER_SCALES.map(([scaleX, scaleY], index) => (
        <View key={index} style={[styles.frame, { transform: [{ scaleX }, { scaleY }] }]}>
          <View style={styles.corner} />
        </View>
      ))}
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  frame: { position: "absolute", inset: spacing.sm },
  corner: {
    width: spacing.xl,
    height: spacing.xl,
    borderTopWidth: BORDER_WIDTH,
    borderStartWidth: BORDER_WIDTH,
    borderColor: colors.text,
    borderTopStartRadius: radii.md,
  },
}));
