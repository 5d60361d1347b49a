import { useTranslation } from "react-i18next";

import { getLanguage } from "@/i18n/languages";
import type { Language } from "@/locales";

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return getLanguage(i18n.language);
}
