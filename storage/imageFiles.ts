import type { FileStore, ScanImages } from "./types";

const IMAGE_FILE_NAME_PATTERN = /^(original|page|thumbnail)-[\w-]+\.jpg$/;

export function createImageFileName(kind: keyof ScanImages, uniqueId: string): string {
  return `${kind}-${uniqueId}.jpg`;
}

export function isImageFileName(fileName: string): boolean {
  return IMAGE_FILE_NAME_PATTERN.test(fileName);
}

/** Never rejects: a file that stays is an orphan, which the next launch deletes. */
export async function discardFiles(fileStore: FileStore, fileNames: string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => fileStore.delete(fileName)));
}
