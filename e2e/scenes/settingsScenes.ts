import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { pressButton, waitForSheet, waitForText } from "../support/actions";
import type { Scene } from "./types";

async function openSection(page: Page, t: TFunction, heading: string): Promise<void> {
  await pressButton(page, t("settings.title"));
  await page
    .getByRole("heading", { name: heading, exact: true })
    .evaluate((element) => element.scrollIntoView());
}

async function openPicker(page: Page, t: TFunction, label: string): Promise<void> {
  await pressButton(page, t("settings.title"));
  await pressButton(page, new RegExp(`^${label},`));
  await waitForSheet(page, label);
}

export const settingsScenes: Scene[] = [
  { name: "settings", prepare: (page, t) => openSection(page, t, t("settings.title")) },
  { name: "settings-text", prepare: (page, t) => openSection(page, t, t("settings.text")) },
  { name: "settings-icons", prepare: (page, t) => openSection(page, t, t("settings.appIcon")) },
  { name: "settings-privacy", prepare: (page, t) => openSection(page, t, t("privacy.title")) },
  { name: "settings-about", prepare: (page, t) => openSection(page, t, t("about.title")) },
  { name: "settings-voice", prepare: (page, t) => openPicker(page, t, t("settings.voice")) },
  {
    name: "settings-export",
    prepare: (page, t) => openPicker(page, t, t("settings.brailleExport")),
  },
  {
    name: "settings-icon-failed",
    query: "fail=appIcon",
    async prepare(page, t) {
      await openSection(page, t, t("settings.appIcon"));
      await page.getByRole("radio", { checked: false }).first().click();
      await waitForText(page, t("settings.iconFailed"));
    },
  },
];
