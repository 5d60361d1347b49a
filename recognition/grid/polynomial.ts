import { range } from "d3-array";

import type { Point } from "@/recognition/types";

import { solveLeastSquares } from "./leastSquares";

/** About half a page. Terms stay near or below 1, and are negligible on a short text. */
const COORDINATE_SCALE = 50;
const TERM_COUNT = 14;
const QUADRATIC_TERM_COUNT = 5;
/** Cubic and quartic terms need more evidence, because noise in them grows fast toward the edges. */
const RIDGE_PENALTIES = range(TERM_COUNT).map((index) =>
  index < QUADRATIC_TERM_COUNT ? 0.001 : 0.003,
);

/** The coefficients of a quartic in x and y with no constant term. */
export type Polynomial = readonly number[];

export const ZERO_POLYNOMIAL: Polynomial = new Array<number>(TERM_COUNT).fill(0);

/** Requires a polynomial to be greater by `difference` at `to` than at `from`. */
export interface DifferenceConstraint {
  from: Point;
  to: Point;
  difference: number;
}

function getTerms(point: Point): number[] {
  const x = point.x / COORDINATE_SCALE;
  const y = point.y / COORDINATE_SCALE;
  const xx = x * x;
  const xy = x * y;
  const yy = y * y;
  // prettier-ignore
  return [
    x, y,
    xx, xy, yy,
    xx * x, xx * y, x * yy, yy * y,
    xx * xx, xx * xy, xx * yy, xy * yy, yy * yy,
  ];
}

/** Sums the terms of `getTerms` by Horner's rule, which matters without a JIT compiler. */
export function evaluatePolynomial(c: Polynomial, point: Point): number {
  const x = point.x / COORDINATE_SCALE;
  const y = point.y / COORDINATE_SCALE;
  const y0 = x * (c[0] + x * (c[2] + x * (c[5] + x * c[9])));
  const y1 = c[1] + x * (c[3] + x * (c[6] + x * c[10]));
  const y2 = c[4] + x * (c[7] + x * c[11]);
  const y3 = c[8] + x * c[12];
  return y0 + y * (y1 + y * (y2 + y * (y3 + y * c[13])));
}

/** Returns the ridge least-squares solution of `constraints`. */
export function fitPolynomial(constraints: readonly DifferenceConstraint[]): Polynomial {
  const equations = constraints.map(({ from, to, difference }) => {
    const fromTerms = getTerms(from);
    const terms = getTerms(to);
    for (let index = 0; index < TERM_COUNT; index++) terms[index] -= fromTerms[index];
    return { terms, value: difference };
  });
  return solveLeastSquares(equations, RIDGE_PENALTIES);
}
