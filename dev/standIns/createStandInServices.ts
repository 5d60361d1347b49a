import { ModelLoadError } from "@/recognition/errors";
import type { DotDetector, RecognitionServices } from "@/recognition/types";
import type {
  AccessibilityService,
  AccessibilitySettings,
  ClipboardService,
  KeyValueStorage,
  PhotoService,
  Services,
  SharedFile,
} from "@/services/types";
import { createRepositories, type StorageBackend } from "@/storage/createRepositories";

import { createCallLog, type CallLog } from "./callLog";
import { throwIfFailing, waitWhileStalled, type Scenario } from "./scenario";
import { createStandInCamera, type SceneImages } from "./standInCamera";
import { createStandInSpeech, type PlayUtterance } from "./standInSpeech";

/** What the browser or jest supplies in place of a phone. */
export interface Host extends RecognitionServices, ClipboardService {
  displaySettings: Pick<AccessibilitySettings, "isReduceMotionEnabled" | "isHighContrastEnabled">;
  photos: PhotoService;
  sceneImages: SceneImages;
  settingsStorage: KeyValueStorage;
  storageBackend: StorageBackend;
  playUtterance: PlayUtterance;
  focusView: AccessibilityService["focus"];
  deliverFile: (file: SharedFile) => void;
}

export interface StandIns {
  services: Services;
  calls: CallLog;
  scenario: Scenario;
}

/** Builds services that record their calls and fail as `scenario` directs. */
export function createStandInServices(host: Host, scenario: Scenario): StandIns {
  const calls = createCallLog();

  async function shareFiles(files: SharedFile[]): Promise<boolean> {
    throwIfFailing(scenario, "share");
    calls.sharedFiles.push(files);
    files.forEach(host.deliverFile);
    return true;
  }

  const services: Services = {
    ...createRepositories(injectStorageFailures(host.storageBackend, scenario)),
    createId: host.storageBackend.createId,
    skia: host.skia,
    pageFinder: host.pageFinder,
    dotDetector: injectModelFailures(host.dotDetector, scenario),
    photos: host.photos,
    settingsStorage: host.settingsStorage,
    camera: createStandInCamera(scenario, calls, host.sceneImages),
    speech: createStandInSpeech(scenario, calls, host.playUtterance),
    sharing: { shareFiles, shareFile: async (file) => void (await shareFiles([file])) },
    haptics: { play: (event) => calls.hapticEvents.push(event) },
    clipboard: {
      copyText: async (text) => {
        calls.copiedTexts.push(text);
        await host.copyText(text);
      },
    },
    appIcon: {
      mayCloseApp: false,
      setIcon: async (iconId) => {
        throwIfFailing(scenario, "appIcon");
        calls.appIconIds.push(iconId);
      },
    },
    accessibility: {
      subscribe: (listener) => {
        const { fontScale, isScreenReaderEnabled } = scenario;
        listener({ ...host.displaySettings, fontScale, isScreenReaderEnabled });
        return () => {};
      },
      announce: (message) => calls.announcements.push(message),
      focus: host.focusView,
    },
  };
  return { services, calls, scenario };
}

function injectModelFailures(dotDetector: DotDetector, scenario: Scenario): DotDetector {
  return {
    detect: async (image) => {
      await waitWhileStalled(scenario, "model");
      if (scenario.failures.includes("model")) {
        throw new ModelLoadError('scenario.failures includes "model"');
      }
      return dotDetector.detect(image);
    },
  };
}

function injectStorageFailures(backend: StorageBackend, scenario: Scenario): StorageBackend {
  return {
    ...backend,
    openConnection: async () => {
      throwIfFailing(scenario, "database");
      return backend.openConnection();
    },
    fileStore: {
      ...backend.fileStore,
      getFreeByteCount: async () =>
        scenario.failures.includes("storage") ? 0 : backend.fileStore.getFreeByteCount(),
    },
  };
}
