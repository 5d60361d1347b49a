import { ImageDecodeError } from "@/recognition/errors";
import { getReducedSize, PHOTO_LONG_SIDE_PX } from "@/services/photos/imageLimits";
import type { PhotoService } from "@/services/types";

import { drawJpeg, loadImageElement } from "./canvasImages";

/** A file chooser stands in for the photo picker, and a canvas for the native image converter. */
export const browserPhotos: PhotoService = {
  pick: async () => {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const uri = URL.createObjectURL(file);
    const { width, height } = await loadPhoto(uri);
    return { uri, width, height };
  },
  readJpeg: async ({ uri }) => {
    const image = await loadPhoto(uri);
    const size = getReducedSize(image, PHOTO_LONG_SIDE_PX);
    return drawJpeg(size, (context) => {
      context.fillStyle = "white";
      context.fillRect(0, 0, size.width, size.height);
      context.drawImage(image, 0, 0, size.width, size.height);
    });
  },
  discard: ({ uri }) => URL.revokeObjectURL(uri),
};

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*",
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

function loadPhoto(uri: string): Promise<HTMLImageElement> {
  return loadImageElement(uri).catch((cause: Error) => {
    throw new ImageDecodeError(cause.message, { cause });
  });
}
