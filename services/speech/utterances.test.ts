import { MAX_UTTERANCE_LENGTH, splitIntoUtterances } from "./utterances";

it("joins the lines of a paragraph and separates paragraphs", () => {
  expect(splitIntoUtterances("  one\ntwo\n\nthree")).toEqual(["one two", "three"]);
});

it("gives no utterance for white space", () => {
  expect(splitIntoUtterances(" \n\n ")).toEqual([]);
});

it("splits a long paragraph after a sentence", () => {
  const sentence = `${"word ".repeat(120)}end.`;
  expect(splitIntoUtterances(`${sentence} ${sentence}`)).toEqual([sentence, sentence]);
});

it("splits a long sentence between words", () => {
  const text = "braille ".repeat(600).trim();
  expect(splitIntoUtterances(text).join(" ")).toBe(text);
});

it("splits a text without spaces at the length limit", () => {
  const utterances = splitIntoUtterances("a".repeat(MAX_UTTERANCE_LENGTH + 1));
  expect(utterances.map(({ length }) => length)).toEqual([MAX_UTTERANCE_LENGTH, 1]);
});
