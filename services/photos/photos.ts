import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import { ImageDecodeError } from "@/recognition/errors";
import { discardTemporaryFile } from "@/services/files/temporaryFiles";
import type { Photo, PhotoService } from "@/services/types";

import { PHOTO_LONG_SIDE_PX } from "./imageLimits";
import { reducePhoto } from "./reducePhoto";

export const photos: PhotoService = {
  pick: pickPhoto,
  readJpeg: (photo) => reducePhoto(photo, PHOTO_LONG_SIDE_PX),
  discard: ({ uri }) => discardTemporaryFile(uri),
};

/** The system's picker runs outside the app, so it needs no permission. */
async function pickPhoto(): Promise<Photo | null> {
  // With these options both platforms copy the file and read its header, without decoding it.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch((cause: unknown) => {
    throw new ImageDecodeError(String(cause), { cause });
  });
  if (!assets?.length) {
    return null;
  }
  const { uri, width, height } = assets[0];
  // For an unreadable header the picker succeeds, with a size of 0 on iOS and -1 on Android.
  if (width <= 0 || height <= 0) {
    // For a file of unknown type Android returns the user's own document, not a copy.
    if (uri.startsWith("file:")) {
      discardTemporaryFile(uri);
    }
    throw new ImageDecodeError(`the picker reports a size of ${width}×${height} px`);
  }
  return { uri, width, height };
}
