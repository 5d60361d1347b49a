import { getLanguage, selectLocale } from "./languages";

describe("selectLocale", () => {
  it("skips a preference that has no translation", () => {
    const preferences = [
      { languageCode: "sv", regionCode: "SE" },
      { languageCode: "de", regionCode: "AT" },
    ];
    expect(selectLocale(preferences)).toBe("de-AT");
  });

  it("accepts a preference without a region", () => {
    expect(selectLocale([{ languageCode: "ja", regionCode: null }])).toBe("ja");
  });

  it("falls back to English", () => {
    expect(selectLocale([{ languageCode: "he", regionCode: "IL" }])).toBe("en");
  });
});

it("takes the language from a tag with a region", () => {
  expect(getLanguage("pt-BR")).toBe("pt");
});
