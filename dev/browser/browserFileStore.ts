import type { FileStore } from "@/storage/types";

import { readBlobUri } from "./canvasImages";

/** Keeps the images in the browser's cache storage, so that they outlive a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open("scans");
  const blobUris = new Map<string, string>();
  for (const request of await cache.keys()) {
    const response = (await cache.match(request))!;
    blobUris.set(
      new URL(request.url).pathname.slice(1),
      URL.createObjectURL(await response.blob()),
    );
  }

  return {
    write: async (fileName, bytes) => {
      const blob = new Blob([new Uint8Array(bytes)], { type: "image/jpeg" });
      await cache.put(`/${fileName}`, new Response(blob));
      blobUris.set(fileName, URL.createObjectURL(blob));
    },
    read: async (fileName) => {
      const uri = blobUris.get(fileName);
      return uri ? readBlobUri(uri) : null;
    },
    delete: async (fileName) => {
      await cache.delete(`/${fileName}`);
      blobUris.delete(fileName);
    },
    listFileNames: async () => [...blobUris.keys()],
    getUri: (fileName) => blobUris.get(fileName) ?? "data:,",
    getFreeByteCount: async () => null,
  };
}
