import { greatest, sum } from "d3-array";

import type { Dot, Point } from "@/recognition/types";

import { getRegionProximity, type DotRegion } from "./dotRegions";

export interface LightRegion extends DotRegion {
  /** Toward the light or away from it. Its length falls from 1 to 0 as the light gets flatter. */
  axis: Point;
}

/** Doubling the angles makes recto and verso dots, which are shaded oppositely, agree. */
function estimateLightAxis(dots: readonly Dot[]): Point {
  let cosine = 0;
  let sine = 0;
  let total = 1e-9;
  for (const { shadingX, shadingY, confidence } of dots) {
    cosine += confidence * (shadingX * shadingX - shadingY * shadingY);
    sine += confidence * 2 * shadingX * shadingY;
    total += confidence * (shadingX * shadingX + shadingY * shadingY);
  }
  const angle = Math.atan2(sine, cosine) / 2;
  const coherence = Math.hypot(cosine, sine) / total;
  return { x: coherence * Math.cos(angle), y: coherence * Math.sin(angle) };
}

/**
 * Gives each region its light axis, so that all point toward the light or all away from it.
 *
 * The light of a near lamp or a flash changes direction across the page. So the regions are
 * oriented one at a time, each by the vote of the regions already oriented, most certain first.
 */
export function estimateLightField(dotRegions: readonly DotRegion[]): LightRegion[] {
  const regions = dotRegions.map((region) => ({ ...region, axis: estimateLightAxis(region.dots) }));
  const pending = new Set(regions.map((region) => ({ region, vote: 0 })));
  let next = greatest(pending, ({ region }) => region.dots.length);
  while (next) {
    pending.delete(next);
    const { region, vote } = next;
    if (vote < 0) region.axis = { x: -region.axis.x, y: -region.axis.y };
    const weight = sum(region.dots, (dot) => dot.confidence);
    for (const other of pending) {
      const agreement = region.axis.x * other.region.axis.x + region.axis.y * other.region.axis.y;
      other.vote += weight * agreement * getRegionProximity(region, other.region);
    }
    next = greatest(pending, (candidate) => Math.abs(candidate.vote));
  }
  return regions;
}
