import { Camera } from "expo-camera";
import { Linking } from "react-native";

import type { CameraService } from "@/services/types";

import { CameraPreview } from "./CameraPreview";

export const camera: CameraService = {
  Preview: CameraPreview,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSystemSettings: () => Linking.openSettings(),
};
