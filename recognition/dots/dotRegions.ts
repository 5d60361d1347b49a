import { flatGroup, mean } from "d3-array";

import type { Dot, Point } from "@/recognition/types";

/** The light is taken as constant within a square of this many dot pitches. */
const REGION_SIZE = 18;

export interface DotRegion {
  dots: Dot[];
  /** In region sizes. */
  center: Point;
}

export function groupDotsIntoRegions(dots: readonly Dot[], dotPitch: number): DotRegion[] {
  const regionSizePx = REGION_SIZE * dotPitch;
  return flatGroup(
    dots,
    (dot) => Math.floor(dot.x / regionSizePx),
    (dot) => Math.floor(dot.y / regionSizePx),
  ).map(([, , regionDots]) => ({
    dots: regionDots,
    center: {
      x: (mean(regionDots, (dot) => dot.x) ?? 0) / regionSizePx,
      y: (mean(regionDots, (dot) => dot.y) ?? 0) / regionSizePx,
    },
  }));
}

/** Returns how much the light in one region says about another: 1 for itself, 1/4 beside it. */
export function getRegionProximity(a: DotRegion, b: DotRegion): number {
  return 1 / (1 + (a.center.x - b.center.x) ** 2 + (a.center.y - b.center.y) ** 2) ** 2;
}
