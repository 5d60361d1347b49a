import type { SqlConnection } from "./types";

/** Applies each pending migration and its version number in one transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (storedVersion > migrations.length) {
    throw new Error(`Schema version is ${storedVersion}; expected at most ${migrations.length}`);
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    const script = `${migrations[version]}; PRAGMA user_version = ${version + 1};`;
    await connection.withTransactionAsync(() => connection.execAsync(script));
  }
}
