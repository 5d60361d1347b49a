import type { CellPosition } from "@/braille/types";
import type { RecognitionStage } from "@/recognition/types";
import type { Photo } from "@/services/types";
import type { ScanImages, ScanReading } from "@/storage/types";

import type { ScanFailure } from "./scanFailure";

/** "converted" is a draft: a new scan, or a saved one with changes that are not stored yet. */
export type ScanStatus =
  "idle" | "detecting" | "captured" | RecognitionStage | "converted" | "saved" | "failed";

/**
 * The scan that Result shows. It is passed as a prop, so it must hold no typed array: React's
 * development build enumerates every element of a changed prop for its performance log.
 */
export interface OpenScan {
  id: string;
  createdAt: string;
  /** Null until the first save. */
  title: string | null;
  reading: ScanReading;
}

export interface ScanData {
  status: ScanStatus;
  /** The temporary file that is being read, or that failed. */
  photo: Photo | null;
  /** The photo, upright and without EXIF data. Null if it is unreadable or missing. */
  originalJpeg: Uint8Array | null;
  /** The corrected page. Null if there is no scan, or if a saved scan's file is missing. */
  pageJpeg: Uint8Array | null;
  /** The files that the next save writes. */
  unsavedImages: ScanImages | undefined;
  failure: ScanFailure | null;
  scan: OpenScan | null;
  isRotating: boolean;
}

interface ScanActions {
  startDetecting(): void;
  stopDetecting(): void;
  /** Takes ownership of `photo`'s temporary file. */
  startScan(photo: Photo): void;
  retryScan(): void;
  /** Returns to "idle" unless the photo was already read. A late result is discarded. */
  cancelScan(): void;
  openSavedScan(id: string): Promise<void>;
  closeScan(): void;
  /** Rejects if the write fails, and the scan stays a draft. */
  saveScan(title: string): Promise<void>;
  /** A saved scan stores the correction. If that write rejects, the scan becomes a draft. */
  correctDot(position: CellPosition, dotNumber: number): Promise<void>;
  /**
   * Reads the photo again, rotated by a further 90 degrees, as a draft: a stored scan is unchanged
   * until the next save. Rejects if recognition fails, and the current reading stays.
   */
  rotateScan(): Promise<void>;
}

export type ScanState = ScanData & ScanActions;
