import { loadNodeSkia } from "@/dev/runtime/nodeSkia";
import { createGrayImage } from "@/dev/testing/testImages";

import { decodeImage } from "./decodeImage";
import { readPixels } from "./readPixels";

let image;
beforeAll(async () => {
  const bytes = await createGrayImage(10, 10, (x, y) => 10 * y + x)
    .png()
    .toBuffer();
  image = decodeImage(await loadNodeSkia(), bytes);
});

it("reads the RGBA bytes of a rectangle", () => {
  const pixels = readPixels(image, { x: 3, y: 5, width: 1, height: 2 });
  expect([...pixels]).toEqual([53, 53, 53, 255, 63, 63, 63, 255]);
});

it("rejects a rectangle that leaves the image", () => {
  expect(() => readPixels(image, { x: 8, y: 0, width: 3, height: 1 })).toThrow(RangeError);
});
