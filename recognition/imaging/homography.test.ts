import { applyHomography, invertHomography, multiplyHomographies } from "./homography";

const DOUBLE = [2, 0, 0, 0, 2, 0, 0, 0, 1];
const SHIFT_RIGHT = [1, 0, 10, 0, 1, 0, 0, 0, 1];

it("divides by the homogeneous coordinate", () => {
  expect(applyHomography([1, 0, 0, 0, 1, 0, 0.1, 0, 1], { x: 10, y: 4 })).toEqual({ x: 5, y: 2 });
});

it("applies the second factor of a product first", () => {
  const product = multiplyHomographies(DOUBLE, SHIFT_RIGHT);
  expect(applyHomography(product, { x: 1, y: 1 })).toEqual({ x: 22, y: 2 });
});

it("maps a point back with the inverse", () => {
  const homography = [1.2, 0.1, 30, -0.2, 0.9, 5, 0.001, -0.002, 1];
  const mapped = applyHomography(homography, { x: 40, y: 70 });
  expect(applyHomography(invertHomography(homography), mapped)).toEqual({
    x: expect.closeTo(40),
    y: expect.closeTo(70),
  });
});

it("rejects the inverse of a singular matrix", () => {
  expect(() => invertHomography([1, 2, 0, 2, 4, 0, 0, 0, 1])).toThrow("determinant is 0");
});
