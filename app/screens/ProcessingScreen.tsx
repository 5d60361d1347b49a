import { useEffect, type ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { ScanError } from "@/components/processing/ScanError";
import { ScanProgress } from "@/components/processing/ScanProgress";
import { useScanStore } from "@/context/ScanStoreContext";

export function ProcessingScreen({ navigation }: ScreenProps<"Processing">): ReactElement {
  const isConverted = useScanStore((state) => state.status === "converted");
  const failure = useScanStore((state) => state.failure);
  const cancelScan = useScanStore((state) => state.cancelScan);

  // Cancel, Android's back button and the iOS back swipe all unmount this screen.
  useEffect(() => cancelScan, [cancelScan]);

  useEffect(() => {
    if (isConverted) navigation.replace("Result");
  }, [isConverted, navigation]);

  return failure ? (
    <ScanError failure={failure} onBack={navigation.goBack} />
  ) : (
    <ScanProgress onCancel={navigation.goBack} />
  );
}
