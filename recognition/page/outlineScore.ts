import type { Point } from "@/recognition/types";

import { measureSupport, type EdgeLine } from "./edgeLines";
import { projectOntoLine } from "./line";

const MIN_SIDE_LENGTH_PX = 40;
/** Fractions of the length that must have edge points. A hand can hide much of one side. */
const MIN_SIDE_SUPPORT = 0.28;
const MIN_PERIMETER_SUPPORT = 0.7;
/** The range of distances past a corner in which the edge of a sheet must not continue. */
const OVERSHOOT_START_PX = 3;
const OVERSHOOT_END_PX = 15;
const MIN_JUNCTION_OVERSHOOT_PX = 6;
/** The support that a side needs if a neighboring side continues past it. */
const MIN_JUNCTION_SIDE_SUPPORT = 0.5;

/** `corners[i]` is the intersection of `lines[i]` and the next line. */
export interface Quadrilateral {
  lines: EdgeLine[];
  corners: Point[];
}

/** The part of a line between two corners. All values are lengths in pixels. */
interface Side {
  length: number;
  support: number;
  startOvershoot: number;
  endOvershoot: number;
}

/** Returns null for a side that is too short or has too little support. */
export function measureSide(line: EdgeLine, start: Point, end: Point): Side | null {
  const startOffset = projectOntoLine(line, start);
  const endOffset = projectOntoLine(line, end);
  const length = Math.abs(endOffset - startOffset);
  if (length < MIN_SIDE_LENGTH_PX) return null;
  const support = measureSupport(line, startOffset, endOffset);
  if (support < MIN_SIDE_SUPPORT * length) return null;
  const direction = Math.sign(endOffset - startOffset);
  return {
    length,
    support,
    startOvershoot: measureOvershoot(line, startOffset, -direction),
    endOvershoot: measureOvershoot(line, endOffset, direction),
  };
}

function measureOvershoot(line: EdgeLine, cornerOffset: number, direction: number): number {
  return measureSupport(
    line,
    cornerOffset + direction * OVERSHOOT_START_PX,
    cornerOffset + direction * OVERSHOOT_END_PX,
  );
}

/** The supported length less the gaps, so the largest complete outline wins. 0 rejects it. */
export function scoreOutline({ lines, corners }: Quadrilateral): number {
  const sides: Side[] = [];
  for (let index = 0; index < 4; index++) {
    const side = measureSide(lines[index], corners[(index + 3) % 4], corners[index]);
    if (!side) return 0;
    sides.push(side);
  }
  const perimeter = sides.reduce((sum, side) => sum + side.length, 0);
  const support = sides.reduce((sum, side) => sum + side.support, 0);
  if (support < MIN_PERIMETER_SUPPORT * perimeter || hasInteriorSide(sides)) return 0;
  return support - (perimeter - support);
}

/**
 * Detects a crease, a shadow or a thumb across a larger sheet. Both neighboring sides continue past
 * such a side, or one does and the side itself is weak or continues at both ends.
 */
function hasInteriorSide(sides: readonly Side[]): boolean {
  return sides.some((side, index) => {
    const neighborCount = countJunctions(
      sides[(index + 3) % 4].endOvershoot,
      sides[(index + 1) % 4].startOvershoot,
    );
    const ownCount = countJunctions(side.startOvershoot, side.endOvershoot);
    const isWeak = side.support < MIN_JUNCTION_SIDE_SUPPORT * side.length;
    return neighborCount === 2 || (neighborCount === 1 && (ownCount === 2 || isWeak));
  });
}

function countJunctions(...overshoots: number[]): number {
  return overshoots.filter((overshoot) => overshoot >= MIN_JUNCTION_OVERSHOOT_PX).length;
}
