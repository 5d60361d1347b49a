import { formatBraille } from "./formatBraille";
import { parseBraille } from "./parseBraille";

describe("the unicode format", () => {
  it("writes each cell as U+2800 plus its dots", () => {
    expect(formatBraille([{ row: 0, col: 0, dots: 0b010011 }], "unicode")).toBe("\u2813");
  });

  it("writes a missing column as U+2800", () => {
    expect(formatBraille([{ row: 0, col: 2, dots: 1 }], "unicode")).toBe("\u2800\u2800⠁");
  });

  it("keeps every blank row", () => {
    expect(formatBraille(parseBraille("⠁\n\n\n⠃"), "unicode")).toBe("⠁\n\n\n⠃");
  });

  it("trims trailing blank cells", () => {
    expect(formatBraille(parseBraille("⠁  \n⠃ "), "unicode")).toBe("⠁\n⠃");
  });
});

describe("the dots format", () => {
  it("joins adjacent cells with a hyphen", () => {
    expect(formatBraille(parseBraille("⠠⠓⠊ ⠼⠁⠃"), "dots")).toBe("6-125-24 3456-1-12");
  });

  it("writes one space for each blank cell", () => {
    expect(formatBraille(parseBraille("  ⠁  ⠒\n⠃"), "dots")).toBe("  1  25\n12");
  });
});
