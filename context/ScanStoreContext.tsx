import { createContext, useState, type PropsWithChildren, type ReactElement } from "react";
import { useStore, type StoreApi } from "zustand";

import type { ScanState } from "@/stores/scanState";
import { createScanStore } from "@/stores/scanStore";

import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

export const ScanStoreContext = createContext<StoreApi<ScanState> | null>(null);

export function ScanStoreProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createScanStore(services));
  return <ScanStoreContext value={store}>{children}</ScanStoreContext>;
}

export function useScanStore<Selection>(selector: (state: ScanState) => Selection): Selection {
  return useStore(useRequiredContext(ScanStoreContext, "ScanStoreContext"), selector);
}
