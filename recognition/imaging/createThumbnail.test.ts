import { loadNodeSkia } from "@/dev/runtime/nodeSkia";
import { createGrayImage, measureContrast, readColor } from "@/dev/testing/testImages";

import { createThumbnail } from "./createThumbnail";
import { decodeImage } from "./decodeImage";
import { getImageSize } from "./imageSize";

const PAPER_VALUE = 200;
const DOT_VALUE = 180;
const CELL = { dots: 1, bbox: { x: 90, y: 485, w: 20, h: 30 } };

let skia;
let page;
beforeAll(async () => {
  skia = await loadNodeSkia();
  const image = createGrayImage(600, 800, (x, y) =>
    Math.hypot(x - 100, y - 500) < 4 ? DOT_VALUE : PAPER_VALUE,
  );
  page = decodeImage(skia, await image.png().toBuffer());
});

it("centers a short text", () => {
  expect(readColor(createThumbnail(skia, page, [CELL]), 120, 120)[0]).toBeLessThan(DOT_VALUE);
});

it("shows the first cell of a long text, with its contrast doubled", () => {
  const lastCell = { dots: 1, bbox: { x: 550, y: 750, w: 20, h: 30 } };
  const thumbnail = createThumbnail(skia, page, [CELL, lastCell]);
  expect(measureContrast(thumbnail)).toBe(2 * (PAPER_VALUE - DOT_VALUE));
});

it("keeps the color of the paper", () => {
  const [red] = readColor(createThumbnail(skia, page, [CELL]), 5, 5);
  expect(Math.abs(red - PAPER_VALUE)).toBeLessThan(5);
});

it("returns a square for a page without cells", () => {
  expect(getImageSize(createThumbnail(skia, page, []))).toEqual({ width: 240, height: 240 });
});
