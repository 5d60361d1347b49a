import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import type { CameraPreviewProps, CameraService, Photo } from "@/services/types";

import type { CallLog } from "./callLog";
import { throwIfFailing, waitWhileStalled, type CameraScene, type Scenario } from "./scenario";

/** Alternate frames move by this share of their size, which is beyond the steadiness threshold. */
const SHAKE_OFFSET = 0.025;

/** The pictures that the stand-in camera shows and captures. */
export interface SceneImages {
  getUri(scene: CameraScene): string;
  loadPhoto(scene: CameraScene): Promise<Photo>;
  /** `offset` shifts the picture on both axes, as a share of its size. */
  loadPreviewFrame(scene: CameraScene, offset: number): Promise<Uint8Array>;
}

export function createStandInCamera(
  scenario: Scenario,
  calls: CallLog,
  sceneImages: SceneImages,
): CameraService {
  let shakeDirection = 1;

  function getNextOffset(): number {
    shakeDirection = -shakeDirection;
    return scenario.isCameraShaking ? shakeDirection * SHAKE_OFFSET : 0;
  }

  function Preview({ style, onReady, onError }: CameraPreviewProps): ReactElement {
    const [scene, setScene] = useState(scenario.camera);

    const startCamera = useEffectEvent(() => {
      if (scenario.failures.includes("camera")) {
        onError(new Error("Stand-in camera failed to start"));
        return;
      }
      onReady({
        capturePreviewFrame: () => {
          setScene(scenario.camera);
          return sceneImages.loadPreviewFrame(scenario.camera, getNextOffset());
        },
        capturePhoto: async () => {
          await waitWhileStalled(scenario, "capture");
          throwIfFailing(scenario, "camera");
          return sceneImages.loadPhoto(scenario.camera);
        },
      });
    });
    useEffect(() => startCamera(), []);

    return (
      <View style={style} testID="camera-preview" aria-hidden>
        <Image source={{ uri: sceneImages.getUri(scene) }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return {
    Preview,
    getPermission: async () => scenario.permission,
    requestPermission: async () => {
      await waitWhileStalled(scenario, "permission");
      if (scenario.permission === "undetermined") {
        scenario.permission = "granted";
      }
      return scenario.permission;
    },
    openSystemSettings: async () => {
      calls.systemSettingsOpenCount += 1;
    },
  };
}
