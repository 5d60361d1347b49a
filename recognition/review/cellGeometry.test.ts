import { createReading } from "@/dev/testing/createReading";

import { findPositionAt, getCellBox, getDotCenter } from "./cellGeometry";

const { cells: CELLS } = createReading("⠁⠃⠉\n\n⠙⠑");

describe("getCellBox", () => {
  it("returns the box of an existing cell", () => {
    expect(getCellBox(CELLS, { row: 2, col: 1 })).toEqual(CELLS[4].bbox);
  });

  it("extrapolates past a line's end", () => {
    expect(getCellBox(CELLS, { row: 0, col: 5 })).toEqual({ x: 165, y: 60, w: 20, h: 30 });
  });

  it("interpolates in a blank row", () => {
    expect(getCellBox(CELLS, { row: 1, col: 1 })).toEqual({ x: 65, y: 100, w: 20, h: 30 });
  });

  it("follows the slope of the lines", () => {
    const sloped = CELLS.map((cell) => ({
      ...cell,
      bbox: { ...cell.bbox, y: cell.bbox.y + cell.col },
    }));

    expect(getCellBox(sloped, { row: 1, col: 5 }).y).toBe(105);
  });

  it("assumes standard spacing around a single cell", () => {
    expect(getCellBox(CELLS.slice(0, 1), { row: 1, col: 2 })).toMatchObject({ x: 89, y: 100 });
  });
});

describe("findPositionAt", () => {
  it.each([
    ["a cell", { x: 77, y: 70 }, { row: 0, col: 1 }],
    ["a position past a line's end", { x: 200, y: 150 }, { row: 2, col: 6 }],
    ["a position in a blank row", { x: 50, y: 115 }, { row: 1, col: 0 }],
    ["no position in the left margin", { x: 10, y: 70 }, null],
    ["no position in the top margin", { x: 50, y: 20 }, null],
  ])("finds %s", (_name, point, expected) => {
    expect(findPositionAt(CELLS, point)).toEqual(expected);
  });
});

it("locates dot 5 in the middle of the right column", () => {
  expect(getDotCenter(CELLS[0].bbox, 5)).toEqual({ x: 55, y: 75 });
});
