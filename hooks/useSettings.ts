import { useStore } from "zustand";

import { SettingsContext } from "@/context/SettingsContext";
import { useRequiredContext } from "@/context/useRequiredContext";
import type { SettingsState } from "@/stores/settingsStore";

export function useSettings<Selected>(selector: (state: SettingsState) => Selected): Selected {
  return useStore(useRequiredContext(SettingsContext, "SettingsContext"), selector);
}
