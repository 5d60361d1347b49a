import { readFileSync } from "node:fs";

import { z } from "zod";

import { parseBraille } from "@/braille/parseBraille";
import { translateCells } from "@/braille/translateCells";

const vectorSchema = z.object({ braille: z.string(), text: z.string() });

/** Removes the differences between print forms that Braille does not record. */
function normalizePrint(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/…/g, "...")
    .replace(/–/g, "—")
    .replace(/[\u00A0\u2009\u202F]/g, " ")
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, "$1 ")
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => fraction.normalize("NFKC"))
    .replace(/\u2044/g, "/");
}

/** Prints each vector of the JSON Lines file at `path` that fails. Returns the failure count. */
function checkVectors(path: string): number {
  const lines = readFileSync(path, "utf8").trim().split(/\r?\n/);
  let failureCount = 0;
  lines.forEach((line, index) => {
    const { braille, text: expected } = vectorSchema.parse(JSON.parse(line));
    const { text: actual } = translateCells(parseBraille(braille));
    if (normalizePrint(actual) === normalizePrint(expected)) return;
    failureCount++;
    console.error(`Line ${index + 1}: ${JSON.stringify({ braille, expected, actual })}`);
  });
  console.log(`${lines.length - failureCount} of ${lines.length} vectors pass`);
  return failureCount;
}

const vectorsPath = process.argv[2];
if (vectorsPath === undefined) {
  console.error("Usage: tsx scripts/checkVectors.ts VECTORS_FILE");
  process.exitCode = 2;
} else if (checkVectors(vectorsPath) > 0) {
  process.exitCode = 1;
}
