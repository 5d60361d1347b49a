import { assertMaximumImageSize, assertMinimumImportSize, scaleToLongSide } from "./imageSize";

it("accepts an import with a short side of 800 px", () => {
  expect(() => assertMinimumImportSize({ width: 2000, height: 800 })).not.toThrow();
});

it("rejects an import with a short side of 799 px", () => {
  expect(() => assertMinimumImportSize({ width: 2000, height: 799 })).toThrow(
    "Image short side is 799 px; expected at least 800 px",
  );
});

it("accepts a 108 MP photo", () => {
  expect(() => assertMaximumImageSize({ width: 12000, height: 9000 })).not.toThrow();
});

it("keeps at least one pixel of a very narrow image", () => {
  expect(scaleToLongSide({ width: 1, height: 9000 }, 256)).toEqual({ width: 1, height: 256 });
});
