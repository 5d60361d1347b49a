import axe from "axe-core";

import { createI18n } from "@/i18n/createI18n";

import { SCENES } from "./scenes";
import { getCalls, pressButton, updateScenario, waitForSheet } from "./support/actions";
import { saveOpenScan } from "./support/scanActions";
import { setUpBrowser } from "./support/setUpBrowser";

const openApp = setUpBrowser();
const { t } = createI18n("en");

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

it("scans, reviews, saves and deletes a page by roles and labels alone", async () => {
  const page = await openApp({ query: "screenReader=1" });
  await updateScenario(page, { camera: "hello" });

  await pressButton(page, /^Review,/);
  await pressButton(await waitForSheet(page, "Line 1, cell 1"), "Next cell");
  await pressButton(page, "Next cell");
  await page.getByRole("checkbox", { name: "dot 5" }).uncheck();
  await pressButton(page, "Done");
  await saveOpenScan(page, t, "Greeting");

  await pressButton(page, "Back");
  await pressButton(page, "Library");
  await page.getByRole("button", { name: /^Greeting,.* Hallo$/ }).waitFor();
  await pressButton(page, "Delete Greeting");
  await pressButton(await waitForSheet(page, "Delete this scan?"), "Delete");
  await page.getByRole("heading", { name: "No saved scans yet" }).waitFor();

  expect((await getCalls(page)).announcements).toEqual(
    expect.arrayContaining([
      "Line 1, cell 3, dots 1 and 5, e",
      "Saved to your library",
      "Scan deleted",
    ]),
  );
});

it.each(SCENES)("has no serious axe violation in $name", async ({ query, prepare }) => {
  const page = await openApp({ query });
  await prepare(page, t);
  expect(await findSeriousViolations(page)).toEqual([]);
});
