import { loadNodeSkia } from "@/dev/runtime/nodeSkia";
import { createGrayImage, measureContrast, readColor } from "@/dev/testing/testImages";

import { decodeImage } from "./decodeImage";
import { applyHomography } from "./homography";
import { transformImage } from "./transformImage";

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

async function createImage(side, getValue) {
  return decodeImage(skia, await createGrayImage(side, side, getValue).png().toBuffer());
}

const createReduction = (factor, perspective) => [
  1 / factor,
  0,
  -2,
  0,
  1 / factor,
  -2,
  perspective,
  0,
  1,
];

it("rotates by 90° without changing a pixel's value", async () => {
  const image = await createImage(10, (x, y) => 10 * y + x);
  const rotated = transformImage(skia, image, [0, -1, 10, 1, 0, 0, 0, 0, 1], {
    width: 10,
    height: 10,
  });
  expect(readColor(rotated, 7, 4)[0]).toBe(24);
});

it("repeats the edge pixels outside the source", async () => {
  const image = await createImage(10, (x) => 100 + x);
  const padded = transformImage(skia, image, [1, 0, 0, 0, 1, 0, 0, 0, 1], {
    width: 30,
    height: 30,
  });
  expect(readColor(padded, 25, 25)).toEqual([109, 109, 109, 255]);
});

describe.each([
  ["without perspective", 0],
  ["with perspective", 1e-4],
])("%s", (_, perspective) => {
  it.each([3, 5, 10])("averages one-pixel stripes when it reduces %i times", async (factor) => {
    const stripes = await createImage(800, (x) => 255 * (x % 2));
    const reduced = transformImage(skia, stripes, createReduction(factor, perspective), {
      width: 60,
      height: 60,
    });
    expect(measureContrast(reduced)).toBeLessThan(8);
  });

  it.each([2, 3, 5, 10])(
    "keeps the contrast of a 5 px dot when it reduces %i times",
    async (factor) => {
      const image = await createImage(800, (x, y) =>
        Math.hypot(x - 400, y - 400) < 2.5 * factor ? 0 : 255,
      );
      const homography = createReduction(factor, perspective);
      const reduced = transformImage(skia, image, homography, { width: 200, height: 200 });
      const { x, y } = applyHomography(homography, { x: 400, y: 400 });
      expect(readColor(reduced, Math.floor(x), Math.floor(y))[0]).toBeLessThan(8);
    },
  );
});
