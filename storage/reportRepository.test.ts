import { createMemoryBackend } from "@/dev/testing/memoryStorage";
import { createTestScan, TEST_IMAGES } from "@/dev/testing/scanFixtures";

import { createRepositories } from "./createRepositories";

const report = {
  id: "report-1",
  scanId: "scan-1",
  createdAt: "2027-01-05T10:05:00.000Z",
  note: "Line 2 is wrong",
  expectedText: "Hello",
  sharedAt: null,
};

async function setUpStorage() {
  const backend = await createMemoryBackend();
  const repositories = createRepositories(backend);
  await repositories.scans.save(createTestScan({ id: "scan-1" }), TEST_IMAGES);
  const selectReports = () =>
    backend.connection.getAllAsync(`SELECT ${Object.keys(report).join()} FROM Report`, []);
  return { ...repositories, selectReports };
}

it("stores a report on a saved scan", async () => {
  const { reports, selectReports } = await setUpStorage();
  await reports.save(report);
  expect(await selectReports()).toEqual([report]);
});

it("stores a report on a draft without its scanId", async () => {
  const { reports, selectReports } = await setUpStorage();
  await reports.save({ ...report, scanId: "draft-1" });
  expect(await selectReports()).toEqual([{ ...report, scanId: null }]);
});

it("replaces a report with the same id", async () => {
  const { reports, selectReports } = await setUpStorage();
  const sharedReport = { ...report, sharedAt: "2027-01-05T10:06:00.000Z" };
  await reports.save(report);
  await reports.save(sharedReport);
  expect(await selectReports()).toEqual([sharedReport]);
});

it("deletes a report with its scan", async () => {
  const { reports, scans, selectReports } = await setUpStorage();
  await reports.save(report);
  await scans.delete("scan-1");
  expect(await selectReports()).toEqual([]);
});

it("deletes a report on a draft with the scan that the draft became", async () => {
  const { reports, scans, selectReports } = await setUpStorage();
  await reports.save({ ...report, scanId: "draft-1" });
  await scans.save(createTestScan({ id: "draft-1" }), TEST_IMAGES);
  await scans.delete("draft-1");
  expect(await selectReports()).toEqual([]);
});
