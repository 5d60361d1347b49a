import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { pressButton, swipeToStart, waitForSheet, waitForText } from "../support/actions";
import { saveOpenScan, scanPage } from "../support/scanActions";
import { seedLibrary } from "../support/seedLibrary";
import type { Scene } from "./types";

async function openSeededLibrary(page: Page, t: TFunction): Promise<void> {
  await seedLibrary(page);
  await pressButton(page, t("library.title"));
  await waitForText(page, "Essay 1");
}

export const libraryScenes: Scene[] = [
  {
    name: "library",
    async prepare(page, t) {
      // The newest row is a real scan, with the thumbnail that the app creates.
      await seedLibrary(page);
      await scanPage(page, t, "sample");
      await saveOpenScan(page, t, "Farm visit");
      await pressButton(page, t("common.back"));
      await pressButton(page, t("library.title"));
      await waitForText(page, "Farm visit");
      await page.getByRole("alert").waitFor({ state: "hidden" });
    },
  },
  { name: "library-screen-reader", query: "screenReader=1", prepare: openSeededLibrary },
  {
    name: "library-empty",
    async prepare(page, t) {
      await pressButton(page, t("library.title"));
      await waitForText(page, t("library.emptyTitle"));
    },
  },
  {
    name: "library-no-matches",
    async prepare(page, t) {
      await openSeededLibrary(page, t);
      await page.getByRole("searchbox").fill("algebra");
      await waitForText(page, t("library.noMatchesTitle"));
    },
  },
  {
    name: "library-delete",
    async prepare(page, t) {
      await openSeededLibrary(page, t);
      await swipeToStart(page.getByText("Essay 1"));
      await waitForSheet(page, t("library.deleteTitle"));
    },
  },
  {
    name: "library-load-failed",
    query: "fail=database",
    async prepare(page, t) {
      await pressButton(page, t("library.title"));
      await waitForText(page, t("library.loadFailedTitle"));
    },
  },
];
