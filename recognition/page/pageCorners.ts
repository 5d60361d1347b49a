import type { Bitmap } from "@/recognition/imaging/readPixels";
import type { Corners, Point, Size } from "@/recognition/types";

import { mergeEdgeSegments, type EdgeLine } from "./edgeLines";
import { traceEdgeSegments } from "./edgeSegments";
import { fitLine, intersectLines, projectOntoLine, type Line } from "./line";
import type { Quadrilateral } from "./outlineScore";
import { selectQuadrilateral } from "./quadrilateral";

/** The fraction of a side, from a corner, whose edge points locate that corner. */
const CORNER_FIT_FRACTION = 0.4;
const MIN_CORNER_FIT_POINT_COUNT = 20;

/** Finds the sheet in an edge map, and returns its corners in pixels of the frame. */
export function findPageCorners(edgeMap: Bitmap, frame: Size): Corners | null {
  const lines = mergeEdgeSegments(traceEdgeSegments(edgeMap));
  const quadrilateral = selectQuadrilateral(lines, edgeMap);
  if (!quadrilateral) return null;
  return orderClockwise(refineCorners(quadrilateral)).map(({ x, y }) => [
    (x * frame.width) / edgeMap.width,
    (y * frame.height) / edgeMap.height,
  ]) as Corners;
}

/** Paper bends, so each corner is located by the parts of its two sides that are nearest to it. */
function refineCorners({ lines, corners }: Quadrilateral): Point[] {
  return corners.map((corner, index) => {
    const nextIndex = (index + 1) % 4;
    return intersectLines(
      fitNearCorner(lines[index], corner, corners[(index + 3) % 4]),
      fitNearCorner(lines[nextIndex], corner, corners[nextIndex]),
    );
  });
}

function fitNearCorner(line: EdgeLine, corner: Point, otherCorner: Point): Line {
  const cornerOffset = projectOntoLine(line, corner);
  const signedLength = projectOntoLine(line, otherCorner) - cornerOffset;
  const points = line.points.filter((point) => {
    const fraction = (projectOntoLine(line, point) - cornerOffset) / signedLength;
    return fraction > 0 && fraction < CORNER_FIT_FRACTION;
  });
  return points.length >= MIN_CORNER_FIT_POINT_COUNT ? fitLine(points) : line;
}

/** Starts with the side that points most nearly to the right, which rotates the page least. */
function orderClockwise(corners: readonly Point[]): Point[] {
  const centerX = corners.reduce((sum, { x }) => sum + x, 0) / 4;
  const centerY = corners.reduce((sum, { y }) => sum + y, 0) / 4;
  const getPolarAngle = ({ x, y }: Point): number => Math.atan2(y - centerY, x - centerX);
  const clockwise = [...corners].sort((a, b) => getPolarAngle(a) - getPolarAngle(b));
  const sideAngles = clockwise.map((start, index) => {
    const end = clockwise[(index + 1) % 4];
    return Math.abs(Math.atan2(end.y - start.y, end.x - start.x));
  });
  const firstIndex = sideAngles.indexOf(Math.min(...sideAngles));
  return [...clockwise.slice(firstIndex), ...clockwise.slice(0, firstIndex)];
}
