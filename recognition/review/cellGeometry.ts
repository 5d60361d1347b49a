import type { CellPosition } from "@/braille/types";
import type { BoundingBox, Point, RecognizedCell } from "@/recognition/types";

type PositionedCell = Pick<RecognizedCell, "row" | "col" | "bbox">;

/** Standard Braille spacing in dot pitches, for a page with too few cells to measure it. */
const DEFAULT_CELL_PITCH = 2.45;
const DEFAULT_LINE_PITCH = 4;

export function getDotPitch(bbox: BoundingBox): number {
  return bbox.h / 3;
}

export function getBoxCenter({ x, y, w, h }: BoundingBox): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function getDotCenter({ x, y, w, h }: BoundingBox, dotNumber: number): Point {
  return {
    x: x + w * (dotNumber <= 3 ? 1 / 4 : 3 / 4),
    y: y + (h * (((dotNumber - 1) % 3) + 0.5)) / 3,
  };
}

function findNearestCell(
  cells: readonly PositionedCell[],
  getDistance: (cell: PositionedCell) => number,
): PositionedCell {
  const distances = cells.map(getDistance);
  return cells[distances.indexOf(Math.min(...distances))];
}

/** Returns the mean offset in pixels from one column, and from one row, to the next. */
function estimateGridSteps(cells: readonly PositionedCell[]): { colStep: Point; rowStep: number } {
  const dotPitch = getDotPitch(cells[0].bbox);
  const rowSpan = { x: 0, y: 0, colCount: 0 };
  cells.forEach((cell, index) => {
    const previous = cells[index - 1];
    if (previous?.row !== cell.row) return;
    rowSpan.x += cell.bbox.x - previous.bbox.x;
    rowSpan.y += cell.bbox.y - previous.bbox.y;
    rowSpan.colCount += cell.col - previous.col;
  });
  const colStep =
    rowSpan.colCount > 0
      ? { x: rowSpan.x / rowSpan.colCount, y: rowSpan.y / rowSpan.colCount }
      : { x: DEFAULT_CELL_PITCH * dotPitch, y: 0 };

  const first = cells[0];
  const last = cells[cells.length - 1];
  const height = last.bbox.y - first.bbox.y - (last.col - first.col) * colStep.y;
  const rowStep =
    last.row > first.row ? height / (last.row - first.row) : DEFAULT_LINE_PITCH * dotPitch;
  return { colStep, rowStep };
}

/**
 * Returns the box at `position`, extrapolated from the nearest cell if there is none there.
 * `cells` must be in reading order and not empty.
 */
export function getCellBox(cells: readonly PositionedCell[], position: CellPosition): BoundingBox {
  // Line spacing is less regular than cell spacing, so the nearest row is chosen first.
  const { row } = findNearestCell(cells, (cell) => Math.abs(cell.row - position.row));
  const { col, bbox } = findNearestCell(
    cells.filter((cell) => cell.row === row),
    (cell) => Math.abs(cell.col - position.col),
  );
  const { colStep, rowStep } = estimateGridSteps(cells);
  return {
    ...bbox,
    x: bbox.x + (position.col - col) * colStep.x,
    y: bbox.y + (position.col - col) * colStep.y + (position.row - row) * rowStep,
  };
}

/**
 * Returns the grid position nearest to `point`, whether or not it holds a cell, or null if that is
 * above row 0 or left of column 0. `cells` must be in reading order and not empty.
 */
export function findPositionAt(
  cells: readonly PositionedCell[],
  point: Point,
): CellPosition | null {
  const nearest = findNearestCell(cells, ({ bbox }) => {
    const { x, y } = getBoxCenter(bbox);
    return Math.hypot(point.x - x, point.y - y);
  });
  const center = getBoxCenter(nearest.bbox);
  const { colStep, rowStep } = estimateGridSteps(cells);
  const colOffset = Math.round((point.x - center.x) / colStep.x);
  const rowOffset = Math.round((point.y - center.y - colOffset * colStep.y) / rowStep);
  const position = { row: nearest.row + rowOffset, col: nearest.col + colOffset };
  return position.row >= 0 && position.col >= 0 ? position : null;
}
