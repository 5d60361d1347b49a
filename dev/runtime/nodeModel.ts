import { loadLiteRt } from "@litertjs/core";
import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { RunModel } from "@/recognition/types";

import { createLiteRtModelRunner } from "./liteRtModel";

export const MODEL_PATH = path.join(__dirname, "../../assets/models/dot-detector.tflite");

export function createNodeModelRunner(modelPath: string = MODEL_PATH): RunModel {
  return createLiteRtModelRunner({
    loadRuntime,
    getModel: async () => new Uint8Array(await readFile(modelPath)),
  });
}

/** LiteRT.js supports only browsers, so this defines the globals that it uses in a web worker. */
function loadRuntime(): Promise<unknown> {
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: importWasmLoader,
    Module: { printErr: printRuntimeError },
  });
  // The runtime always requests a WebGPU device, and prints a stack trace if the request throws.
  const adapter = { limits: {}, features: new Set(), requestDevice: async () => null };
  globalThis.navigator ??= {} as Navigator;
  Object.assign(navigator, { gpu: { requestAdapter: async () => adapter } });
  return loadLiteRt(path.join(require.resolve("@litertjs/core"), "../../wasm"));
}

/** The loader is a classic script inside an ES module package, so `require` rejects it. */
function importWasmLoader(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, "utf8")}\nself.ModuleFactory = ModuleFactory;`;
  new Function("require", "__dirname", source)(require, path.dirname(scriptPath));
}

/** The runtime writes its start-up log to standard error. */
function printRuntimeError(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}
