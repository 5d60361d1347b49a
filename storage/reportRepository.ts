import type { Database } from "./database";
import type { ReportRepository, SqlConnection } from "./types";

export function createReportRepository(database: Database): ReportRepository {
  return {
    save: ({ id, scanId, createdAt, note, expectedText, sharedAt }) =>
      database.runExclusively(async (connection) => {
        await connection.runAsync(
          `INSERT OR REPLACE INTO Report
             (id, scanId, subjectId, createdAt, note, expectedText, sharedAt)
           VALUES (?, (SELECT id FROM Scan WHERE id = ?), ?, ?, ?, ?, ?)`,
          [id, scanId, scanId, createdAt, note, expectedText, sharedAt],
        );
      }),
  };
}

/** Links the reports made on a draft to its new Scan row, so that they are deleted with it. */
export async function linkDraftReports(connection: SqlConnection, scanId: string): Promise<void> {
  await connection.runAsync("UPDATE Report SET scanId = subjectId WHERE subjectId = ?", [scanId]);
}
