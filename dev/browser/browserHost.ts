import AsyncStorage from "@react-native-async-storage/async-storage";
import { Skia } from "@shopify/react-native-skia";
import { randomUUID } from "expo-crypto";

import { createBrowserModelRunner } from "@/dev/runtime/browserModel";
import type { Host } from "@/dev/standIns/createStandInServices";
import { createDotDetector } from "@/recognition/dots/dotDetector";
import { createPageFinder } from "@/recognition/page/pageFinder";
import { clipboard } from "@/services/clipboard";
import { openDatabaseConnection } from "@/services/databaseConnection";
import { getModelAsset } from "@/services/model/modelAsset";

import { createBrowserFileStore } from "./browserFileStore";
import { browserPhotos } from "./browserPhotos";
import { browserSceneImages } from "./browserSceneImages";
import { downloadFile } from "./downloadFile";
import { playUtterance } from "./playUtterance";

export async function createBrowserHost(): Promise<Host> {
  return {
    skia: Skia,
    pageFinder: createPageFinder(Skia),
    dotDetector: createDotDetector(Skia, createBrowserModelRunner(getModelAsset().uri, "/wasm/")),
    displaySettings: {
      isReduceMotionEnabled: matchMedia("(prefers-reduced-motion: reduce)").matches,
      isHighContrastEnabled: matchMedia("(prefers-contrast: more)").matches,
    },
    photos: browserPhotos,
    sceneImages: browserSceneImages,
    settingsStorage: AsyncStorage,
    storageBackend: {
      openConnection: openDatabaseConnection,
      fileStore: await createBrowserFileStore(),
      createId: randomUUID,
    },
    copyText: clipboard.copyText,
    deliverFile: downloadFile,
    playUtterance,
    // Without `preventScroll`, the browser scrolls the container of a sheet that is still opening.
    focusView: (view) => (view as unknown as HTMLElement).focus({ preventScroll: true }),
  };
}
