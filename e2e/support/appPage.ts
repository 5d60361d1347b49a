import type { Browser, Page } from "playwright-core";

/** Long enough for the model to read a page on a slow, busy machine. */
const ACTION_TIMEOUT_MS = 90_000;

const PHONE_WIDTH = 390;
const SMALL_PHONE_WIDTH = 320;

export interface DeviceOptions {
  colorScheme?: "light" | "dark";
  isHighContrast?: boolean;
  /** A BCP 47 tag. */
  locale?: string;
  width?: number;
  fontScale?: number;
  pixelRatio?: number;
}

export interface AppOptions extends DeviceOptions {
  /** Directs the stand-ins, as in "camera=hello&fail=share". See `dev/standIns/scenario.ts`. */
  query?: string;
}

export async function createPhonePage(browser: Browser, options: DeviceOptions): Promise<Page> {
  const { width = PHONE_WIDTH, locale = "en-GB" } = options;
  const isSmallPhone = width <= SMALL_PHONE_WIDTH;
  const page = await browser.newPage({
    viewport: { width, height: isSmallPhone ? 568 : 844 },
    deviceScaleFactor: options.pixelRatio,
    colorScheme: options.colorScheme,
    contrast: options.isHighContrast ? "more" : "no-preference",
    locale,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", {
    insets: isSmallPhone ? { top: 20 } : { top: 47, bottom: 34 },
  });
  return page;
}

/** Opens the Scanner. Unless `query` says otherwise, its camera sees no page. */
export async function loadApp(page: Page, previewUrl: string, options: AppOptions): Promise<void> {
  const parameters = new URLSearchParams({
    camera: "none",
    fontScale: String(options.fontScale ?? 1),
    ...Object.fromEntries(new URLSearchParams(options.query)),
  });
  await page.goto(`${previewUrl}?${parameters}`);
  await page.getByRole("heading", { name: "Interline" }).waitFor();
}
