import { greatest } from "d3-array";

import type { RotationDegrees } from "@/recognition/types";

import type { OrientationScore } from "./scoreOrientations";

// Prior log-odds, so that weak evidence keeps the photo as it was taken.
const ROTATED_PENALTY = 4;
const MIRRORED_PENALTY = 6;

export interface Orientation {
  rotationDegrees: RotationDegrees;
  isMirrored: boolean;
}

export interface ScoredOrientation extends Orientation {
  score: number;
}

export function chooseOrientation(scores: readonly OrientationScore[]): ScoredOrientation {
  const candidates = scores.flatMap(({ rotationDegrees, direct, mirrored }) => {
    const prior = rotationDegrees === 0 ? 0 : -ROTATED_PENALTY;
    return [
      { rotationDegrees, isMirrored: false, score: prior + direct },
      { rotationDegrees, isMirrored: true, score: prior + mirrored - MIRRORED_PENALTY },
    ];
  });
  return greatest(candidates, ({ score }) => score) ?? candidates[0];
}
