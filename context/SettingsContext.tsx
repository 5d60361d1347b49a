import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { loadSettingsStore, type SettingsStore } from "@/stores/settingsStore";

import { useServices } from "./ServicesContext";

export const SettingsContext = createContext<SettingsStore | null>(null);

/** Renders `children` once the stored settings have been read. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const { settingsStorage } = useServices();
  const [store, setStore] = useState<SettingsStore | null>(null);
  useEffect(() => {
    void loadSettingsStore(settingsStorage).then(setStore);
  }, [settingsStorage]);
  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}
