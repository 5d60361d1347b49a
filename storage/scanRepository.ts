import { replaceCells, selectCells } from "./cellTable";
import type { Database } from "./database";
import { StorageFullError } from "./errors";
import { createImageFileName, discardFiles, isImageFileName } from "./imageFiles";
import { linkDraftReports } from "./reportRepository";
import {
  deleteScan,
  insertScan,
  selectAllFileNames,
  selectScan,
  selectSummaries,
  updateScan,
} from "./scanTable";
import type { FileStore, ScanImages, ScanRepository, SqlConnection } from "./types";

const MIN_FREE_BYTE_COUNT = 50_000_000;

/** File contents by file name. */
type NewFiles = Map<string, Uint8Array>;

/**
 * A scan is whole or absent wherever a write stops. New files get new names and are written before
 * the transaction that refers to them, and old files are deleted after it.
 */
export function createScanRepository(
  database: Database,
  fileStore: FileStore,
  createId: () => string,
): ScanRepository {
  function addFile(newFiles: NewFiles, kind: keyof ScanImages, bytes: Uint8Array): string {
    const fileName = createImageFileName(kind, createId());
    newFiles.set(fileName, bytes);
    return fileName;
  }

  async function commitWrite(
    connection: SqlConnection,
    newFiles: NewFiles,
    writeRows: () => Promise<void>,
  ): Promise<void> {
    try {
      for (const [fileName, bytes] of newFiles) {
        await fileStore.write(fileName, bytes);
      }
      await connection.withTransactionAsync(writeRows);
    } catch (cause) {
      await discardFiles(fileStore, [...newFiles.keys()]);
      throw new StorageFullError(`Scan write failed: ${String(cause)}`, { cause });
    }
  }

  return {
    save: (scan, images) =>
      database.runExclusively(async (connection) => {
        if (await selectScan(connection, scan.id)) {
          return;
        }
        await assertFreeSpace(fileStore);
        const newFiles: NewFiles = new Map();
        const fileNames = {
          original: addFile(newFiles, "original", images.original),
          page: addFile(newFiles, "page", images.page),
          thumbnail: addFile(newFiles, "thumbnail", images.thumbnail),
        };
        await commitWrite(connection, newFiles, async () => {
          await insertScan(connection, scan, fileNames);
          await replaceCells(connection, scan.id, scan.cells);
          await linkDraftReports(connection, scan.id);
        });
      }),

    updateReading: (id, reading, images) =>
      database.runExclusively(async (connection) => {
        const record = await selectScan(connection, id);
        if (!record) {
          throw new Error(`Scan ${id} is not saved`);
        }
        const { title, createdAt } = record.scan;
        const newFiles: NewFiles = new Map();
        const fileNames = { ...record.fileNames };
        if (images) {
          fileNames.page = addFile(newFiles, "page", images.page);
          fileNames.thumbnail = addFile(newFiles, "thumbnail", images.thumbnail);
        }
        await commitWrite(connection, newFiles, async () => {
          await updateScan(connection, { ...reading, id, title, createdAt }, fileNames);
          await replaceCells(connection, id, reading.cells);
        });
        if (images) {
          await discardFiles(fileStore, [record.fileNames.page, record.fileNames.thumbnail]);
        }
      }),

    delete: (id) =>
      database.runExclusively(async (connection) => {
        const record = await selectScan(connection, id);
        if (record) {
          await deleteScan(connection, id);
          await discardFiles(fileStore, Object.values(record.fileNames));
        }
      }),

    get: (id) =>
      database.runExclusively(async (connection) => {
        const record = await selectScan(connection, id);
        return record && { ...record.scan, cells: await selectCells(connection, id) };
      }),

    readImage: (id, kind) =>
      database.runExclusively(async (connection) => {
        const record = await selectScan(connection, id);
        return record && fileStore.read(record.fileNames[kind]);
      }),

    search: (query, limit) =>
      database.runExclusively(async (connection) => {
        const summaries = await selectSummaries(connection, query, limit);
        return summaries.map((summary) => ({
          ...summary,
          thumbnailUri: fileStore.getUri(summary.thumbnailUri),
        }));
      }),

    deleteOrphanFiles: () =>
      database.runExclusively(async (connection) => {
        const referencedFileNames = new Set(await selectAllFileNames(connection));
        const orphanFileNames = (await fileStore.listFileNames()).filter(
          (fileName) => isImageFileName(fileName) && !referencedFileNames.has(fileName),
        );
        await discardFiles(fileStore, orphanFileNames);
      }),
  };
}

async function assertFreeSpace(fileStore: FileStore): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < MIN_FREE_BYTE_COUNT) {
    throw new StorageFullError(
      `Free space is ${freeByteCount} bytes; expected at least ${MIN_FREE_BYTE_COUNT} bytes`,
    );
  }
}
