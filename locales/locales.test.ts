import { TRANSLATIONS } from ".";

function flattenMessages(translation) {
  return Object.fromEntries(
    Object.entries(translation).flatMap(([section, messages]) =>
      Object.entries(messages).map(([key, message]) => [`${section}.${key}`, message]),
    ),
  );
}

function getPlaceholders(message) {
  return (message.match(/{{\w+}}/g) ?? []).sort();
}

function isPluralKey(key) {
  return key.includes("_");
}

const englishMessages = flattenMessages(TRANSLATIONS.en);
const plainKeys = Object.keys(englishMessages).filter((key) => !isPluralKey(key));
const pluralStems = Object.keys(englishMessages)
  .filter((key) => key.endsWith("_other"))
  .map((key) => key.replace("_other", ""));

describe.each(Object.keys(TRANSLATIONS))("%s", (language) => {
  const messages = flattenMessages(TRANSLATIONS[language]);
  const keys = Object.keys(messages);

  it("has exactly the English keys", () => {
    expect(new Set(keys.filter((key) => !isPluralKey(key)))).toEqual(new Set(plainKeys));
  });

  it("has exactly the plural forms of its language", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = pluralStems.flatMap((stem) =>
      pluralCategories.map((category) => `${stem}_${category}`),
    );
    expect(new Set(keys.filter(isPluralKey))).toEqual(new Set(expectedKeys));
  });

  it("has the English placeholders", () => {
    const listPlaceholders = (source) =>
      plainKeys.map((key) => [key, getPlaceholders(source[key])]);
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(englishMessages));
  });

  it("prints the count in each plural form that covers several counts", () => {
    const rules = new Intl.PluralRules(language);
    const categories = new Set([3, 11, 21, 100].map((count) => rules.select(count)));
    const countedKeys = keys.filter((key) => categories.has(key.split("_")[1]));
    expect(countedKeys.filter((key) => !messages[key].includes("{{count}}"))).toEqual([]);
  });

  it("has no empty message", () => {
    expect(keys.filter((key) => messages[key].trim() === "")).toEqual([]);
  });
});
