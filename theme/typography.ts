import type { TextStyle } from "react-native";

import type { Theme } from "./theme";

export const fontFamilies = {
  regular: "AtkinsonHyperlegible-Regular",
  bold: "AtkinsonHyperlegible-Bold",
  braille: "NotoSansSymbols2-Regular",
} as const;

export const MAX_FONT_SCALE = 2;

interface VariantMetrics {
  fontSize: number;
  lineHeight: number;
  isBold?: boolean;
  /** Titles grow less than body text, as in the systems' own type scales. */
  maxFontScale?: number;
}

const VARIANT_METRICS = {
  screenTitle: { fontSize: 28, lineHeight: 36, isBold: true, maxFontScale: 1.4 },
  sheetTitle: { fontSize: 22, lineHeight: 30, isBold: true, maxFontScale: 1.6 },
  scannedText: { fontSize: 19, lineHeight: 29 },
  braille: { fontSize: 22, lineHeight: 34 },
  button: { fontSize: 17, lineHeight: 22, isBold: true },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 16, lineHeight: 24, isBold: true },
  caption: { fontSize: 13, lineHeight: 18 },
  captionBold: { fontSize: 13, lineHeight: 18, isBold: true },
} satisfies Record<string, VariantMetrics>;

export type TextVariant = keyof typeof VARIANT_METRICS;

/** Atkinson Hyperlegible has Latin glyphs only, so `usesSystemFont` selects the system's font. */
export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
  usesSystemFont: boolean,
): TextStyle {
  const metrics: VariantMetrics = VARIANT_METRICS[variant];
  const scale = Math.min(fontScale, metrics.maxFontScale ?? MAX_FONT_SCALE);
  const size = { fontSize: metrics.fontSize * scale, lineHeight: metrics.lineHeight * scale };
  if (variant === "braille") {
    return { ...size, fontFamily: fontFamilies.braille };
  }
  if (usesSystemFont) {
    return { ...size, fontWeight: metrics.isBold ? "700" : "400" };
  }
  return { ...size, fontFamily: metrics.isBold ? fontFamilies.bold : fontFamilies.regular };
}

/** The body style without its line height, which shifts the text of an input on iOS. */
export function getInputTextStyle(theme: Theme): TextStyle {
  return {
    ...getTextStyle("body", theme.fontScale, theme.usesSystemFont),
    lineHeight: undefined,
    color: theme.colors.text,
    textAlign: theme.isRtl ? "right" : "left",
  };
}
