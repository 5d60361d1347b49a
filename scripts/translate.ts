import { createInterface } from "node:readline";

import { parseBraille } from "@/braille/parseBraille";
import { translateCells } from "@/braille/translateCells";

/** Translates each line of standard input. An invalid line prints as empty, so lines stay aligned. */
async function translateStandardInput(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    try {
      const { text } = translateCells(parseBraille(line.replace(/^\uFEFF/, "")));
      process.stdout.write(`${text}\n`);
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      process.stdout.write("\n");
      console.error(`Line ${lineNumber}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

void translateStandardInput();
