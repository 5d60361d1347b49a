import { useTranslation } from "react-i18next";

import { selectLanguage } from "@/i18n/languages";
import type { Language } from "@/locales";

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return selectLanguage([i18n.language]);
}
