import { createReading } from "@/dev/testing/createReading";

import { correctReading } from "./correctReading";

const FIRST_CELL = { row: 0, col: 0 };

it("retranslates the cells after a corrected indicator", () => {
  expect(correctReading(createReading("⠸⠁⠃"), FIRST_CELL, 3).text).toBe("12");
});

it("updates the Braille characters", () => {
  expect(correctReading(createReading("⠃"), FIRST_CELL, 2).brailleUnicode).toBe("⠁");
});

it("keeps the detected dots", () => {
  const [cell] = correctReading(createReading("⠁"), FIRST_CELL, 2).cells;

  expect(cell).toMatchObject({ dots: 0b11, detectedDots: 0b01 });
});

it("restores the reading when the same dot is toggled twice", () => {
  const reading = createReading("⠁⠃");

  expect(correctReading(correctReading(reading, FIRST_CELL, 5), FIRST_CELL, 5)).toEqual(reading);
});

it("adds a cell past a line's end", () => {
  expect(correctReading(createReading("⠃\n⠉"), { row: 0, col: 3 }, 1).text).toBe("b  a\nc");
});

it("adds a cell in a blank row", () => {
  expect(correctReading(createReading("⠃\n\n⠉"), { row: 1, col: 0 }, 1).text).toBe("b\na\nc");
});

it("drops a grade warning that no longer applies", () => {
  expect(correctReading(createReading("⠮"), FIRST_CELL, 6).warnings).toEqual([]);
});

it("keeps the mirrored warning", () => {
  const reading = { ...createReading("⠁"), warnings: ["mirrored"] };

  expect(correctReading(reading, FIRST_CELL, 2).warnings).toEqual(["mirrored"]);
});
