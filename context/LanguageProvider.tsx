import { useLocales } from "expo-localization";
import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n } from "@/i18n/createI18n";
import { selectLocale } from "@/i18n/languages";

/** Provides the translations for the system's language, and follows changes to it. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const locale = selectLocale(useLocales());
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
