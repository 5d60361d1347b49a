import type { SkImage } from "@shopify/react-native-skia";

import { BLANK_CELL } from "@/braille/dots";

import { applyHomography, invertHomography, multiplyHomographies } from "./imaging/homography";
import { getImageCorners, getImageSize } from "./imaging/imageSize";
import { transformImage } from "./imaging/transformImage";
import { getPageGeometry } from "./page/pageGeometry";
import { readDots, type DotReading } from "./readDots";
import { transcribeCells } from "./transcribeCells";
import type { Corners, PageReading, RecognitionOptions, RecognitionServices, Size } from "./types";
import { getUprightTransform } from "./uprightPage";

/** A cell whose centre is within this many dot pitches of the crop may have a neighbour beyond it. */
const CROP_MARGIN = 3;

function countEmbossedCells(reading: DotReading): number {
  return reading.cells.filter((cell) => cell.dots !== BLANK_CELL).length;
}

function mayHaveLostBraille({ cells, dotPitch }: DotReading, { width, height }: Size): boolean {
  return (
    cells.length === 0 ||
    cells.some(
      ({ center: { x, y } }) => Math.min(x, y, width - x, height - y) < CROP_MARGIN * dotPitch,
    )
  );
}

/** Reads the Braille in `photo`, which the caller still owns afterwards. */
export async function recognizePage(
  { skia, pageFinder, dotDetector }: RecognitionServices,
  photo: SkImage,
  options: RecognitionOptions = {},
): Promise<PageReading> {
  const timingsMs: Record<string, number> = { total: 0 };
  async function measureStep<T>(name: string, runStep: () => T | Promise<T>): Promise<T> {
    const startTime = performance.now();
    const result = await runStep();
    const durationMs = performance.now() - startTime;
    timingsMs[name] = (timingsMs[name] ?? 0) + durationMs;
    timingsMs.total += durationMs;
    return result;
  }

  const photoSize = getImageSize(photo);
  const photoCorners = getImageCorners(photoSize);
  const ownedImages = new Set<SkImage>();
  async function warpPhoto(corners: Corners): Promise<SkImage> {
    const image = await measureStep("warp", () => pageFinder.warp(photo, corners));
    ownedImages.add(image);
    return image;
  }

  try {
    await options.onStageStart?.("correcting");
    let corners = await measureStep("find", () => pageFinder.find(photo));
    let image = await warpPhoto(corners ?? photoCorners);

    await options.onStageStart?.("recognising");
    async function readImage(source: SkImage): Promise<DotReading> {
      const dots = await measureStep("detect", () => dotDetector.detect(source));
      return measureStep("grid", () => readDots(dots, options));
    }
    let reading = await readImage(image);
    if (corners && mayHaveLostBraille(reading, getImageSize(image))) {
      const wholeImage = await warpPhoto(photoCorners);
      const wholeReading = await readImage(wholeImage);
      if (countEmbossedCells(wholeReading) > countEmbossedCells(reading)) {
        [corners, image, reading] = [null, wholeImage, wholeReading];
      }
    }

    await options.onStageStart?.("converting");
    const upright = getUprightTransform(getImageSize(image), reading.angleRadians);
    const transcription = await measureStep("translate", () => transcribeCells(reading, upright));
    const { photoToPage } = getPageGeometry(corners ?? photoCorners, photoSize);
    const uprightToPhoto = invertHomography(multiplyHomographies(upright.homography, photoToPage));
    const pageImage = await measureStep("rotate", () =>
      upright.isIdentity ? image : transformImage(skia, image, upright.homography, upright.size),
    );
    ownedImages.delete(pageImage);
    return {
      ...transcription,
      pageImage,
      mapToPhoto: (point) => applyHomography(uprightToPhoto, point),
      corners,
      rotationDegrees: reading.rotationDegrees,
      timingsMs,
    };
  } finally {
    ownedImages.forEach((image) => image.dispose());
  }
}
