import type { SharedFile } from "@/services/types";

/** A download stands in for the share sheet. */
export function downloadFile({ name, mimeType, content }: SharedFile): void {
  const blobPart = typeof content === "string" ? content : new Uint8Array(content);
  const href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
}
