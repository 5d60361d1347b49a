import { decodeImage } from "../imaging/decodeImage";
import { getImageSize } from "../imaging/imageSize";
import { withDisposal } from "../imaging/withDisposal";
import type { Corners, FramingHint, RecognitionServices, Size } from "../types";

export interface DetectedPage {
  corners: Corners;
  frameSize: Size;
}

export interface FrameInspection {
  page: DetectedPage | null;
  framingHint: FramingHint | null;
}

export function inspectPreviewFrame(
  { skia, pageFinder }: RecognitionServices,
  jpeg: Uint8Array,
  needsFramingHint: boolean,
): FrameInspection {
  return withDisposal((track) => {
    const frame = track(decodeImage(skia, jpeg));
    const corners = pageFinder.find(frame);
    if (corners) {
      return { page: { corners, frameSize: getImageSize(frame) }, framingHint: null };
    }
    return { page: null, framingHint: needsFramingHint ? pageFinder.getFramingHint(frame) : null };
  });
}
