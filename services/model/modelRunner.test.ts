import { loadTensorflowModel, type TfliteModel } from "react-native-fast-tflite";

import { ModelLoadError } from "@/recognition/errors";

import { createModelRunner } from "./modelRunner";

jest.mock("react-native-fast-tflite", () => ({ loadTensorflowModel: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///m.tflite" }) }) },
}));

/** An identity model that shares its input and output buffers between runs, as the library does. */
function createIdentityModel() {
  const input = new Uint8Array(2);
  const output = new Float32Array(2);
  return {
    inputs: [{ shape: [1, 2] }],
    run: async ([buffer]: ArrayBuffer[]) => {
      if (buffer.byteLength === input.length) {
        input.set(new Uint8Array(buffer));
      }
      await new Promise(setImmediate);
      output.set(input);
      return [output.buffer];
    },
  } as TfliteModel;
}

beforeEach(() => {
  jest.mocked(loadTensorflowModel).mockReset().mockResolvedValue(createIdentityModel());
});

it("does not load the model before the first run", async () => {
  createModelRunner();
  await new Promise(setImmediate);
  expect(loadTensorflowModel).not.toHaveBeenCalled();
});

it("loads the asset's local file once, without delegates", async () => {
  const runModel = createModelRunner();
  await Promise.all([runModel(Uint8Array.of(1, 2)), runModel(Uint8Array.of(3, 4))]);
  expect(jest.mocked(loadTensorflowModel).mock.calls).toEqual([[{ url: "file:///m.tflite" }, []]]);
});

it("gives each of two concurrent runs its own output", async () => {
  const runModel = createModelRunner();
  const outputs = await Promise.all([runModel(Uint8Array.of(1, 2)), runModel(Uint8Array.of(3, 4))]);
  expect(outputs).toEqual([Float32Array.of(1, 2), Float32Array.of(3, 4)]);
});

it("passes only the bytes of a view into a larger buffer", async () => {
  const pixels = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
  expect(await createModelRunner()(pixels)).toEqual(Float32Array.of(2, 3));
});

it("rejects an input of the wrong size", async () => {
  await expect(createModelRunner()(new Uint8Array(3))).rejects.toThrow("3 bytes; expected 2");
});

it("retries a load that failed with ModelLoadError", async () => {
  jest.mocked(loadTensorflowModel).mockRejectedValueOnce(new Error("Failed to create model"));
  const runModel = createModelRunner();
  await expect(runModel(Uint8Array.of(1, 2))).rejects.toThrow(ModelLoadError);
  expect(await runModel(Uint8Array.of(1, 2))).toEqual(Float32Array.of(1, 2));
});
