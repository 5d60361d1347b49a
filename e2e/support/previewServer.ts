import { execSync } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

/** The types that a browser does not infer from the content. */
const CONTENT_TYPES: Record<string, string | undefined> = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".svg": "image/svg+xml",
  ".wasm": "application/wasm",
};

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

function createFileServer(rootDirectory: string): Server {
  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const filePath = path.join(rootDirectory, pathname === "/" ? "index.html" : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    readFile(filePath).then(
      (content) => response.writeHead(200, { "Content-Type": contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
}

/** Exports the preview and serves it, unless `PREVIEW_URL` names one that is already running. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, close: async () => {} };
  }
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "interline-preview-"));
  execSync(`npm run export --workspace dev -- --output-dir "${outputDirectory}"`, {
    env: { ...process.env, EXPO_OFFLINE: "1", NODE_ENV: "production" },
  });
  const server = createFileServer(outputDirectory).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
