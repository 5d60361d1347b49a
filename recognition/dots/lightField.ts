import { greatest, mean } from "d3-array";

import type { Dot, Point } from "@/recognition/types";

/** The light direction is taken as constant within a square of this many dot pitches. */
const REGION_SIZE = 18;

/** A part of the page with one light direction. */
export interface LightRegion {
  dots: Dot[];
  /** Toward the light or away from it. Its length falls from 1 to 0 as the light gets flatter. */
  axis: Point;
  center: Point;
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

function createRegions(dots: readonly Dot[], regionSizePx: number): LightRegion[] {
  const dotsByRegion = new Map<number, Dot[]>();
  for (const dot of dots) {
    const key = Math.floor(dot.y / regionSizePx) * 1000 + Math.floor(dot.x / regionSizePx);
    const regionDots = dotsByRegion.get(key);
    if (regionDots) regionDots.push(dot);
    else dotsByRegion.set(key, [dot]);
  }
  return [...dotsByRegion.values()].map((regionDots) => ({
    dots: regionDots,
    axis: estimateLightAxis(regionDots),
    center: {
      x: (mean(regionDots, (dot) => dot.x) ?? 0) / regionSizePx,
      y: (mean(regionDots, (dot) => dot.y) ?? 0) / regionSizePx,
    },
  }));
}

/**
 * Divides `dots` into regions whose axes all point toward the light, or all away from it.
 *
 * The light of a near lamp or a flash changes direction across the page. So the regions are
 * oriented one at a time, each by the vote of the regions already oriented, most certain first.
 */
export function estimateLightField(dots: readonly Dot[], dotPitch: number): LightRegion[] {
  const regions = createRegions(dots, REGION_SIZE * dotPitch);
  const pending = new Set(regions.map((region) => ({ region, vote: 1e-9 * region.dots.length })));
  for (let next; (next = greatest(pending, ({ vote }) => Math.abs(vote)));) {
    pending.delete(next);
    const { axis, center, dots: regionDots } = next.region;
    if (next.vote < 0) {
      axis.x = -axis.x;
      axis.y = -axis.y;
    }
    const weight = regionDots.reduce((total, dot) => total + dot.confidence, 0);
    for (const other of pending) {
      const { axis: otherAxis, center: otherCenter } = other.region;
      const squaredDistance = (otherCenter.x - center.x) ** 2 + (otherCenter.y - center.y) ** 2;
      const agreement = axis.x * otherAxis.x + axis.y * otherAxis.y;
      other.vote += (weight * agreement) / (1 + squaredDistance) ** 2;
    }
  }
  return regions;
}
