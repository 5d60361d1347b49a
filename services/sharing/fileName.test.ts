import { sanitizeFileName } from "./fileName";

it.each([
  ["Essay 1.txt", "Essay 1.txt"],
  ["Scan 1/5/2027, 10:30.txt", "Scan 1 5 2027, 10 30.txt"],
  ["../../scans/page.txt", "scans page.txt"],
  ["100% [draft] #2?.txt", "100 draft 2.txt"],
  ["line\nbreak.txt", "line break.txt"],
  ["निबंध 作文.txt", "निबंध 作文.txt"],
  ["???.txt", "Interline.txt"],
  ["..", "Interline"],
])("turns %j into %j", (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

it("fits a title of 80 four-byte characters into 255 bytes", () => {
  expect(Buffer.byteLength(sanitizeFileName(`${"𠮷".repeat(80)}.txt`))).toBeLessThanOrEqual(255);
});
