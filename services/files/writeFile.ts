import type { File } from "expo-file-system";

/** Creates the file's directory if necessary, and throws unless all of `content` is written. */
export function writeFile(file: File, content: string | Uint8Array): void {
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  file.write(content);
  // On Android the library ignores a short write of bytes, which is what a full disk causes.
  if (typeof content !== "string" && file.size !== content.length) {
    throw new Error(`${file.name} has ${file.size} bytes; expected ${content.length}`);
  }
}
