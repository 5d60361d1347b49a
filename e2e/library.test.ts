import { createI18n } from "@/i18n/createI18n";

import { getButton, pressButton, swipeToStart, waitForSheet, waitForText } from "./support/actions";
import { saveOpenScan, scanPage } from "./support/scanActions";
import { setUpBrowser } from "./support/setUpBrowser";

const openApp = setUpBrowser();
const { t } = createI18n("en");

describe("acceptance checks", () => {
  it("Empty library", async () => {
    const page = await openApp();
    await pressButton(page, "Library");
    expect(await page.getByRole("heading").nth(1).innerText()).toBe("No saved scans yet");
  });

  it("Save, search and delete", async () => {
    const page = await openApp();
    await scanPage(page, t, "hello");
    await saveOpenScan(page, t, "Essay 1");
    await pressButton(page, "Back");
    await pressButton(page, "Library");
    await page.getByRole("searchbox").fill("essay");
    await swipeToStart(getButton(page, /^Essay 1,/));
    await pressButton(await waitForSheet(page, "Delete this scan?"), "Delete");
    await waitForText(page, "No saved scans yet");
    expect(await getButton(page, /^Essay 1,/).count()).toBe(0);
  });
});

it("opens a saved scan after a restart", async () => {
  const page = await openApp();
  await scanPage(page, t, "hello");
  await saveOpenScan(page, t, "Essay 1");
  await page.reload();
  await pressButton(page, "Library");
  await pressButton(page, /^Essay 1,/);
  expect(await getButton(page, "Hello").innerText()).toContain("Hello");
});
