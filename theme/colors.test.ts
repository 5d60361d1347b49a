import { getPalette, palettes, type ColorName } from "./colors";

const SURFACES: ColorName[] = ["background", "card", "control", "brandTint"];
const TEXT_COLORS: ColorName[] = ["text", "secondaryText", "brandText", "warningText"];
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ["onBrandFill", "brandFill"],
  ["warningText", "warningTint"],
  ["text", "warningTint"],
  ["success", "card"],
  ["success", "background"],
];

function getRelativeLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", 4.5],
  ["dark", 4.5],
  ["highContrastLight", 7],
  ["highContrastDark", 7],
] as const)("the %s palette, at a threshold of %d:1", (name, threshold) => {
  const palette = palettes[name];

  it.each(TEXT_PAIRS)("has enough contrast for %s on %s", (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(threshold);
  });

  it.each(["background", "card"] as const)("outlines controls on %s at 3:1", (surface) => {
    expect(getContrastRatio(palette.controlBorder, palette[surface])).toBeGreaterThanOrEqual(3);
  });
});

it.each([
  [false, false, "light"],
  [true, false, "dark"],
  [false, true, "highContrastLight"],
  [true, true, "highContrastDark"],
] as const)("maps isDark=%s and isHighContrast=%s to %s", (isDark, isHighContrast, expected) => {
  expect(getPalette(isDark, isHighContrast)).toBe(palettes[expected]);
});
