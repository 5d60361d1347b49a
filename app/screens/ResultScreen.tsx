import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Button } from "@/components/common/Button";
import { ConfirmationSheet } from "@/components/common/ConfirmationSheet";
import { ReportSheet } from "@/components/report/ReportSheet";
import { EmptyResult } from "@/components/result/EmptyResult";
import { ScanResult } from "@/components/result/ScanResult";
import { useScanStore } from "@/context/ScanStoreContext";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";

export function ResultScreen({ navigation }: ScreenProps<"Result">): ReactElement | null {
  const { t } = useTranslation();
  const scan = useScanStore((state) => state.scan);
  const canRotate = useScanStore((state) => state.originalJpeg !== null);
  const isRotating = useScanStore((state) => state.isRotating);
  const closeScan = useScanStore((state) => state.closeScan);
  const { requestRotation, sheetProps } = useDiscardConfirmation();
  const [isReportOpen, setIsReportOpen] = useState(false);

  useEffect(() => closeScan, [closeScan]);

  if (!scan) return null;

  const openReport = (): void => setIsReportOpen(true);
  const rotateButton = canRotate && (
    <Button
      variant="text"
      icon="refresh-outline"
      label={t("result.rotate")}
      hint={t("result.rotateHint")}
      isBusy={isRotating}
      onPress={requestRotation}
    />
  );

  return (
    <>
      {scan.reading.cells.length > 0 ? (
        <ScanResult
          scan={scan}
          headerAction={rotateButton}
          onBack={navigation.goBack}
          onReport={openReport}
        />
      ) : (
        <EmptyResult
          // A page that is rotated sideways can give no cells, and must be rotatable further.
          headerAction={rotateButton}
          onBack={navigation.goBack}
          onScanAgain={navigation.popToTop}
          onReport={openReport}
        />
      )}
      <ReportSheet isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
      <ConfirmationSheet
        title={t("result.discardTitle")}
        confirmLabel={t("result.discard")}
        {...sheetProps}
      />
    </>
  );
}
