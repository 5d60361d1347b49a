import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { CameraFallback } from "@/components/scanner/CameraFallback";
import { LiveScanner } from "@/components/scanner/LiveScanner";
import type { ScannerViewProps } from "@/components/scanner/types";
import { useScanStore } from "@/context/ScanStoreContext";
import { useServices } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeContext";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { useIsAppInForeground } from "@/hooks/useIsAppInForeground";
import { usePhotoInput } from "@/hooks/usePhotoInput";

export function ScannerScreen({ navigation }: ScreenProps<"Scanner">): ReactElement {
  const { camera, photos } = useServices();
  const startScan = useScanStore((state) => state.startScan);
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraActive = permission === "granted" && isFocused && isAppInForeground;

  const photoInput = usePhotoInput((photo) => {
    if (navigation.isFocused()) {
      startScan(photo);
      navigation.navigate("Processing");
    } else {
      photos.discard(photo);
    }
  });

  const sharedProps = {
    photoInput,
    onOpenLibrary: () => navigation.navigate("Library"),
    onOpenSettings: () => navigation.navigate("Settings"),
  } satisfies ScannerViewProps;

  function renderContent(): ReactElement {
    if (permission === "undetermined") {
      return <CameraFallback reason={permission} onResolve={requestPermission} {...sharedProps} />;
    }
    if (permission === "denied") {
      return (
        <CameraFallback
          reason={permission}
          onResolve={() => void camera.openSystemSettings()}
          {...sharedProps}
        />
      );
    }
    if (hasCameraFailed) {
      return (
        <CameraFallback
          reason="unavailable"
          onResolve={() => setHasCameraFailed(false)}
          {...sharedProps}
        />
      );
    }
    return (
      <LiveScanner
        // Each run of the camera starts without the frame source and the outline of the last.
        key={String(isCameraActive)}
        isCameraActive={isCameraActive}
        onCameraError={() => setHasCameraFailed(true)}
        {...sharedProps}
      />
    );
  }

  return (
    <ThemeProvider isAlwaysDark>
      {isFocused && <StatusBar style="light" />}
      {renderContent()}
    </ThemeProvider>
  );
}
