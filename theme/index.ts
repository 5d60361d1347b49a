export { getPalette, type ColorName, type Palette } from "./colors";
export { radii } from "./radii";
export { sizes } from "./sizes";
export { spacing } from "./spacing";
export { defineStyles, type Theme } from "./theme";
export {
  fontFamilies,
  getInputTextStyle,
  getTextStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from "./typography";
