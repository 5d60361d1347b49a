import { collapseWhiteSpace, createSearchText, foldText } from "./searchText";
import type {
  NewScan,
  Scan,
  ScanImages,
  ScanReading,
  ScanSummary,
  SqlConnection,
  SqlValue,
} from "./types";

const EXCERPT_LENGTH = 60;

/** Enough text for an excerpt once indents and blank lines are collapsed. */
const EXCERPT_SOURCE_LENGTH = 600;

const FILE_NAME_COLUMNS = "imageUri AS page, originalUri AS original, thumbnailUri AS thumbnail";

export type ImageFileNames = Record<keyof ScanImages, string>;

export interface ScanRecord {
  scan: Omit<Scan, "cells">;
  fileNames: ImageFileNames;
}

type ScanRow = Omit<Scan, "cells" | "corners" | "warnings"> &
  ImageFileNames & { corners: string; warnings: string };

export async function insertScan(
  connection: SqlConnection,
  scan: NewScan,
  fileNames: ImageFileNames,
): Promise<void> {
  const { id, title, createdAt } = scan;
  const row = { id, title, createdAt, status: "saved", ...getMutableColumns(scan, fileNames) };
  const columns = Object.keys(row);
  await connection.runAsync(
    `INSERT INTO Scan (${columns.join()}) VALUES (${columns.map(() => "?").join()})`,
    Object.values(row),
  );
}

export async function updateScan(
  connection: SqlConnection,
  scan: NewScan,
  fileNames: ImageFileNames,
): Promise<void> {
  const row = getMutableColumns(scan, fileNames);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await connection.runAsync(`UPDATE Scan SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(row),
    scan.id,
  ]);
}

/** Cascades to the scan's cells and reports. */
export async function deleteScan(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync("DELETE FROM Scan WHERE id = ?", [id]);
}

export async function selectScan(
  connection: SqlConnection,
  id: string,
): Promise<ScanRecord | null> {
  const [row] = await connection.getAllAsync<ScanRow | undefined>(
    `SELECT id, title, createdAt, updatedAt, corners, rotationDegrees, warnings, text,
       brailleUnicode, ${FILE_NAME_COLUMNS}
     FROM Scan WHERE id = ?`,
    [id],
  );
  if (!row) {
    return null;
  }
  const { page, original, thumbnail, corners, warnings, ...scan } = row;
  return {
    scan: { ...scan, corners: JSON.parse(corners), warnings: JSON.parse(warnings) },
    fileNames: { page, original, thumbnail },
  };
}

/** Each `thumbnailUri` is relative to the image directory. */
export async function selectSummaries(
  connection: SqlConnection,
  query: string,
  limit: number,
): Promise<ScanSummary[]> {
  // Unlike LIKE, instr has no wildcard characters.
  const rows = await connection.getAllAsync<ScanSummary>(
    `SELECT id, title, createdAt, thumbnailUri, substr(text, 1, ${EXCERPT_SOURCE_LENGTH}) AS excerpt
     FROM Scan WHERE instr(searchText, ?) > 0 ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
    [foldText(query), limit],
  );
  return rows.map((row) => ({ ...row, excerpt: createExcerpt(row.excerpt) }));
}

export async function selectAllFileNames(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<ImageFileNames>(
    `SELECT ${FILE_NAME_COLUMNS} FROM Scan`,
    [],
  );
  return rows.flatMap((row) => Object.values(row));
}

function createExcerpt(text: string): string {
  const line = collapseWhiteSpace(text);
  return line.length > EXCERPT_LENGTH ? `${line.slice(0, EXCERPT_LENGTH).trimEnd()}…` : line;
}

function getMutableColumns(scan: NewScan, fileNames: ImageFileNames): Record<string, SqlValue> {
  return {
    updatedAt: new Date().toISOString(),
    imageUri: fileNames.page,
    originalUri: fileNames.original,
    thumbnailUri: fileNames.thumbnail,
    corners: JSON.stringify(scan.corners),
    rotationDegrees: scan.rotationDegrees,
    warnings: JSON.stringify(scan.warnings),
    rows: scan.cells.reduce((count, cell) => Math.max(count, cell.row + 1), 0),
    cols: scan.cells.reduce((count, cell) => Math.max(count, cell.col + 1), 0),
    meanConfidence: getMeanConfidence(scan),
    searchText: createSearchText(scan.title, scan.text),
    text: scan.text,
    brailleUnicode: scan.brailleUnicode,
  };
}

/** Averages over the non-blank cells. Returns 0 if there are none. */
function getMeanConfidence({ cells }: ScanReading): number {
  const nonBlankCells = cells.filter((cell) => cell.dots !== 0);
  const total = nonBlankCells.reduce((sum, cell) => sum + cell.confidence, 0);
  return total / Math.max(1, nonBlankCells.length);
}
