import { groups, least } from "d3-array";

import { BLANK_CELL } from "@/braille/dots";
import type { BrailleCell } from "@/braille/types";
import { selectAcceptedDots } from "@/recognition/dots/acceptedDots";
import type { DotLattice } from "@/recognition/dots/dotLattice";
import { getCentroid, normalizeDots } from "@/recognition/grid/fitGrid";
import { groupDotsIntoCells } from "@/recognition/grid/groupDotsIntoCells";
import { straightenDots } from "@/recognition/grid/straightenDots";
import { convertToRadians } from "@/recognition/math";
import type { Dot, Point, RotationDegrees } from "@/recognition/types";

import { flipCellsHorizontally, flipCellsVertically } from "./flipCells";
import { getLanguageScore } from "./languageScore";

/** About 80 cells, which is ample evidence and keeps several grid fits cheap. */
const SAMPLE_DOT_COUNT = 220;
/** A sample is too small for paper to curl much, so one pass straightens it. */
const SAMPLE_PAIR_DISTANCES = [6];
/** The log-likelihood lost for each dot that does not fit the grid. */
const MISFIT_PENALTY = 4;

export interface OrientationScore {
  rotationDegrees: RotationDegrees;
  /** Log-likelihood that the rotated dots are upright Braille. */
  direct: number;
  /** Log-likelihood that they are its mirror image. */
  mirrored: number;
  cellCount: number;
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

interface SampleReading {
  cells: BrailleCell[];
  misfit: number;
}

function readSample(sample: readonly Dot[], lattice: DotLattice, degrees: number): SampleReading {
  const angleRadians = convertToRadians(degrees) - lattice.skewRadians;
  const { gridDots } = normalizeDots(sample, lattice.dotPitch, angleRadians);
  const { dots, spacing } = straightenDots(gridDots, SAMPLE_PAIR_DISTANCES);
  const { cells, misfit } = groupDotsIntoCells(dots, spacing);
  return { cells: cells.filter((cell) => cell.dots !== BLANK_CELL), misfit };
}

/** Reads `sample` after each of `rotations`, and scores how much it looks like Braille. */
export function scoreOrientations(
  sample: readonly Dot[],
  lattice: DotLattice,
  rotations: readonly RotationDegrees[],
): OrientationScore[] {
  // A page and its half turn have the same grid, so one fit serves both.
  return groups(rotations, (degrees) => degrees % 180).flatMap(([axisDegrees, axisRotations]) => {
    const { cells, misfit } = readSample(sample, lattice, axisDegrees);
    return axisRotations.map((rotationDegrees) => {
      const isHalfTurn = rotationDegrees !== axisDegrees;
      const mirroredCells = isHalfTurn ? flipCellsVertically(cells) : flipCellsHorizontally(cells);
      return {
        rotationDegrees,
        direct: getLanguageScore(flipCellsHorizontally(mirroredCells)) - MISFIT_PENALTY * misfit,
        mirrored: getLanguageScore(mirroredCells) - MISFIT_PENALTY * misfit,
        cellCount: cells.length,
        misfitRatio: misfit / Math.max(sample.length, 1),
      };
    });
  });
}
