import AsyncStorage from "@react-native-async-storage/async-storage";
import { Skia } from "@shopify/react-native-skia";
import { randomUUID } from "expo-crypto";

import { createDotDetector } from "@/recognition/dots/dotDetector";
import { createPageFinder } from "@/recognition/page/pageFinder";
import { createRepositories } from "@/storage/createRepositories";

import { accessibility } from "./accessibility";
import { createAppIconService } from "./appIcon";
import { createCameraService } from "./camera/camera";
import { clipboard } from "./clipboard";
import { openDatabaseConnection } from "./databaseConnection";
import { createImageFileStore } from "./files/imageFileStore";
import { haptics } from "./haptics";
import { createModelRunner } from "./model/modelRunner";
import { photos } from "./photos/photos";
import { sharing } from "./sharing/sharing";
import { createSpeechService } from "./speech/speech";
import type { Services } from "./types";

/** Does no I/O: the database opens and the model loads at their first use. */
export function createNativeServices(): Services {
  return {
    ...createRepositories({
      openConnection: openDatabaseConnection,
      fileStore: createImageFileStore(),
      createId: randomUUID,
    }),
    skia: Skia,
    pageFinder: createPageFinder(Skia),
    dotDetector: createDotDetector(Skia, createModelRunner()),
    accessibility,
    appIcon: createAppIconService(),
    camera: createCameraService(),
    clipboard,
    haptics,
    photos,
    settingsStorage: AsyncStorage,
    sharing,
    speech: createSpeechService(),
    createId: randomUUID,
  };
}
