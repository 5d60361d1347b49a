// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { TRANSLATIONS } from "@/locales";
import type { en } from "@/locales/en";

import { DEFAULT_LANGUAGE } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
    ),
    initAsync: false,
    showSupportNotice: false,
    // React Native renders plain text, so HTML escaping would corrupt titles.
    interpolation: { escapeValue: false },
  });
  return instance;
}
