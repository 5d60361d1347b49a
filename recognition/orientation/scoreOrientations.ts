import { groups, least } from "d3-array";

import { BLANK_CELL } from "@/braille/dots";
import { translateCells } from "@/braille/translateCells";
import { selectAcceptedDots } from "@/recognition/dots/acceptedDots";
import type { DotLattice } from "@/recognition/dots/dotLattice";
import { getCentroid, normalizeDots } from "@/recognition/grid/fitGrid";
import { groupDotsIntoCells } from "@/recognition/grid/groupDotsIntoCells";
import { straightenDots } from "@/recognition/grid/straightenDots";
import type { Grid } from "@/recognition/grid/types";
import { convertToRadians } from "@/recognition/math";
import type { Dot, Point, RotationDegrees } from "@/recognition/types";

import { flipCellsHorizontally, flipCellsVertically } from "./flipCells";
import { getLanguageScore } from "./languageScore";

/** About 80 cells, which is ample evidence and keeps several grid fits cheap. */
const SAMPLE_DOT_COUNT = 220;
/** A sample is too small for paper to curl much, so one pass straightens it. */
const SAMPLE_PAIR_DISTANCES = [6];
// The log-likelihood lost for each dot that misses the grid, each cell and each line.
const MISFIT_PENALTY = 4;
const CELL_PENALTY = 0.5;
const LINE_PENALTY = 2;

export interface OrientationScore {
  rotationDegrees: RotationDegrees;
  /** Log-likelihood that the rotated dots are upright Braille. */
  direct: number;
  /** Log-likelihood that they are its mirror image. */
  mirrored: number;
  cellCount: number;
  letterCount: number;
  /** The share of the dots that do not fit the grid. */
  misfitRatio: number;
}

function getChebyshevDistance(a: Point, b: Point): number {
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));
}

/** Returns the accepted `dots` within a square in the middle of `centralDots`. */
export function sampleDots(dots: readonly Dot[], centralDots: readonly Dot[] = dots): Dot[] {
  const acceptedDots = selectAcceptedDots(dots);
  if (acceptedDots.length <= SAMPLE_DOT_COUNT) return acceptedDots;
  const candidates = selectAcceptedDots(centralDots);
  const centroid = getCentroid(candidates);
  const center = least(candidates, (dot) => getChebyshevDistance(dot, centroid)) ?? centroid;
  const distances = acceptedDots.map((dot) => getChebyshevDistance(dot, center));
  const maxDistance = new Float64Array(distances).sort()[SAMPLE_DOT_COUNT];
  return acceptedDots.filter((_, index) => distances[index] <= maxDistance);
}

function readSample(sample: readonly Dot[], lattice: DotLattice, degrees: number): Grid {
  const angleRadians = convertToRadians(degrees) - lattice.skewRadians;
  const { gridDots } = normalizeDots(sample, lattice.dotPitch, angleRadians);
  const { dots, spacing } = straightenDots(gridDots, SAMPLE_PAIR_DISTANCES);
  return groupDotsIntoCells(dots, spacing);
}

/** Favours the reading that explains the dots with the fewest cells and lines, blank ones included. */
function getLayoutScore({ cells, misfit }: Grid): number {
  const lineCount = 1 + (cells.at(-1)?.row ?? 0);
  return -(MISFIT_PENALTY * misfit + CELL_PENALTY * cells.length + LINE_PENALTY * lineCount);
}

/** Reads `sample` after each of `rotations`, and scores how much it looks like Braille. */
export function scoreOrientations(
  sample: readonly Dot[],
  lattice: DotLattice,
  rotations: readonly RotationDegrees[],
): OrientationScore[] {
  // A page and its half turn have the same grid, so one fit serves both.
  return groups(rotations, (degrees) => degrees % 180).flatMap(([axisDegrees, axisRotations]) => {
    const grid = readSample(sample, lattice, axisDegrees);
    const cells = grid.cells.filter((cell) => cell.dots !== BLANK_CELL);
    const layoutScore = getLayoutScore(grid);
    return axisRotations.map((rotationDegrees) => {
      const isHalfTurn = rotationDegrees !== axisDegrees;
      const mirroredCells = isHalfTurn ? flipCellsVertically(cells) : flipCellsHorizontally(cells);
      const directCells = translateCells(flipCellsHorizontally(mirroredCells)).cells;
      return {
        rotationDegrees,
        direct: getLanguageScore(directCells) + layoutScore,
        mirrored: getLanguageScore(translateCells(mirroredCells).cells) + layoutScore,
        cellCount: cells.length,
        letterCount: directCells.filter((cell) => cell.role === "letter").length,
        misfitRatio: grid.misfit / Math.max(sample.length, 1),
      };
    });
  });
}
