// Checks the output of `expo export --source-maps`. Usage: tsx scripts/checkBundles.ts DIRECTORY
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const MODEL_PATH = path.join(__dirname, "../assets/models/dot-detector.tflite");

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|scripts)\/|\/node_modules\/(@litertjs|canvaskit-wasm|react-native-web|sql\.js)\//;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function checkBundle(exportDirectory: string, platform: "ios" | "android"): void {
  const readFile = (relativePath: string): Buffer =>
    readFileSync(path.join(exportDirectory, relativePath));
  const { fileMetadata } = JSON.parse(readFile("metadata.json").toString());
  const { bundle, assets }: PlatformMetadata = fileMetadata[platform];
  const sources: string[] = JSON.parse(readFile(`${bundle}.map`).toString()).sources;

  const modelAsset = assets.find(({ ext }) => ext === "tflite");
  assert(
    modelAsset && readFile(modelAsset.path).equals(readFileSync(MODEL_PATH)),
    `The ${platform} bundle does not hold ${MODEL_PATH}`,
  );
  // This also proves that the source paths have the form that the pattern expects.
  assert(sources.includes("/index.ts"), `The ${platform} bundle does not hold /index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle holds development code: ${developmentSources.join(", ")}`,
  );

  const sizeMb = (readFile(bundle).length / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB of bytecode, with the model and no development code`);
}

checkBundle(process.argv[2], "ios");
checkBundle(process.argv[2], "android");
