import { AtkinsonHyperlegible_400Regular } from "@expo-google-fonts/atkinson-hyperlegible/400Regular";
import { AtkinsonHyperlegible_700Bold } from "@expo-google-fonts/atkinson-hyperlegible/700Bold";
import { NotoSansSymbols2_400Regular } from "@expo-google-fonts/noto-sans-symbols-2/400Regular";

import { fontFamilies } from "./typography";

export const fontAssets = {
  [fontFamilies.regular]: AtkinsonHyperlegible_400Regular,
  [fontFamilies.bold]: AtkinsonHyperlegible_700Bold,
  [fontFamilies.braille]: NotoSansSymbols2_400Regular,
};
