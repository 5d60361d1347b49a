import type { SkImage } from "@shopify/react-native-skia";

import type { Point, RecognizedCell, Size, SkiaApi } from "@/recognition/types";

import { getImageSize } from "./imageSize";
import { readBitmap } from "./readPixels";
import { renderImage } from "./renderImage";
import { resizeImage, transformImage } from "./transformImage";
import { withDisposal } from "./withDisposal";

const THUMBNAIL_SIZE: Size = { width: 240, height: 240 };
const CONTRAST_GAIN = 2;
/** In cell heights. With more Braille than this in view, single dots are no longer visible. */
const MAX_CROP_SIDE = 7;
/** In cell heights. */
const CROP_MARGIN = 0.5;

type ThumbnailCell = Pick<RecognizedCell, "bbox" | "dots">;

interface Square extends Point {
  side: number;
}

/** Returns a square crop of the page's Braille with raised contrast. The caller disposes it. */
export function createThumbnail(
  skia: SkiaApi,
  pageImage: SkImage,
  cells: readonly ThumbnailCell[],
): SkImage {
  const { x, y, side } = getCrop(cells, getImageSize(pageImage));
  const scale = THUMBNAIL_SIZE.width / side;
  return withDisposal((track) => {
    const cropped = transformImage(
      skia,
      pageImage,
      [scale, 0, -x * scale, 0, scale, -y * scale, 0, 0, 1],
      THUMBNAIL_SIZE,
    );
    return raiseContrast(skia, track(cropped));
  });
}

/** Centers a short text, and shows the start of a long one. */
function getCrop(cells: readonly ThumbnailCell[], page: Size): Square {
  const boxes = cells.filter((cell) => cell.dots !== 0).map((cell) => cell.bbox);
  const shortSide = Math.min(page.width, page.height);
  if (boxes.length === 0) {
    return { x: (page.width - shortSide) / 2, y: (page.height - shortSide) / 2, side: shortSide };
  }
  const [firstBox] = boxes;
  const margin = CROP_MARGIN * firstBox.h;
  const left = Math.min(...boxes.map((box) => box.x)) - margin;
  const top = Math.min(...boxes.map((box) => box.y)) - margin;
  const right = Math.max(...boxes.map((box) => box.x + box.w)) + margin;
  const bottom = Math.max(...boxes.map((box) => box.y + box.h)) + margin;
  const side = Math.min(
    Math.max(right - left, bottom - top),
    MAX_CROP_SIDE * firstBox.h,
    shortSide,
  );

  const getOffset = (start: number, end: number, first: number, pageSide: number): number => {
    const offset = end - start <= side ? (start + end - side) / 2 : Math.min(first, end - side);
    return Math.max(0, Math.min(offset, pageSide - side));
  };
  return {
    x: getOffset(left, right, firstBox.x - margin, page.width),
    y: getOffset(top, bottom, firstBox.y - margin, page.height),
    side,
  };
}

/** Amplifies each pixel's difference from the mean color, so the paper keeps its own color. */
function raiseContrast(skia: SkiaApi, image: SkImage): SkImage {
  return withDisposal((track) => {
    const meanColor = readBitmap(track(resizeImage(skia, image, { width: 1, height: 1 }))).pixels;
    const [red, green, blue] = Array.from(meanColor, (mean) => ((1 - CONTRAST_GAIN) * mean) / 255);
    // prettier-ignore
    const colorMatrix = [
      CONTRAST_GAIN, 0, 0, 0, red,
      0, CONTRAST_GAIN, 0, 0, green,
      0, 0, CONTRAST_GAIN, 0, blue,
      0, 0, 0, 1, 0,
    ];
    const paint = track(skia.Paint());
    paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(colorMatrix)));
    return renderImage(skia, getImageSize(image), (canvas) => canvas.drawImage(image, 0, 0, paint));
  });
}
