import { CameraView } from "expo-camera";
import { useRef, type ReactElement } from "react";

import type { CameraPreviewProps, FrameSource } from "@/services/types";

import { createFrameSource } from "./frameSource";

export function CameraPreview({ style, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const frameSourceRef = useRef<FrameSource>(null);

  // Android repeats the event whenever it reopens the camera. All captures must share one queue.
  function handleCameraReady(): void {
    frameSourceRef.current ??= createFrameSource(() => cameraRef.current);
    onReady(frameSourceRef.current);
  }

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      flash="off"
      ratio="4:3"
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
