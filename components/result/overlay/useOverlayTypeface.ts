import { useData, type SkTypeface } from "@shopify/react-native-skia";
import { useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { useSkiaDisposal } from "@/hooks/useSkiaDisposal";
import { fontFamilies } from "@/theme";
import { fontAssets } from "@/theme/fonts";

/** Returns null while the font loads. Unlike Skia's `useTypeface`, it disposes what it creates. */
export function useOverlayTypeface(): SkTypeface | null {
  const { skia } = useServices();
  const fontData = useData(fontAssets[fontFamilies.bold]);
  const typeface = useMemo(
    () => fontData && skia.Typeface.MakeFreeTypeFaceFromData(fontData),
    [fontData, skia],
  );
  useSkiaDisposal(fontData);
  useSkiaDisposal(typeface);
  return typeface;
}
