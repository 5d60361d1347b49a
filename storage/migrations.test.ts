import { readFileSync } from "node:fs";
import path from "node:path";

import { createMemoryBackend } from "@/dev/testing/memoryStorage";
import { createTestScan, TEST_IMAGES } from "@/dev/testing/scanFixtures";

import { createRepositories } from "./createRepositories";

describe("a version 1 database", () => {
  async function openFixture() {
    const file = readFileSync(path.join(__dirname, "fixtures/version-1.db"));
    const backend = await createMemoryBackend(file);
    return { ...backend, ...createRepositories(backend) };
  }

  it("gives its scan with the corrected cell", async () => {
    const { scans } = await openFixture();
    expect(await scans.get("scan-1")).toMatchObject({
      title: "École",
      createdAt: "2027-01-05T10:00:00.000Z",
      rotationDegrees: 90,
      warnings: ["mirrored"],
      text: "ab",
      cells: [
        { col: 0, dots: 1, detectedDots: 1, output: "a", bbox: { x: 10.5, y: 20.25 } },
        { col: 1, dots: 3, detectedDots: 1, output: "b" },
      ],
    });
  });

  it("is searchable", async () => {
    const { scans } = await openFixture();
    expect(await scans.search("ecole", 10)).toMatchObject([{ id: "scan-1" }]);
  });

  it("keeps its image files", async () => {
    const { scans, fileStore } = await openFixture();
    await fileStore.write("page-2.jpg", TEST_IMAGES.page);
    await scans.deleteOrphanFiles();
    expect(await scans.readImage("scan-1", "page")).toEqual(TEST_IMAGES.page);
  });

  it("accepts a new scan", async () => {
    const { scans } = await openFixture();
    await scans.save(createTestScan({ id: "scan-2" }), TEST_IMAGES);
    expect(await scans.search("", 10)).toHaveLength(2);
  });
});
