import { parseBraille } from "./parseBraille";

it("returns a cell for each character", () => {
  expect(parseBraille("⠁⠀\n⠿")).toEqual([
    { row: 0, col: 0, dots: 1 },
    { row: 0, col: 1, dots: 0 },
    { row: 1, col: 0, dots: 63 },
  ]);
});

it("reads a space as a blank cell", () => {
  expect(parseBraille(" ")).toEqual([{ row: 0, col: 0, dots: 0 }]);
});

it("reads CRLF as one line end", () => {
  expect(parseBraille("⠁\r\n⠃")).toEqual(parseBraille("⠁\n⠃"));
});

it("rejects print", () => {
  expect(() => parseBraille("⠁b")).toThrow('Character 2 is "b"; expected a space or six-dot');
});

it("rejects eight-dot Braille", () => {
  expect(() => parseBraille("⣿")).toThrow(RangeError);
});
