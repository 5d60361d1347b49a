import { bisect, max, min, pairs, range, rollup, sum } from "d3-array";

import { BLANK_CELL } from "@/braille/dots";
import { selectAcceptedDots } from "@/recognition/dots/acceptedDots";

import { findLineOrigins } from "./findLineOrigins";
import { findLines, type Line } from "./findLines";
import { readLine, type CellReading } from "./readLine";
import { removeStrayCells } from "./strayCells";
import type { CellSpacing, Grid, GridCell, GridDot } from "./types";

const BLANK_READING: CellReading = { dots: BLANK_CELL, confidence: 1, evidence: 0 };

/** Assigns each dot to the line whose middle row is nearest. */
function groupDotsByLine(dots: readonly GridDot[], lines: readonly Line[]): GridDot[][] {
  const boundaries = pairs(lines, (upper, lower) => (upper.top + lower.top) / 2 + 1);
  const lineDots = lines.map((): GridDot[] => []);
  for (const dot of dots) lineDots[bisect(boundaries, dot.y)].push(dot);
  return lineDots;
}

/** Fits a grid to the straightened dots of an upright page. */
export function groupDotsIntoCells(dots: readonly GridDot[], spacing: CellSpacing): Grid {
  const lines = findLines(selectAcceptedDots(dots));
  if (lines.length === 0) return { cells: [], misfit: 0 };

  const lineDots = groupDotsByLine(dots, lines);
  const originXs = findLineOrigins(lineDots, spacing);
  const readings = lines.map(({ row, top }, index) => ({
    row,
    ...readLine(lineDots[index], { x: originXs[index], y: top }, spacing),
  }));
  const markedCells = readings.flatMap(({ row, cellsByColumn }) =>
    Array.from(cellsByColumn, ([col, { dots, evidence }]) => ({ row, col, dots, evidence }))
      .filter((cell) => cell.dots !== BLANK_CELL)
      .sort((a, b) => a.col - b.col),
  );
  const embossedCells = removeStrayCells(markedCells);
  const strayCellCount = markedCells.length - embossedCells.length;
  const misfit = strayCellCount + sum(readings, (reading) => reading.misfit);
  // Among the many false dots of a texture or of small print, a few form cells by chance.
  if (sum(embossedCells, (cell) => cell.evidence) < misfit) return { cells: [], misfit };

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
      center: getCellCenter(col),
      ...(cellsByColumn.get(col) ?? BLANK_READING),
    })),
  );
  return { cells, misfit };
}
