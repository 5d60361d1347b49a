import { createDotDetector } from "@/recognition/dots/dotDetector";
import { createPageFinder } from "@/recognition/page/pageFinder";
import type { RecognitionServices, RunModel } from "@/recognition/types";

import { createNodeModelRunner } from "./nodeModel";
import { loadNodeSkia } from "./nodeSkia";

/** The app's page finder and dot detector, running in WebAssembly. */
export async function loadNodeRecognitionServices(
  runModel: RunModel = createNodeModelRunner(),
): Promise<RecognitionServices> {
  const skia = await loadNodeSkia();
  return {
    skia,
    pageFinder: createPageFinder(skia),
    dotDetector: createDotDetector(skia, runModel),
  };
}
