import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { decodeDots, TILE_SIZE_PX } from "@/recognition/dots/modelFormat";
import { ModelLoadError } from "@/recognition/errors";

import { createNodeModelRunner, MODEL_PATH } from "./nodeModel";

const BLANK_TILE = new Uint8Array(TILE_SIZE_PX * TILE_SIZE_PX * 4).fill(200);

let modelPath;
beforeEach(() => {
  modelPath = path.join(mkdtempSync(path.join(tmpdir(), "interline-model-")), "model.tflite");
});
afterEach(() => {
  rmSync(path.dirname(modelPath), { recursive: true });
  jest.restoreAllMocks();
});

it("finds no dot on a blank tile", async () => {
  const dots = decodeDots(await createNodeModelRunner()(BLANK_TILE));
  expect(dots.filter((dot) => dot.confidence > 0.5)).toEqual([]);
});

it("rejects with ModelLoadError for a corrupt model", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  writeFileSync(modelPath, "not a model");
  await expect(createNodeModelRunner(modelPath)(BLANK_TILE)).rejects.toThrow(ModelLoadError);
});

it("retries a load that failed", async () => {
  const runModel = createNodeModelRunner(modelPath);
  await expect(runModel(BLANK_TILE)).rejects.toThrow(ModelLoadError);
  copyFileSync(MODEL_PATH, modelPath);
  await expect(runModel(BLANK_TILE)).resolves.toBeInstanceOf(Float32Array);
});
