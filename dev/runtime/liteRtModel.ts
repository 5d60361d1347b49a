import { getGlobalLiteRtPromise, loadAndCompile, Tensor, type CompiledModel } from "@litertjs/core";

import { ModelLoadError } from "@/recognition/errors";
import type { RunModel } from "@/recognition/types";

export interface LiteRtSource {
  /** Calls `loadLiteRt` in the way that the host needs. */
  loadRuntime(): Promise<unknown>;
  /** Resolves to the URL or the bytes of the .tflite file. */
  getModel(): Promise<string | Uint8Array>;
}

/** Runs a model with LiteRT.js on the CPU. The next call retries a load that failed. */
export function createLiteRtModelRunner(source: LiteRtSource): RunModel {
  let modelPromise: Promise<CompiledModel> | undefined;
  return async (pixels) => {
    modelPromise ??= loadModel(source).catch((error: unknown) => {
      modelPromise = undefined;
      throw new ModelLoadError(error);
    });
    return runCompiledModel(await modelPromise, pixels);
  };
}

async function loadModel(source: LiteRtSource): Promise<CompiledModel> {
  await (getGlobalLiteRtPromise() ?? source.loadRuntime());
  return loadAndCompile(await source.getModel(), { accelerator: "wasm" });
}

async function runCompiledModel(model: CompiledModel, pixels: Uint8Array): Promise<Float32Array> {
  const input = new Tensor(pixels as Uint8Array<ArrayBuffer>, model.getInputDetails()[0].shape);
  let outputs: Tensor[] = [];
  try {
    outputs = await model.run(input);
    return new Float32Array(outputs[0].toTypedArray());
  } finally {
    [input, ...outputs].forEach((tensor) => tensor.delete());
  }
}
