import { computeCellF1, matchCells } from "./matchCells";

const createLabel = (centerX, dots) => ({ centerX, centerY: 0, width: 20, height: 30, dots });
const createCell = (sourceX, dots) => ({ sourceX, sourceY: 0, dots });
const matchKinds = (cells, labels) => matchCells(cells, labels).map((outcome) => outcome.kind);

it("accepts a cell within a third of the label's height", () => {
  expect(matchKinds([createCell(9, 5)], [createLabel(0, 5)])).toEqual(["correct"]);
});

it("counts a cell beyond that distance as a false positive and a miss", () => {
  expect(matchKinds([createCell(11, 5)], [createLabel(0, 5)])).toEqual(["falsePositive", "missed"]);
});

it("reports the expected dots of a misread cell", () => {
  expect(matchCells([createCell(0, 4)], [createLabel(0, 5)])).toMatchObject([
    { kind: "wrongDots", expectedDots: 5 },
  ]);
});

it("matches a label only once", () => {
  expect(matchKinds([createCell(0, 5), createCell(1, 5)], [createLabel(0, 5)])).toEqual([
    "correct",
    "falsePositive",
  ]);
});

it("prefers equal dots to a nearer cell", () => {
  expect(matchKinds([createCell(0, 4), createCell(8, 5)], [createLabel(0, 5)])).toEqual([
    "correct",
    "falsePositive",
  ]);
});

it("ignores blank cells", () => {
  expect(matchCells([createCell(0, 0)], [])).toEqual([]);
});

it("counts wrong dots against both precision and recall", () => {
  const outcomes = ["correct", "correct", "wrongDots", "missed"].map((kind) => ({ kind }));
  const [precision, recall] = [2 / 3, 2 / 4];
  expect(computeCellF1(outcomes)).toBeCloseTo((2 * precision * recall) / (precision + recall));
});
