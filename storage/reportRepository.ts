import type { Database } from "./database";
import type { ReportRepository } from "./types";

export function createReportRepository(database: Database): ReportRepository {
  return {
    save: ({ id, scanId, createdAt, note, expectedText, sharedAt }) =>
      database.runExclusively(async (connection) => {
        await connection.runAsync(
          `INSERT OR REPLACE INTO Report (id, scanId, createdAt, note, expectedText, sharedAt)
           VALUES (?, (SELECT id FROM Scan WHERE id = ?), ?, ?, ?, ?)`,
          [id, scanId, createdAt, note, expectedText, sharedAt],
        );
      }),
  };
}
