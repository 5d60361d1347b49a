import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/storage/types";

export function openDatabaseConnection(): Promise<SqlConnection> {
  return openDatabaseAsync("interline.db");
}
