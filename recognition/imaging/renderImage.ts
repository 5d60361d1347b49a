import type { SkCanvas, SkImage, SkShader } from "@shopify/react-native-skia";

import type { Size, SkiaApi } from "@/recognition/types";

import { BLEND_MODE_SRC } from "./skiaEnums";
import { withDisposal } from "./withDisposal";

/** Draws on a transparent CPU surface, so any thread can use the image. The caller disposes it. */
export function renderImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`Could not allocate a ${size.width}×${size.height} px surface`);
  }
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Evaluates `shader` at every pixel of a new image. The caller disposes the image. */
export function renderShader(skia: SkiaApi, size: Size, shader: SkShader): SkImage {
  return withDisposal((track) => {
    const paint = track(skia.Paint());
    paint.setBlendMode(BLEND_MODE_SRC);
    paint.setShader(shader);
    return renderImage(skia, size, (canvas) => canvas.drawPaint(paint));
  });
}
