import type { TFunction } from "i18next";
import type { FileChooser, Locator, Page } from "playwright-core";

import { getButton, openSheet, pressButton } from "./actions";

type ChosenFile = Parameters<FileChooser["setFiles"]>[0];

export function getScenarioPath(name: string, extension = "jpg"): string {
  return `dev/pages/scenarios/${name}.${extension}`;
}

export async function importFile(page: Page, t: TFunction, file: ChosenFile): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, t("scanner.import")),
  ]);
  await fileChooser.setFiles(file);
}

/** Imports the rendered page `name` from the Scanner, and waits for its Result. */
export async function scanPage(page: Page, t: TFunction, name: string): Promise<void> {
  await importFile(page, t, getScenarioPath(name));
  await getButton(page, t("report.title")).waitFor();
}

/** Returns the sheet, which stays open if the save fails. */
export async function submitSaveSheet(page: Page, t: TFunction, title: string): Promise<Locator> {
  const sheet = await openSheet(page, t("save.action"), t("save.title"));
  await sheet.getByRole("textbox", { name: t("save.titleField") }).fill(title);
  await pressButton(sheet, t("save.action"));
  return sheet;
}

export async function saveOpenScan(page: Page, t: TFunction, title: string): Promise<void> {
  const sheet = await submitSaveSheet(page, t, title);
  await sheet.waitFor({ state: "detached" });
}
