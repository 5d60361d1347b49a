import { BLANK_CELL, FULL_CELL, getDotNumbers } from "./dots";
import { joinLines } from "./joinLines";
import type { BrailleSymbol, SymbolLine } from "./types";

// These words are not localised, because the voice that speaks a scan is English.

/** The signs that a speech engine passes over or reads as a pause. */
// prettier-ignore
const SIGN_NAMES: Readonly<Record<string, string>> = {
  " ": "space", ".": "period", ",": "comma", ";": "semicolon", ":": "colon", "'": "apostrophe",
  "?": "question mark", "!": "exclamation mark",
  "¿": "inverted question mark", "¡": "inverted exclamation mark",
  "-": "hyphen", "—": "dash", "―": "long dash", "−": "minus", "_": "underscore",
  "“": "open quote", "”": "close quote", "‘": "open single quote", "’": "close single quote",
  "«": "open angle quote", "»": "close angle quote", '"': "quote",
  "(": "open parenthesis", ")": "close parenthesis", "[": "open bracket", "]": "close bracket",
  "{": "open brace", "}": "close brace", "<": "less than", ">": "greater than",
  "/": "slash", "\\": "backslash", "|": "vertical bar", "*": "asterisk", "•": "bullet",
  "†": "dagger", "‡": "double dagger", "~": "tilde", "^": "caret", "`": "backtick",
};

function describeUnknownSymbol(symbol: BrailleSymbol, line: SymbolLine): string {
  return line.dots[symbol.col] === FULL_CELL ? "crossed out" : "unknown cell";
}

/** Returns the print of `line` with words in place of each "?" that marks an unknown cell. */
export function getSpokenLine(line: SymbolLine): string {
  const phrases: string[] = [];
  let print = "";
  for (const symbol of line.symbols) {
    if (symbol.role !== "unknown") {
      print += symbol.output;
      continue;
    }
    const continuesCrossOut =
      line.dots[symbol.col] === FULL_CELL && line.dots[symbol.col - 1] === FULL_CELL;
    if (!continuesCrossOut) phrases.push(print.trim(), describeUnknownSymbol(symbol, line));
    print = "";
  }
  return [...phrases, print.trim()].filter((phrase) => phrase !== "").join(", ");
}

export function getSpokenText(lines: readonly SymbolLine[]): string {
  return joinLines(lines, getSpokenLine, 1);
}

function spellSymbol(symbol: BrailleSymbol, line: SymbolLine): string {
  const { output, role } = symbol;
  if (role === "unknown") return describeUnknownSymbol(symbol, line);
  if (role !== "letter") return SIGN_NAMES[output] ?? output;
  // Speech engines read an upper-case letter by its name, and a lower-case "a" as the article.
  const letterName = output.toUpperCase();
  return output === letterName ? `capital ${letterName}` : letterName;
}

/** Returns `line` character by character, as in "capital H, I, space, 1". */
export function spellLine(line: SymbolLine): string {
  return line.symbols
    .filter((symbol) => symbol.output !== "")
    .map((symbol) => spellSymbol(symbol, line))
    .join(", ");
}

function describeDots(dots: number): string {
  const dotNumbers = getDotNumbers(dots);
  return `${dotNumbers.length === 1 ? "dot" : "dots"} ${dotNumbers.join(" ")}`;
}

/** Returns `line` cell by cell, as in "dot 6. dots 1 2 5, capital H. blank". */
export function describeLineCells(line: SymbolLine): string {
  return line.symbols
    .map((symbol) => {
      if (line.dots[symbol.col] === BLANK_CELL) return "blank";
      const phrases = line.dots.slice(symbol.col, symbol.col + symbol.cellCount).map(describeDots);
      if (symbol.output !== "") phrases.push(spellSymbol(symbol, line));
      return phrases.join(", ");
    })
    .join(". ");
}
