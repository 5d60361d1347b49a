import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, sizes } from "@/theme";

/** A bordered surface with no padding of its own. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
}));
