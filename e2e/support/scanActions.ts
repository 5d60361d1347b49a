import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { getButton, pressButton } from "./actions";

export function getScenarioPath(name: string, extension = "jpg"): string {
  return `dev/pages/scenarios/${name}.${extension}`;
}

/** Imports the rendered page `name` from the Scanner. */
export async function importPage(page: Page, t: TFunction, name: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, t("scanner.import"));
  await (await fileChooser).setFiles(getScenarioPath(name));
}

/** Imports the rendered page `name`, and waits for its Result. */
export async function scanPage(page: Page, t: TFunction, name: string): Promise<void> {
  await importPage(page, t, name);
  await getButton(page, t("report.title")).waitFor();
}
