import { createDots, createFakeDotDetector, HELLO_DOTS } from "@/dev/fakes/fakeDotDetector";
import { createFakePageFinder } from "@/dev/fakes/fakePageFinder";
import { loadNodeSkia } from "@/dev/runtime/nodeSkia";

import { recognizePage } from "./recognizePage";
import { getBoxCenter } from "./review/cellGeometry";

let services;
let photo;
beforeEach(async () => {
  const skia = await loadNodeSkia();
  services = {
    skia,
    pageFinder: createFakePageFinder(),
    dotDetector: createFakeDotDetector(HELLO_DOTS),
  };
  photo = skia.Surface.Make(1200, 1600).makeImageSnapshot();
});

/** Crops the photo below its first line of Braille. */
function stubDetections(croppedDots, wholePhotoDots) {
  services.pageFinder = createFakePageFinder([
    [0, 150],
    [1200, 150],
    [1200, 1600],
    [0, 1600],
  ]);
  services.dotDetector.detect = jest
    .fn()
    .mockResolvedValueOnce(croppedDots)
    .mockResolvedValueOnce(wholePhotoDots);
}

it("reports the three stages in order", async () => {
  const onStageStart = jest.fn();
  await recognizePage(services, photo, { onStageStart });
  expect(onStageStart.mock.calls.flat()).toEqual(["correcting", "recognising", "converting"]);
});

it("reads the whole photo if no page is found", async () => {
  services.pageFinder = createFakePageFinder(null);
  expect(await recognizePage(services, photo)).toMatchObject({ text: "Hello", corners: null });
});

it("reads the whole photo if the crop cuts off Braille", async () => {
  const edgeDots = HELLO_DOTS.map((dot) => ({ ...dot, y: dot.y - 95 }));
  stubDetections(edgeDots, createDots("⠠⠺⠑⠇⠇\n⠠⠓⠑⠇⠇⠕"));
  expect(await recognizePage(services, photo)).toMatchObject({
    text: "Well\nHello",
    corners: null,
  });
});

it("reads the whole photo if the Braille is outside the crop", async () => {
  stubDetections([], HELLO_DOTS);
  expect((await recognizePage(services, photo)).text).toBe("Hello");
});

it("keeps the crop if the whole photo holds no more Braille", async () => {
  stubDetections([], []);
  expect((await recognizePage(services, photo)).corners).not.toBeNull();
});

it("rotates the page image with its cells", async () => {
  const { pageImage } = await recognizePage(services, photo, { rotationDegrees: 90 });
  expect([pageImage.width(), pageImage.height()]).toEqual([1600, 1200]);
});

it("maps a cell of a rotated page back to its dots in the photo", async () => {
  const { cells, mapToPhoto } = await recognizePage(services, photo, { rotationDegrees: 180 });
  expect(mapToPhoto(getBoxCenter(cells.at(-1).bbox))).toEqual({
    x: expect.closeTo(107, 0),
    y: expect.closeTo(114, 0),
  });
});

it("disposes the warped image if detection fails", async () => {
  const warpedImage = { dispose: jest.fn() };
  services.pageFinder.warp = () => warpedImage;
  services.dotDetector.detect = () => Promise.reject(new Error("Model failure"));
  await expect(recognizePage(services, photo)).rejects.toThrow("Model failure");
  expect(warpedImage.dispose).toHaveBeenCalledTimes(1);
});
