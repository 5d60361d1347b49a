import type { Corners, RecognizedCell, RotationDegrees, ScanWarning } from "@/recognition/types";

export interface Cell extends RecognizedCell {
  /** The dots that were recognised. A cell whose `dots` differ was corrected by the user. */
  detectedDots: number;
}

/** The part of a scan that a correction or a rotation changes. */
export interface ScanReading {
  /** In pixels of the original image. The image's own corners if no page was found. */
  corners: Corners;
  rotationDegrees: RotationDegrees;
  /** In reading order. */
  cells: Cell[];
  text: string;
  brailleUnicode: string;
  warnings: ScanWarning[];
}

export interface NewScan extends ScanReading {
  id: string;
  title: string;
  /** ISO 8601 in UTC, as are all stored times. */
  createdAt: string;
}

export interface Scan extends NewScan {
  updatedAt: string;
}

/** One row of the library. */
export interface ScanSummary {
  id: string;
  title: string;
  createdAt: string;
  /** The first 60 characters of the text on one line, followed by "…" if there are more. */
  excerpt: string;
  thumbnailUri: string;
}

/** JPEG files that depend on the reading. */
export interface PageImages {
  page: Uint8Array;
  thumbnail: Uint8Array;
}

export interface ScanImages extends PageImages {
  original: Uint8Array;
}

/** Every write is atomic, and writes run in call order. */
export interface ScanRepository {
  /**
   * Does nothing if a scan with the same `id` is already saved.
   *
   * @throws {StorageFullError} if under 50 MB is free or a write fails.
   */
  save(scan: NewScan, images: ScanImages): Promise<void>;
  /**
   * Stores a correction or, with `images`, a reading at another rotation.
   *
   * @throws {StorageFullError} if a write fails.
   */
  updateReading(id: string, reading: ScanReading, images?: PageImages): Promise<void>;
  delete(id: string): Promise<void>;
  get(id: string): Promise<Scan | null>;
  /** Resolves to null if the file is missing. */
  readImage(id: string, kind: keyof ScanImages): Promise<Uint8Array | null>;
  /**
   * Resolves to the newest `limit` scans whose title or text contains `query`, ignoring case,
   * accents and line breaks. An empty `query` matches every scan.
   */
  search(query: string, limit: number): Promise<ScanSummary[]>;
  /** Deletes the image files that an interrupted write left without a scan. */
  deleteOrphanFiles(): Promise<void>;
}

export interface Report {
  id: string;
  /** Stored as null until the scan that it names is saved. */
  scanId: string | null;
  createdAt: string;
  note: string;
  expectedText: string;
  sharedAt: string | null;
}

export interface ReportRepository {
  /** Replaces a report with the same `id`. */
  save(report: Report): Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** One directory of image files. */
export interface FileStore {
  write(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file is missing. */
  read(fileName: string): Promise<Uint8Array | null>;
  /** Does nothing if the file is missing. */
  delete(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns a URI for `<Image>` that is valid until the app exits. */
  getUri(fileName: string): string;
  /** Resolves to null if the system does not report it. */
  getFreeByteCount(): Promise<number | null>;
}
