import type { SkImage, Skia } from "@shopify/react-native-skia";

import type { CellRole } from "@/braille/types";

/** The Skia API: the native module on a phone, CanvasKit in Node and Chromium. */
export type SkiaApi = typeof Skia;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Corner = [x: number, y: number];

/** Page corners in image pixels, clockwise from the top left of the image. */
export type Corners = [Corner, Corner, Corner, Corner];

/** Clockwise rotation that makes the photographed page upright. */
export type RotationDegrees = 0 | 90 | 180 | 270;

/** The camera movement that brings the whole page into the frame. */
export type FramingHint =
  "moveLeft" | "moveRight" | "moveUp" | "moveDown" | "moveBack" | "moveCloser";

export interface PageFinder {
  /** Returns the largest quadrilateral that covers at least 20% of `frame`, or null. */
  find(frame: SkImage): Corners | null;
  /** For a `frame` in which `find` returns null. Returns null if no paper is visible. */
  getFramingHint(frame: SkImage): FramingHint | null;
  /** Returns a new image, 1600 px on its long side. The caller disposes it. */
  warp(image: SkImage, corners: Corners): SkImage;
}

/** A recto or verso dot, in pixels of the image passed to `DotDetector.detect`. */
export interface Dot extends Point {
  confidence: number;
  /** Vector toward the bright side of the dot. Recto and verso dots point opposite ways. */
  shadingX: number;
  shadingY: number;
  /** Log-odds that the dot is raised, judged from its own appearance. */
  convexity: number;
  /** The range of brightness across the dot, relative to its brightest part. Always positive. */
  contrast: number;
}

export interface DotDetector {
  detect(image: SkImage): Promise<Dot[]>;
}

/**
 * Runs the model on one uint8 RGBA tensor and resolves to a copy of its one float32 output.
 * The first call loads the model, and rejects with `ModelLoadError` if that fails.
 */
export type RunModel = (pixels: Uint8Array) => Promise<Float32Array>;

/**
 * Two dot pitches wide and three high, so dot centres lie at 1/4 and 3/4 of `w` and at 1/6, 1/2
 * and 5/6 of `h`. `x` and `y` are the top left corner, in pixels of `PageReading.pageImage`.
 */
export interface BoundingBox extends Point {
  w: number;
  h: number;
}

export interface RecognizedCell {
  row: number;
  col: number;
  dots: number;
  bbox: BoundingBox;
  confidence: number;
  output: string;
  role: CellRole;
}

export const LOW_CONFIDENCE_THRESHOLD = 0.6;

export type ScanWarning = "notGrade1" | "contracted" | "mirrored";

export type RecognitionStage = "correcting" | "recognising" | "converting";

export interface RecognitionServices {
  skia: SkiaApi;
  pageFinder: PageFinder;
  dotDetector: DotDetector;
}

export interface RecognitionOptions {
  /** Disables automatic orientation. */
  rotationDegrees?: RotationDegrees;
  /** Awaited before each stage. A rejection aborts recognition and releases its images. */
  onStageStart?: (stage: RecognitionStage) => Promise<void>;
}

export interface PageReading {
  /** The corrected, upright page. The caller disposes it. */
  pageImage: SkImage;
  /** Maps a point of `pageImage` to the photo. */
  mapToPhoto: (point: Point) => Point;
  /** Null if the whole photo was read. */
  corners: Corners | null;
  rotationDegrees: RotationDegrees;
  /**
   * In reading order, with zero-based `row` and `col`. A row holds every position from column 0 to
   * its last cell, blank cells included. A blank row holds none.
   */
  cells: RecognizedCell[];
  text: string;
  brailleUnicode: string;
  warnings: ScanWarning[];
  timingsMs: Record<string, number>;
}
