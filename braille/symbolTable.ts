import type { CellRole, IndicatorKind } from "./types";

// Cells are written as dot numbers, and a hyphen joins the cells of one symbol.
// Section numbers cite The Rules of Unified English Braille (2013).

interface SymbolDefinition {
  notation: string;
  print: string;
  role: CellRole;
  indicator?: IndicatorKind;
  /** What must follow directly. Without it, the symbol's cells are unknown. */
  requiredSuccessor?: "plainLetter" | "letter" | "numberCell" | "anySymbol";
  /**
   * Whether dots 236 after this symbol are an opening quote (§7.5): "always", or "inherited" from
   * the position before this symbol. By default they are a question mark.
   */
  quoteOpensAfter?: "always" | "inherited";
}

/** A definition that was found in a row, with the number of cells that it covers. */
export interface SymbolMatch extends Omit<SymbolDefinition, "notation"> {
  cellCount: number;
}

type PrintByNotation = Readonly<Record<string, string>>;

// prettier-ignore
const LETTERS: PrintByNotation = {
  "1": "a", "12": "b", "14": "c", "145": "d", "15": "e", "124": "f", "1245": "g", "125": "h",
  "24": "i", "245": "j", "13": "k", "123": "l", "134": "m", "1345": "n", "135": "o", "1234": "p",
  "12345": "q", "1235": "r", "234": "s", "2345": "t", "136": "u", "1236": "v", "2456": "w",
  "1346": "x", "13456": "y", "1356": "z",
};

// prettier-ignore
export const DIGITS: PrintByNotation = {
  "1": "1", "12": "2", "14": "3", "145": "4", "15": "5",
  "124": "6", "1245": "7", "125": "8", "24": "9", "245": "0",
};

/** The punctuation that does not end numeric mode (§6.2). */
export const DIGIT_SEPARATORS: PrintByNotation = { "256": ".", "2": "," };

const DASHES: PrintByNotation = { "36": "-", "6-36": "—", "5-6-36": "―" };

/** Dots 236 print as an opening quote instead where `quoteOpensAfter` allows it. */
// prettier-ignore
const OPENING_PUNCTUATION: PrintByNotation = {
  "5-126": "(", "46-126": "[", "456-126": "{", "4-126": "<",
  "236": "?", "45-236": "“", "6-236": "‘", "456-236": "«", "3": "'",
};

// prettier-ignore
const OTHER_SIGNS: PrintByNotation = {
  "5-345": ")", "46-345": "]", "456-345": "}", "4-345": ">",
  "356": "”", "45-356": "”", "6-356": "’", "456-356": "»", "6-2356": '"',

  "23": ";", "25": ":", "235": "!", "45-56-235": "¡", "45-56-236": "¿",
  "456-34": "/", "456-16": "\\", "46-36": "_",

  "5-235": "+", "5-36": "−", "5-236": "×", "5-34": "÷", "5-2356": "=", "456-235": "±",
  "46-356": "%", "45-245": "°",

  "4-234": "$", "4-14": "¢", "4-123": "£", "4-15": "€", "4-13456": "¥",

  "4-12346": "&", "4-1": "@", "456-1456": "#", "5-35": "*", "456-256": "•", "45-14": "©",
  "45-1235": "®", "45-2345": "™", "45-234": "§", "45-1234": "¶", "4-35": "~", "4-26": "^",
  "4-6-1456": "†", "4-6-12456": "‡", "456-1256": "|", "46-16": "`",
};

/** The print of an accent (§4.2) is the combining mark that it adds to the next letter. */
const ACCENTS: PrintByNotation = {
  "45-34": "\u0301", // acute
  "45-16": "\u0300", // grave
  "45-146": "\u0302", // circumflex
  "45-25": "\u0308", // diaeresis
  "45-12456": "\u0303", // tilde
  "45-12346": "\u0327", // cedilla
  "45-1246": "\u030a", // ring
  "45-346": "\u030c", // caron
  "4-36": "\u0304", // macron
  "4-346": "\u0306", // breve
  "4-16": "\u0338", // slash
};

/** Unicode normalisation does not compose these. */
export const SLASHED_LETTERS: Readonly<Record<string, string>> = { "o\u0338": "ø", "l\u0338": "ł" };

/** Italic, bold, underline and script (§9). */
const TYPEFORM_PREFIXES = ["46", "45", "456", "4"];

/** Symbol, word and passage. */
const TYPEFORM_EXTENTS = ["23", "2", "2356"];

type SymbolRules = Omit<SymbolDefinition, "notation" | "print">;

function defineSymbols(prints: PrintByNotation, rules: SymbolRules): SymbolDefinition[] {
  return Object.entries(prints).map(([notation, print]) => ({ notation, print, ...rules }));
}

function defineIndicator(
  notation: string,
  indicator: IndicatorKind,
  rules: Partial<SymbolRules> = {},
): SymbolDefinition {
  return { notation, print: "", role: "indicator", indicator, ...rules };
}

const BEFORE_LETTER = { requiredSuccessor: "letter", quoteOpensAfter: "inherited" } as const;
const BEFORE_SYMBOL = { requiredSuccessor: "anySymbol", quoteOpensAfter: "inherited" } as const;

export const SYMBOL_TABLE: readonly SymbolDefinition[] = [
  { notation: "", print: " ", role: "space", quoteOpensAfter: "always" },
  ...defineSymbols(LETTERS, { role: "letter" }),
  ...defineSymbols(DIGIT_SEPARATORS, { role: "punctuation" }),
  ...defineSymbols(DASHES, { role: "punctuation", quoteOpensAfter: "always" }),
  ...defineSymbols(OPENING_PUNCTUATION, { role: "punctuation", quoteOpensAfter: "inherited" }),
  ...defineSymbols(OTHER_SIGNS, { role: "punctuation" }),
  ...defineSymbols(ACCENTS, {
    role: "indicator",
    indicator: "accent",
    requiredSuccessor: "plainLetter",
  }),
  defineIndicator("6", "capitalLetter", BEFORE_LETTER),
  defineIndicator("6-6", "capitalWord", BEFORE_LETTER),
  defineIndicator("6-6-6", "capitalPassage", BEFORE_SYMBOL),
  defineIndicator("6-3", "capitalTerminator", { quoteOpensAfter: "inherited" }),
  defineIndicator("3456", "numeric", { requiredSuccessor: "numberCell" }),
  ...["56", "56-56", "56-56-56", "56-3"].map((notation) => defineIndicator(notation, "grade1")),
  ...TYPEFORM_PREFIXES.flatMap((prefix) => [
    ...TYPEFORM_EXTENTS.map((extent) =>
      defineIndicator(`${prefix}-${extent}`, "typeform", BEFORE_SYMBOL),
    ),
    defineIndicator(`${prefix}-3`, "typeformTerminator"),
  ]),
];
