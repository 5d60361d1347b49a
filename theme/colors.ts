export interface Palette {
  brandFill: string;
  onBrandFill: string;
  brandText: string;
  brandTint: string;
  background: string;
  card: string;
  /** The fill of a neutral control, such as a round icon button or a segmented control's track. */
  control: string;
  /** Decorative outlines and dividers. */
  border: string;
  /** Outlines that identify a control, which need a contrast of 3:1. */
  controlBorder: string;
  text: string;
  secondaryText: string;
  warningText: string;
  warningTint: string;
  success: string;
  backdrop: string;
  shadow: string;
}

export type ColorName = keyof Palette;

const light: Palette = {
  brandFill: "#B5121B",
  onBrandFill: "#FFFFFF",
  brandText: "#B5121B",
  brandTint: "#F6E4E5",
  background: "#F8F8F8",
  card: "#FFFFFF",
  control: "#ECECEC",
  border: "#ECECEC",
  controlBorder: "#858B98",
  text: "#1A1A1A",
  secondaryText: "#5B6270",
  warningText: "#8A4B00",
  warningTint: "#FEF3DC",
  success: "#15803D",
  backdrop: "#000000",
  shadow: "#00000024",
};

const dark: Palette = {
  brandFill: "#CF323C",
  onBrandFill: "#FFFFFF",
  brandText: "#FF7A82",
  brandTint: "#361A20",
  background: "#0F1115",
  card: "#1A1D24",
  control: "#292D38",
  border: "#303440",
  controlBorder: "#7C8394",
  text: "#F5F5F5",
  secondaryText: "#B5BBC7",
  warningText: "#FBBF24",
  warningTint: "#33290F",
  success: "#4ADE80",
  backdrop: "#000000",
  shadow: "#00000024",
};

const highContrastLight: Palette = {
  ...light,
  brandFill: "#850810",
  brandText: "#850810",
  background: "#FFFFFF",
  border: "#3D424D",
  controlBorder: "#000000",
  text: "#000000",
  secondaryText: "#2B2F38",
  warningText: "#5C3100",
  success: "#0A5226",
};

const highContrastDark: Palette = {
  ...dark,
  brandFill: "#FFADB2",
  onBrandFill: "#000000",
  brandText: "#FFADB2",
  background: "#000000",
  card: "#0C0D10",
  border: "#B5BBC7",
  controlBorder: "#FFFFFF",
  text: "#FFFFFF",
  secondaryText: "#E4E7ED",
  warningText: "#FFD965",
  success: "#86EFAC",
};

export const palettes = { light, dark, highContrastLight, highContrastDark };

export function getPalette(isDark: boolean, isHighContrast: boolean): Palette {
  if (isHighContrast) {
    return isDark ? highContrastDark : highContrastLight;
  }
  return isDark ? dark : light;
}
