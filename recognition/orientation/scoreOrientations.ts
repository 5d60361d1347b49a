import { least, max, quickselect } from "d3-array";

import type { BrailleCell } from "@/braille/types";
import { MIN_ACCEPTED_CONFIDENCE, type DotLattice } from "@/recognition/dots/dotLattice";
import { fitGrid, getCentroid } from "@/recognition/grid/fitGrid";
import type { Dot, Point, RotationDegrees } from "@/recognition/types";

import { getLanguageScore } from "./languageScore";

/** About 80 cells, which is ample evidence and keeps four grid fits cheap. */
const SAMPLE_DOT_COUNT = 220;
/** The log-likelihood lost for each dot that does not fit the grid. */
const MISFIT_PENALTY = 4;

/** Log-likelihoods that the dots, after this rotation, are upright Braille or its mirror image. */
export interface OrientationScore {
  rotationDegrees: RotationDegrees;
  direct: number;
  mirrored: number;
}

/** The clockwise rotation of the image that levels its lines and applies `rotationDegrees`. */
export function getUprightAngle(lattice: DotLattice, rotationDegrees: RotationDegrees): number {
  return (rotationDegrees * Math.PI) / 180 - lattice.skewRadians;
}

function getSquareRadius(a: Point, b: Point): number {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));
}

/** Returns the accepted dots within a square in the middle of the text. */
function sampleCentralDots(dots: readonly Dot[]): Dot[] {
  const acceptedDots = dots.filter((dot) => dot.confidence >= MIN_ACCEPTED_CONFIDENCE);
  if (acceptedDots.length <= SAMPLE_DOT_COUNT) return acceptedDots;
  const centroid = getCentroid(acceptedDots);
  const center = least(acceptedDots, (dot) => getSquareRadius(dot, centroid)) ?? centroid;
  const radii = acceptedDots.map((dot) => getSquareRadius(dot, center));
  const maxRadius = quickselect([...radii], SAMPLE_DOT_COUNT)[SAMPLE_DOT_COUNT];
  return acceptedDots.filter((_, index) => radii[index] <= maxRadius);
}

function mirrorCells(cells: readonly BrailleCell[]): BrailleCell[] {
  const lastColumn = max(cells, (cell) => cell.col) ?? 0;
  return cells
    .map(({ row, col, dots }) => ({
      row,
      col: lastColumn - col,
      dots: (dots >> 3) | ((dots & 0b111) << 3),
    }))
    .sort((a, b) => a.row - b.row || a.col - b.col);
}

export function scoreOrientations(
  dots: readonly Dot[],
  lattice: DotLattice,
  rotations: readonly RotationDegrees[],
): OrientationScore[] {
  const sample = sampleCentralDots(dots);
  return rotations.map((rotationDegrees) => {
    const grid = fitGrid(sample, lattice.dotPitch, getUprightAngle(lattice, rotationDegrees));
    const gridScore = -MISFIT_PENALTY * grid.misfit;
    return {
      rotationDegrees,
      direct: gridScore + getLanguageScore(grid.cells),
      mirrored: gridScore + getLanguageScore(mirrorCells(grid.cells)),
    };
  });
}
