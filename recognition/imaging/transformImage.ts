import type { MipmapMode, SkImage } from "@shopify/react-native-skia";

import type { Size, SkiaApi } from "@/recognition/types";

import {
  applyHomography,
  createScaleHomography,
  invertHomography,
  multiplyHomographies,
  type Homography,
} from "./homography";
import { getImageSize, scaleToLongSide } from "./imageSize";
import { renderShader } from "./renderImage";
import {
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NEAREST,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
} from "./skiaEnums";
import { withDisposal } from "./withDisposal";

/** Beyond this many source pixels per target pixel, bilinear sampling of a photo aliases. */
const MAX_BILINEAR_REDUCTION = 2.5;
/** The reduction that is left to the second of two passes, so that the result stays sharp. */
const SECOND_PASS_REDUCTION = 1.4;

/**
 * Resamples `image` into a new image of `size`, which the caller disposes. Target pixels outside
 * the source repeat its nearest edge pixel.
 */
export function transformImage(
  skia: SkiaApi,
  image: SkImage,
  sourceToTarget: Homography,
  size: Size,
): SkImage {
  const imageSize = getImageSize(image);
  const affine = convertToAffine(sourceToTarget, imageSize);
  if (affine) {
    return sampleImage(skia, image, affine, size, MIPMAP_MODE_NEAREST);
  }
  const reduction = getCenterReduction(sourceToTarget, size);
  if (reduction <= MAX_BILINEAR_REDUCTION) {
    return sampleImage(skia, image, sourceToTarget, size, MIPMAP_MODE_NONE);
  }
  // Skia's CPU backend ignores mipmaps under perspective, so an affine pass reduces the image first.
  const longSidePx = Math.max(imageSize.width, imageSize.height);
  const reducedSize = scaleToLongSide(imageSize, (longSidePx * SECOND_PASS_REDUCTION) / reduction);
  const reducedToSource = createScaleHomography(reducedSize, imageSize);
  return withDisposal((track) =>
    sampleImage(
      skia,
      track(resizeImage(skia, image, reducedSize)),
      multiplyHomographies(sourceToTarget, reducedToSource),
      size,
      MIPMAP_MODE_NONE,
    ),
  );
}

/** Scales the whole `image` to a new image of `size`, which the caller disposes. */
export function resizeImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  return transformImage(skia, image, createScaleHomography(getImageSize(image), size), size);
}

function sampleImage(
  skia: SkiaApi,
  image: SkImage,
  sourceToTarget: Homography,
  size: Size,
  mipmapMode: MipmapMode,
): SkImage {
  return withDisposal((track) => {
    const shader = image.makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      mipmapMode,
      track(skia.Matrix(sourceToTarget)),
    );
    return renderShader(skia, size, track(shader));
  });
}

/** Drops perspective terms that are only rounding errors. Returns null if they are significant. */
function convertToAffine(homography: Homography, sourceSize: Size): Homography | null {
  const [a, b, c, d, e, f, g, h] = homography.map((value) => value / homography[8]);
  const depthVariation = Math.abs(g) * sourceSize.width + Math.abs(h) * sourceSize.height;
  return depthVariation < 1e-6 ? [a, b, c, d, e, f, 0, 0, 1] : null;
}

/** Source pixels per target pixel at the center of the target, along the more reduced axis. */
function getCenterReduction(sourceToTarget: Homography, size: Size): number {
  const targetToSource = invertHomography(sourceToTarget);
  const x = size.width / 2;
  const y = size.height / 2;
  const center = applyHomography(targetToSource, { x, y });
  const right = applyHomography(targetToSource, { x: x + 1, y });
  const below = applyHomography(targetToSource, { x, y: y + 1 });
  return Math.max(
    Math.hypot(right.x - center.x, right.y - center.y),
    Math.hypot(below.x - center.x, below.y - center.y),
  );
}
