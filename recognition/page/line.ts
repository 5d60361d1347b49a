import type { Point } from "@/recognition/types";

/** An infinite line through (`x`, `y`) with a unit direction. */
export interface Line extends Point {
  directionX: number;
  directionY: number;
}

/** Total least squares. */
export function fitLine(points: readonly Point[]): Line {
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumOfSquareDifferences = 0;
  points.forEach(({ x, y }) => {
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumOfSquareDifferences += x * x - y * y;
  });
  const x = sumX / points.length;
  const y = sumY / points.length;
  const covariance = sumXY / points.length - x * y;
  const varianceDifference = sumOfSquareDifferences / points.length - (x * x - y * y);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

/** The signed distance along `line` from its origin to the projection of `point`. */
export function projectOntoLine(line: Line, point: Point): number {
  return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

export function getDistanceToLine(line: Line, point: Point): number {
  return Math.abs((point.x - line.x) * line.directionY - (point.y - line.y) * line.directionX);
}

/** The signed sine of the angle from `a` to `b`. */
export function getSineBetween(a: Line, b: Line): number {
  return a.directionX * b.directionY - a.directionY * b.directionX;
}

/** `a` and `b` must not be parallel. */
export function intersectLines(a: Line, b: Line): Point {
  const offset = ((b.x - a.x) * b.directionY - (b.y - a.y) * b.directionX) / getSineBetween(a, b);
  return { x: a.x + offset * a.directionX, y: a.y + offset * a.directionY };
}
