import type { Point, Size } from "@/recognition/types";

import { measureSupport, type EdgeLine } from "./edgeLines";
import { getSineBetween, intersectLines, projectOntoLine } from "./line";

export const MIN_PAGE_AREA_FRACTION = 0.2;
const MIN_CORNER_SINE = Math.sin((50 * Math.PI) / 180);
const MAX_OPPOSITE_SIDE_SINE = Math.sin((40 * Math.PI) / 180);
/** How far outside the frame a corner may lie. */
const FRAME_TOLERANCE_PX = 1;
const MIN_SIDE_LENGTH_PX = 40;
/** Fractions of the length that must have edge points. A hand can hide much of one side. */
const MIN_SIDE_SUPPORT = 0.28;
const MIN_PERIMETER_SUPPORT = 0.7;
/** The score lost for each pixel of a side without edge points. A pixel with them gains 1. */
const GAP_PENALTY = 1;
/** The range of distances past a corner in which the edge of a sheet must not continue. */
const OVERSHOOT_START_PX = 3;
const OVERSHOOT_END_PX = 15;
const MIN_JUNCTION_OVERSHOOT_PX = 6;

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

/** Returns the four of `lines` that best outline a sheet, or null if no four do. */
export function selectQuadrilateral(lines: readonly EdgeLine[], frame: Size): Quadrilateral | null {
  const minArea = MIN_PAGE_AREA_FRACTION * frame.width * frame.height;
  let best: Quadrilateral | null = null;
  let bestScore = 0;
  for (const candidate of listQuadrilaterals(lines, frame)) {
    const score = getArea(candidate.corners) >= minArea ? scoreOutline(candidate) : 0;
    if (score > bestScore) {
      best = candidate;
      bestScore = score;
    }
  }
  return best;
}

/** For each two opposite lines, pairs up the lines that join them with enough support. */
function listQuadrilaterals(lines: readonly EdgeLine[], frame: Size): Quadrilateral[] {
  const cornerTable = lines.map((a) => lines.map((b) => findCorner(a, b, frame)));
  const quadrilaterals: Quadrilateral[] = [];
  for (let first = 0; first < lines.length; first++) {
    for (let opposite = first + 1; opposite < lines.length; opposite++) {
      if (Math.abs(getSineBetween(lines[first], lines[opposite])) > MAX_OPPOSITE_SIDE_SINE)
        continue;
      const connectors: { line: EdgeLine; start: Point; end: Point }[] = [];
      // Starting after `first` lists each set of four lines once.
      for (let index = first + 1; index < lines.length; index++) {
        const line = lines[index];
        const start = cornerTable[first][index];
        const end = cornerTable[opposite][index];
        if (!start || !end || !measureSide(line, start, end)) continue;
        for (const other of connectors) {
          quadrilaterals.push({
            lines: [lines[first], line, lines[opposite], other.line],
            corners: [start, end, other.end, other.start],
          });
        }
        connectors.push({ line, start, end });
      }
    }
  }
  return quadrilaterals;
}

function findCorner(a: EdgeLine, b: EdgeLine, frame: Size): Point | null {
  if (Math.abs(getSineBetween(a, b)) < MIN_CORNER_SINE) return null;
  const corner = intersectLines(a, b);
  const distanceOutside = Math.max(
    -corner.x,
    -corner.y,
    corner.x - frame.width,
    corner.y - frame.height,
  );
  return distanceOutside <= FRAME_TOLERANCE_PX ? corner : null;
}

/** Returns null for a side that is too short or has too little support. */
function measureSide(line: EdgeLine, start: Point, end: Point): Side | null {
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

/** Grows with the supported perimeter, so the largest complete outline wins. 0 rejects it. */
function scoreOutline({ lines, corners }: Quadrilateral): number {
  const sides: Side[] = [];
  for (let index = 0; index < 4; index++) {
    const side = measureSide(lines[index], corners[(index + 3) % 4], corners[index]);
    if (!side) return 0;
    sides.push(side);
  }
  const perimeter = sides.reduce((sum, side) => sum + side.length, 0);
  const support = sides.reduce((sum, side) => sum + side.support, 0);
  if (support < MIN_PERIMETER_SUPPORT * perimeter || hasInteriorSide(sides)) return 0;
  return support - GAP_PENALTY * (perimeter - support);
}

/**
 * Detects a crease or a shadow across a larger sheet: both neighboring sides continue past it, or
 * one does and the side itself continues at both ends.
 */
function hasInteriorSide(sides: readonly Side[]): boolean {
  return sides.some((side, index) => {
    const neighborCount = countJunctions(
      sides[(index + 3) % 4].endOvershoot,
      sides[(index + 1) % 4].startOvershoot,
    );
    const ownCount = countJunctions(side.startOvershoot, side.endOvershoot);
    return neighborCount === 2 || neighborCount + ownCount === 3;
  });
}

function countJunctions(...overshoots: number[]): number {
  return overshoots.filter((overshoot) => overshoot >= MIN_JUNCTION_OVERSHOOT_PX).length;
}

/** Half the cross product of the diagonals. */
function getArea([a, b, c, d]: readonly Point[]): number {
  return Math.abs((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}
