import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import type { FileStore } from "@/storage/types";

import { writeFile } from "./writeFile";

export function createImageFileStore(): FileStore {
  const directory = new Directory(Paths.document, "scans");
  return {
    write: async (fileName, bytes) => writeFile(new File(directory, fileName), bytes),
    read: async (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    delete: async (fileName) => {
      const file = new File(directory, fileName);
      if (file.exists) {
        file.delete();
      }
    },
    // `Directory.list` would block the JavaScript thread while it creates a native object per file.
    listFileNames: async () => (directory.exists ? readDirectoryAsync(directory.uri) : []),
    getUri: (fileName) => Paths.join(directory, fileName),
    getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
  };
}
