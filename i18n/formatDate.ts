import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { ar } from "date-fns/locale/ar";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { hi } from "date-fns/locale/hi";
import { it } from "date-fns/locale/it";
import { ja } from "date-fns/locale/ja";
import { ko } from "date-fns/locale/ko";
import { nl } from "date-fns/locale/nl";
import { pl } from "date-fns/locale/pl";
import { ptBR } from "date-fns/locale/pt-BR";
import { ru } from "date-fns/locale/ru";
import { tr } from "date-fns/locale/tr";
import { uk } from "date-fns/locale/uk";
import { zhCN } from "date-fns/locale/zh-CN";
import type { TFunction } from "i18next";

import type { Language } from "@/locales";

const DATE_LOCALES = {
  en: enGB,
  es,
  fr,
  de,
  it,
  pt: ptBR,
  nl,
  pl,
  ru,
  uk,
  tr,
  ar,
  hi,
  ja,
  ko,
  zh: zhCN,
} satisfies Record<string, Locale>;

export function formatDateTime(date: Date, language: Language): string {
  return format(date, "PPp", { locale: DATE_LOCALES[language] });
}

/** Gives the time for a date of today or yesterday, and only the day for any other. */
export function formatRelativeDate(date: Date, language: Language, t: TFunction): string {
  const options = { locale: DATE_LOCALES[language] };
  const time = format(date, "p", options);
  if (isToday(date)) {
    return t("library.today", { time });
  }
  return isYesterday(date) ? t("library.yesterday", { time }) : format(date, "PP", options);
}
