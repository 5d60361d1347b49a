import { readFileSync } from "node:fs";
import initializeSqlJs from "sql.js";

import type { SqlConnection, SqlValue } from "@/storage/types";

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. As a side effect, resets the connection's pragmas. */
  exportFile(): Uint8Array;
}

/** Opens an in-memory SQLite database, with the transaction handling of expo-sqlite. */
export async function openSqlJsConnection(file?: Uint8Array): Promise<SqlJsConnection> {
  const wasmBytes = new Uint8Array(readFileSync(require.resolve("sql.js/dist/sql-wasm.wasm")));
  const { Database } = await initializeSqlJs({ wasmBinary: wasmBytes.buffer });
  const database = new Database(file);
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    withTransactionAsync: async (task) => {
      try {
        database.exec("BEGIN");
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
    exportFile: () => database.export(),
  };
}
