import { createReading } from "@/dev/testing/createReading";

import { findNextCellToReview, needsReview } from "./reviewOrder";

const [LETTER, BLANK, UNKNOWN] = createReading("⠁ ⠮").cells;

describe("needsReview", () => {
  it.each([
    ["a cell below confidence 0.6", { ...LETTER, confidence: 0.59 }],
    ["a low-confidence blank", { ...BLANK, confidence: 0.5 }],
    ["a confident unknown cell", UNKNOWN],
  ])("includes %s", (_name, cell) => {
    expect(needsReview(cell)).toBe(true);
  });

  it.each([
    ["a cell at confidence 0.6", { ...LETTER, confidence: 0.6 }],
    ["an edited low-confidence cell", { ...LETTER, confidence: 0.5, detectedDots: 3 }],
  ])("excludes %s", (_name, cell) => {
    expect(needsReview(cell)).toBe(false);
  });
});

describe("findNextCellToReview", () => {
  const { cells } = createReading("⠁⠮⠁\n⠮⠁");

  it("continues on the next row", () => {
    expect(findNextCellToReview(cells, { row: 0, col: 1 })).toMatchObject({ row: 1, col: 0 });
  });

  it("returns undefined after the last cell to review", () => {
    expect(findNextCellToReview(cells, { row: 1, col: 0 })).toBeUndefined();
  });
});
