import type { Locale } from "expo-localization";

import { TRANSLATIONS, type Language } from "@/locales";

export const DEFAULT_LANGUAGE: Language = "en";

/** The languages with letters that Atkinson Hyperlegible lacks. */
const SYSTEM_FONT_LANGUAGES: readonly string[] = ["ru", "uk", "tr", "ar", "hi", "ja", "ko", "zh"];

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && Object.keys(TRANSLATIONS).includes(languageCode);
}

/** Returns the language of a BCP 47 tag, or English if it has no translation. */
export function getLanguage(locale: string): Language {
  const [languageCode] = locale.split("-");
  return isSupportedLanguage(languageCode) ? languageCode : DEFAULT_LANGUAGE;
}

/** Returns the BCP 47 tag of the first preference with a translation. Its region formats dates. */
export function selectLocale(preferences: Pick<Locale, "languageCode" | "regionCode">[]): string {
  const match = preferences.find(({ languageCode }) => isSupportedLanguage(languageCode));
  return match
    ? [match.languageCode, match.regionCode].filter(Boolean).join("-")
    : DEFAULT_LANGUAGE;
}

export function isRtlLanguage(language: Language): boolean {
  return language === "ar";
}

export function needsSystemFont(language: Language): boolean {
  return SYSTEM_FONT_LANGUAGES.includes(language);
}
