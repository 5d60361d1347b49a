import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { CameraPermission } from "@/services/types";

import { useIsAppInForeground } from "./useIsAppInForeground";

interface CameraPermissionState {
  /** Null until the system has answered. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

/** Asks for the permission on first use, and rereads it when the app returns to the foreground. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const isAppInForeground = useIsAppInForeground();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setPermission, () => setPermission("denied"));
  }, [camera]);

  useEffect(() => {
    if (isAppInForeground) {
      camera.getPermission().then(setPermission, () => setPermission("denied"));
    }
  }, [camera, isAppInForeground]);

  useEffect(() => {
    if (permission === "undetermined") {
      requestPermission();
    }
  }, [permission, requestPermission]);

  return { permission, requestPermission };
}
