import type { SkImage } from "@shopify/react-native-skia";

import { hasLostBraille, mayHaveLostBraille } from "./cropLoss";
import {
  applyHomography,
  invertHomography,
  multiplyHomographies,
  type Homography,
} from "./imaging/homography";
import { getImageCorners, getImageSize } from "./imaging/imageSize";
import { transformImage } from "./imaging/transformImage";
import { getPageGeometry } from "./page/pageGeometry";
import { readDots, type DotReading } from "./readDots";
import { createStepTimer } from "./stepTimer";
import { transcribeCells } from "./transcribeCells";
import type { Corners, PageReading, RecognitionOptions, RecognitionServices } from "./types";
import { getUprightTransform } from "./uprightPage";

interface WarpedPage {
  /** Null for the whole photo. */
  corners: Corners | null;
  image: SkImage;
  photoToPage: Homography;
}

/** Reads the Braille in `photo`, which the caller still owns afterwards. */
export async function recognizePage(
  { skia, pageFinder, dotDetector }: RecognitionServices,
  photo: SkImage,
  options: RecognitionOptions = {},
): Promise<PageReading> {
  const { timingsMs, measureStep } = createStepTimer();
  const ownedImages = new Set<SkImage>();

  async function warpPage(corners: Corners | null): Promise<WarpedPage> {
    const photoSize = getImageSize(photo);
    const outline = corners ?? getImageCorners(photoSize);
    const image = await measureStep("warp", () => pageFinder.warp(photo, outline));
    ownedImages.add(image);
    return { corners, image, photoToPage: getPageGeometry(outline, photoSize).photoToPage };
  }

  async function readPage({ image }: WarpedPage): Promise<DotReading> {
    const dots = await measureStep("detect", () => dotDetector.detect(image));
    return measureStep("grid", () => readDots(dots, options));
  }

  try {
    await options.onStageStart?.("correcting");
    let page = await warpPage(await measureStep("find", () => pageFinder.find(photo)));

    await options.onStageStart?.("recognising");
    let reading = await readPage(page);
    if (page.corners && mayHaveLostBraille(reading, getImageSize(page.image))) {
      const wholePage = await warpPage(null);
      const wholeReading = await readPage(wholePage);
      const wholeToCrop = multiplyHomographies(
        page.photoToPage,
        invertHomography(wholePage.photoToPage),
      );
      if (hasLostBraille(reading, getImageSize(page.image), wholeReading, wholeToCrop)) {
        page = wholePage;
        reading = wholeReading;
      }
    }

    await options.onStageStart?.("converting");
    const upright = getUprightTransform(getImageSize(page.image), reading.angleRadians);
    const transcription = await measureStep("translate", () => transcribeCells(reading, upright));
    const uprightToPhoto = invertHomography(
      multiplyHomographies(upright.homography, page.photoToPage),
    );
    const pageImage = await measureStep("rotate", () =>
      upright.isIdentity
        ? page.image
        : transformImage(skia, page.image, upright.homography, upright.size),
    );
    ownedImages.delete(pageImage);
    return {
      ...transcription,
      pageImage,
      mapToPhoto: (point) => applyHomography(uprightToPhoto, point),
      corners: page.corners,
      rotationDegrees: reading.rotationDegrees,
      timingsMs,
    };
  } finally {
    ownedImages.forEach((image) => image.dispose());
  }
}
