import { max } from "d3-array";

import type { DotLattice } from "@/recognition/dots/dotLattice";
import { groupDotsIntoRegions } from "@/recognition/dots/dotRegions";
import { splitDotSides, type DotSide } from "@/recognition/dots/dotSides";
import { discountFaintDots } from "@/recognition/dots/faintDots";
import type { Dot, RotationDegrees } from "@/recognition/types";

import { sampleDots, scoreOrientations, type OrientationScore } from "./scoreOrientations";

/** With less than this, the smaller side is pin holes and erased dots, not a text. */
const MIN_SIDE_DOT_COUNT = 10;
const MIN_SIDE_CELL_COUNT = 4;
/** Log-odds for each unit of mean convexity, on a side with at least FULL_WEIGHT_DOT_COUNT dots. */
const CONVEXITY_WEIGHT = 40;
const FULL_WEIGHT_DOT_COUNT = 200;
/** Half of a text's dots read as random cells, which can look mirrored down to these log-odds. */
const MAX_MIRRORED_LOGIT = -30;
const MAX_SAME_SIDE_CONVEXITY_DIFFERENCE = 1.3;
/** Fewer dots than this share that fit the grid but are shaded oppositely were erased. */
const MAX_ERASED_RATIO = 0.06;
const MAX_SINGLE_GRID_MISFIT_RATIO = 0.1;

export interface RectoDots {
  dots: readonly Dot[];
  scores: OrientationScore[];
}

/** Verso dots read as mirrored Braille, so a positive result is evidence for recto dots. */
function getDirectLogit(scores: readonly OrientationScore[]): number {
  return (
    (max(scores, (score) => score.direct) ?? 0) - (max(scores, (score) => score.mirrored) ?? 0)
  );
}

/** Returns the log-odds, from the look of the dots, that `larger` is the raised side. */
function getConvexityLogit(larger: DotSide, smaller: DotSide): number {
  const weight =
    CONVEXITY_WEIGHT * Math.sqrt(Math.min(smaller.dotCount / FULL_WEIGHT_DOT_COUNT, 1));
  return weight * (larger.meanConvexity - smaller.meanConvexity);
}

/** Selects the dots of the side that faces the camera, and scores each of `rotations` for them. */
export function chooseRectoDots(
  detectedDots: readonly Dot[],
  lattice: DotLattice,
  rotations: readonly RotationDegrees[],
): RectoDots {
  const regions = discountFaintDots(groupDotsIntoRegions(detectedDots, lattice.dotPitch));
  const [largerSide, smallerSide] = splitDotSides(regions);
  const scoreSide = (side: DotSide): RectoDots => ({
    dots: side.dots,
    scores: scoreOrientations(sampleDots(side.dots), lattice, rotations),
  });
  const larger = scoreSide(largerSide);
  if (smallerSide.dotCount < MIN_SIDE_DOT_COUNT) return larger;

  const smaller = scoreSide(smallerSide);
  const largerLogit = getDirectLogit(larger.scores);
  const smallerLogit = getDirectLogit(smaller.scores);
  // Under a flash or a ceiling lamp, the dots of a single-sided page are shaded in all directions.
  const mayBeOneSide =
    Math.min(largerLogit, smallerLogit) > MAX_MIRRORED_LOGIT &&
    Math.abs(largerSide.meanConvexity - smallerSide.meanConvexity) <
      MAX_SAME_SIDE_CONVEXITY_DIFFERENCE &&
    smallerSide.dotCount > MAX_ERASED_RATIO * largerSide.dotCount;
  if (mayBeOneSide) {
    const dots = regions.flatMap((region) => region.dots);
    const scores = scoreOrientations(sampleDots(dots, smallerSide.dots), lattice, rotations);
    if (scores.some((score) => score.misfitRatio < MAX_SINGLE_GRID_MISFIT_RATIO))
      return { dots, scores };
  }
  if (smaller.scores.every((score) => score.cellCount < MIN_SIDE_CELL_COUNT)) return larger;

  const logit = largerLogit - smallerLogit + getConvexityLogit(largerSide, smallerSide);
  return logit >= 0 ? larger : smaller;
}
