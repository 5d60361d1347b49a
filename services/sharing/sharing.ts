import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import Share from "react-native-share";

import { SHARED_FILES_DIRECTORY_NAME } from "@/services/files/temporaryFiles";
import { writeFile } from "@/services/files/writeFile";
import type { SharedFile, SharingService } from "@/services/types";

import { sanitizeFileName } from "./fileName";

export const sharing: SharingService = {
  shareFile: async (file) => shareAsync(writeSharedFile(file), { mimeType: file.mimeType }),

  shareFiles: async (files) => {
    const { success } = await Share.open({
      urls: files.map(writeSharedFile),
      failOnCancel: false,
      // iOS terminates an app that saves to Photos without a usage description for it.
      excludedActivityTypes: ["com.apple.UIKit.activity.SaveToCameraRoll"],
    });
    // Android also reports a dismissal if the receiving app sets no result, and most set none.
    return success || Platform.OS === "android";
  },
};

/** Returns the file's URI. The file stays until the next launch, as another app reads it later. */
function writeSharedFile({ name, content }: SharedFile): string {
  const fileName = sanitizeFileName(name);
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY_NAME, randomUUID(), fileName);
  writeFile(file, content);
  return file.uri;
}
