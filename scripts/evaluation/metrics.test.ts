import { METRICS } from "./metrics";

const createOutcome = (kind, confidence) => ({ kind, cell: { confidence } });

const PAGE = {
  outcomes: [
    createOutcome("correct", 0.9),
    createOutcome("correct", 0.6),
    createOutcome("wrongDots", 0.59),
    createOutcome("falsePositive", 0.8),
    { kind: "missed" },
  ],
};

it("pools the cell error rate over pages by their lengths", () => {
  const pages = [
    { editCount: 5, expectedLength: 10 },
    { editCount: 0, expectedLength: 90 },
  ];
  expect(METRICS.cellErrorRate.compute(pages).value).toBe(0.05);
});

it("computes the highlighted ratio of the wrong cells that were reported", () => {
  expect(METRICS.highlightedErrors.compute([PAGE])).toEqual({ value: 0.5, detail: "1/2" });
});

it("computes the highlighted ratio of all reported cells", () => {
  expect(METRICS.highlightedCells.compute([PAGE])).toEqual({ value: 0.25, detail: "1/4" });
});

it("takes a page as exact only if its indent is right too", () => {
  const pages = ["  Hi", "Hi"].map((text) => ({ scan: { text }, label: { text: "  Hi" } }));
  expect(METRICS.exactPages.compute(pages).detail).toBe("1/2");
});
