import type { SkImage } from "@shopify/react-native-skia";

import { readPixels } from "@/recognition/imaging/readPixels";
import { transformImage } from "@/recognition/imaging/transformImage";
import type { Dot, RunModel, SkiaApi } from "@/recognition/types";

import { decodeDots, TILE_SIZE_PX } from "./modelFormat";
import { createTiles, isInTileCore } from "./tiles";

/** Runs the model over `image` magnified by `scale`. The dots are in pixels of `image`. */
export async function detectAtScale(
  skia: SkiaApi,
  runModel: RunModel,
  image: SkImage,
  scale: number,
): Promise<Dot[]> {
  const size = {
    width: Math.max(Math.round(image.width() * scale), TILE_SIZE_PX),
    height: Math.max(Math.round(image.height() * scale), TILE_SIZE_PX),
  };
  const scaledImage = transformImage(skia, image, [scale, 0, 0, 0, scale, 0, 0, 0, 1], size);
  try {
    const dots: Dot[] = [];
    for (const tile of createTiles(size)) {
      const rect = { x: tile.x.start, y: tile.y.start, width: TILE_SIZE_PX, height: TILE_SIZE_PX };
      for (const dot of decodeDots(await runModel(readPixels(scaledImage, rect)))) {
        const point = { x: rect.x + dot.x, y: rect.y + dot.y };
        if (isInTileCore(point, tile)) {
          dots.push({ ...dot, x: point.x / scale, y: point.y / scale });
        }
      }
    }
    return dots;
  } finally {
    scaledImage.dispose();
  }
}
