import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useScanStore } from "@/context/ScanStoreContext";
import { useServices } from "@/context/ServicesContext";
import type { OpenScan } from "@/stores/scanState";

import { useAsyncAction, type AsyncAction } from "./useAsyncAction";
import { useScanTitle } from "./useScanTitle";
import { useToast } from "./useToast";

export const MAX_TITLE_LENGTH = 80;

export interface SaveForm {
  isOpen: boolean;
  /** Opens the sheet, or saves at once if the scan already has a title. */
  start: () => void;
  close: () => void;
  title: string;
  setTitle: (title: string) => void;
  error: "titleRequired" | "storageFull" | null;
  save: AsyncAction;
}

export function useSaveForm(scan: OpenScan): SaveForm {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showError, showSuccess } = useToast();
  const saveScan = useScanStore((state) => state.saveScan);
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<SaveForm["error"]>(null);
  const [title, setTitle] = useState(useScanTitle(scan));

  const save = useAsyncAction(async () => {
    if (title.trim() === "") {
      setError("titleRequired");
      return;
    }
    setError(null);
    try {
      await saveScan(title.trim());
    } catch {
      if (isOpen) setError("storageFull");
      else showError(t("save.storageFull"));
      return;
    }
    setIsOpen(false);
    haptics.play("saved");
    showSuccess(t("save.succeeded"));
  });

  return {
    isOpen,
    start: scan.title === null ? () => setIsOpen(true) : save.run,
    close: () => {
      setIsOpen(false);
      setError(null);
    },
    title,
    setTitle: (newTitle) => {
      setTitle(newTitle);
      setError(null);
    },
    error,
    save,
  };
}
