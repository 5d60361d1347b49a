import { DatabaseOpenError } from "./errors";
import { migrateDatabase } from "./migrateDatabase";
import { MIGRATIONS } from "./migrations";
import { createTaskQueue } from "./taskQueue";
import type { SqlConnection } from "./types";

export interface Database {
  /**
   * Gives `task` sole use of the connection. An expo-sqlite transaction would otherwise include
   * every query that runs while it is open.
   *
   * @throws {DatabaseOpenError}
   */
  runExclusively<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates the database at its first use. After a failure, the next use tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  // Kept after a failed migration. On Android a second open shares the first one's native handle,
  // which closes when either object is garbage collected.
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  async function getMigratedConnection(): Promise<SqlConnection> {
    try {
      connection ??= await openConnection();
      if (!isMigrated) {
        // secure_delete overwrites a deleted scan's text, which would otherwise stay in free pages.
        await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
        await migrateDatabase(connection, MIGRATIONS);
        isMigrated = true;
      }
      return connection;
    } catch (error) {
      throw new DatabaseOpenError(error);
    }
  }

  return {
    runExclusively: (task) => enqueueTask(async () => task(await getMigratedConnection())),
  };
}
