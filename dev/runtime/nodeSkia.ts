import CanvasKitInit from "canvaskit-wasm/full";

import type { SkiaApi } from "@/recognition/types";

// The package's entry point imports React Native. Its CanvasKit binding alone does not.
const { JsiSkApi } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types are in another directory
  require("@shopify/react-native-skia/lib/commonjs/skia/web") as typeof import("@shopify/react-native-skia/lib/typescript/src/skia/web");

let skiaPromise: Promise<SkiaApi> | undefined;

/** Loads the app's Skia API over CanvasKit, once for each process. */
export function loadNodeSkia(): Promise<SkiaApi> {
  skiaPromise ??= CanvasKitInit().then(JsiSkApi);
  return skiaPromise;
}
