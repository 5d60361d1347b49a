describe("on an engine without Intl.PluralRules, such as Hermes", () => {
  let createI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    ({ createI18n } = jest.requireActual("./createI18n"));
  });

  it.each([
    ["en-US", 1, "1 line read"],
    ["pl-PL", 3, "Odczytano 3 wiersze"],
    ["pl-PL", 5, "Odczytano 5 wierszy"],
    ["ru", 21, "Прочитана 21 строка"],
    ["ar-EG", 2, "تمت قراءة سطرين"],
  ])("selects the %s plural form for %d", (locale, count, expected) => {
    expect(createI18n(locale).t("result.linesRead", { count })).toBe(expected);
  });

  it("interpolates a title without HTML escaping", () => {
    expect(createI18n("en").t("library.deleteScan", { title: "Q&A <1>" })).toBe("Delete Q&A <1>");
  });
});
