import type { Cell, NewScan, ScanImages } from "@/storage/types";

/** Storage treats images as opaque bytes. */
export const TEST_IMAGES: ScanImages = {
  original: Uint8Array.of(1),
  page: Uint8Array.of(2),
  thumbnail: Uint8Array.of(3),
};

export function createTestCell(overrides: Partial<Cell> = {}): Cell {
  return {
    row: 0,
    col: 0,
    dots: 0b000001,
    detectedDots: 0b000001,
    bbox: { x: 10.5, y: 20.25, w: 30, h: 45 },
    confidence: 0.75,
    output: "a",
    role: "letter",
    ...overrides,
  };
}

export function createTestScan(overrides: Partial<NewScan> = {}): NewScan {
  return {
    id: "scan-1",
    title: "Essay 1",
    createdAt: "2027-01-05T10:00:00.000Z",
    corners: [
      [0, 0],
      [1200, 0],
      [1200, 1600],
      [0, 1600],
    ],
    rotationDegrees: 0,
    cells: [createTestCell()],
    text: "a",
    brailleUnicode: "⠁",
    warnings: [],
    ...overrides,
  };
}
