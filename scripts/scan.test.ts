import { spawnSync } from "node:child_process";
import path from "node:path";

function runScan(...scanArguments) {
  return spawnSync("npm", ["run", "-s", "scan", "--", ...scanArguments], {
    cwd: __dirname,
    encoding: "utf8",
  });
}

const PHOTO = path.join("..", "dev", "pages", "scenarios", "twelve.jpg");

it("prints the text of a photo at a path relative to the caller", () => {
  expect(runScan(PHOTO)).toMatchObject({ status: 0, stdout: "12\n" });
});

describe("--json with a missing file, a file that is no image and a photo", () => {
  let result;
  let records;
  beforeAll(() => {
    result = runScan("--json", "missing.jpg", "scan.ts", PHOTO);
    records = result.stdout
      .trimEnd()
      .split("\n")
      .map((line) => JSON.parse(line));
  });

  it("prints an error record for each file that fails", () => {
    expect(records.slice(0, 2)).toEqual([
      { file: "missing.jpg", error: expect.stringContaining("no such file") },
      { file: "scan.ts", error: expect.stringContaining("could not be decoded") },
    ]);
  });

  it("prints the record of the photo after the failures", () => {
    const anyNumber = expect.any(Number);
    expect(records[2]).toEqual({
      file: PHOTO,
      text: "12",
      brailleUnicode: "⠼⠁⠃",
      corners: Array(4).fill([anyNumber, anyNumber]),
      warnings: [],
      cells: [60, 1, 3].map((dots, col) => ({
        row: 0,
        col,
        dots,
        confidence: anyNumber,
        sourceX: anyNumber,
        sourceY: anyNumber,
      })),
      timingsMs: expect.objectContaining({ total: anyNumber }),
    });
  });

  it("exits with status 1", () => {
    expect(result.status).toBe(1);
  });
});

it.each([
  ["no file", []],
  ["an invalid rotation", ["--rotation", "45", PHOTO]],
  ["an unknown option", ["--fast", PHOTO]],
])("prints its usage for %s", (_, scanArguments) => {
  expect(runScan(...scanArguments)).toMatchObject({
    status: 2,
    stdout: "",
    stderr: expect.stringContaining("Usage:"),
  });
});
