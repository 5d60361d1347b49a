import type { Point } from "@/recognition/types";

import type { CellSpacing } from "./types";

/** A dot farther than this from its position does not fit the grid. */
const MAX_FIT_DISTANCE = 0.55;

/** The dot position that is nearest to a dot. */
export interface DotSlot {
  col: number;
  /** 0 for dot 1, up to 5 for dot 6. */
  bit: number;
  /** The vector from the position to the dot. */
  errorX: number;
  errorY: number;
  /** 1 on the position, falling to 0 at MAX_FIT_DISTANCE. */
  fit: number;
}

/** `origin` is the position of dot 1 in column 0. */
export function findDotSlot(dot: Point, origin: Point, spacing: CellSpacing): DotSlot {
  const { cellPitch, columnPitch } = spacing;
  const col = Math.round((dot.x - origin.x - columnPitch / 2) / cellPitch);
  const x = dot.x - origin.x - col * cellPitch;
  const y = dot.y - origin.y;
  const dotColumn = x > columnPitch / 2 ? 1 : 0;
  const dotRow = y < 0.5 ? 0 : y < 1.5 ? 1 : 2;
  const errorX = x - dotColumn * columnPitch;
  const errorY = y - dotRow;
  const fit = Math.max(0, 1 - (errorX * errorX + errorY * errorY) / MAX_FIT_DISTANCE ** 2);
  return { col, bit: 3 * dotColumn + dotRow, errorX, errorY, fit };
}
