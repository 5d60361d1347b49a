import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/common/Screen";
import { useScanStore } from "@/context/ScanStoreContext";
import { useServices } from "@/context/ServicesContext";
import { useAutoCapture } from "@/hooks/useAutoCapture";
import { useScannerGuidance } from "@/hooks/useScannerGuidance";
import type { FrameSource } from "@/services/types";
import { spacing } from "@/theme";

import { ScannerControls } from "./ScannerControls";
import { ScannerHeader } from "./ScannerHeader";
import { StatusPill } from "./StatusPill";
import type { ScannerViewProps } from "./types";
import { Viewfinder } from "./Viewfinder";

interface LiveScannerProps extends ScannerViewProps {
  isCameraActive: boolean;
  onCameraError: () => void;
}

export function LiveScanner({
  isCameraActive,
  onCameraError,
  photoInput,
  onOpenLibrary,
  onOpenSettings,
}: LiveScannerProps): ReactElement {
  const { camera } = useServices();
  const startDetecting = useScanStore((state) => state.startDetecting);
  const stopDetecting = useScanStore((state) => state.stopDetecting);
  const [frameSource, setFrameSource] = useState<FrameSource | null>(null);
  const availableSource = photoInput.pendingOperation === null ? frameSource : null;

  const detection = useAutoCapture({
    frameSource: availableSource,
    isAwaitingNextPage: photoInput.isAwaitingNextPage,
    onPageRemoved: photoInput.markPageRemoved,
    onPageSteady: capturePhoto,
  });
  const { status, searchTip } = useScannerGuidance(detection, photoInput, frameSource !== null);

  useEffect(() => {
    if (frameSource) {
      startDetecting();
      return stopDetecting;
    }
  }, [frameSource, startDetecting, stopDetecting]);

  function capturePhoto(): void {
    if (availableSource) {
      photoInput.capturePhoto(availableSource);
    }
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.header}>
        <ScannerHeader onOpenSettings={onOpenSettings} />
      </View>
      <Viewfinder
        page={detection.page}
        statusLine={<StatusPill status={status} steadySinceMs={detection.steadySinceMs} />}
      >
        {isCameraActive && (
          <camera.Preview
            style={StyleSheet.absoluteFill}
            onReady={setFrameSource}
            onError={onCameraError}
          />
        )}
      </Viewfinder>
      <ScannerControls
        searchTip={searchTip}
        isShutterEnabled={availableSource !== null}
        onCapture={capturePhoto}
        onImport={photoInput.importPhoto}
        onOpenLibrary={onOpenLibrary}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md },
});
