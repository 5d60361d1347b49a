import { loadTensorflowModel, type TfliteModel } from "react-native-fast-tflite";

import { ModelLoadError } from "@/recognition/errors";
import type { RunModel } from "@/recognition/types";
import { createTaskQueue } from "@/storage/taskQueue";

import { getModelAsset } from "./modelAsset";

/** Runs the model on the CPU, off the JavaScript thread. The next call retries a failed load. */
export function createModelRunner(): RunModel {
  // The interpreter has one set of buffers, and a cancelled scan's run may still be using them.
  const enqueueTask = createTaskQueue();
  let model: TfliteModel | undefined;
  return (pixels) =>
    enqueueTask(async () => {
      model ??= await loadModel();
      return runModel(model, pixels);
    });
}

async function loadModel(): Promise<TfliteModel> {
  try {
    // In an Android release build the asset is a resource with no URL until it is copied out.
    const { localUri } = await getModelAsset().downloadAsync();
    return await loadTensorflowModel({ url: localUri! }, []);
  } catch (error) {
    throw new ModelLoadError(error);
  }
}

async function runModel(model: TfliteModel, pixels: Uint8Array): Promise<Float32Array> {
  // The library ignores a buffer of the wrong size and runs on the previous input.
  const expectedLength = model.inputs[0].shape.reduce((product, size) => product * size);
  if (pixels.length !== expectedLength) {
    throw new RangeError(`pixels has ${pixels.length} bytes; expected ${expectedLength}`);
  }
  const { buffer } = pixels.length === pixels.buffer.byteLength ? pixels : pixels.slice();
  const [output] = await model.run([buffer as ArrayBuffer]);
  return new Float32Array(output).slice();
}
