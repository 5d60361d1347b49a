import { updateScenario, waitForText } from "../support/actions";
import type { Scene } from "./types";

export const scannerScenes: Scene[] = [
  { name: "scanner-searching", prepare: (page, t) => waitForText(page, t("scanner.searching")) },
  { name: "scanner-shutter-tip", prepare: (page, t) => waitForText(page, t("scanner.shutterTip")) },
  {
    name: "scanner-steadying",
    async prepare(page, t) {
      // With the clock stopped, the steady duration never elapses.
      await page.evaluate("const timeMs = performance.now(); performance.now = () => timeMs;");
      await updateScenario(page, { camera: "sample" });
      await waitForText(page, t("scanner.steadying"));
    },
  },
  {
    name: "scanner-capturing",
    query: "camera=sample&stall=capture",
    prepare: (page, t) => waitForText(page, t("scanner.capturing")),
  },
  {
    name: "scanner-permission-undetermined",
    query: "permission=undetermined&stall=permission",
    prepare: (page, t) => waitForText(page, t("scanner.undeterminedTitle")),
  },
  {
    name: "scanner-permission-denied",
    query: "permission=denied",
    prepare: (page, t) => waitForText(page, t("scanner.deniedTitle")),
  },
  {
    name: "scanner-camera-unavailable",
    query: "fail=camera",
    prepare: (page, t) => waitForText(page, t("scanner.unavailableTitle")),
  },
];
