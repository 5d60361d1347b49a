import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";

import { ImageDecodeError } from "@/recognition/errors";
import type { Size } from "@/recognition/types";
import { discardTemporaryFile } from "@/services/files/temporaryFiles";
import type { Photo } from "@/services/types";

import { getReducedSize, JPEG_QUALITY } from "./imageLimits";

/**
 * Converts a photo in any format that the phone decodes, HEIC included, to an upright JPEG without
 * EXIF data. The full-size pixels never reach JavaScript.
 *
 * @throws {ImageDecodeError}
 */
export async function reducePhoto(photo: Photo, maxLongSidePx: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    for (const size of getResizeSteps(await decodeUprightSize(context), maxLongSidePx)) {
      context.resize(size);
    }
    if (photo.rotationDegrees) {
      context.rotate(photo.rotationDegrees);
    }
    return await renderJpeg(context);
  } finally {
    context.release();
  }
}

async function decodeUprightSize(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync().catch((cause: unknown) => {
    throw new ImageDecodeError(String(cause), { cause });
  });
  const { width, height } = image;
  image.release();
  return { width, height };
}

/** Android resizes bilinearly, which skips pixels unless each step at most halves the image. */
function getResizeSteps(size: Size, maxLongSidePx: number): Size[] {
  const steps: Size[] = [];
  let longSidePx = Math.max(size.width, size.height);
  while (longSidePx > maxLongSidePx) {
    longSidePx = Math.max(maxLongSidePx, Math.ceil(longSidePx / 2));
    steps.push(getReducedSize(size, longSidePx));
  }
  return steps;
}

async function renderJpeg(context: ImageManipulatorContext): Promise<Uint8Array> {
  const image = await context.renderAsync();
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  try {
    return await new File(uri).bytes();
  } finally {
    discardTemporaryFile(uri);
  }
}
