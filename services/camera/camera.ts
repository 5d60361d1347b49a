import { Camera } from "expo-camera";
import { Linking } from "react-native";

import type { CameraService } from "@/services/types";

import { CameraPreview } from "./CameraPreview";

export function createCameraService(): CameraService {
  let hasRequestedPermission = false;
  return {
    Preview: CameraPreview,
    getPermission: async () => {
      const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
      // Android reports an expired one-time grant as "denied", so each launch may request it once.
      return status === "denied" && canAskAgain && !hasRequestedPermission
        ? "undetermined"
        : status;
    },
    requestPermission: async () => {
      hasRequestedPermission = true;
      return (await Camera.requestCameraPermissionsAsync()).status;
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
