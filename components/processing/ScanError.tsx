import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import type { IconName } from "@/components/common/Icon";
import { Screen } from "@/components/common/Screen";
import { ReportSheet } from "@/components/report/ReportSheet";
import { useScanStore } from "@/context/ScanStoreContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePhotoInput } from "@/hooks/usePhotoInput";
import { MAX_IMAGE_MEGAPIXELS, MIN_IMPORT_SHORT_SIDE_PX } from "@/recognition/imaging/imageSize";
import { needsAnotherPhoto, type ScanFailure } from "@/stores/scanFailure";
import { spacing } from "@/theme";

const FAILURE_ICONS: Record<ScanFailure, IconName> = {
  corrupt: "image-outline",
  tooSmall: "contract-outline",
  tooLarge: "expand-outline",
  modelLoad: "hardware-chip-outline",
  unexpected: "alert-circle-outline",
};

interface ScanErrorProps {
  failure: ScanFailure;
  onBack: () => void;
}

export function ScanError({ failure, onBack }: ScanErrorProps): ReactElement {
  const { t } = useTranslation();
  const retryScan = useScanStore((state) => state.retryScan);
  const { importPhoto } = usePhotoInput(useScanStore((state) => state.startScan));
  const [isReportOpen, setIsReportOpen] = useState(false);
  const title = t(`processing.${failure}Title`);
  const message = t(`processing.${failure}Message`, {
    minPixels: MIN_IMPORT_SHORT_SIDE_PX,
    maxMegapixels: MAX_IMAGE_MEGAPIXELS,
  });
  useAnnouncement(`${title}. ${message}`);

  const footer = (
    <>
      <Button
        label={t("common.retry")}
        onPress={needsAnotherPhoto(failure) ? importPhoto : retryScan}
      />
      <Button variant="outlined" label={t("report.action")} onPress={() => setIsReportOpen(true)} />
    </>
  );

  return (
    <>
      <Screen onBack={onBack} footer={footer}>
        <Card style={styles.card}>
          <EmptyState icon={FAILURE_ICONS[failure]} title={title} message={message} isCompact />
        </Card>
      </Screen>
      <ReportSheet isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: "auto", paddingHorizontal: spacing.sm },
});
