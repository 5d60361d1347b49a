import { intlFormat } from "date-fns/intlFormat";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { TFunction } from "i18next";

export function formatDateTime(date: Date, locale: string): string {
  return intlFormat(date, { dateStyle: "medium", timeStyle: "short" }, { locale });
}

/** Gives the time for a date of today or yesterday, and only the day for any other. */
export function formatRelativeDate(date: Date, locale: string, t: TFunction): string {
  if (isToday(date) || isYesterday(date)) {
    const time = intlFormat(date, { timeStyle: "short" }, { locale });
    return t(isToday(date) ? "library.today" : "library.yesterday", { time });
  }
  return intlFormat(date, { dateStyle: "medium" }, { locale });
}
