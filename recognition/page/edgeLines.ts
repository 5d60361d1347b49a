import type { Point } from "@/recognition/types";

import type { EdgeSegment } from "./edgeSegments";
import {
  fitLine,
  getDistanceToLine,
  getSineBetween,
  intersectLines,
  projectOntoLine,
  type Line,
} from "./line";

// These limits bound the time that a cluttered frame takes.
const MAX_SEGMENT_COUNT = 100;
const MAX_STRAIGHT_LINE_COUNT = 24;
const MAX_BENT_LINE_COUNT = 8;

const MAX_COLLINEAR_SINE = Math.sin((8 * Math.PI) / 180);
const MAX_COLLINEAR_DISTANCE_PX = 1.5;
/** Added to that distance for each pixel between two segments, as a fitted direction is inexact. */
const COLLINEAR_DISTANCE_SLOPE = 0.02;
/** Keeps wood grain from extending the edge of a page that lies along it. */
const MIN_CONTRAST_RATIO = 0.25;
const MAX_BEND_SINE = Math.sin((15 * Math.PI) / 180);

/** A candidate for a side of the page. */
export interface EdgeLine extends Line {
  points: Point[];
  /** The offset along the line at which `cumulativeSupport` starts. */
  startOffset: number;
  /** For each pixel along the line, the length before it that has edge points. */
  cumulativeSupport: Uint16Array;
}

/** Joins the parts of each edge that a thumb, a bend or a lack of contrast has divided. */
export function mergeEdgeSegments(segments: readonly EdgeSegment[]): EdgeLine[] {
  const straightLines = mergeCollinearSegments(segments);
  return [...straightLines, ...listBentLines(straightLines)];
}

function mergeCollinearSegments(segments: readonly EdgeSegment[]): EdgeLine[] {
  let remaining = [...segments]
    .sort((a, b) => getSalience(b) - getSalience(a))
    .slice(0, MAX_SEGMENT_COUNT)
    .map((segment) => ({ ...segment, line: fitLine(segment.points) }));
  const lines: EdgeLine[] = [];
  while (remaining.length > 0 && lines.length < MAX_STRAIGHT_LINE_COUNT) {
    let { points, line } = remaining[0];
    const minContrast = MIN_CONTRAST_RATIO * remaining[0].contrast;
    const unmerged: typeof remaining = [];
    for (const segment of remaining.slice(1)) {
      if (segment.contrast >= minContrast && isCollinear(line, segment.line)) {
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

function getSalience({ points, contrast }: EdgeSegment): number {
  return points.length * Math.sqrt(contrast);
}

function isCollinear(line: Line, segment: Line): boolean {
  return (
    Math.abs(getSineBetween(line, segment)) <= MAX_COLLINEAR_SINE &&
    getDistanceToLine(line, segment) <=
      MAX_COLLINEAR_DISTANCE_PX +
        COLLINEAR_DISTANCE_SLOPE * Math.abs(projectOntoLine(line, segment))
  );
}

/** A held or folded sheet has sides of two straight parts. The parts remain candidates too. */
function listBentLines(lines: readonly EdgeLine[]): EdgeLine[] {
  return lines
    .flatMap((a, index) =>
      lines
        .slice(0, index)
        .filter((b) => isBend(a, b))
        .map((b) => a.points.concat(b.points)),
    )
    .slice(0, MAX_BENT_LINE_COUNT)
    .map((points) => createEdgeLine(fitLine(points), points));
}

/** Whether two lines meet at a shallow angle, at a point between their centers. */
function isBend(a: Line, b: Line): boolean {
  const sine = Math.abs(getSineBetween(a, b));
  if (sine === 0 || sine > MAX_BEND_SINE) return false;
  const fraction = projectOntoLine(a, intersectLines(a, b)) / projectOntoLine(a, b);
  return fraction > 0 && fraction < 1;
}

/** The length of `line` between two offsets that has edge points. */
export function measureSupport(line: EdgeLine, offsetA: number, offsetB: number): number {
  return Math.abs(getSupportBefore(line, offsetB) - getSupportBefore(line, offsetA));
}

function getSupportBefore({ cumulativeSupport, startOffset }: EdgeLine, offset: number): number {
  const index = Math.round(offset - startOffset);
  return index <= 0 ? 0 : cumulativeSupport[Math.min(index, cumulativeSupport.length - 1)];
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
