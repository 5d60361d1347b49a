export type CellRole = "letter" | "number" | "punctuation" | "indicator" | "space" | "unknown";

/** Zero-based position in the page's cell grid. */
export interface CellPosition {
  row: number;
  col: number;
}

export interface BrailleCell extends CellPosition {
  /** Bit mask: bit 0 is dot 1 and bit 5 is dot 6. A blank cell is 0. */
  dots: number;
}

export interface CellTranslation {
  /** The print for this cell. The last cell of a multi-cell symbol holds the symbol's print. */
  output: string;
  role: CellRole;
}

export type TranslatedCell = BrailleCell & CellTranslation;

export type BrailleFormat = "unicode" | "dots";

export type IndicatorKind =
  | "accent"
  | "capitalLetter"
  | "capitalWord"
  | "capitalPassage"
  | "capitalTerminator"
  | "grade1"
  | "lineContinuation"
  | "numeric"
  | "numericSpace"
  | "typeform"
  | "typeformTerminator";

/** One or more adjacent cells of a row that are read as a unit. */
export interface BrailleSymbol extends CellTranslation {
  /** The column of the first cell. */
  col: number;
  cellCount: number;
  /** Set if `role` is "indicator". */
  indicator?: IndicatorKind;
}

/** A row with at least one dot. `dots` is indexed by column and has no trailing blank. */
export interface BrailleLine {
  row: number;
  dots: number[];
}

export interface SymbolLine extends BrailleLine {
  /** In order, covering every column of `dots`. */
  symbols: BrailleSymbol[];
}
