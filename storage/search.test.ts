import { createMemoryBackend } from "@/dev/testing/memoryStorage";
import { createTestScan, TEST_IMAGES } from "@/dev/testing/scanFixtures";

import { createRepositories } from "./createRepositories";
import type { NewScan } from "./types";

async function searchLibrary(library: Partial<NewScan>[], query: string, limit = 10) {
  const { scans } = createRepositories(await createMemoryBackend());
  for (const [index, fields] of library.entries()) {
    await scans.save(createTestScan({ id: `scan-${index}`, ...fields }), TEST_IMAGES);
  }
  return scans.search(query, limit);
}

const DATED_SCANS = [
  { title: "February", createdAt: "2027-02-01T00:00:00.000Z" },
  { title: "March", createdAt: "2027-03-01T00:00:00.000Z" },
  { title: "January", createdAt: "2027-01-01T00:00:00.000Z" },
];

it("lists every scan, newest first, for an empty query", async () => {
  const summaries = await searchLibrary(DATED_SCANS, "");
  expect(summaries.map(({ title }) => title)).toEqual(["March", "February", "January"]);
});

it("returns only the newest scans within the limit", async () => {
  expect(await searchLibrary(DATED_SCANS, "", 1)).toMatchObject([{ title: "March" }]);
});

it.each([
  ["essay", "Essay 1"],
  ["ecole", "ÉCOLE"],
  ["CAFÉ", "cafe"],
  ["strasse", "Straße"],
  ["lodz", "Łódź"],
  ["isik", "Işık"],
  ["istanbul", "İstanbul"],
  ["письмо", "ПИСЬМО"],
  ["كتاب", "كِتَاب"],
  ["ﾃｽﾄ", "テスト"],
  ["  essay  1 ", "Essay 1"],
])("matches the query %j to the title %j", async (query, title) => {
  expect(await searchLibrary([{ title }, { title: "Other" }], query)).toMatchObject([{ title }]);
});

it("matches a phrase across a line break of the text", async () => {
  expect(await searchLibrary([{ text: "quick\n  brown" }], "quick brown")).toHaveLength(1);
});

it("does not match across the title and the text", async () => {
  expect(await searchLibrary([{ title: "quick", text: "brown" }], "quick brown")).toEqual([]);
});

it.each(["%", "_", "\\", "'", "*"])("takes %s literally", async (character) => {
  const title = `a${character}b`;
  expect(await searchLibrary([{ title }, { title: "a-b" }], character)).toMatchObject([{ title }]);
});

it("matches a phone keyboard's curly apostrophe to a straight one", async () => {
  expect(await searchLibrary([{ text: "don't" }], "don’t")).toHaveLength(1);
});

it("gives the first 60 characters of the text on one line", async () => {
  const [{ excerpt }] = await searchLibrary([{ text: `  one\n\ntwo ${"x".repeat(100)}` }], "");
  expect(excerpt).toBe(`one two ${"x".repeat(52)}…`);
});

it("adds no ellipsis to a text of exactly 60 characters", async () => {
  const text = "x".repeat(60);
  expect(await searchLibrary([{ text }], "")).toMatchObject([{ excerpt: text }]);
});
