import { getGradeWarnings } from "./gradeWarnings";
import { parseBraille } from "./parseBraille";
import { translateCells } from "./translateCells";

function getWarnings({ letterCount = 0, unknownCount = 0, suffix = "" }) {
  const braille = "⠁".repeat(letterCount) + "⠮".repeat(unknownCount) + suffix;
  return getGradeWarnings(translateCells(parseBraille(braille)).cells);
}

it("gives no warning for no cells", () => {
  expect(getWarnings({})).toEqual([]);
});

it("warns notGrade1 above 40% unknown cells", () => {
  expect(getWarnings({ letterCount: 59, unknownCount: 41 })).toEqual(["notGrade1"]);
});

it("warns contracted at exactly 40% unknown cells", () => {
  expect(getWarnings({ letterCount: 60, unknownCount: 40 })).toEqual(["contracted"]);
});

it("warns contracted at exactly 6% unknown cells", () => {
  expect(getWarnings({ letterCount: 94, unknownCount: 6 })).toEqual(["contracted"]);
});

it("gives no warning below 6% unknown cells", () => {
  expect(getWarnings({ letterCount: 95, unknownCount: 5 })).toEqual([]);
});

it("gives no contracted warning for fewer than 5 unknown cells", () => {
  expect(getWarnings({ letterCount: 16, unknownCount: 4 })).toEqual([]);
});

it("does not count cross-outs", () => {
  expect(getWarnings({ letterCount: 2, suffix: "⠿".repeat(10) })).toEqual([]);
});

it("does not count blank cells", () => {
  expect(getWarnings({ unknownCount: 2, suffix: `${" ".repeat(20)}⠁` })).toEqual(["notGrade1"]);
});

it("does not count a real question mark", () => {
  expect(getWarnings({ letterCount: 1, suffix: "⠦⠦⠦⠦⠦" })).toEqual([]);
});
