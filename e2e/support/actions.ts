import type { Locator, Page } from "playwright-core";

import type { CallLog } from "@/dev/standIns/callLog";
import type { Scenario } from "@/dev/standIns/scenario";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

export async function waitForText(scope: Page | Locator, text: string | RegExp): Promise<void> {
  await scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

/** Waits until the sheet named `title` has finished opening, which is when its title takes focus. */
export async function waitForSheet(page: Page, title: string | RegExp): Promise<Locator> {
  const sheet = page.getByRole("dialog", { name: title });
  await sheet.locator(":focus").waitFor();
  return sheet;
}

export async function openSheet(
  page: Page,
  buttonName: string | RegExp,
  title: string,
): Promise<Locator> {
  await pressButton(page, buttonName);
  return waitForSheet(page, title);
}

/** Waits until the toast that shows `message` has faded in, so that its contrast is final. */
export async function waitForToast(page: Page, message: string): Promise<void> {
  const toast = await page.getByRole("alert").filter({ hasText: message }).elementHandle();
  await page.waitForFunction((element) => element?.parentElement?.style.opacity === "1", toast);
}

/** Drags `target` toward the start of the reading direction. */
export async function swipeToStart(target: Locator): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, distance } = await target.evaluate((element) => {
    const box = element.getBoundingClientRect();
    const sign = getComputedStyle(element).direction === "rtl" ? 1 : -1;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2, distance: sign * 130 };
  });
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + distance, y, { steps: 6 });
  await mouse.up();
}

export function getCalls(page: Page): Promise<CallLog> {
  return page.evaluate(() => window.interline.calls);
}

export async function updateScenario(page: Page, changes: Partial<Scenario>): Promise<void> {
  await page.evaluate((values) => Object.assign(window.interline.scenario, values), changes);
}
