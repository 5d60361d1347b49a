import type { Browser, Page } from "playwright-core";

import { createPhonePage, loadApp, type AppOptions } from "./appPage";
import { launchChromium } from "./launchChromium";

type OpenApp = (options?: AppOptions, beforeLoad?: (page: Page) => void) => Promise<Page>;

/**
 * Runs Chromium for the calling test file, and returns a function that opens a fresh install of the
 * app. A test fails if the app throws an uncaught error.
 */
export function setUpBrowser(): OpenApp {
  let browser: Browser;
  const uncaughtErrors: Error[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors.splice(0)).toEqual([]);
  });

  afterAll(() => browser.close());

  return async (options = {}, beforeLoad) => {
    const page = await createPhonePage(browser, options);
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    beforeLoad?.(page);
    await loadApp(page, String(process.env.PREVIEW_URL), options);
    return page;
  };
}
