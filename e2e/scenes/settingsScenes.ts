import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { openSheet, pressButton, waitForSheet, waitForToast } from "../support/actions";
import type { Scene } from "./types";

async function openSection(page: Page, t: TFunction, heading: string): Promise<void> {
  await pressButton(page, t("settings.title"));
  await page
    .getByRole("heading", { name: heading, exact: true })
    .evaluate((element) => element.scrollIntoView());
}

async function openPicker(page: Page, t: TFunction, label: string): Promise<void> {
  await pressButton(page, t("settings.title"));
  await openSheet(page, new RegExp(`^${label},`), label);
}

async function selectAnotherIcon(page: Page, t: TFunction): Promise<void> {
  await openSection(page, t, t("settings.text"));
  await page.getByRole("radio", { checked: false }).first().click();
}

export const settingsScenes: Scene[] = [
  { name: "settings", prepare: (page, t) => openSection(page, t, t("settings.title")) },
  { name: "settings-icons", prepare: (page, t) => openSection(page, t, t("settings.appIcon")) },
  { name: "settings-privacy", prepare: (page, t) => openSection(page, t, t("privacy.title")) },
  { name: "settings-about", prepare: (page, t) => openSection(page, t, t("about.title")) },
  { name: "settings-voice", prepare: (page, t) => openPicker(page, t, t("settings.voice")) },
  {
    name: "settings-export",
    prepare: (page, t) => openPicker(page, t, t("settings.brailleExport")),
  },
  {
    name: "settings-icon-confirmation",
    async prepare(page, t) {
      await page.evaluate(() => (window.interline.services.appIcon.mayCloseApp = true));
      await selectAnotherIcon(page, t);
      await waitForSheet(page, t("settings.iconConfirmTitle"));
    },
  },
  {
    name: "settings-icon-failed",
    query: "fail=appIcon",
    async prepare(page, t) {
      await selectAnotherIcon(page, t);
      await waitForToast(page, t("settings.iconFailed"));
    },
  },
];
