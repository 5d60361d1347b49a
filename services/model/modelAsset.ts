import { Asset } from "expo-asset";

export function getModelAsset(): Asset {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro registers assets by require
  return Asset.fromModule(require("../../assets/models/dot-detector.tflite"));
}
