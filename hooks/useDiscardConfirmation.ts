import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useScanStore } from "@/context/ScanStoreContext";
import { isEdited } from "@/recognition/review/corrections";

import { useToast } from "./useToast";

interface PendingAction {
  message: string;
  onConfirm: () => void;
}

interface DiscardConfirmation {
  requestRotation: () => void;
  sheetProps: PendingAction & { isOpen: boolean; onClose: () => void };
}

/** Asks before a rotation discards corrections, and before leaving discards unsaved ones. */
export function useDiscardConfirmation(): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const hasCorrections = useScanStore(({ scan }) => scan?.reading.cells.some(isEdited) ?? false);
  const isDraft = useScanStore((state) => state.status === "converted");
  const rotateScan = useScanStore((state) => state.rotateScan);
  const [isOpen, setIsOpen] = useState(false);
  const [pendingAction, setPendingAction] = useState<PendingAction>({
    message: "",
    onConfirm: () => {},
  });

  function requestConfirmation(message: string, onConfirm: () => void): void {
    setPendingAction({ message, onConfirm });
    setIsOpen(true);
  }

  usePreventRemove(hasCorrections && isDraft, ({ data }) => {
    requestConfirmation(t("result.discardOnLeave"), () => navigation.dispatch(data.action));
  });

  function startRotation(): void {
    rotateScan().catch(() => showError(t("result.rotateFailed")));
  }

  return {
    requestRotation: hasCorrections
      ? () => requestConfirmation(t("result.discardOnRotate"), startRotation)
      : startRotation,
    sheetProps: { ...pendingAction, isOpen, onClose: () => setIsOpen(false) },
  };
}
