import type { Page } from "playwright-core";

import { pressButton, updateScenario, waitForSheet } from "./actions";

export async function saveOpenScan(page: Page, title: string): Promise<void> {
  await pressButton(page, "Save");
  const sheet = await waitForSheet(page, "Save scan");
  await sheet.getByRole("textbox", { name: "Title" }).fill(title);
  await pressButton(sheet, "Save");
  await sheet.waitFor({ state: "detached" });
}

/** Lets the Scanner capture the "Hello" page, and saves its Result. */
export async function scanAndSave(page: Page, title: string): Promise<void> {
  await updateScenario(page, { camera: "hello" });
  await saveOpenScan(page, title);
}
