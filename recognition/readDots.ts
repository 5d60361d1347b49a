import { estimateDotLattice } from "./dots/dotLattice";
import { fitGrid } from "./grid/fitGrid";
import type { GridCell } from "./grid/types";
import { convertToRadians } from "./math";
import type { Orientation } from "./orientation/chooseOrientation";
import { interpretDots } from "./orientation/interpretDots";
import type { Dot, RecognitionOptions, RotationDegrees } from "./types";

const ROTATIONS: readonly RotationDegrees[] = [0, 90, 180, 270];

/** Lengths are in pixels of the image that the dots were detected in. */
export interface DotReading extends Orientation {
  cells: GridCell[];
  dotPitch: number;
  /** The clockwise rotation that makes the image upright: `rotationDegrees` less the skew. */
  angleRadians: number;
}

function createEmptyReading(rotationDegrees: RotationDegrees = 0): DotReading {
  const angleRadians = convertToRadians(rotationDegrees);
  return { rotationDegrees, isMirrored: false, cells: [], dotPitch: 0, angleRadians };
}

/** Groups the recto dots into the cells of the upright page. */
export function readDots(
  dots: readonly Dot[],
  options: Pick<RecognitionOptions, "rotationDegrees"> = {},
): DotReading {
  const measuredLattice = estimateDotLattice(dots);
  if (!measuredLattice) return createEmptyReading(options.rotationDegrees);

  const rotations = options.rotationDegrees === undefined ? ROTATIONS : [options.rotationDegrees];
  const { lattice, rectoDots, rotationDegrees, isMirrored } = interpretDots(
    dots,
    measuredLattice,
    rotations,
  );
  const angleRadians = convertToRadians(rotationDegrees) - lattice.skewRadians;
  const cells = fitGrid(rectoDots, lattice.dotPitch, angleRadians);
  if (cells.length === 0) return createEmptyReading(options.rotationDegrees);
  return { rotationDegrees, isMirrored, cells, dotPitch: lattice.dotPitch, angleRadians };
}
