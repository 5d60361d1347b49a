import type { Point, Size } from "@/recognition/types";

import type { EdgeLine } from "./edgeLines";
import { getSineBetween, intersectLines } from "./line";
import { measureSide, scoreOutline, type Quadrilateral } from "./outlineScore";

export const MIN_PAGE_AREA_FRACTION = 0.2;
const MIN_CORNER_SINE = Math.sin((50 * Math.PI) / 180);
const MAX_OPPOSITE_SIDE_SINE = Math.sin((40 * Math.PI) / 180);
/** How far outside the frame a corner may lie. */
const FRAME_TOLERANCE_PX = 1;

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

/** Half the cross product of the diagonals. */
function getArea([a, b, c, d]: readonly Point[]): number {
  return Math.abs((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}
