import { openSqlJsConnection } from "@/dev/testing/sqlJsConnection";

import { migrateDatabase } from "./migrateDatabase";
import type { SqlConnection } from "./types";

const CREATE_TABLE = "CREATE TABLE Log (entry INTEGER)";
const INSERT_ROW = "INSERT INTO Log VALUES (1)";

function selectLog(connection: SqlConnection) {
  return connection.getAllAsync("SELECT entry FROM Log", []);
}

it("applies only the pending migrations", async () => {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW, "INSERT INTO Log VALUES (2)"]);
  expect(await selectLog(connection)).toEqual([{ entry: 1 }, { entry: 2 }]);
});

it("rolls back a failed migration, so that it can run again", async () => {
  const connection = await openSqlJsConnection();
  const failingMigrations = [CREATE_TABLE, `${INSERT_ROW}; INVALID SQL`];
  await expect(migrateDatabase(connection, failingMigrations)).rejects.toThrow("syntax error");
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);
  expect(await selectLog(connection)).toEqual([{ entry: 1 }]);
});

it("rejects a database from a newer version of the app", async () => {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);
  await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow(
    "Schema version is 2; expected at most 1",
  );
});
