import type { SkImage } from "@shopify/react-native-skia";
import sharp, { type Sharp } from "sharp";

import { readBitmap, readPixels } from "@/recognition/imaging/readPixels";

/** Returns a gray image whose pixel values come from `getValue`. */
export function createGrayImage(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): Sharp {
  const pixels = Buffer.alloc(width * height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = getValue(index % width, Math.floor(index / width));
  }
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function readColor(image: SkImage, x: number, y: number): number[] {
  return [...readPixels(image, { x, y, width: 1, height: 1 })];
}

/** The difference between the highest and the lowest red value of `image`. */
export function measureContrast(image: SkImage): number {
  const reds = readBitmap(image)
    .pixels.filter((_, index) => index % 4 === 0)
    .sort();
  return reds[reds.length - 1] - reds[0];
}
