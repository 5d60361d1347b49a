import { createMemoryBackend } from "@/dev/testing/memoryStorage";

import { createRepositories } from "./createRepositories";
import { DatabaseOpenError } from "./errors";

const CORRUPT_FILE = new Uint8Array(4096).fill(7);

it("opens one connection for all queries", async () => {
  const backend = await createMemoryBackend();
  const openConnection = jest.fn(backend.openConnection);
  const { scans } = createRepositories({ ...backend, openConnection });
  await Promise.all([scans.search("", 1), scans.get("scan-1")]);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

it("opens again after a failure", async () => {
  const backend = await createMemoryBackend();
  const openConnection = jest.fn(backend.openConnection).mockRejectedValueOnce(new Error("Locked"));
  const { scans } = createRepositories({ ...backend, openConnection });
  await expect(scans.search("", 1)).rejects.toThrow(DatabaseOpenError);
  expect(await scans.search("", 1)).toEqual([]);
});

it("retries a failed migration on the same connection", async () => {
  const backend = await createMemoryBackend();
  const openConnection = jest.fn(backend.openConnection);
  jest.spyOn(backend.connection, "withTransactionAsync").mockRejectedValueOnce(new Error("Full"));
  const { scans } = createRepositories({ ...backend, openConnection });
  await expect(scans.search("", 1)).rejects.toThrow(DatabaseOpenError);
  await scans.search("", 1);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

it("leaves the file of a database that fails to open unchanged", async () => {
  const backend = await createMemoryBackend();
  await backend.connection.execAsync("CREATE TABLE Report (conflictsWithMigration TEXT)");
  const originalFile = backend.connection.exportFile();
  await expect(createRepositories(backend).scans.search("", 1)).rejects.toThrow(DatabaseOpenError);
  expect(backend.connection.exportFile()).toEqual(originalFile);
});

it("deletes no image while the database is corrupt", async () => {
  const backend = await createMemoryBackend(CORRUPT_FILE);
  await backend.fileStore.write("page-1.jpg", Uint8Array.of(1));
  const { scans } = createRepositories(backend);
  await expect(scans.deleteOrphanFiles()).rejects.toThrow(DatabaseOpenError);
  expect(await backend.fileStore.listFileNames()).toEqual(["page-1.jpg"]);
});
