import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";

import { useSettings } from "./useSettings";
import { useToast } from "./useToast";
import { useUpdateSettings } from "./useUpdateSettings";

interface AppIconState {
  iconId: number;
  changeIcon: (iconId: number) => Promise<void>;
}

export function useAppIcon(): AppIconState {
  const { t } = useTranslation();
  const { appIcon } = useServices();
  const { showError } = useToast();
  const iconId = useSettings((state) => state.iconId);
  const storeSettings = useSettings((state) => state.updateSettings);
  const restoreSettings = useUpdateSettings();
  const isChanging = useRef(false);

  async function changeIcon(nextIconId: number): Promise<void> {
    if (isChanging.current) {
      return;
    }
    isChanging.current = true;
    try {
      // The choice is stored first, because Android can close the app during the switch.
      await storeSettings({ iconId: nextIconId });
      await appIcon.setIcon(nextIconId);
    } catch {
      restoreSettings({ iconId });
      showError(t("settings.iconFailed"));
    }
    isChanging.current = false;
  }

  return { iconId, changeIcon };
}
