import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { loadNodeRecognitionServices } from "@/dev/runtime/nodeServices";
import type { RotationDegrees } from "@/recognition/types";

import {
  getErrorMessage,
  resolveArgumentPath,
  runCommand,
  UsageError,
} from "./support/commandLine";
import { scanPhoto, type PhotoScan } from "./support/scanPhoto";

const USAGE = "npm run -s scan -- [--json] [--rotation 0|90|180|270] FILE...";

function parseRotation(argument: string | undefined): RotationDegrees | undefined {
  if (argument === undefined) return undefined;
  if (!["0", "90", "180", "270"].includes(argument)) {
    throw new UsageError(`--rotation is "${argument}"; expected 0, 90, 180 or 270`);
  }
  return Number(argument) as RotationDegrees;
}

function printJson(file: string, scan: PhotoScan): void {
  const { text, brailleUnicode, corners, warnings, timingsMs } = scan;
  const cells = scan.cells.map(({ row, col, dots, confidence, sourceX, sourceY }) => ({
    row,
    col,
    dots,
    confidence,
    sourceX,
    sourceY,
  }));
  console.log(
    JSON.stringify(
      { file, text, brailleUnicode, corners, warnings, cells, timingsMs },
      (_, value: unknown) => (typeof value === "number" ? Number(value.toFixed(4)) : value),
    ),
  );
}

function printText(file: string, scan: PhotoScan, hasHeading: boolean): void {
  console.log(hasHeading ? `==> ${file} <==\n${scan.text}` : scan.text);
  if (scan.cells.length === 0) console.error(`${file}: no Braille found`);
  scan.warnings.forEach((warning) => console.error(`${file}: warning: ${warning}`));
}

async function scanFiles(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: "boolean" }, rotation: { type: "string" } },
    allowPositionals: true,
  });
  const rotationDegrees = parseRotation(values.rotation);
  if (files.length === 0) throw new UsageError("Expected at least one FILE");

  const services = await loadNodeRecognitionServices();
  for (const file of files) {
    try {
      const bytes = await readFile(resolveArgumentPath(file));
      const scan = await scanPhoto(services, bytes, { rotationDegrees });
      if (values.json) printJson(file, scan);
      else printText(file, scan, files.length > 1);
    } catch (error) {
      process.exitCode = 1;
      if (values.json) console.log(JSON.stringify({ file, error: getErrorMessage(error) }));
      else console.error(`${file}: ${getErrorMessage(error)}`);
    }
  }
}

void runCommand(USAGE, scanFiles);
