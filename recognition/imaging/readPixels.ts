import type { SkImage } from "@shopify/react-native-skia";

import type { Point, Size } from "@/recognition/types";

import { getImageSize } from "./imageSize";
import { ALPHA_TYPE_PREMUL, COLOR_TYPE_RGBA_8888 } from "./skiaEnums";

/** Returns the RGBA bytes of `rect`, row by row. `rect` must lie within `image`. */
export function readPixels(image: SkImage, rect: Point & Size): Uint8Array {
  const { x, y, width, height } = rect;
  const description = `${width}×${height} px at (${x}, ${y})`;
  if (x < 0 || y < 0 || x + width > image.width() || y + height > image.height()) {
    throw new RangeError(
      `Rectangle is ${description}; expected it within ${image.width()}×${image.height()} px`,
    );
  }
  const pixels = image.readPixels(x, y, {
    width,
    height,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_PREMUL,
  });
  if (!pixels) {
    throw new Error(`Could not read ${description}`);
  }
  return pixels as Uint8Array;
}

/** The RGBA bytes of a small image, row by row. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

export function readBitmap(image: SkImage): Bitmap {
  const size = getImageSize(image);
  return { ...size, pixels: readPixels(image, { x: 0, y: 0, ...size }) };
}
