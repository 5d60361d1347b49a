import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import type { Services } from "@/services/types";
import { fontAssets } from "@/theme/fonts";

import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  // If a font fails to load, text falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />}
    </AppProviders>
  );
}
