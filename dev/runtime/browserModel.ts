import { loadLiteRt } from "@litertjs/core";

import type { RunModel } from "@/recognition/types";

import { createLiteRtModelRunner } from "./liteRtModel";

/** `wasmDirectoryUrl` serves the files of @litertjs/core/wasm. */
export function createBrowserModelRunner(modelUrl: string, wasmDirectoryUrl: string): RunModel {
  return createLiteRtModelRunner({
    loadRuntime: () => loadLiteRt(wasmDirectoryUrl),
    getModel: async () => modelUrl,
  });
}
