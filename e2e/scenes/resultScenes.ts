import type { TFunction } from "i18next";
import type { Locator, Page } from "playwright-core";

import { openSheet, pressButton, waitForSheet, waitForText } from "../support/actions";
import { saveOpenScan, scanPage, submitSaveSheet } from "../support/scanActions";
import type { Scene } from "./types";

async function reopenSample(page: Page, t: TFunction): Promise<void> {
  await scanPage(page, t, "sample");
  await saveOpenScan(page, t, "Essay 1");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("library.title"));
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await pressButton(page, /^Essay 1/);
  await waitForText(page, t("save.saved"));
}

/** The sample page reads cleanly, so two of its cells are given a low confidence as they load. */
async function openLowConfidenceSample(page: Page, t: TFunction): Promise<void> {
  await page.evaluate(() => {
    const { scans } = window.interline.services;
    const { get } = scans;
    scans.get = (id) =>
      get(id).then((scan) => {
        [57, 92].forEach((index) => (scan!.cells[index].confidence = 0.4));
        return scan;
      });
  });
  await reopenSample(page, t);
}

async function startReview(page: Page, t: TFunction): Promise<Locator> {
  await page.getByRole("button", { name: `${t("result.review")},` }).click();
  return waitForSheet(page, /\d/);
}

function createPageScene(name: string, pageName: string): Scene {
  return { name, prepare: (page, t) => scanPage(page, t, pageName) };
}

export const resultScenes: Scene[] = [
  createPageScene("result", "sample"),
  createPageScene("result-one-word", "hello"),
  createPageScene("result-wide-paper", "wide-paper"),
  createPageScene("result-empty", "blank"),
  createPageScene("result-mirrored", "verso-only"),
  createPageScene("result-contracted", "contracted"),
  createPageScene("result-not-grade1", "not-grade1"),
  { name: "result-saved", prepare: openLowConfidenceSample },
  {
    name: "result-braille-characters",
    async prepare(page, t) {
      await scanPage(page, t, "sample");
      await page.getByRole("radio", { name: t("result.braille") }).click();
    },
  },
  {
    name: "result-speaking",
    async prepare(page, t) {
      await scanPage(page, t, "sample");
      await pressButton(page, t("result.speak"));
      await page.getByText("old grey horse.").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "result-image-missing",
    async prepare(page, t) {
      await page.evaluate(() => {
        window.interline.services.scans.readImage = () => Promise.resolve(null);
      });
      await reopenSample(page, t);
    },
  },
  {
    name: "cell-low-confidence",
    async prepare(page, t) {
      await openLowConfidenceSample(page, t);
      await startReview(page, t);
    },
  },
  {
    name: "cell-edited",
    async prepare(page, t) {
      await openLowConfidenceSample(page, t);
      await (await startReview(page, t)).getByRole("checkbox").nth(2).click();
    },
  },
  {
    name: "cell-indicator",
    async prepare(page, t) {
      await scanPage(page, t, "sample");
      await startReview(page, t);
    },
  },
  {
    name: "cell-crossed-out",
    async prepare(page, t) {
      await scanPage(page, t, "cross-outs");
      await startReview(page, t);
    },
  },
  {
    name: "discard-corrections",
    async prepare(page, t) {
      await scanPage(page, t, "hello");
      const sheet = await startReview(page, t);
      await sheet.getByRole("checkbox").last().click();
      await pressButton(sheet, t("common.done"));
      await openSheet(page, t("result.rotate"), t("result.discardTitle"));
    },
  },
  {
    name: "export",
    async prepare(page, t) {
      await scanPage(page, t, "hello");
      await openSheet(page, t("result.export"), t("result.export"));
    },
  },
  {
    name: "save",
    async prepare(page, t) {
      await scanPage(page, t, "hello");
      await openSheet(page, t("save.action"), t("save.title"));
    },
  },
  {
    name: "save-title-required",
    async prepare(page, t) {
      await scanPage(page, t, "hello");
      await waitForText(await submitSaveSheet(page, t, ""), t("save.titleRequired"));
    },
  },
  {
    name: "save-storage-full",
    query: "fail=storage",
    async prepare(page, t) {
      await scanPage(page, t, "hello");
      await submitSaveSheet(page, t, "Essay 1");
      await waitForText(page, t("save.storageFull"));
    },
  },
  {
    name: "report",
    async prepare(page, t) {
      await scanPage(page, t, "sample");
      await openSheet(page, t("report.title"), t("report.title"));
    },
  },
];
