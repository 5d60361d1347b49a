import { getImageCorners } from "@/recognition/imaging/imageSize";

import { computeCornerError } from "./cornerError";

const EXPECTED = getImageCorners({ width: 300, height: 400 });

it("divides the worst corner's distance by the diagonal", () => {
  expect(computeCornerError([[6, 8], ...EXPECTED.slice(1)], EXPECTED)).toBe(0.02);
});

it("does not depend on the order of the corners", () => {
  expect(computeCornerError([...EXPECTED].reverse(), EXPECTED)).toBe(0);
});

it("is infinite when no page was found", () => {
  expect(computeCornerError(null, EXPECTED)).toBe(Infinity);
});
