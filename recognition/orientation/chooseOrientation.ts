import { greatest, max } from "d3-array";

import type { DotLattice } from "@/recognition/dots/dotLattice";
import type { DotSide } from "@/recognition/dots/dotSides";
import type { RotationDegrees } from "@/recognition/types";

import { scoreOrientations } from "./scoreOrientations";

const ROTATIONS: readonly RotationDegrees[] = [0, 90, 180, 270];

// Prior log-odds, so that weak evidence keeps the photo as it was taken.
const ROTATED_PENALTY = 4;
const MIRRORED_PENALTY = 6;

export interface Orientation {
  rotationDegrees: RotationDegrees;
  isMirrored: boolean;
}

export function chooseOrientation(
  side: DotSide,
  lattice: DotLattice,
  fixedRotationDegrees?: RotationDegrees,
): Orientation {
  const rotations = fixedRotationDegrees === undefined ? ROTATIONS : [fixedRotationDegrees];
  const candidates = scoreOrientations(side.dots, lattice, rotations).flatMap(
    ({ rotationDegrees, direct, mirrored }) => {
      const prior = rotationDegrees === 0 ? 0 : -ROTATED_PENALTY;
      return [
        { rotationDegrees, isMirrored: false, score: prior + direct },
        { rotationDegrees, isMirrored: true, score: prior + mirrored - MIRRORED_PENALTY },
      ];
    },
  );
  const { rotationDegrees, isMirrored } =
    greatest(candidates, ({ score }) => score) ?? candidates[0];
  return { rotationDegrees, isMirrored };
}
