import { spawnSync } from "node:child_process";

function runTranslate(input) {
  return spawnSync(process.execPath, ["--import", "tsx", "scripts/translate.ts"], {
    input,
    encoding: "utf8",
  });
}

it("translates each line by itself", () => {
  expect(runTranslate("⠠⠠⠠⠁ ⠃\n\n⠉").stdout).toBe("A B\n\nc\n");
});

it("accepts a byte order mark and CRLF", () => {
  expect(runTranslate("\uFEFF⠁\r\n⠃\r\n").stdout).toBe("a\nb\n");
});

it("reports an invalid line and continues", () => {
  expect(runTranslate("print\n⠃\n")).toMatchObject({
    status: 1,
    stdout: "\nb\n",
    stderr: expect.stringContaining('Line 1: Character 1 is "p"'),
  });
});
