import { startPreviewServer, type PreviewServer } from "./previewServer";

declare global {
  var previewServer: PreviewServer;
}

export default async function setUpPreview(): Promise<void> {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
