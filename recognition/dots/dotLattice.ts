import { median, sum } from "d3-array";

import { sampleIndices } from "@/recognition/math";
import type { Dot, Point } from "@/recognition/types";

/** Noise seldom reaches this confidence. */
const MIN_CONFIDENCE = 0.75;
const MAX_SAMPLE_COUNT = 200;
/** Closer detections are one dot that was reported twice. */
const MIN_DOT_DISTANCE_PX = 5.5;
const PITCH_TOLERANCE = 0.2;

export interface DotLattice {
  /** The distance between adjacent dots of a cell, in pixels. */
  dotPitch: number;
  /** The clockwise angle from the image's axes to the rows and columns, within ±45°. */
  skewRadians: number;
  /** About how many dots have a neighbour at `dotPitch` along a row or column. */
  support: number;
}

/** Returns the vector to the nearest dot on the same side of the sheet. `dots` is sorted by x. */
function findNeighbourOffset(dots: readonly Dot[], dotIndex: number): Point | null {
  const dot = dots[dotIndex];
  let nearestOffset: Point | null = null;
  let nearestDistance = Infinity;
  for (const step of [-1, 1]) {
    for (let index = dotIndex + step; index >= 0 && index < dots.length; index += step) {
      const other = dots[index];
      const x = other.x - dot.x;
      const y = other.y - dot.y;
      if (x * step > nearestDistance) break;
      const distance = Math.sqrt(x * x + y * y);
      if (distance >= nearestDistance || distance < MIN_DOT_DISTANCE_PX) continue;
      if (dot.shadingX * other.shadingX + dot.shadingY * other.shadingY >= 0) {
        nearestOffset = { x, y };
        nearestDistance = distance;
      }
    }
  }
  return nearestOffset;
}

/** Measures the median dot spacing and its direction. Returns null for fewer than two dots. */
export function estimateDotLattice(dots: readonly Dot[]): DotLattice | null {
  const confidentDots = dots
    .filter((dot) => dot.confidence >= MIN_CONFIDENCE)
    .sort((a, b) => a.x - b.x);
  const offsets = sampleIndices(confidentDots.length, MAX_SAMPLE_COUNT)
    .flatMap((index) => findNeighbourOffset(confidentDots, index) ?? [])
    .map(({ x, y }) => ({ length: Math.hypot(x, y), angle: Math.atan2(y, x) }))
    .sort((a, b) => a.length - b.length);
  if (offsets.length === 0) return null;

  // The nearest neighbour is often diagonal or in the next cell, so start from the lower quartile.
  const quartileLength = offsets[Math.floor(offsets.length / 4)].length;
  const adjacentOffsets = offsets.filter(
    ({ length }) => Math.abs(length / quartileLength - 1) < PITCH_TOLERANCE,
  );
  // Quadrupling the angles makes the four directions of the lattice coincide.
  const cosine = sum(adjacentOffsets, ({ angle }) => Math.cos(4 * angle));
  const sine = sum(adjacentOffsets, ({ angle }) => Math.sin(4 * angle));
  return {
    dotPitch: median(adjacentOffsets, ({ length }) => length) ?? quartileLength,
    skewRadians: Math.atan2(sine, cosine) / 4,
    support: (Math.hypot(cosine, sine) * confidentDots.length) / offsets.length,
  };
}
