import { createSetReport } from "./report";

const createPage = (name, braille, editCount) => ({
  name,
  label: { braille },
  editCount,
  expectedLength: 10,
  cornerError: editCount,
});
const PAGES = [
  createPage("first", "⠁", 0),
  createPage("second", "⠁", 2),
  createPage("third", "⠃", 4),
];

it.each([
  ["cellErrorRate", 0.2, true],
  ["cellErrorRate", 0.19, false],
  ["accurateCorners", 0.33, true],
  ["accurateCorners", 0.34, false],
])("checks %s against a threshold of %d", (metric, threshold, isPassing) => {
  const rows = createSetReport("set", { metrics: [metric] }, PAGES, { [metric]: threshold });
  expect(rows).toMatchObject([{ isPassing }]);
});

it("reports photos that share a transcript as one sheet", () => {
  const rows = createSetReport(
    "set",
    { metrics: ["cellErrorRate"], isReportedBySheet: true },
    PAGES,
  );
  expect(rows.slice(1).map((row) => row.text)).toEqual([
    expect.stringMatching(/sheet of first, photos: 2 +10.00%/),
    expect.stringMatching(/sheet of third, photos: 1 +40.00%/),
  ]);
});
