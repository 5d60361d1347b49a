import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { loadNodeRecognitionServices } from "@/dev/runtime/nodeServices";

import { evaluatePhotos, writeWorstOverlays, type EvaluatedPage } from "./evaluation/evaluateSet";
import { listLabelledPhotos, type LabelledPhoto } from "./evaluation/labels";
import { createSetReport, formatPageScore, TABLE_HEADING } from "./evaluation/report";
import { SETS, type EvaluationSet, type SetName } from "./evaluation/sets";
import { THRESHOLDS } from "./evaluation/thresholds";
import { resolveArgumentPath, runCommand, UsageError } from "./support/commandLine";

const USAGE = "npm run evaluate -- [--set NAME]... [--verbose] DATA_DIRECTORY";
const RENDERED_DIRECTORY = path.join(__dirname, "../dev/pages");
const OVERLAY_DIRECTORY = path.join(__dirname, "../evaluation-overlays");

function parseSetName(name: string): SetName {
  const setNames = Object.keys(SETS);
  if (!setNames.includes(name)) {
    throw new UsageError(`--set is "${name}"; expected one of ${setNames.join(", ")}`);
  }
  return name as SetName;
}

function listSetPhotos(set: EvaluationSet, dataDirectory: string): LabelledPhoto[] {
  const root =
    set.source === "rendered" ? RENDERED_DIRECTORY : path.join(dataDirectory, "validation");
  return set.directories.flatMap((name) => {
    const directory = path.join(root, name);
    const photos = existsSync(directory) ? listLabelledPhotos(directory) : [];
    if (photos.length === 0) throw new UsageError(`Found no .jpg photo in ${directory}`);
    return photos;
  });
}

async function evaluateSets(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { set: { type: "string", multiple: true }, verbose: { type: "boolean" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new UsageError("Expected exactly one DATA_DIRECTORY");
  const dataDirectory = resolveArgumentPath(positionals[0]);
  // Every label is read first, so that a missing directory fails before minutes of scanning.
  const inputs = (values.set ?? Object.keys(SETS))
    .map(parseSetName)
    .map((name) => ({ name, set: SETS[name], photos: listSetPhotos(SETS[name], dataDirectory) }));

  const services = await loadNodeRecognitionServices();
  console.log(TABLE_HEADING);
  for (const { name, set, photos } of inputs) {
    const pages: EvaluatedPage[] = [];
    for await (const page of evaluatePhotos(services, set, photos)) {
      pages.push(page);
      if (values.verbose) console.log(formatPageScore(page, set));
    }
    for (const row of createSetReport(name, set, pages, THRESHOLDS[name])) {
      console.log(row.text);
      if (!row.isPassing) process.exitCode = 1;
    }
    await writeWorstOverlays(pages, path.join(OVERLAY_DIRECTORY, name));
  }
  console.log(`\nOverlays of the worst pages: ${OVERLAY_DIRECTORY}`);
}

void runCommand(USAGE, evaluateSets);
