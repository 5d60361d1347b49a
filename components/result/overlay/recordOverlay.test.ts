import { readFileSync } from "node:fs";

import { Skia } from "@shopify/react-native-skia";

import { readSymbols } from "@/braille/readSymbols";
import { createReading } from "@/dev/testing/createReading";
import { readPixels } from "@/recognition/imaging/readPixels";
import { renderImage } from "@/recognition/imaging/renderImage";

import { recordOverlay } from "./recordOverlay";

const FONT_PATH =
  require.resolve("@expo-google-fonts/atkinson-hyperlegible/700Bold/AtkinsonHyperlegible_700Bold.ttf");
const TYPEFACE = Skia.Typeface.MakeFreeTypeFaceFromData(
  Skia.Data.fromBytes(readFileSync(FONT_PATH)),
);
const canvasPrototype = Object.getPrototypeOf(Skia.PictureRecorder().beginRecording());

afterEach(() => jest.restoreAllMocks());

function recordCells(cells, typeface = TYPEFACE) {
  return recordOverlay(Skia, { cells, lines: readSymbols(cells), typeface });
}

function getDrawnLabels(braille, typeface) {
  const drawText = jest.spyOn(canvasPrototype, "drawText");
  recordCells(createReading(braille).cells, typeface);
  return drawText.mock.calls.map(([text, x, y]) => ({ text, x, y }));
}

function getCenterColor(cell) {
  const picture = recordCells([cell]);
  const image = renderImage(Skia, { width: 100, height: 100 }, (canvas) => {
    canvas.clear(Skia.Color("white"));
    canvas.drawPicture(picture);
  });
  const [red, , blue] = readPixels(image, { x: 50, y: 75, width: 1, height: 1 });
  if (red === blue) return "neutral";
  return red > blue ? "amber" : "blue";
}

describe("labels", () => {
  it("draws each letter above the dots of its own cell", () => {
    const { bbox } = createReading("⠁\n⠁⠃").cells[2];

    const label = getDrawnLabels("⠁\n⠁⠃").find(({ text }) => text === "b");

    expect(label.x).toBeGreaterThan(bbox.x);
    expect(label.x).toBeLessThan(bbox.x + bbox.w / 2);
    expect(Math.abs(label.y - bbox.y)).toBeLessThan(2);
  });

  it.each([
    ["tags indicators", "⠠⠁ ⠼⠁", ["cap", "A", "num", "1"]],
    ["points from a prefix to its sign", "⠐⠣", ["›", "("]],
    ["substitutes a character that the font lacks", "⠐⠠⠤", ["›", "›", "—"]],
  ])("%s", (_name, braille, expected) => {
    expect(getDrawnLabels(braille).map(({ text }) => text)).toEqual(expected);
  });

  it("draws none without a typeface", () => {
    expect(getDrawnLabels("⠠⠁", null)).toEqual([]);
  });
});

describe("highlights", () => {
  const [cell] = createReading("⠁").cells;

  it.each([
    ["a confident cell", "neutral", cell],
    ["a low-confidence cell", "amber", { ...cell, confidence: 0.5 }],
    ["a low-confidence blank", "amber", { ...cell, dots: 0, detectedDots: 0, confidence: 0.5 }],
    ["an edited cell", "blue", { ...cell, detectedDots: 3 }],
  ])("fills %s with %s", (_name, expected, highlightedCell) => {
    expect(getCenterColor(highlightedCell)).toBe(expected);
  });
});
