import type { SkImage } from "@shopify/react-native-skia";

import { ImageDecodeError } from "@/recognition/errors";
import type { SkiaApi } from "@/recognition/types";

import { assertMaximumImageSize, getImageSize } from "./imageSize";
import { readPixels } from "./readPixels";
import { renderImage } from "./renderImage";
import { ALPHA_TYPE_OPAQUE } from "./skiaEnums";
import { withDisposal } from "./withDisposal";

/**
 * Decodes a JPEG, PNG or WebP file to an opaque raster image, with its EXIF orientation applied and
 * transparent areas drawn over white. The caller disposes the image.
 *
 * @throws {ImageDecodeError | ImageTooLargeError}
 */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  return withDisposal((track) => {
    // The native `fromBytes` reads from the start of the ArrayBuffer, whatever the view's offset.
    const data = track(skia.Data.fromBytes(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes)));
    // On a phone this parses only the header, and a large image would be decoded at every use.
    const lazyImage = skia.Image.MakeImageFromEncoded(data);
    if (!lazyImage) {
      throw new ImageDecodeError(`its ${bytes.length} bytes are not a JPEG, PNG or WebP file`);
    }
    const size = getImageSize(track(lazyImage));
    assertMaximumImageSize(size);
    const image = renderImage(skia, size, (canvas) => {
      if (lazyImage.getImageInfo().alphaType !== ALPHA_TYPE_OPAQUE) {
        canvas.clear(skia.Color("white"));
      }
      canvas.drawImage(lazyImage, 0, 0);
    });
    if (hasMissingRows(image)) {
      image.dispose();
      throw new ImageDecodeError("its pixel data is truncated or corrupt");
    }
    return image;
  });
}

/**
 * Skia reports no error for incomplete data and leaves the missing rows transparent. In every EXIF
 * orientation, the file's last row includes one of two opposite corners.
 */
function hasMissingRows(image: SkImage): boolean {
  const corners = [
    { x: 0, y: 0 },
    { x: image.width() - 1, y: image.height() - 1 },
  ];
  return corners.some((corner) => readPixels(image, { ...corner, width: 1, height: 1 })[3] === 0);
}
