import { BLANK_CELL } from "./dots";
import { groupCellsIntoLines } from "./groupCellsIntoLines";
import { matchSymbols } from "./matchSymbols";
import { isFraction, matchNumericSymbol } from "./numericMode";
import { SLASHED_LETTERS } from "./symbolTable";
import type { SymbolMatch } from "./symbolTable";
import type { BrailleCell, BrailleLine, BrailleSymbol, SymbolLine } from "./types";

const UNKNOWN_CELL: SymbolMatch = { cellCount: 1, print: "?", role: "unknown" };

interface ReaderState {
  isNumeric: boolean;
  isCapitalLetter: boolean;
  isCapitalWord: boolean;
  isCapitalPassage: boolean;
  /** Whether dots 236 at this position are an opening quote. */
  canOpenQuote: boolean;
  previous: SymbolMatch | undefined;
}

function getLetterOutput(letter: string, state: ReaderState): string {
  let output = letter;
  if (state.previous?.indicator === "accent") {
    const decomposed = letter + state.previous.print;
    output = SLASHED_LETTERS[decomposed] ?? decomposed.normalize("NFC");
  }
  const isCapital = state.isCapitalLetter || state.isCapitalWord || state.isCapitalPassage;
  return isCapital ? output.toUpperCase() : output;
}

function getOutput(match: SymbolMatch, state: ReaderState, line: BrailleLine, col: number): string {
  if (match.role === "letter") return getLetterOutput(match.print, state);
  if (match.role === "punctuation" && match.print === "?" && state.canOpenQuote) return "“";
  if (match.indicator === "accent") return "";
  // Without a space, the mixed number 2 1/2 would print as 21/2.
  if (match.indicator === "numeric" && state.previous?.role === "number") {
    return isFraction(line.dots, col + 1) ? " " : "";
  }
  return match.print;
}

function updateCapitalModes(state: ReaderState, match: SymbolMatch, endsLine: boolean): void {
  if (match.indicator === "accent") return;
  // At a line end, only a word-dividing hyphen continues a capital word (§8.4.4).
  const continuesWord = endsLine ? match.print === "-" : match.role === "letter";
  state.isCapitalLetter = match.indicator === "capitalLetter";
  state.isCapitalWord = match.indicator === "capitalWord" || (state.isCapitalWord && continuesWord);
  if (match.indicator === "capitalPassage") state.isCapitalPassage = true;
  if (match.indicator === "capitalTerminator") state.isCapitalPassage = false;
}

function readLine(
  line: BrailleLine,
  nextRowDots: readonly number[] | undefined,
  state: ReaderState,
): BrailleSymbol[] {
  const { dots } = line;
  const matches = matchSymbols(dots);
  const symbols: BrailleSymbol[] = [];
  state.canOpenQuote = true;

  // An indent does not end a mode that continues from the previous row.
  let col = 0;
  for (; dots[col] === BLANK_CELL; col++) {
    symbols.push({ col, cellCount: 1, output: " ", role: "space" });
  }

  while (col < dots.length) {
    const numericMatch = state.isNumeric ? matchNumericSymbol(dots, col, nextRowDots) : undefined;
    const match = numericMatch ?? matches[col] ?? UNKNOWN_CELL;
    const { cellCount, role, indicator, quoteOpensAfter } = match;
    const output = getOutput(match, state, line, col);
    symbols.push({ col, cellCount, output, role, indicator });
    col += cellCount;

    state.isNumeric = numericMatch !== undefined || indicator === "numeric";
    if (quoteOpensAfter !== "inherited") state.canOpenQuote = quoteOpensAfter === "always";
    updateCapitalModes(state, match, col === dots.length);
    state.previous = match;
  }

  state.isNumeric = state.previous?.indicator === "lineContinuation";
  if (nextRowDots === undefined) state.isCapitalWord = false;
  state.previous = undefined;
  return symbols;
}

/** Reads `cells`, which must be in reading order, as UEB Grade 1. Blank rows are omitted. */
export function readSymbols(cells: readonly BrailleCell[]): SymbolLine[] {
  const state: ReaderState = {
    isNumeric: false,
    isCapitalLetter: false,
    isCapitalWord: false,
    isCapitalPassage: false,
    canOpenQuote: true,
    previous: undefined,
  };
  return groupCellsIntoLines(cells).map((line, index, lines) => {
    const nextLine = lines[index + 1];
    const nextRowDots = nextLine?.row === line.row + 1 ? nextLine.dots : undefined;
    return { ...line, symbols: readLine(line, nextRowDots, state) };
  });
}
