import { StyleSheet } from "react-native";

import type { Palette } from "./colors";

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isRtl: boolean;
  /** The system's text size as a factor, at most `MAX_FONT_SCALE`. */
  fontScale: number;
  /** True if controls that normally share a row should be stacked. */
  isLargeText: boolean;
  /** True if the bundled font lacks glyphs of the interface language. */
  usesSystemFont: boolean;
}

/** Declares a style sheet that depends on the theme. Components read it with `useThemedStyles`. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): (theme: Theme) => Styles {
  return (theme) => StyleSheet.create(getStyles(theme));
}
