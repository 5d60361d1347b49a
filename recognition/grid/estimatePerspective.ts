import { quantile } from "d3-array";

import {
  applyHomography,
  multiplyHomographies,
  type Homography,
} from "@/recognition/imaging/homography";
import type { Point } from "@/recognition/types";

import { findDotPairs, getSampleCount, type Axis, type DotPair } from "./dotPairs";
import { solveLeastSquares, type LinearEquation } from "./leastSquares";

const IDENTITY: Homography = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const ADJACENT_DOT_SEARCH = { maxDistance: 1.5, tolerance: 0.5 };
/** One iteration for each. An equation with a greater residual is an outlier. */
const MAX_RESIDUALS = [0.5, 0.3, 0.2];
/** For the unknowns: x shear, y shear, y scale, x perspective and y perspective. */
const RIDGE_PENALTIES = [1, 1, 1, 1500, 1500];
const MIN_SCALE_PAIR_COUNT = 10;

/** Linearizes the requirement that `pair` is level. */
function createRowEquation({ from, to }: DotPair<Point>): LinearEquation {
  const height = to.y - from.y;
  return {
    terms: [0, to.x - from.x, height, to.x * to.y - from.x * from.y, to.y ** 2 - from.y ** 2],
    value: -height,
  };
}

/** Linearizes the requirements that `pair` is vertical and one dot pitch long. */
function createColumnEquations(pair: DotPair<Point>): LinearEquation[] {
  const { from, to } = pair;
  const heightEquation = createRowEquation(pair);
  return [
    { terms: heightEquation.terms, value: 1 + heightEquation.value },
    {
      terms: [to.y - from.y, 0, 0, to.x ** 2 - from.x ** 2, to.x * to.y - from.x * from.y],
      value: from.x - to.x,
    },
  ];
}

function transformPairs(pairs: DotPair<Point>[], homography: Homography): DotPair<Point>[] {
  return pairs.map(({ from, to, distance }) => ({
    from: applyHomography(homography, from),
    to: applyHomography(homography, to),
    distance,
  }));
}

/** The gap between two cells can pass for a pair too, so the lower quartile is the dot pitch. */
function estimateWidthScale(rowPairs: DotPair<Point>[]): number {
  if (rowPairs.length < MIN_SCALE_PAIR_COUNT) return 1;
  return 1 / (quantile(rowPairs, 0.25, ({ from, to }) => to.x - from.x) ?? 1);
}

/**
 * Returns the homography that undoes the tilt of the camera, as measured on adjacent dots. A photo
 * that cuts off the page's edges has no corners to measure it on.
 */
export function estimatePerspective(dots: readonly Point[]): Homography {
  const findPairs = (axis: Axis): DotPair<Point>[] =>
    findDotPairs(dots, {
      ...ADJACENT_DOT_SEARCH,
      axis,
      sampleCount: 2 * getSampleCount(dots),
    }).flat();
  const rowPairs = findPairs("x");
  const columnPairs = findPairs("y");

  let homography = IDENTITY;
  for (const maxResidual of MAX_RESIDUALS) {
    const equations = [
      ...transformPairs(rowPairs, homography).map(createRowEquation),
      ...transformPairs(columnPairs, homography).flatMap(createColumnEquations),
    ].filter(({ value }) => Math.abs(value) < maxResidual);
    const [shearX, shearY, scaleY, perspectiveX, perspectiveY] = solveLeastSquares(
      equations,
      RIDGE_PENALTIES,
    );
    const update: Homography = [
      1,
      shearX,
      0,
      shearY,
      1 + scaleY,
      0,
      -perspectiveX,
      -perspectiveY,
      1,
    ];
    homography = multiplyHomographies(update, homography);
  }
  const widthScale = estimateWidthScale(transformPairs(rowPairs, homography));
  return multiplyHomographies([widthScale, 0, 0, 0, 1, 0, 0, 0, 1], homography);
}
