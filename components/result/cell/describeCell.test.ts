import { findSymbol } from "@/braille/positions";
import { readSymbols } from "@/braille/readSymbols";
import { createReading } from "@/dev/testing/createReading";
import { createI18n } from "@/i18n/createI18n";

import { describeCell } from "./describeCell";

const { t } = createI18n("en");

function getSummary(braille, cellIndex, cellChanges) {
  const { cells } = createReading(braille);
  const cell = { ...cells[cellIndex], ...cellChanges };
  return describeCell(t, cell, findSymbol(readSymbols(cells), cell)).summary;
}

it("gives the line, cell, dots and letter", () => {
  expect(getSummary("\n\n\n\n⠁⠁⠁⠁⠁⠑", 5)).toBe("Line 5, cell 6, dots 1 and 5, e");
});

it.each([
  ["an indicator", "⠠⠓", 0, "dot 6, Capital sign"],
  ["a capital", "⠠⠓", 1, "dots 1, 2 and 5, capital H"],
  ["a blank", " ⠁", 0, "no dots, Space"],
  ["a prefix", "⠐⠣", 0, "dot 5, Part of ("],
  ["an unknown cell", "⠡", 0, "dots 1 and 6, Unknown cell"],
  ["a cross-out", "⠿", 0, "dots 1, 2, 3, 4, 5 and 6, Crossed out"],
])("names %s", (_name, braille, cellIndex, expected) => {
  expect(getSummary(braille, cellIndex)).toBe(`Line 1, cell ${cellIndex + 1}, ${expected}`);
});

it("marks a low-confidence cell", () => {
  expect(getSummary("⠁", 0, { confidence: 0.4 })).toMatch(/, a, Not sure$/);
});

it("marks an edited cell", () => {
  expect(getSummary("⠁", 0, { detectedDots: 3 })).toMatch(/, a, Edited$/);
});
