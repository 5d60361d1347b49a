import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AccessibilityProvider } from "@/context/AccessibilityContext";
import { LanguageProvider } from "@/context/LanguageProvider";
import { ScanStoreProvider } from "@/context/ScanStoreContext";
import { ServicesContext } from "@/context/ServicesContext";
import { SettingsProvider } from "@/context/SettingsContext";
import { ThemeProvider } from "@/context/ThemeContext";
import type { Services } from "@/services/types";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <AccessibilityProvider>
            <LanguageProvider>
              <ThemeProvider>
                <SettingsProvider>
                  <ScanStoreProvider>{children}</ScanStoreProvider>
                </SettingsProvider>
              </ThemeProvider>
            </LanguageProvider>
          </AccessibilityProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
