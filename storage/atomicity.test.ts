import { createMemoryBackend, type MemoryBackend } from "@/dev/testing/memoryStorage";
import { createTestCell, createTestScan, TEST_IMAGES } from "@/dev/testing/scanFixtures";

import { createRepositories, type StorageBackend } from "./createRepositories";
import { StorageFullError } from "./errors";
import type { ScanRepository } from "./types";

type Operation = (scans: ScanRepository) => Promise<void>;

const scan = createTestScan();
const newReading = { ...scan, cells: [createTestCell({ dots: 0b11, output: "b" })], text: "b" };
const newImages = { page: Uint8Array.of(4), thumbnail: Uint8Array.of(5) };

const OPERATIONS: Record<string, Operation> = {
  save: (scans) => scans.save(createTestScan({ id: "scan-2" }), TEST_IMAGES),
  correct: (scans) => scans.updateReading(scan.id, newReading),
  rotate: (scans) => scans.updateReading(scan.id, newReading, newImages),
  delete: (scans) => scans.delete(scan.id),
};

/** A full disk fails one step. After the app is killed, no later step runs either. */
const FAULTS = {
  "a full disk": (stepIndex: number, faultIndex: number) => stepIndex === faultIndex,
  "a killed app": (stepIndex: number, faultIndex: number) => stepIndex >= faultIndex,
};

/** Calls `onStep` before each change to a file or the database. */
function interceptSteps(backend: MemoryBackend, onStep: () => void): StorageBackend {
  const { connection, fileStore } = backend;
  return {
    createId: backend.createId,
    fileStore: {
      ...fileStore,
      write: async (fileName, bytes) => {
        await fileStore.write(fileName, new Uint8Array());
        onStep();
        await fileStore.write(fileName, bytes);
      },
      delete: async (fileName) => {
        onStep();
        await fileStore.delete(fileName);
      },
    },
    openConnection: async () => ({
      ...connection,
      runAsync: async (sql, parameters) => {
        onStep();
        await connection.runAsync(sql, parameters);
      },
      withTransactionAsync: (task) => connection.withTransactionAsync(() => task().then(onStep)),
    }),
  };
}

/** Cleans up as a launch does, and returns everything that is stored. */
async function getStateAfterRelaunch(backend: MemoryBackend) {
  const { scans } = createRepositories(backend);
  await scans.deleteOrphanFiles();
  const summaries = await scans.search("", 10);
  const library = summaries.map(async ({ id }) => ({
    ...(await scans.get(id)),
    updatedAt: undefined,
    original: await scans.readImage(id, "original"),
    page: await scans.readImage(id, "page"),
    thumbnail: await scans.readImage(id, "thumbnail"),
  }));
  const fileCount = (await backend.fileStore.listFileNames()).length;
  return { library: await Promise.all(library), fileCount };
}

async function runOperation(operation: Operation, isFailing = (_stepIndex: number) => false) {
  const backend = await createMemoryBackend();
  await createRepositories(backend).scans.save(scan, TEST_IMAGES);
  let stepCount = 0;
  const faultyBackend = interceptSteps(backend, () => {
    if (isFailing(stepCount++)) {
      throw new Error("Injected fault");
    }
  });
  const error = await operation(createRepositories(faultyBackend).scans).catch((cause) => cause);
  return { error, stepCount, backend };
}

describe.each(Object.entries(FAULTS))("with %s at each step", (_faultName, isFailing) => {
  it.each(Object.entries(OPERATIONS))(
    "%s changes everything if it resolves and nothing if it rejects",
    async (_operationName, operation) => {
      const baseline = await runOperation(async () => {});
      const completed = await runOperation(operation);
      expect(completed.stepCount).toBeGreaterThan(3);

      for (let faultIndex = 0; faultIndex < completed.stepCount; faultIndex++) {
        const run = await runOperation(operation, (stepIndex) => isFailing(stepIndex, faultIndex));
        const expected = run.error ? baseline : completed;
        expect(await getStateAfterRelaunch(run.backend)).toEqual(
          await getStateAfterRelaunch(expected.backend),
        );
      }
    },
  );
});

it("reports a failed write as StorageFullError", async () => {
  const { error } = await runOperation(OPERATIONS.save, (stepIndex) => stepIndex === 1);
  expect(error).toBeInstanceOf(StorageFullError);
});

it("frees the files of a failed save without a relaunch", async () => {
  const { backend } = await runOperation(OPERATIONS.save, (stepIndex) => stepIndex === 3);
  expect(await backend.fileStore.listFileNames()).toHaveLength(3);
});
