import { greatest } from "d3-array";

import type { DotLattice } from "@/recognition/dots/dotLattice";
import { STANDARD_SPACING } from "@/recognition/grid/cellSpacing";
import { getPhaseOffset } from "@/recognition/math";
import type { Dot, RotationDegrees } from "@/recognition/types";

import { chooseOrientation, type ScoredOrientation } from "./chooseOrientation";
import { chooseRectoDots } from "./chooseRectoDots";

/**
 * On a practice page, no two dots may be adjacent. The measured spacing is then a diagonal, as in
 * "e" and "i", two rows, as in "k", or the cell pitch, as in "aaa".
 */
const ALTERNATIVE_SPACINGS = [
  { lengthInPitches: Math.SQRT2, angleRadians: Math.PI / 4 },
  { lengthInPitches: 2, angleRadians: 0 },
  { lengthInPitches: STANDARD_SPACING.cellPitch, angleRadians: 0 },
];
const ALTERNATIVE_SPACING_PENALTY = 3;
/** Standard Braille is no smaller than this on a corrected page. */
const MIN_ALTERNATIVE_DOT_PITCH_PX = 11;
const SKEW_PENALTY_PER_RADIAN = 8;
const TYPICAL_DOT_PITCH_PX = 14;
const PITCH_PENALTY_PER_DOUBLING = 2;
/** Practice pages are shorter than this, so a longer page skips the alternatives. */
const MAX_AMBIGUOUS_SUPPORT = 400;

export interface Interpretation extends ScoredOrientation {
  lattice: DotLattice;
  rectoDots: readonly Dot[];
}

/** Most photos show a whole page, about level. */
function getLatticePenalty({ dotPitch, skewRadians }: DotLattice): number {
  return (
    SKEW_PENALTY_PER_RADIAN * Math.abs(skewRadians) +
    PITCH_PENALTY_PER_DOUBLING * Math.abs(Math.log2(dotPitch / TYPICAL_DOT_PITCH_PX))
  );
}

/** Chooses the lattice, the side of the sheet and the rotation with which `dots` read as Braille. */
export function interpretDots(
  dots: readonly Dot[],
  measuredLattice: DotLattice,
  rotations: readonly RotationDegrees[],
): Interpretation {
  function tryLattice(lattice: DotLattice, penalty: number): Interpretation {
    const recto = chooseRectoDots(dots, lattice, rotations);
    const orientation = chooseOrientation(recto.scores);
    return {
      ...orientation,
      score: orientation.score - penalty - getLatticePenalty(lattice),
      lattice,
      rectoDots: recto.dots,
    };
  }

  const measured = tryLattice(measuredLattice, 0);
  if (measuredLattice.support > MAX_AMBIGUOUS_SUPPORT) return measured;
  const alternatives = ALTERNATIVE_SPACINGS.map(({ lengthInPitches, angleRadians }) => ({
    ...measuredLattice,
    dotPitch: measuredLattice.dotPitch / lengthInPitches,
    skewRadians: getPhaseOffset(measuredLattice.skewRadians + angleRadians, Math.PI / 2),
  }))
    .filter((lattice) => lattice.dotPitch >= MIN_ALTERNATIVE_DOT_PITCH_PX)
    .map((lattice) => tryLattice(lattice, ALTERNATIVE_SPACING_PENALTY));
  return greatest([measured, ...alternatives], ({ score }) => score) ?? measured;
}
