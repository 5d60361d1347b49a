import fc from "fast-check";

import { parseDotNumbers } from "./dots";
import { translateCells } from "./translateCells";

/** Parses the `dots` export format: "6-125-24 1" is four cells and one blank. */
function parseCells(notation) {
  return notation.split("\n").flatMap((line, row) =>
    (line.match(/\d+| /g) ?? []).map((cell, col) => ({
      row,
      col,
      dots: parseDotNumbers(cell.trim()),
    })),
  );
}

function getText(notation) {
  return translateCells(parseCells(notation)).text;
}

function getOutputsAndRoles(notation) {
  return translateCells(parseCells(notation)).cells.map(({ output, role }) => [output, role]);
}

function testTranslations(cases) {
  it.each(cases)("%s", (_name, notation, expected) => {
    expect(getText(notation)).toBe(expected);
  });
}

describe("letters", () => {
  testTranslations([
    ["reads a to j", "1-12-14-145-15-124-1245-125-24-245", "abcdefghij"],
    ["reads k to t", "13-123-134-1345-135-1234-12345-1235-234-2345", "klmnopqrst"],
    ["reads u to z", "136-1236-2456-1346-13456-1356", "uvwxyz"],
    ["composes an accent with its letter", "14-1-124-45-34-15", "caf\u00e9"],
    ["composes a slashed letter", "234-4-16-135", "sø"],
    ["capitalises an accented letter", "6-45-25-136-12-15-1235", "Über"],
  ]);
});

describe("capitals", () => {
  testTranslations([
    ["capitalises one letter after dot 6", "6-125-15-123-123-135", "Hello"],
    ["ends a capital word at a blank", "6-6-135-13 1345-135", "OK no"],
    ["ends a capital word at an apostrophe", "6-6-1345-1-234-1-3-234", "NASA's"],
    ["ends a capital word at a hyphen", "6-6-15-136-36-123-15-145", "EU-led"],
    ["ends a capital word at a capital letter sign", "6-6-1-12-6-14-145", "ABCd"],
    ["ends a capital word at the terminator", "6-6-14-145-6-3-234", "CDs"],
    ["ends a capital word at a line end", "6-6-1-12\n14", "AB\nc"],
    ["continues a capital word over an accent", "6-6-45-34-15-2345-45-34-15", "ÉTÉ"],
    ["continues a capital word after a word-dividing hyphen", "6-6-1-12-36\n14-145", "AB-\nCD"],
    [
      "continues a capital passage over blanks",
      "6-6-6-1-12-14 145-15-124-1245 125-24-245-6-3",
      "ABC DEFG HIJ",
    ],
    ["ends a capital passage at the terminator", "6-6-6-1 12 14-6-3 145", "A B C d"],
    ["runs an unclosed capital passage to the end of the page", "6-6-6-1\n\n12", "A\n\nB"],
  ]);
});

describe("numbers", () => {
  testTranslations([
    ["reads a to j as digits", "3456-1-12-14-145-15-124-1245-125-24-245", "1234567890"],
    ["ends numeric mode at a blank", "3456-1 1", "1 a"],
    ["ends numeric mode at a hyphen", "3456-14-36-145-1-13456", "3-day"],
    ["ends numeric mode at a letter after j", "3456-12-234-14-135-135-123-15-1235", "2scooler"],
    ["ends numeric mode at the grade 1 indicator", "3456-1-56-1", "1a"],
    ["ends numeric mode at a line end", "3456-1\n12", "1\nb"],
    ["continues over periods", "3456-1-245-256-12-245-256-15-245-256-1245", "10.20.50.7"],
    ["continues over a comma", "3456-24-2-15-245-245", "9,500"],
    ["starts at a decimal point", "3456-256-1245", ".7"],
    ["reads a numeric space", "3456-145-5-15-245-245", "4 500"],
    ["reads a fraction line", "3456-12-34-1245", "2/7"],
    ["separates the parts of a mixed number", "3456-124-3456-12-34-1245", "6 2/7"],
    ["adds no space at a repeated numeric indicator", "3456-1-3456-12", "12"],
    ["continues on the next line after dot 5", "3456-1-12-5\n  14", "12\n  3"],
    ["continues on the next line after dots 5-5", "3456-1-12-5-5\n14", "12\n3"],
  ]);
});

describe("punctuation", () => {
  testTranslations([
    ["takes the longest symbol", "5-6-36 6-36 36", "― — -"],
    ["reads a letter cell after a prefix as a sign", "1-4-1-12", "a@b"],
    ["reads 236 at a line start as an opening quote", "1\n236-125-24-356", "a\n“hi”"],
    ["reads 236 after a dash as an opening quote", "1-6-36-236-12", "a—“b"],
    ["looks back past an opening bracket to read 236", "5-126-236-1", "(“a"],
    ["looks back past an opening quote to read 236", "236-236-1", "““a"],
    ["reads 236 after a letter as a question mark", "134-15-236-236", "me??"],
    ["reads 236 after the grade 1 indicator as a question mark", "56-236", "?"],
    ["prints nothing for typeform indicators", "46-2356-1 45-2-12-46-3", "a b"],
  ]);
});

describe("malformed Braille", () => {
  testTranslations([
    ["prints ? for a cell with no meaning", "1-2346-12", "a?b"],
    ["prints ? for a cross-out", "123456-123456", "??"],
    ["prints ? for a lone capital sign", "6 1", "? a"],
    ["starts no number after a lone numeric indicator", "3456-13-1", "?ka"],
    ["starts no passage before a blank", "6-6-6 1", "??? a"],
    ["prints ? for an accent without a letter", "6-45-34 1", "??? a"],
    ["prints ? for a line continuation with no number after it", "3456-1-5", "1?"],
    ["prints nothing for a lone grade 1 indicator", "1-56 12", "a b"],
  ]);
});

describe("layout", () => {
  testTranslations([
    ["keeps indents and runs of blanks", "  1   12", "  a   b"],
    ["trims trailing blanks", "1  \n12 ", "a\nb"],
    ["trims a blank before a final indicator", "1 56", "a"],
    ["prints one empty line for several blank rows", "1\n\n  \n\n12", "a\n\nb"],
    ["prints no text for no cells", "", ""],
  ]);

  it("reads a missing column as a blank", () => {
    const cells = parseCells("3456-1 1").filter((cell) => cell.dots !== 0);

    expect(translateCells(cells).text).toBe("1 a");
  });
});

describe("cells", () => {
  it("gives each cell its output and role", () => {
    expect(getOutputsAndRoles("6-1 3456-12-235-16")).toEqual([
      ["", "indicator"],
      ["A", "letter"],
      [" ", "space"],
      ["", "indicator"],
      ["2", "number"],
      ["!", "punctuation"],
      ["?", "unknown"],
    ]);
  });

  it("puts the print of a multi-cell symbol on its last cell", () => {
    expect(getOutputsAndRoles("4-6-1456")).toEqual([
      ["", "punctuation"],
      ["", "punctuation"],
      ["†", "punctuation"],
    ]);
  });

  it("keeps the other properties of a cell", () => {
    const { cells } = translateCells([{ row: 0, col: 0, dots: 1, confidence: 0.5 }]);

    expect(cells[0].confidence).toBe(0.5);
  });
});

describe("any cell sequence", () => {
  const PREFIXES = ["", "4", "45", "456", "5", "46", "56", "6", "3456"].map(parseDotNumbers);
  const anyDots = fc.oneof(fc.integer({ min: 0, max: 63 }), fc.constantFrom(...PREFIXES));
  const anyPage = fc
    .array(fc.array(anyDots, { maxLength: 42, size: "max" }), { maxLength: 6 })
    .map((rows) => rows.flatMap((line, row) => line.map((dots, col) => ({ row, col, dots }))));

  function assertForAnyPage(predicate) {
    fc.assert(fc.property(anyPage, predicate), { seed: 1824, numRuns: 500 });
  }

  it("translates without losing a cell", () => {
    assertForAnyPage((page) => {
      const { cells } = translateCells(page);

      expect(cells.map(({ row, col, dots }) => ({ row, col, dots }))).toEqual(page);
    });
  });

  it("has the same print in its cells as in its text", () => {
    assertForAnyPage((page) => {
      const { cells, text } = translateCells(page);
      const outputs = cells.map((cell) => cell.output).join("");

      expect(outputs.replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    });
  });
});
