import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import type { AccessibilitySettings } from "@/services/types";

import { useServices } from "./ServicesContext";

const DEFAULT_SETTINGS: AccessibilitySettings = {
  isScreenReaderEnabled: false,
  isReduceMotionEnabled: false,
  isHighContrastEnabled: false,
  fontScale: 1,
};

const AccessibilityContext = createContext(DEFAULT_SETTINGS);

export function AccessibilityProvider({ children }: PropsWithChildren): ReactElement {
  const { accessibility } = useServices();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  useEffect(() => accessibility.subscribe(setSettings), [accessibility]);
  return <AccessibilityContext value={settings}>{children}</AccessibilityContext>;
}

/** Returns the operating system's accessibility settings, and follows changes to them. */
export function useAccessibilitySettings(): AccessibilitySettings {
  return useContext(AccessibilityContext);
}
