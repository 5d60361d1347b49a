import { createDatabase } from "./database";
import { createReportRepository } from "./reportRepository";
import { createScanRepository } from "./scanRepository";
import type { FileStore, ReportRepository, ScanRepository, SqlConnection } from "./types";

export interface StorageBackend {
  openConnection: () => Promise<SqlConnection>;
  fileStore: FileStore;
  createId: () => string;
}

export interface Repositories {
  scans: ScanRepository;
  reports: ReportRepository;
}

export function createRepositories(backend: StorageBackend): Repositories {
  const database = createDatabase(backend.openConnection);
  return {
    scans: createScanRepository(database, backend.fileStore, backend.createId),
    reports: createReportRepository(database),
  };
}
