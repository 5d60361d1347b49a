import { TRANSLATIONS, type Language } from "@/locales";

export const DEFAULT_LANGUAGE: Language = "en";

/** The languages with letters that Atkinson Hyperlegible lacks. */
const SYSTEM_FONT_LANGUAGES: readonly string[] = ["ru", "uk", "tr", "ar", "hi", "ja", "ko", "zh"];

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && Object.keys(TRANSLATIONS).includes(languageCode);
}

/** Returns the first supported language of `preferredCodes`, or English. */
export function selectLanguage(preferredCodes: (string | null)[]): Language {
  return preferredCodes.find(isSupportedLanguage) ?? DEFAULT_LANGUAGE;
}

export function isRtlLanguage(language: string): boolean {
  return language === "ar";
}

export function needsSystemFont(language: Language): boolean {
  return SYSTEM_FONT_LANGUAGES.includes(language);
}
