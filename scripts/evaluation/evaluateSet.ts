import { sort } from "d3-array";
import { mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

import type { RecognitionServices } from "@/recognition/types";
import { scanPhoto } from "@/scripts/support/scanPhoto";

import type { LabelledPhoto } from "./labels";
import { countOutcomes } from "./matchCells";
import { MAX_CORNER_ERROR } from "./metrics";
import { writeOverlay } from "./overlay";
import { scorePage, type PageScore } from "./scorePage";
import type { EvaluationSet } from "./sets";

const MAX_OVERLAY_COUNT = 6;

export interface EvaluatedPage extends PageScore {
  /** The image file as it was scanned. */
  photo: Uint8Array;
}

export async function* evaluatePhotos(
  services: RecognitionServices,
  set: EvaluationSet,
  photos: readonly LabelledPhoto[],
): AsyncGenerator<EvaluatedPage> {
  for (const { name, photoPath, label } of photos) {
    for (const degrees of set.photoRotationsDegrees ?? [0]) {
      const photo = await readRotatedPhoto(photoPath, degrees);
      const scan = await scanPhoto(services, photo, set.options);
      yield { ...scorePage(degrees === 0 ? name : `${name}@${degrees}`, scan, label), photo };
    }
  }
}

/** Replaces `outputDirectory` with the overlays of the pages that have the most errors. */
export async function writeWorstOverlays(
  pages: readonly EvaluatedPage[],
  outputDirectory: string,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const failingPages = pages.filter((page) => countErrors(page) > 0);
  for (const page of sort(failingPages, (page) => -countErrors(page)).slice(0, MAX_OVERLAY_COUNT)) {
    const fileName = `${page.name.replace("/", "-")}.jpg`;
    await writeOverlay(page.photo, page, path.join(outputDirectory, fileName));
  }
}

function readRotatedPhoto(photoPath: string, degrees: number): Promise<Uint8Array> {
  return degrees === 0
    ? readFile(photoPath)
    : sharp(photoPath).autoOrient().rotate(degrees).jpeg({ quality: 95 }).toBuffer();
}

function countErrors({ outcomes, cornerError, hasWrongWarning, label, scan }: PageScore): number {
  const hasWrongText = typeof label.text === "string" && label.text !== scan.text;
  const pageErrors = [cornerError > MAX_CORNER_ERROR, hasWrongWarning, hasWrongText];
  return outcomes.length - countOutcomes(outcomes, "correct") + pageErrors.filter(Boolean).length;
}
