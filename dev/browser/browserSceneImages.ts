import { Asset } from "expo-asset";

import type { CameraScene } from "@/dev/standIns/scenario";
import type { SceneImages } from "@/dev/standIns/standInCamera";
import { getReducedSize, PREVIEW_FRAME_LONG_SIDE_PX } from "@/services/photos/imageLimits";

import { drawJpeg, loadImageElement } from "./canvasImages";

const SCENE_URIS: Record<CameraScene, string> = {
  sample: Asset.fromModule(require("../pages/scenarios/sample.jpg")).uri,
  hello: Asset.fromModule(require("../pages/scenarios/hello.jpg")).uri,
  twelve: Asset.fromModule(require("../pages/scenarios/twelve.jpg")).uri,
  blank: Asset.fromModule(require("../pages/scenarios/blank.jpg")).uri,
  none: Asset.fromModule(require("./emptyDesk.svg")).uri,
};

const loadedImages: Partial<Record<CameraScene, Promise<HTMLImageElement>>> = {};

export const browserSceneImages: SceneImages = {
  getUri: (scene) => SCENE_URIS[scene],
  loadPhoto: async (scene) => {
    const { width, height } = await loadSceneImage(scene);
    return { uri: SCENE_URIS[scene], width, height };
  },
  loadPreviewFrame: async (scene, offset) => {
    const image = await loadSceneImage(scene);
    const { width, height } = getReducedSize(image, PREVIEW_FRAME_LONG_SIDE_PX);
    return drawJpeg({ width, height }, (context) => {
      // The first copy fills the border that the offset leaves.
      context.drawImage(image, 0, 0, width, height);
      context.drawImage(image, offset * width, offset * height, width, height);
    });
  },
};

function loadSceneImage(scene: CameraScene): Promise<HTMLImageElement> {
  return (loadedImages[scene] ??= loadImageElement(SCENE_URIS[scene]));
}
