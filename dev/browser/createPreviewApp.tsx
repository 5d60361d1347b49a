import type { ComponentType } from "react";
import { View } from "react-native";

import { App } from "@/app/App";
import { createStandInServices, type StandIns } from "@/dev/standIns/createStandInServices";
import { parseScenario } from "@/dev/standIns/scenario";

import { createBrowserHost } from "./browserHost";
import { completeReactNativeWeb } from "./completeReactNativeWeb";

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser's console inspect and direct the stand-ins. */
    interline: StandIns;
  }
}

export async function createPreviewApp(): Promise<ComponentType> {
  const standIns = createStandInServices(await createBrowserHost(), parseScenario(location.search));
  window.interline = standIns;
  completeReactNativeWeb();

  // A phone mirrors the layout natively. react-native-web needs the `dir` attribute.
  const directionProps = { dir: navigator.language.startsWith("ar") ? "rtl" : "ltr" };

  return function PreviewApp() {
    return (
      <View style={{ flex: 1, overflow: "hidden" }} {...directionProps}>
        <App services={standIns.services} />
      </View>
    );
  };
}
