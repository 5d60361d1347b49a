import { useTranslation } from "react-i18next";

import type { Settings } from "@/stores/settingsStore";

import { useSettings } from "./useSettings";
import { useToast } from "./useToast";

/** Returns a function that stores settings, and shows an error if they cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { showError } = useToast();
  const updateSettings = useSettings((state) => state.updateSettings);
  return (changes) => {
    updateSettings(changes).catch(() => showError(t("settings.saveFailed")));
  };
}
