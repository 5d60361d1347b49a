import type { BoundingBox } from "@/recognition/types";

import type { Cell, SqlConnection } from "./types";

type CellRow = Omit<Cell, "bbox"> & BoundingBox;

const COLUMNS: (keyof CellRow)[] = [
  "row",
  "col",
  "dots",
  "detectedDots",
  "x",
  "y",
  "w",
  "h",
  "confidence",
  "output",
  "role",
];

/** Binds all cells as one JSON parameter, since each statement is a call to the native thread. */
export async function replaceCells(
  connection: SqlConnection,
  scanId: string,
  cells: Cell[],
): Promise<void> {
  const rows = cells.map((cell) => {
    const row: CellRow = { ...cell, ...cell.bbox };
    return COLUMNS.map((column) => row[column]);
  });
  await connection.runAsync("DELETE FROM Cell WHERE scanId = ?", [scanId]);
  await connection.runAsync(
    `INSERT INTO Cell (scanId, ${COLUMNS.join()})
     SELECT ?, ${COLUMNS.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
    [scanId, JSON.stringify(rows)],
  );
}

export async function selectCells(connection: SqlConnection, scanId: string): Promise<Cell[]> {
  const rows = await connection.getAllAsync<CellRow>(
    `SELECT ${COLUMNS.join()} FROM Cell WHERE scanId = ? ORDER BY row, col`,
    [scanId],
  );
  return rows.map(({ x, y, w, h, ...cell }) => ({ ...cell, bbox: { x, y, w, h } }));
}
