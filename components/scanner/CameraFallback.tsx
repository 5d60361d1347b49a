import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { ScannerHeader } from "./ScannerHeader";
import type { ScannerViewProps } from "./types";

const FALLBACKS = {
  undetermined: { icon: "camera-outline", actionKey: "scanner.continue" },
  denied: { icon: "videocam-off-outline", actionKey: "scanner.openSettings" },
  unavailable: { icon: "alert-circle-outline", actionKey: "common.retry" },
} as const;

interface CameraFallbackProps extends ScannerViewProps {
  reason: keyof typeof FALLBACKS;
  onResolve: () => void;
}

/** Replaces the live view while the camera cannot run. */
export function CameraFallback({
  reason,
  onResolve,
  photoInput,
  ...headerProps
}: CameraFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { icon, actionKey } = FALLBACKS[reason];
  const title = t(`scanner.${reason}Title`);
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <>
          <Button label={t(actionKey)} onPress={onResolve} />
          <Button
            variant="outlined"
            icon="images-outline"
            label={t("scanner.importPhoto")}
            onPress={photoInput.importPhoto}
          />
        </>
      }
    >
      <ScannerHeader {...headerProps} />
      <EmptyState icon={icon} title={title} message={t(`scanner.${reason}Message`)} />
    </Screen>
  );
}
