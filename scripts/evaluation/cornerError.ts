import type { Corner, Corners } from "@/recognition/types";

/**
 * The largest distance from an expected corner to the nearest found one, in diagonals of the page.
 * It is infinite if no page was found.
 */
export function computeCornerError(found: Corners | null, expected: Corners): number {
  if (!found) return Infinity;
  const diagonal =
    (getDistance(expected[0], expected[2]) + getDistance(expected[1], expected[3])) / 2;
  const distances = expected.map((corner) =>
    Math.min(...found.map((other) => getDistance(corner, other))),
  );
  return Math.max(...distances) / diagonal;
}

function getDistance([x0, y0]: Corner, [x1, y1]: Corner): number {
  return Math.hypot(x1 - x0, y1 - y0);
}
