import { estimateDotLattice } from "./dots/dotLattice";
import { splitDotSides } from "./dots/dotSides";
import { fitGrid } from "./grid/fitGrid";
import type { GridCell } from "./grid/types";
import { chooseOrientation, type Orientation } from "./orientation/chooseOrientation";
import { chooseRectoSide } from "./orientation/chooseRectoSide";
import { getUprightAngle } from "./orientation/scoreOrientations";
import type { Dot, RecognitionOptions } from "./types";

/** Lengths are in pixels of the image that the dots were detected in. */
export interface DotReading extends Orientation {
  cells: GridCell[];
  dotPitch: number;
  /** The clockwise rotation that makes the image upright: `rotationDegrees` less the skew. */
  angleRadians: number;
}

/** Groups the recto dots into the cells of the upright page. */
export function readDots(
  dots: readonly Dot[],
  options: Pick<RecognitionOptions, "rotationDegrees"> = {},
): DotReading {
  const lattice = estimateDotLattice(dots);
  if (lattice) {
    const recto = chooseRectoSide(splitDotSides(dots, lattice.dotPitch));
    const orientation = chooseOrientation(recto, lattice, options.rotationDegrees);
    const angleRadians = getUprightAngle(lattice, orientation.rotationDegrees);
    const { cells } = fitGrid(recto.dots, lattice.dotPitch, angleRadians);
    if (cells.length > 0)
      return { ...orientation, cells, dotPitch: lattice.dotPitch, angleRadians };
  }
  const rotationDegrees = options.rotationDegrees ?? 0;
  const angleRadians = (rotationDegrees * Math.PI) / 180;
  return { rotationDegrees, isMirrored: false, cells: [], dotPitch: 0, angleRadians };
}
