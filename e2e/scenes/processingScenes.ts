import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import type { Photo } from "@/services/types";
import type { ScanFailure } from "@/stores/scanFailure";

import { openSheet, waitForText } from "../support/actions";
import { getScenarioPath, importFile } from "../support/scanActions";
import type { Scene } from "./types";

/** Imports a page whose picker result has `photoChanges` applied, and waits for `failure`. */
async function failImport(
  page: Page,
  t: TFunction,
  failure: ScanFailure,
  photoChanges: Partial<Photo> = {},
): Promise<void> {
  await page.evaluate((changes) => {
    const { photos } = window.interline.services;
    const { pick } = photos;
    photos.pick = () => pick().then((photo) => Object.assign(photo!, changes));
  }, photoChanges);
  await importFile(page, t, getScenarioPath("sample"));
  await waitForText(page, t(`processing.${failure}Title`));
}

const CORRUPT_PHOTO = { uri: "data:image/jpeg;base64,AAAA" };

export const processingScenes: Scene[] = [
  {
    name: "processing",
    query: "stall=model",
    async prepare(page, t) {
      await importFile(page, t, getScenarioPath("sample"));
      await page
        .getByLabel(t("processing.stageActive", { stage: t("processing.recognising") }))
        .waitFor();
    },
  },
  {
    name: "processing-model-failed",
    query: "fail=model",
    prepare: (page, t) => failImport(page, t, "modelLoad"),
  },
  {
    name: "processing-corrupt",
    prepare: (page, t) => failImport(page, t, "corrupt", CORRUPT_PHOTO),
  },
  {
    name: "processing-too-small",
    prepare: (page, t) => failImport(page, t, "tooSmall", { width: 640 }),
  },
  {
    name: "processing-too-large",
    prepare: (page, t) => failImport(page, t, "tooLarge", { width: 12_000, height: 16_000 }),
  },
  {
    name: "processing-unexpected",
    async prepare(page, t) {
      await page.evaluate(() => {
        window.interline.services.dotDetector.detect = () => Promise.reject(new RangeError());
      });
      await failImport(page, t, "unexpected");
    },
  },
  {
    name: "report-without-image",
    async prepare(page, t) {
      await failImport(page, t, "corrupt", CORRUPT_PHOTO);
      await openSheet(page, t("report.action"), t("report.title"));
    },
  },
];
