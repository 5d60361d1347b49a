import type { SkImage } from "@shopify/react-native-skia";

import { getImageCorners, getImageSize } from "@/recognition/imaging/imageSize";
import type { Corners, PageFinder } from "@/recognition/types";

/** Finds `corners` in every frame, or by default the frame's own, and leaves images unwarped. */
export function createFakePageFinder(corners?: Corners | null): PageFinder {
  return {
    find: (frame) => (corners === undefined ? getImageCorners(getImageSize(frame)) : corners),
    getFramingHint: () => null,
    // A copy, because the caller disposes both the input and the result.
    warp: (image) => image.makeNonTextureImage() as SkImage,
  };
}
