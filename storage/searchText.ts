/** Latin, Greek and Cyrillic accents, and Arabic vowel marks. Other marks distinguish letters. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u064b-\u0652]/g;

/** Stroked letters and curly quotes, which Unicode does not decompose. */
const PLAIN_FORMS: Record<string, string> = {
  Đ: "D",
  Ł: "L",
  Ø: "O",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};

export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Removes differences of case, accents and white space. SQLite folds only ASCII case. */
export function foldText(text: string): string {
  return collapseWhiteSpace(text.normalize("NFKD").replace(OPTIONAL_MARKS, ""))
    .normalize("NFC")
    .toUpperCase()
    .replace(/[ĐŁØ‘’“”]/g, (character) => PLAIN_FORMS[character]);
}

/** A folded query has no line break, so it cannot match across the title and the text. */
export function createSearchText(title: string, text: string): string {
  return `${foldText(title)}\n${foldText(text)}`;
}
