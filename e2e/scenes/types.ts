import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

/** One state of one screen. Each scene gets a screenshot and an accessibility audit. */
export interface Scene {
  name: string;
  /** See `AppOptions.query`. */
  query?: string;
  /** Drives a fresh install from the Scanner to this state. `t` gives the current language's labels. */
  prepare: (page: Page, t: TFunction) => Promise<unknown>;
}
