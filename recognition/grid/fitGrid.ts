import { applyHomography, type Homography } from "@/recognition/imaging/homography";
import type { Dot, Point } from "@/recognition/types";

import { groupDotsIntoCells } from "./groupDotsIntoCells";
import { straightenDots } from "./straightenDots";
import type { GridCell, GridDot } from "./types";

export function getCentroid(dots: readonly Dot[]): Point {
  let x = 0;
  let y = 0;
  let total = 1e-9;
  for (const dot of dots) {
    x += dot.confidence * dot.x;
    y += dot.confidence * dot.y;
    total += dot.confidence;
  }
  return { x: x / total, y: y / total };
}

/** Centres `dots` on the origin, rotates them clockwise and scales them to a pitch of 1. */
export function normalizeDots(
  dots: readonly Dot[],
  dotPitch: number,
  angleRadians: number,
): { gridDots: GridDot[]; gridToImage: Homography } {
  const { x, y } = getCentroid(dots);
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  const [a, b] = [dotPitch * cosine, dotPitch * sine];
  return {
    gridDots: dots.map((dot) => ({
      x: (cosine * (dot.x - x) - sine * (dot.y - y)) / dotPitch,
      y: (sine * (dot.x - x) + cosine * (dot.y - y)) / dotPitch,
      confidence: dot.confidence,
    })),
    gridToImage: [a, b, x, -b, a, y, 0, 0, 1],
  };
}

/**
 * Fits a grid to the `dots` of an image that a clockwise rotation by `angleRadians` makes upright.
 * `dotPitch` and the cell centres are in pixels of that image.
 */
export function fitGrid(dots: readonly Dot[], dotPitch: number, angleRadians: number): GridCell[] {
  const { gridDots, gridToImage } = normalizeDots(dots, dotPitch, angleRadians);
  const { dots: straightDots, spacing, restorePoint } = straightenDots(gridDots);
  const { cells } = groupDotsIntoCells(straightDots, spacing);
  for (const cell of cells) cell.center = applyHomography(gridToImage, restorePoint(cell.center));
  return cells;
}
