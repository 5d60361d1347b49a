import { bisect, max, min, pairs, range, rollup, sum } from "d3-array";

import { BLANK_CELL } from "@/braille/dots";

import { findLineOrigins } from "./findLineOrigins";
import { findLines, type Line } from "./findLines";
import { readLine, type CellReading } from "./readLine";
import { straightenDots } from "./straightenDots";
import { removeStrayCells } from "./strayCells";
import type { Grid, GridCell, GridDot } from "./types";

const BLANK_READING: CellReading = { dots: BLANK_CELL, confidence: 1 };

/** Assigns each dot to the line whose middle row is nearest. */
function groupDotsByLine(dots: readonly GridDot[], lines: readonly Line[]): GridDot[][] {
  const boundaries = pairs(lines, (upper, lower) => (upper.top + lower.top) / 2 + 1);
  const lineDots = lines.map((): GridDot[] => []);
  for (const dot of dots) lineDots[bisect(boundaries, dot.y)].push(dot);
  return lineDots;
}

/** Fits a grid to the dots of an upright page, which must be centred on the origin. */
export function groupDotsIntoCells(uprightDots: readonly GridDot[]): Grid {
  const { dots, spacing, restorePoint } = straightenDots(uprightDots);
  const lines = findLines(dots);
  if (lines.length === 0) return { cells: [], misfit: 0 };

  const lineDots = groupDotsByLine(dots, lines);
  const originXs = findLineOrigins(lineDots, spacing);
  const readings = lines.map(({ row, top }, index) => ({
    row,
    ...readLine(lineDots[index], { x: originXs[index], y: top }, spacing),
  }));
  const embossedCells = removeStrayCells(
    readings
      .flatMap(({ row, cellsByColumn }) =>
        Array.from(cellsByColumn, ([col, reading]) => ({ row, col, ...reading })),
      )
      .filter((cell) => cell.dots !== BLANK_CELL),
  );

  const firstRow = min(embossedCells, (cell) => cell.row) ?? 0;
  const firstColumn = min(embossedCells, (cell) => cell.col) ?? 0;
  const lastColumnByRow = rollup(
    embossedCells,
    (rowCells) => max(rowCells, (cell) => cell.col),
    (cell) => cell.row,
  );
  const cells = readings.flatMap(({ row, cellsByColumn, getCellCenter }) =>
    range(firstColumn, (lastColumnByRow.get(row) ?? -Infinity) + 1).map((col): GridCell => ({
      row: row - firstRow,
      col: col - firstColumn,
      center: restorePoint(getCellCenter(col)),
      ...(cellsByColumn.get(col) ?? BLANK_READING),
    })),
  );
  return { cells, misfit: sum(readings, (reading) => reading.misfit) };
}
