import { greatest } from "d3-array";

import type { RotationDegrees } from "@/recognition/types";

import type { OrientationScore } from "./scoreOrientations";

// Prior log-odds, so that weak evidence keeps the photo as it was taken.
const ROTATED_PENALTY = 4;
const MIRRORED_PENALTY = 6;
const MAX_CLEAN_MISFIT_RATIO = 0.06;

export interface Orientation {
  rotationDegrees: RotationDegrees;
  isMirrored: boolean;
}

export interface ScoredOrientation extends Orientation {
  score: number;
}

/** A short page of letters can read as more common letters after a quarter turn. */
function isUprightLetterPage(score: OrientationScore): boolean {
  return (
    score.rotationDegrees === 0 &&
    score.letterCount === score.cellCount &&
    score.misfitRatio < MAX_CLEAN_MISFIT_RATIO
  );
}

export function chooseOrientation(scores: readonly OrientationScore[]): ScoredOrientation {
  const uprightScore = scores.find(isUprightLetterPage);
  if (uprightScore) return { rotationDegrees: 0, isMirrored: false, score: uprightScore.direct };

  const candidates = scores.flatMap(({ rotationDegrees, direct, mirrored }) => {
    const prior = rotationDegrees === 0 ? 0 : -ROTATED_PENALTY;
    return [
      { rotationDegrees, isMirrored: false, score: prior + direct },
      { rotationDegrees, isMirrored: true, score: prior + mirrored - MIRRORED_PENALTY },
    ];
  });
  return greatest(candidates, ({ score }) => score) ?? candidates[0];
}
