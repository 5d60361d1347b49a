import { readFileSync } from "node:fs";

import { loadNodeSkia } from "@/dev/runtime/nodeSkia";
import { createRectangle, drawScene, PAGE_CORNERS, rotateCorners } from "@/dev/testing/drawScene";
import { readColor } from "@/dev/testing/testImages";
import { decodeImage } from "@/recognition/imaging/decodeImage";
import { getImageSize } from "@/recognition/imaging/imageSize";
import { renderImage } from "@/recognition/imaging/renderImage";

import { createPageFinder } from "./pageFinder";

const SHADOW = {
  vertices: [
    [0, 380],
    [480, 420],
    [480, 640],
    [0, 640],
  ],
  color: "#00000070",
};

let skia;
let pageFinder;
beforeAll(async () => {
  skia = await loadNodeSkia();
  pageFinder = createPageFinder(skia);
});

const findInScene = (scene) => pageFinder.find(drawScene(skia, scene));
const readScenario = (fileName) =>
  readFileSync(`${__dirname}/../../dev/pages/scenarios/${fileName}`);
const findInScenario = (name) => pageFinder.find(decodeImage(skia, readScenario(`${name}.jpg`)));

/** Compares the corners in order, with a tolerance of 1.5% of the page's diagonal. */
function expectCorners(actual, expected) {
  expect(actual).not.toBeNull();
  const getDistance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
  const errors = expected.map((corner, index) => getDistance(corner, actual[index]));
  expect(Math.max(...errors)).toBeLessThan(0.015 * getDistance(expected[0], expected[2]));
}

describe("find", () => {
  it.each([
    ["on a plain desk", {}],
    ["on a cluttered desk", { isCluttered: true }],
    ["on a pale desk", { deskColor: "#dcdad4" }],
    ["that is darker than the desk", { paperColor: "#4868a8", deskColor: "#e8e8e8" }],
    ["that differs from the desk only in hue", { paperColor: "#d0a0b0", deskColor: "#a0d0b0" }],
    ["in dim light", { paperColor: "#302e2c", deskColor: "#141008" }],
    ["under a hard shadow", { foreground: [SHADOW] }],
    [
      "with a thumb over a side",
      { foreground: [{ vertices: createRectangle(0, 280, 150, 90), color: "#c08060" }] },
    ],
    [
      "with a thumb over a corner",
      { foreground: [{ vertices: createRectangle(350, 480, 130, 160), color: "#c08060" }] },
    ],
  ])("finds a page %s", (_, scene) => {
    expectCorners(findInScene({ page: PAGE_CORNERS, ...scene }), PAGE_CORNERS);
  });

  it.each([-44, -30, -10, 5, 20, 40])(
    "orders the corners of a page that is rotated by %i°",
    (degrees) => {
      const page = rotateCorners(createRectangle(115, 150, 250, 340), degrees);
      expectCorners(findInScene({ page }), page);
    },
  );

  it("finds a page in steep perspective", () => {
    const page = [
      [140, 180],
      [340, 180],
      [450, 520],
      [30, 520],
    ];
    expectCorners(findInScene({ page }), page);
  });

  it("finds the corners of a page with a bent side", () => {
    expectCorners(findInScene({ page: [...PAGE_CORNERS, [108, 320]] }), PAGE_CORNERS);
  });

  it("chooses the larger of two sheets", () => {
    const page = createRectangle(30, 280, 420, 330);
    const smallerSheet = { vertices: createRectangle(70, 30, 340, 210), color: "white" };
    expectCorners(findInScene({ page, foreground: [smallerSheet] }), page);
  });

  it("finds a page that covers 21% of the frame", () => {
    const page = createRectangle(130, 170, 220, 294);
    expectCorners(findInScene({ page }), page);
  });

  it.each([
    ["an empty desk", {}],
    ["a cluttered desk", { isCluttered: true }],
    ["a page that covers 18% of the frame", { page: createRectangle(130, 170, 204, 272) }],
    ["a page that leaves the frame", { page: createRectangle(90, 110, 300, 600) }],
    [
      "a shadow across a page that leaves the frame",
      { page: createRectangle(90, 110, 300, 600), foreground: [SHADOW] },
    ],
  ])("returns null for %s", (_, scene) => {
    expect(findInScene(scene)).toBeNull();
  });

  it("returns null for a frame of one pixel", () => {
    expect(pageFinder.find(renderImage(skia, { width: 1, height: 1 }, () => {}))).toBeNull();
  });

  it.each([
    "sample",
    "card",
    "coloured",
    "creased",
    "curled",
    "perspective",
    "phone-shadow",
    "rotated-30",
  ])("finds the rendered page %s", (name) => {
    expectCorners(findInScenario(name), JSON.parse(readScenario(`${name}.json`)).corners);
  });

  it.each(["close-up", "overflow"])("takes no rows of dots for a page in %s", (name) => {
    expect(findInScenario(name)).toBeNull();
  });
});

describe("getFramingHint", () => {
  it.each([
    ["moveLeft", "a page past the left border", { page: createRectangle(-100, 110, 300, 420) }],
    ["moveRight", "a page past the right border", { page: createRectangle(280, 110, 300, 420) }],
    ["moveUp", "a page past the top border", { page: createRectangle(90, -150, 300, 420) }],
    ["moveDown", "a page past the bottom border", { page: createRectangle(90, 350, 300, 420) }],
    [
      "moveLeft",
      "one corner past the left border",
      { page: rotateCorners(createRectangle(55, 150, 250, 340), 35) },
    ],
    [
      "moveDown",
      "a shadowed page past the bottom border",
      { page: createRectangle(90, 110, 300, 600), foreground: [{ ...SHADOW, color: "#00000050" }] },
    ],
    ["moveBack", "a page wider than the frame", { page: createRectangle(-20, 110, 520, 420) }],
    ["moveBack", "paper that fills the frame", { page: createRectangle(0, 0, 480, 640) }],
    ["moveCloser", "a distant page", { page: createRectangle(180, 240, 120, 160) }],
    [null, "an empty desk", {}],
    [null, "a covered lens", { deskColor: "black" }],
  ])("returns %s for %s", (expected, _, scene) => {
    expect(pageFinder.getFramingHint(drawScene(skia, scene))).toBe(expected);
  });
});

describe("warp", () => {
  it("returns 1600 px on the long side, in the page's proportions", () => {
    const page = pageFinder.warp(drawScene(skia, { page: PAGE_CORNERS }), PAGE_CORNERS);
    expect(getImageSize(page)).toEqual({ width: 1143, height: 1600 });
  });

  it("leaves no desk in the corners of a rotated page", () => {
    const corners = rotateCorners(PAGE_CORNERS, 12);
    const page = pageFinder.warp(drawScene(skia, { page: corners, paperColor: "white" }), corners);
    const insetCorners = createRectangle(10, 10, page.width() - 20, page.height() - 20);
    expect(insetCorners.map(([x, y]) => readColor(page, x, y)[2])).toEqual([255, 255, 255, 255]);
  });
});
