import type { SkImage } from "@shopify/react-native-skia";

import { getImageSize, scaleToLongSide } from "@/recognition/imaging/imageSize";
import { readBitmap, type Bitmap } from "@/recognition/imaging/readPixels";
import { resizeImage, transformImage } from "@/recognition/imaging/transformImage";
import { withDisposal } from "@/recognition/imaging/withDisposal";
import type { PageFinder, SkiaApi } from "@/recognition/types";

import { computeEdgeMap } from "./edgeMap";
import { chooseFramingHint } from "./framingHint";
import { findPageCorners } from "./pageCorners";
import { getPageGeometry } from "./pageGeometry";

const HINT_FRAME_LONG_SIDE_PX = 40;

export function createPageFinder(skia: SkiaApi): PageFinder {
  return {
    find: (frame) => findPageCorners(computeEdgeMap(skia, frame), getImageSize(frame)),
    getFramingHint: (frame) => chooseFramingHint(readHintFrame(skia, frame)),
    warp: (image, corners) => {
      const { size, photoToPage } = getPageGeometry(corners, getImageSize(image));
      return transformImage(skia, image, photoToPage, size);
    },
  };
}

/** Reduces `frame` to the input of `chooseFramingHint`. */
export function readHintFrame(skia: SkiaApi, frame: SkImage): Bitmap {
  const size = scaleToLongSide(getImageSize(frame), HINT_FRAME_LONG_SIDE_PX);
  return withDisposal((track) => readBitmap(track(resizeImage(skia, frame, size))));
}
