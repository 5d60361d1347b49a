import { parseBraille } from "./parseBraille";
import { readSymbols } from "./readSymbols";
import { describeLineCells, getSpokenText, spellLine } from "./spokenText";

function readLines(braille) {
  return readSymbols(parseBraille(braille));
}

describe("getSpokenText", () => {
  it("keeps lines and paragraph breaks", () => {
    expect(getSpokenText(readLines("⠁\n⠃\n\n\n⠉"))).toBe("a\nb\n\nc");
  });

  it("names an unknown cell", () => {
    expect(getSpokenText(readLines("⠛⠕ ⠮ ⠕⠝"))).toBe("go, unknown cell, on");
  });

  it("names a run of cross-outs once", () => {
    expect(getSpokenText(readLines("⠿⠿⠿ ⠕⠝"))).toBe("crossed out, on");
  });

  it("keeps a real question mark", () => {
    expect(getSpokenText(readLines("⠛⠕⠦"))).toBe("go?");
  });
});

describe("spellLine", () => {
  it("distinguishes capitals", () => {
    expect(spellLine(readLines("⠠⠓⠊")[0])).toBe("capital H, I");
  });

  it("names spaces and punctuation", () => {
    expect(spellLine(readLines("⠁⠂ ⠼⠃")[0])).toBe("A, comma, space, 2");
  });
});

describe("describeLineCells", () => {
  it("gives the dots of each cell before its print", () => {
    expect(describeLineCells(readLines("⠠⠓ ⠑")[0])).toBe(
      "dot 6. dots 1 2 5, capital H. blank. dots 1 5, E",
    );
  });

  it("gives every cell of a multi-cell symbol", () => {
    expect(describeLineCells(readLines("⠐⠣")[0])).toBe("dot 5, dots 1 2 6, open parenthesis");
  });
});
