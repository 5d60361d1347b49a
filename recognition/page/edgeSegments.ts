import type { Bitmap } from "@/recognition/imaging/readPixels";
import type { Point } from "@/recognition/types";

/** Shorter runs of edge pixels are texture, print or dots. */
const MIN_SEGMENT_PIXEL_COUNT = 8;
/** The edge map's value for 180°. */
const HALF_TURN = 255;
const MAX_ANGLE_DEVIATION = (20 / 180) * HALF_TURN;

export interface EdgeSegment {
  points: Point[];
  /** The mean over its points, from 0 to 1. */
  contrast: number;
}

/** Groups the pixels of an edge map into connected runs of about one direction. */
export function traceEdgeSegments({ pixels, width, height }: Bitmap): EdgeSegment[] {
  const isUnassigned = new Uint8Array(width * height);
  const edgeIndices: number[] = [];
  // The outermost pixels are left out, so every edge pixel has eight neighbors.
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      if (pixels[index * 4] !== 0) {
        isUnassigned[index] = 1;
        edgeIndices.push(index);
      }
    }
  }
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];

  const growSegment = (seedIndex: number): number[] => {
    const indices = [seedIndex];
    isUnassigned[seedIndex] = 0;
    let meanAngle = pixels[seedIndex * 4 + 1];
    for (let cursor = 0; cursor < indices.length; cursor++) {
      for (let neighbor = 0; neighbor < 8; neighbor++) {
        const index = indices[cursor] + neighborOffsets[neighbor];
        if (isUnassigned[index] === 0) continue;
        const deviation = wrapAngle(pixels[index * 4 + 1] - meanAngle);
        if (Math.abs(deviation) <= MAX_ANGLE_DEVIATION) {
          isUnassigned[index] = 0;
          indices.push(index);
          meanAngle += deviation / indices.length;
        }
      }
    }
    return indices;
  };

  const segments: EdgeSegment[] = [];
  edgeIndices.forEach((seedIndex) => {
    if (isUnassigned[seedIndex] === 0) return;
    const indices = growSegment(seedIndex);
    if (indices.length >= MIN_SEGMENT_PIXEL_COUNT) {
      segments.push({
        points: indices.map((index) => ({
          x: (index % width) + 0.5,
          y: Math.floor(index / width) + 0.5,
        })),
        contrast:
          indices.reduce((sum, index) => sum + pixels[index * 4], 0) / (255 * indices.length),
      });
    }
  });
  return segments;
}

function wrapAngle(angle: number): number {
  return angle - Math.round(angle / HALF_TURN) * HALF_TURN;
}
