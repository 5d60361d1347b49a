import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Button } from "@/components/common/Button";
import { ConfirmationSheet } from "@/components/common/ConfirmationSheet";
import { Screen } from "@/components/common/Screen";
import { ScanList } from "@/components/library/ScanList";
import { useScanStore } from "@/context/ScanStoreContext";
import { useServices } from "@/context/ServicesContext";
import { useLibrary } from "@/hooks/useLibrary";
import { useToast } from "@/hooks/useToast";
import type { ScanSummary } from "@/storage/types";

export function LibraryScreen({ navigation }: ScreenProps<"Library">): ReactElement {
  const { t } = useTranslation();
  const { scans } = useServices();
  const { showError, showSuccess } = useToast();
  const openSavedScan = useScanStore((state) => state.openSavedScan);
  const library = useLibrary();
  const [scanToDelete, setScanToDelete] = useState<ScanSummary | null>(null);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  const openScan = useCallback(
    (scan: ScanSummary) => {
      openSavedScan(scan.id).then(
        () => navigation.navigate("Result"),
        () => showError(t("library.openFailed")),
      );
    },
    [navigation, openSavedScan, showError, t],
  );

  const confirmDeletion = useCallback((scan: ScanSummary) => {
    setScanToDelete(scan);
    setIsConfirmationOpen(true);
  }, []);

  async function deleteScan(scan: ScanSummary): Promise<void> {
    try {
      await scans.delete(scan.id);
      showSuccess(t("library.deleted"));
    } catch {
      showError(t("library.deleteFailed"));
    }
    library.reload();
  }

  const footer =
    library.status === "loadFailed" ? (
      <Button label={t("common.retry")} onPress={library.reload} />
    ) : (
      <Button icon="scan-outline" label={t("library.scan")} onPress={() => navigation.popToTop()} />
    );

  return (
    <>
      <Screen isScrollable={false} onBack={navigation.goBack} footer={footer}>
        <ScanList library={library} onOpen={openScan} onDelete={confirmDeletion} />
      </Screen>
      {scanToDelete && (
        <ConfirmationSheet
          isOpen={isConfirmationOpen}
          title={t("library.deleteTitle")}
          message={t("library.deleteMessage", { title: scanToDelete.title })}
          confirmLabel={t("common.delete")}
          onConfirm={() => void deleteScan(scanToDelete)}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
