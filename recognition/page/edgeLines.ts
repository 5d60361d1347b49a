import type { Point } from "@/recognition/types";

import { fitLine, getDistanceToLine, getSineBetween, projectOntoLine, type Line } from "./line";

/** Bounds the search for quadrilaterals. */
const MAX_LINE_COUNT = 32;
const MAX_MERGE_SINE = Math.sin((10 * Math.PI) / 180);
const MAX_MERGE_DISTANCE_PX = 1.5;
/** Added to the merge distance for each pixel between two segments, since paper bends. */
const MERGE_DISTANCE_SLOPE = 0.02;

/** A line through collinear edge segments, such as a side of the page that a thumb divides. */
export interface EdgeLine extends Line {
  points: Point[];
  /** The offset along the line at which `cumulativeSupport` starts. */
  startOffset: number;
  /** For each pixel along the line, the length before it that has edge points. */
  cumulativeSupport: Uint16Array;
}

/** Merges collinear segments into lines, starting from the longest. */
export function mergeEdgeSegments(segments: readonly Point[][]): EdgeLine[] {
  let remaining = segments
    .map((points) => ({ points, line: fitLine(points) }))
    .sort((a, b) => b.points.length - a.points.length);
  const lines: EdgeLine[] = [];
  while (remaining.length > 0 && lines.length < MAX_LINE_COUNT) {
    let { points, line } = remaining[0];
    const unmerged: typeof remaining = [];
    for (let index = 1; index < remaining.length; index++) {
      const segment = remaining[index];
      if (isCollinear(line, segment.line)) {
        points = points.concat(segment.points);
        line = fitLine(points);
      } else {
        unmerged.push(segment);
      }
    }
    lines.push(createEdgeLine(line, points));
    remaining = unmerged;
  }
  return lines;
}

/** The length of `line` between two offsets that has edge points. */
export function measureSupport(line: EdgeLine, offsetA: number, offsetB: number): number {
  return Math.abs(getSupportBefore(line, offsetB) - getSupportBefore(line, offsetA));
}

function getSupportBefore({ cumulativeSupport, startOffset }: EdgeLine, offset: number): number {
  const index = Math.round(offset - startOffset);
  return index <= 0 ? 0 : cumulativeSupport[Math.min(index, cumulativeSupport.length - 1)];
}

function isCollinear(line: Line, segment: Line): boolean {
  return (
    Math.abs(getSineBetween(line, segment)) <= MAX_MERGE_SINE &&
    getDistanceToLine(line, segment) <=
      MAX_MERGE_DISTANCE_PX + MERGE_DISTANCE_SLOPE * Math.abs(projectOntoLine(line, segment))
  );
}

function createEdgeLine(line: Line, points: Point[]): EdgeLine {
  const offsets = points.map((point) => Math.floor(projectOntoLine(line, point)));
  const startOffset = Math.min(...offsets);
  const cumulativeSupport = new Uint16Array(Math.max(...offsets) - startOffset + 3);
  // Each point supports two pixels, because the points of a diagonal edge are 1.4 px apart.
  offsets.forEach((offset) => {
    cumulativeSupport[offset - startOffset + 1] = 1;
    cumulativeSupport[offset - startOffset + 2] = 1;
  });
  for (let index = 1; index < cumulativeSupport.length; index++) {
    cumulativeSupport[index] += cumulativeSupport[index - 1];
  }
  return { ...line, points, startOffset, cumulativeSupport };
}
