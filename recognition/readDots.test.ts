import fc from "fast-check";

import { formatBraille } from "@/braille/formatBraille";
import { createDots } from "@/dev/fakes/fakeDotDetector";

import { readDots } from "./readDots";
import { LOW_CONFIDENCE_THRESHOLD } from "./types";

const TEXT = [
  "⠠⠞⠓⠑⠀⠗⠁⠊⠝⠀⠓⠁⠎⠀⠎⠞⠕⠏⠏⠑⠙⠀⠁⠝⠙",
  "⠺⠑⠀⠉⠁⠝⠀⠛⠕⠀⠕⠥⠞⠎⠊⠙⠑⠀⠁⠛⠁⠊⠝⠲",
  "⠠⠃⠗⠊⠝⠛⠀⠽⠕⠥⠗⠀⠉⠕⠁⠞⠀⠺⠊⠞⠓⠀⠽⠕⠥",
].join("\n");
const LONG_TEXT = Array(6).fill(TEXT).join("\n");

function readBraille(dots, options) {
  return formatBraille(readDots(dots, options).cells, "unicode");
}

function moveDots(dots, getPosition) {
  return dots.map((dot) => ({ ...dot, ...getPosition(dot) }));
}

function rotateDots(dots, degrees) {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return moveDots(dots, ({ x, y }) => ({
    x: 2000 + cosine * x - sine * y,
    y: 2000 + sine * x + cosine * y,
  }));
}

function mirrorDots(dots) {
  return moveDots(dots, ({ x }) => ({ x: 1019 - x }));
}

function shadeDots(dots, shadingY, convexity) {
  return dots.map((dot) => ({ ...dot, shadingY, convexity }));
}

function createInterpointDots(rectoText, versoText) {
  const versoDots = moveDots(mirrorDots(createDots(versoText)), ({ x, y }) => ({
    x: x + 7,
    y: y + 7,
  }));
  return [...shadeDots(createDots(rectoText), -7, 2), ...shadeDots(versoDots, 7, 0)];
}

/** Returns "hello" with a detection of `confidence` at dot 3 of its first cell. */
function createDotsWithFaintDot(confidence) {
  return [...createDots("⠓⠑⠇⠇⠕"), { ...createDots("⠄")[0], confidence }];
}

describe("grid", () => {
  it("keeps indents and gaps", () => {
    expect(readBraille(createDots("⠀⠀⠞⠓⠑⠀⠀⠀⠑⠝⠙\n⠕⠋⠀⠊⠞"))).toBe("⠀⠀⠞⠓⠑⠀⠀⠀⠑⠝⠙\n⠕⠋⠀⠊⠞");
  });

  it("skips a row number for each blank row", () => {
    const { cells } = readDots(createDots("⠕⠝⠑\n⠞⠺⠕\n\n\n⠞⠓⠗⠑⠑"));
    expect([...new Set(cells.map((cell) => cell.row))]).toEqual([0, 1, 4]);
  });

  it("locates a line of lower dots by the lines around it", () => {
    expect(readBraille(createDots(`${TEXT}\n⠤⠤⠤⠤⠤⠤\n${TEXT}`))).toContain("\n⠤⠤⠤⠤⠤⠤\n");
  });

  it('keeps an "a" that is alone on its line', () => {
    expect(readBraille(createDots("⠁\n⠃\n⠉\n⠙\n⠑"))).toBe("⠁\n⠃\n⠉\n⠙\n⠑");
  });

  it.each([
    ["⠁⠁⠁⠁⠁⠁⠁⠁\n⠃⠃⠃⠃⠃⠃⠃⠃"],
    ["⠁⠁⠁⠁⠁⠁⠁⠁⠁⠁\n⠁⠁⠁⠁⠁⠁⠁⠁⠁⠁\n⠁⠁⠁⠁⠁⠁⠁⠁⠁⠁\n⠃⠃⠃"],
    ["⠇⠇⠇⠀⠇⠇⠇⠀⠇⠇⠇"],
    ["⠛⠛⠛⠀⠛⠛⠛\n⠛⠛⠛⠀⠛⠛⠛"],
    ["⠿⠿⠿⠿⠿⠿⠿⠿\n⠿⠿⠿⠿⠿⠿⠿⠿"],
    ["⠉⠉⠉⠉⠀⠉⠉⠉⠉"],
    ["⠑⠑⠑⠀⠊⠊⠊⠀⠑⠊⠑\n⠊⠑⠊⠀⠕⠕⠕⠀⠑⠕"],
    ["⠁⠁⠁⠁⠀⠁⠁⠁⠁\n⠁⠁⠁⠁⠀⠁⠁⠁⠁"],
    ["⠕⠁⠅"],
    ["⠥⠀⠧⠀⠺⠀⠭⠀⠽⠀⠵"],
    ["⠅\n⠇\n⠍\n⠝"],
  ])("reads the practice page %j", (braille) => {
    expect(readBraille(createDots(braille))).toBe(braille);
  });

  it("follows lines that curve by more than the line pitch", () => {
    const dots = moveDots(createDots(LONG_TEXT), ({ x, y }) => ({ y: y + (x - 500) ** 2 / 2600 }));
    expect(readBraille(dots)).toBe(LONG_TEXT);
  });

  it.each(["x", "y"])("undoes a 30° camera tilt along the %s axis", (axis) => {
    const dots = moveDots(createDots(LONG_TEXT), (dot) => {
      const depth = 1 + (dot[axis] - 500) / 2000;
      const position = { x: dot.x - 500, y: dot.y - 500, [axis]: 0.87 * (dot[axis] - 500) };
      return { x: 900 + position.x / depth, y: 900 + position.y / depth };
    });
    expect(readBraille(dots)).toBe(LONG_TEXT);
  });

  it("follows a line that slipped sideways between two words", () => {
    const dots = moveDots(createDots(TEXT), ({ x, y }) => ({ x: y < 140 && x > 540 ? x + 9 : x }));
    expect(readBraille(dots)).toBe(TEXT);
  });

  it("ignores an isolated mark", () => {
    expect(readBraille(createDots(`${TEXT}\n\n\n\n⠀⠀⠀⠀⠀⠂`))).toBe(TEXT);
  });

  it("ignores a mark that is far fainter than the dots around it", () => {
    const erasedDot = { ...createDots("⠄")[0], confidence: 0.8, contrast: 0.04 };
    expect(readBraille([...createDots("⠓⠑⠇⠇⠕"), erasedDot])).toBe("⠓⠑⠇⠇⠕");
  });

  it("finds no cell in a single dot", () => {
    expect(readDots(createDots("⠁")).cells).toEqual([]);
  });

  it("gives finite cells for any dots", () => {
    const coordinate = fc.integer({ min: 0, max: 300 });
    const shading = fc.integer({ min: -8, max: 8 });
    const dot = fc.record({
      x: coordinate,
      y: coordinate,
      confidence: fc.constantFrom(0.05, 0.5, 0.9, 1),
      shadingX: shading,
      shadingY: shading,
      convexity: shading,
      contrast: fc.constantFrom(0.01, 0.2),
    });
    const property = fc.property(fc.array(dot, { maxLength: 120, size: "max" }), (dots) => {
      for (const { center, confidence } of readDots(dots).cells) {
        expect(Number.isFinite(center.x + center.y + confidence)).toBe(true);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe("confidence", () => {
  it("is high for clear dots", () => {
    expect(readDots(createDotsWithFaintDot(0.99)).cells[0].confidence).toBeGreaterThan(0.8);
  });

  it("is low for a dot that was barely accepted", () => {
    const [cell] = readDots(createDotsWithFaintDot(0.25)).cells;
    expect(cell.dots).toBe(0b010111);
    expect(cell.confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it("is low for a dot that was barely rejected", () => {
    const [cell] = readDots(createDotsWithFaintDot(0.08)).cells;
    expect(cell.dots).toBe(0b010011);
    expect(cell.confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });
});

describe("orientation", () => {
  it.each([20, 90, 180, 250])("reads dots rotated by %i°", (degrees) => {
    expect(readBraille(rotateDots(createDots(TEXT), degrees))).toBe(TEXT);
  });

  it("applies a given rotation even if another reads better", () => {
    expect(readBraille(createDots("⠓⠑⠇⠇⠕"), { rotationDegrees: 180 })).toBe("⠪⠸⠸⠢⠲");
  });

  it("flags mirrored Braille", () => {
    expect(readDots(mirrorDots(createDots(TEXT))).isMirrored).toBe(true);
  });

  it("leaves mirrored cells as they are on the paper", () => {
    expect(readBraille(mirrorDots(createDots("⠞⠓⠑⠀⠗⠁⠊⠝⠀⠋⠁⠇⠇⠎")))).toBe("⠱⠸⠸⠈⠙⠀⠫⠑⠈⠺⠀⠊⠚⠳");
  });
});

describe("sides", () => {
  it("reads only the recto of an interpoint page", () => {
    expect(readBraille(createInterpointDots(LONG_TEXT, TEXT))).toBe(LONG_TEXT);
  });

  it("reads a short recto over a full verso", () => {
    expect(readBraille(createInterpointDots("⠠⠞⠓⠑⠀⠑⠝⠙⠲", LONG_TEXT))).toBe("⠠⠞⠓⠑⠀⠑⠝⠙⠲");
  });

  it("reads a whole page whose shading reverses under a flash", () => {
    const dots = createDots(LONG_TEXT).map((dot) => ({ ...dot, shadingY: dot.y < 500 ? 7 : -7 }));
    expect(readBraille(dots)).toBe(LONG_TEXT);
  });
});
