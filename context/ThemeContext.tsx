import { createContext, useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { useLanguage } from "@/hooks/useLanguage";
import { isRtlLanguage, needsSystemFont } from "@/i18n/languages";
import { getPalette, MAX_FONT_SCALE, type Theme } from "@/theme";

import { useAccessibilitySettings } from "./AccessibilityContext";
import { useRequiredContext } from "./useRequiredContext";

/** Below this window width, divided by the font scale, labels no longer fit side by side. */
const MIN_ROW_LAYOUT_WIDTH = 300;

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  /** Overrides the system's appearance. */
  isAlwaysDark?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  isAlwaysDark = false,
  children,
}: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === "dark" || isAlwaysDark;
  const { isHighContrastEnabled, fontScale } = useAccessibilitySettings();
  const isLargeText = useWindowDimensions().width / fontScale < MIN_ROW_LAYOUT_WIDTH;
  const language = useLanguage();
  const theme = useMemo<Theme>(
    () => ({
      colors: getPalette(isDark, isHighContrastEnabled),
      isDark,
      isRtl: isRtlLanguage(language),
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      isLargeText,
      usesSystemFont: needsSystemFont(language),
    }),
    [isDark, isHighContrastEnabled, fontScale, isLargeText, language],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeContext");
}

export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
