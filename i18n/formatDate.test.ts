import { createI18n } from "./createI18n";
import { formatDateTime, formatRelativeDate } from "./formatDate";

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) }));

it.each([
  ["en-GB", 9, "Today, 09:38"],
  ["en-GB", 8, "Yesterday, 09:38"],
  ["en-GB", 4, "4 Jan 2027"],
  ["en-US", 4, "Jan 4, 2027"],
  ["de-DE", 8, "Gestern, 09:38"],
])("in %s, formats day %d of the current month as %p", (locale, day, expected) => {
  const date = new Date(2027, 0, day, 9, 38);
  expect(formatRelativeDate(date, locale, createI18n(locale).t)).toBe(expected);
});

it("formats a date with its time", () => {
  expect(formatDateTime(new Date(2027, 0, 4, 14, 5), "en-GB")).toBe("4 Jan 2027, 14:05");
});
