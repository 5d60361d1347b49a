import { randomUUID } from "node:crypto";

import type { KeyValueStorage } from "@/services/types";
import type { StorageBackend } from "@/storage/createRepositories";
import type { FileStore } from "@/storage/types";

import { openSqlJsConnection, type SqlJsConnection } from "./sqlJsConnection";

export interface MemoryBackend extends StorageBackend {
  connection: SqlJsConnection;
}

/** Its data outlives the repositories built on it, so building them again simulates a relaunch. */
export async function createMemoryBackend(databaseFile?: Uint8Array): Promise<MemoryBackend> {
  const connection = await openSqlJsConnection(databaseFile);
  return {
    connection,
    openConnection: async () => connection,
    fileStore: createMemoryFileStore(),
    createId: randomUUID,
  };
}

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createMemoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    write: async (fileName, bytes) => void files.set(fileName, bytes),
    read: async (fileName) => files.get(fileName) ?? null,
    delete: async (fileName) => void files.delete(fileName),
    listFileNames: async () => [...files.keys()],
    getUri: (fileName) => `memory:///${fileName}`,
    getFreeByteCount: async () => null,
  };
}
