import { createMemoryBackend } from "@/dev/testing/memoryStorage";
import { createTestCell, createTestScan, TEST_IMAGES } from "@/dev/testing/scanFixtures";

import { createRepositories } from "./createRepositories";
import { StorageFullError } from "./errors";

const scan = createTestScan();
const correction = { ...scan, cells: [createTestCell({ dots: 0b110101, output: "z" })], text: "z" };
const rotatedImages = { page: Uint8Array.of(4), thumbnail: Uint8Array.of(5) };

async function setUpStorage() {
  const backend = await createMemoryBackend();
  return { ...backend, ...createRepositories(backend) };
}

async function setUpSavedScan() {
  const storage = await setUpStorage();
  await storage.scans.save(scan, TEST_IMAGES);
  return storage;
}

describe("save", () => {
  it("stores every field of a scan", async () => {
    const { scans } = await setUpStorage();
    const mirroredScan = createTestScan({ rotationDegrees: 270, warnings: ["mirrored"] });
    await scans.save(mirroredScan, TEST_IMAGES);
    expect(await scans.get(scan.id)).toEqual({ ...mirroredScan, updatedAt: expect.any(String) });
  });

  it.each(["original", "page", "thumbnail"] as const)("stores the %s image", async (kind) => {
    const { scans } = await setUpSavedScan();
    expect(await scans.readImage(scan.id, kind)).toEqual(TEST_IMAGES[kind]);
  });

  it.each(["1", '"', "\\", "", " ", "é", "null"])("keeps the output %j as text", async (output) => {
    const { scans } = await setUpStorage();
    await scans.save(createTestScan({ cells: [createTestCell({ output })] }), TEST_IMAGES);
    expect((await scans.get(scan.id))?.cells[0].output).toBe(output);
  });

  it("keeps SQL in a title as text", async () => {
    const { scans } = await setUpStorage();
    const title = "'); DROP TABLE Scan; --";
    await scans.save(createTestScan({ title }), TEST_IMAGES);
    expect((await scans.get(scan.id))?.title).toBe(title);
  });

  it("derives the grid size and the mean confidence of the non-blank cells", async () => {
    const { scans, connection } = await setUpStorage();
    const cells = [
      createTestCell({ confidence: 0.25 }),
      createTestCell({ row: 2, col: 0, dots: 0, confidence: 1 }),
      createTestCell({ row: 2, col: 1, confidence: 0.75 }),
    ];
    await scans.save(createTestScan({ cells }), TEST_IMAGES);
    expect(await connection.getAllAsync("SELECT rows, cols, meanConfidence FROM Scan", [])).toEqual(
      [{ rows: 3, cols: 2, meanConfidence: 0.5 }],
    );
  });

  it("saves once when called twice concurrently", async () => {
    const { scans, fileStore } = await setUpStorage();
    await Promise.all([scans.save(scan, TEST_IMAGES), scans.save(scan, TEST_IMAGES)]);
    expect(await scans.search("", 10)).toHaveLength(1);
    expect(await fileStore.listFileNames()).toHaveLength(3);
  });

  it("rejects with under 50 MB free", async () => {
    const { scans, fileStore } = await setUpStorage();
    jest.spyOn(fileStore, "getFreeByteCount").mockResolvedValue(49_999_999);
    await expect(scans.save(scan, TEST_IMAGES)).rejects.toThrow(StorageFullError);
  });

  it("succeeds with exactly 50 MB free", async () => {
    const { scans, fileStore } = await setUpStorage();
    jest.spyOn(fileStore, "getFreeByteCount").mockResolvedValue(50_000_000);
    await scans.save(scan, TEST_IMAGES);
    expect(await scans.get(scan.id)).not.toBeNull();
  });
});

describe("updateReading", () => {
  it("stores a corrected cell beside its detected dots", async () => {
    const { scans } = await setUpSavedScan();
    await scans.updateReading(scan.id, correction);
    expect((await scans.get(scan.id))?.cells).toEqual(correction.cells);
  });

  it("makes the corrected text searchable", async () => {
    const { scans } = await setUpSavedScan();
    await scans.updateReading(scan.id, correction);
    expect(await scans.search("z", 10)).toHaveLength(1);
  });

  it("keeps the last of two concurrent corrections", async () => {
    const { scans } = await setUpSavedScan();
    await Promise.all([
      scans.updateReading(scan.id, { ...scan, text: "first" }, rotatedImages),
      scans.updateReading(scan.id, { ...scan, text: "second" }),
    ]);
    expect((await scans.get(scan.id))?.text).toBe("second");
  });

  it("replaces the page images and keeps the original", async () => {
    const { scans, fileStore } = await setUpSavedScan();
    await scans.updateReading(scan.id, { ...scan, rotationDegrees: 90 }, rotatedImages);
    const files = await Promise.all((await fileStore.listFileNames()).map(fileStore.read));
    expect(files).toEqual([TEST_IMAGES.original, rotatedImages.page, rotatedImages.thumbnail]);
  });

  it("rejects for a scan that is not saved", async () => {
    const { scans } = await setUpStorage();
    await expect(scans.updateReading("absent", correction)).rejects.toThrow("absent is not saved");
  });
});

describe("delete", () => {
  it.each(["Scan", "Cell"])("removes the %s rows", async (table) => {
    const { scans, connection } = await setUpSavedScan();
    await scans.delete(scan.id);
    expect(await connection.getAllAsync(`SELECT * FROM ${table}`, [])).toEqual([]);
  });

  it("removes only that scan's files", async () => {
    const { scans, fileStore } = await setUpSavedScan();
    const keptFileNames = await fileStore.listFileNames();
    await scans.save(createTestScan({ id: "scan-2" }), TEST_IMAGES);
    await scans.delete("scan-2");
    expect(await fileStore.listFileNames()).toEqual(keptFileNames);
  });

  it("leaves no trace of the title in the database file", async () => {
    const { scans, connection } = await setUpSavedScan();
    await scans.delete(scan.id);
    expect(Buffer.from(connection.exportFile()).includes(scan.title)).toBe(false);
  });
});

describe("a scan whose image files are missing", () => {
  async function setUpScanWithoutFiles() {
    const { scans, fileStore } = await setUpSavedScan();
    await Promise.all((await fileStore.listFileNames()).map(fileStore.delete));
    return scans;
  }

  it("still has its text", async () => {
    const scans = await setUpScanWithoutFiles();
    expect((await scans.get(scan.id))?.text).toBe(scan.text);
  });

  it("reads its image as null", async () => {
    const scans = await setUpScanWithoutFiles();
    expect(await scans.readImage(scan.id, "page")).toBeNull();
  });
});

describe("deleteOrphanFiles", () => {
  it("keeps a file that the app did not name", async () => {
    const { scans, fileStore } = await setUpStorage();
    await fileStore.write("notes.txt", Uint8Array.of(1));
    await scans.deleteOrphanFiles();
    expect(await fileStore.listFileNames()).toEqual(["notes.txt"]);
  });

  it("keeps the files of a save that is in progress", async () => {
    const { scans, fileStore } = await setUpStorage();
    await Promise.all([scans.save(scan, TEST_IMAGES), scans.deleteOrphanFiles()]);
    expect(await fileStore.listFileNames()).toHaveLength(3);
  });
});
