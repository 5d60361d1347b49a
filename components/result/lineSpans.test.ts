import { parseBraille } from "@/braille/parseBraille";
import { readSymbols } from "@/braille/readSymbols";

import { getLineSpans } from "./lineSpans";

const [LINE] = readSymbols(parseBraille("⠁ ⠐⠣⠃"));

it("highlights a sign if any of its cells is highlighted", () => {
  expect(getLineSpans(LINE, "text", [2])).toEqual([
    { text: "a ", isHighlighted: false },
    { text: "(", isHighlighted: true },
    { text: "b", isHighlighted: false },
  ]);
});

it("lets Braille characters wrap after a blank cell", () => {
  expect(getLineSpans(LINE, "braille", [])).toEqual([
    { text: "⠁\u2800\u200B⠐⠣⠃", isHighlighted: false },
  ]);
});
