import { parseBraille } from "@/braille/parseBraille";

import { matchTranscript } from "./matchTranscript";

function matchBraille(actual, expected) {
  return matchTranscript({ brailleUnicode: actual, cells: parseBraille(actual) }, expected);
}

it.each([
  ["an indent", "⠀⠀⠁⠀⠃\n⠉", 0],
  ["a blank row", "⠁⠀⠃\n\n⠉", 0],
  ["a run of blanks", "⠁⠀⠀⠀⠃\n⠉", 0],
  ["a missing blank", "⠁⠃\n⠉", 1],
  ["a wrong cell", "⠁⠀⠙\n⠉", 1],
  ["an extra line of one cell", "⠁⠀⠃\n⠂\n⠉", 2],
  ["an empty scan", "", 5],
])("scores %s", (_, actual, editCount) => {
  expect(matchBraille(actual, "⠁⠀⠃\n⠉")).toMatchObject({ editCount, expectedLength: 5 });
});

it("attributes a substitution to its cell", () => {
  const { outcomes } = matchBraille("⠀⠁\n\n⠃⠙", "⠁\n⠃⠉");
  expect(outcomes[2]).toMatchObject({
    kind: "wrongDots",
    cell: { row: 2, col: 1 },
    expectedDots: 9,
  });
});

it("reports a deletion as a missed cell", () => {
  const { outcomes } = matchBraille("⠁⠉", "⠁⠃⠉");
  expect(outcomes.map((outcome) => outcome.kind)).toEqual(["correct", "missed", "correct"]);
});
