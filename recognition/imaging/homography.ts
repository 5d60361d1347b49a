import type { Point, Size } from "@/recognition/types";

/** A 3×3 projective transform in row-major order. */
export type Homography = [number, number, number, number, number, number, number, number, number];

export function applyHomography(h: Homography, { x, y }: Point): Point {
  const w = h[6] * x + h[7] * y + h[8];
  return { x: (h[0] * x + h[1] * y + h[2]) / w, y: (h[3] * x + h[4] * y + h[5]) / w };
}

/** Returns the transform that applies `b` first and then `a`. */
export function multiplyHomographies(a: Homography, b: Homography): Homography {
  return a.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      a[rowStart] * b[column] + a[rowStart + 1] * b[column + 3] + a[rowStart + 2] * b[column + 6]
    );
  }) as Homography;
}

export function invertHomography(homography: Homography): Homography {
  const [a, b, c, d, e, f, g, h, i] = homography;
  // prettier-ignore
  const adjugate = [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  if (determinant === 0 || !Number.isFinite(determinant)) {
    throw new RangeError(`Homography determinant is ${determinant}; expected an invertible matrix`);
  }
  return adjugate.map((value) => value / determinant) as Homography;
}

/** Returns the axis-aligned scale that maps an image of `source` size onto one of `target` size. */
export function createScaleHomography(source: Size, target: Size): Homography {
  return [target.width / source.width, 0, 0, 0, target.height / source.height, 0, 0, 0, 1];
}
