import { Skia } from "@shopify/react-native-skia";

import { createFakeDotDetector, HELLO_DOTS } from "@/dev/fakes/fakeDotDetector";
import { createFakePageFinder } from "@/dev/fakes/fakePageFinder";
import { createStandInServices, type StandIns } from "@/dev/standIns/createStandInServices";
import { parseScenario } from "@/dev/standIns/scenario";
import { encodeJpeg } from "@/recognition/imaging/encodeJpeg";
import { renderImage } from "@/recognition/imaging/renderImage";
import { withDisposal } from "@/recognition/imaging/withDisposal";
import type { Photo, Services } from "@/services/types";

import { createMemoryBackend, createMemoryKeyValueStorage } from "./memoryStorage";

/** What the stand-in camera captures and the stand-in picker picks. */
export const TEST_PHOTO: Photo = { uri: "memory:///photo.jpg", width: 1200, height: 1600 };

/** Smaller than `TEST_PHOTO`, as after a native reduction, which keeps tests fast. */
const REDUCED_PHOTO_SIZE = { width: 600, height: 800 };

/** Services for component tests: real repositories in memory, and fakes that read "Hello". */
export async function createTestServices(overrides: Partial<Services> = {}): Promise<StandIns> {
  const standIns = createStandInServices(
    {
      skia: Skia,
      pageFinder: createFakePageFinder(),
      dotDetector: createFakeDotDetector(HELLO_DOTS),
      displaySettings: { isReduceMotionEnabled: false, isHighContrastEnabled: false },
      photos: { pick: async () => TEST_PHOTO, readJpeg: createWhiteJpeg, discard: () => {} },
      sceneImages: {
        getUri: () => TEST_PHOTO.uri,
        loadPhoto: async () => TEST_PHOTO,
        loadPreviewFrame: createWhiteJpeg,
      },
      settingsStorage: createMemoryKeyValueStorage(),
      storageBackend: await createMemoryBackend(),
      copyText: async () => {},
      deliverFile: () => {},
      focusView: (view) => view.focus(),
      // An utterance lasts until it is stopped.
      playUtterance: () => () => {},
    },
    parseScenario(""),
  );
  return { ...standIns, services: { ...standIns.services, ...overrides } };
}

async function createWhiteJpeg(): Promise<Uint8Array> {
  return withDisposal((track) =>
    encodeJpeg(
      track(renderImage(Skia, REDUCED_PHOTO_SIZE, (canvas) => canvas.clear(Skia.Color("white")))),
    ),
  );
}
