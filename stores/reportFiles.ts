import type { SharedFile } from "@/services/types";
import type { Report, ScanReading } from "@/storage/types";

import type { ScanData } from "./scanState";

// docs/exports.md describes the data file. Raise the version when a field changes meaning.
const REPORT_FORMAT_VERSION = 1;

export const MAX_NOTE_LENGTH = 500;
export const MAX_EXPECTED_TEXT_LENGTH = 2000;

type ReportSubject = Pick<ScanData, "scan" | "pageJpeg" | "originalJpeg" | "failure">;

export interface ReportImage {
  kind: "page" | "photo";
  jpeg: Uint8Array;
}

/**
 * Prefers the corrected page, which the cells' boxes refer to and which omits the surroundings.
 * With no cells the crop itself may be the fault, so the whole photo is sent.
 */
export function selectReportImage({
  scan,
  pageJpeg,
  originalJpeg,
}: ReportSubject): ReportImage | null {
  if (pageJpeg && scan && scan.reading.cells.length > 0) return { kind: "page", jpeg: pageJpeg };
  return originalJpeg && { kind: "photo", jpeg: originalJpeg };
}

function serializeReading({ cells, ...reading }: ScanReading): object {
  return {
    ...reading,
    cells: cells.map(({ row, col, dots, detectedDots, confidence, bbox }) => ({
      row,
      col,
      dots,
      detectedDots,
      confidence,
      bbox,
    })),
  };
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toFixed(3)) : value;
}

/** Returns the image, if there is one, and the JSON data file. */
export function createReportFiles(
  report: Report,
  subject: ReportSubject,
  appVersion: string | null,
): SharedFile[] {
  const baseName = `interline-report-${report.id.slice(0, 8)}`;
  const imageName = `${baseName}.jpg`;
  const image = selectReportImage(subject);
  const data = {
    formatVersion: REPORT_FORMAT_VERSION,
    appVersion,
    id: report.id,
    createdAt: report.createdAt,
    note: report.note,
    expectedText: report.expectedText,
    image: image && { fileName: imageName, kind: image.kind },
    failure: subject.failure,
    reading: subject.scan && serializeReading(subject.scan.reading),
  };
  const dataFile = {
    name: `${baseName}.json`,
    mimeType: "application/json",
    content: JSON.stringify(data, roundNumber),
  };
  return image
    ? [{ name: imageName, mimeType: "image/jpeg", content: image.jpeg }, dataFile]
    : [dataFile];
}
