import { createThumbnail } from "@/recognition/imaging/createThumbnail";
import { decodeImage } from "@/recognition/imaging/decodeImage";
import { encodeJpeg } from "@/recognition/imaging/encodeJpeg";
import { getImageCorners, getImageSize } from "@/recognition/imaging/imageSize";
import { withDisposal } from "@/recognition/imaging/withDisposal";
import { recognizePage } from "@/recognition/recognizePage";
import type { RecognitionOptions, RecognitionServices } from "@/recognition/types";
import type { ScanImages, ScanReading } from "@/storage/types";

export interface PhotoReading {
  reading: ScanReading;
  images: ScanImages;
}

/** Recognises the JPEG `original`. The result holds no Skia object, so it needs no disposal. */
export async function readPhoto(
  services: RecognitionServices,
  original: Uint8Array,
  options: RecognitionOptions,
): Promise<PhotoReading> {
  const photo = decodeImage(services.skia, original);
  try {
    const page = await recognizePage(services, photo, options);
    return withDisposal((track) => ({
      images: {
        original,
        page: encodeJpeg(track(page.pageImage)),
        thumbnail: encodeJpeg(track(createThumbnail(services.skia, page.pageImage, page.cells))),
      },
      reading: {
        corners: page.corners ?? getImageCorners(getImageSize(photo)),
        rotationDegrees: page.rotationDegrees,
        cells: page.cells.map((cell) => ({ ...cell, detectedDots: cell.dots })),
        text: page.text,
        brailleUnicode: page.brailleUnicode,
        warnings: page.warnings,
      },
    }));
  } finally {
    photo.dispose();
  }
}
