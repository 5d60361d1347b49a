import {
  applyHomography,
  invertHomography,
  type Homography,
} from "@/recognition/imaging/homography";
import type { Dot, Point } from "@/recognition/types";

import { groupDotsIntoCells } from "./groupDotsIntoCells";
import type { Grid } from "./types";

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

/**
 * Fits a grid to the `dots` of an image that a clockwise rotation by `angleRadians` makes upright.
 * `dotPitch` and the cell centres are in pixels of that image.
 */
export function fitGrid(dots: readonly Dot[], dotPitch: number, angleRadians: number): Grid {
  const { x, y } = getCentroid(dots);
  const cosine = dotPitch * Math.cos(angleRadians);
  const sine = dotPitch * Math.sin(angleRadians);
  const gridToImage: Homography = [cosine, sine, x, -sine, cosine, y, 0, 0, 1];
  const imageToGrid = invertHomography(gridToImage);
  const { cells, misfit } = groupDotsIntoCells(
    dots.map((dot) => {
      const point = applyHomography(imageToGrid, dot);
      return { x: point.x, y: point.y, confidence: dot.confidence };
    }),
  );
  return {
    cells: cells.map((cell) => ({ ...cell, center: applyHomography(gridToImage, cell.center) })),
    misfit,
  };
}
