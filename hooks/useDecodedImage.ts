import type { SkImage } from "@shopify/react-native-skia";
import { useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { ImageDecodeError } from "@/recognition/errors";
import { decodeImage } from "@/recognition/imaging/decodeImage";

import { useSkiaDisposal } from "./useSkiaDisposal";

/** Returns null if `jpeg` is missing or corrupt. The hook disposes the image. */
export function useDecodedImage(jpeg: Uint8Array | null): SkImage | null {
  const { skia } = useServices();
  const image = useMemo(() => {
    try {
      return jpeg && decodeImage(skia, jpeg);
    } catch (error) {
      if (error instanceof ImageDecodeError) return null;
      throw error;
    }
  }, [jpeg, skia]);
  useSkiaDisposal(image);
  return image;
}
