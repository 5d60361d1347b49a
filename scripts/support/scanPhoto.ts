import { decodeImage } from "@/recognition/imaging/decodeImage";
import { recognizePage } from "@/recognition/recognizePage";
import { getBoxCenter } from "@/recognition/review/cellGeometry";
import type {
  PageReading,
  RecognitionOptions,
  RecognitionServices,
  RecognizedCell,
} from "@/recognition/types";

export interface ScannedCell extends RecognizedCell {
  /** The center of the cell, in pixels of the photo after EXIF orientation. */
  sourceX: number;
  sourceY: number;
}

export interface PhotoScan extends Omit<PageReading, "pageImage"> {
  cells: ScannedCell[];
}

/** Runs the app's pipeline on the bytes of an image file, and releases every image. */
export async function scanPhoto(
  services: RecognitionServices,
  bytes: Uint8Array,
  options: RecognitionOptions = {},
): Promise<PhotoScan> {
  const startMs = performance.now();
  const photo = decodeImage(services.skia, bytes);
  const decodeMs = performance.now() - startMs;
  try {
    const { pageImage, ...reading } = await recognizePage(services, photo, options);
    pageImage.dispose();
    return {
      ...reading,
      cells: reading.cells.map((cell) => {
        const { x, y } = reading.mapToPhoto(getBoxCenter(cell.bbox));
        return { ...cell, sourceX: x, sourceY: y };
      }),
      timingsMs: { decode: decodeMs, ...reading.timingsMs, total: performance.now() - startMs },
    };
  } finally {
    photo.dispose();
  }
}
