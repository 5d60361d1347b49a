import { getAppIconName, setAlternateAppIcon } from "expo-alternate-app-icons";
import { Platform } from "react-native";

import { APP_ICONS } from "./appIconCatalog";
import type { AppIconService } from "./types";

export function createAppIconService(): AppIconService {
  let appliedName: string | null | undefined;
  return {
    mayCloseApp: Platform.OS === "android",
    setIcon: async (iconId) => {
      const icon = APP_ICONS.find(({ id }) => id === iconId);
      if (!icon) {
        throw new RangeError(`iconId is ${iconId}; expected 1 to ${APP_ICONS.length}`);
      }
      // On Android the library disables only the launcher entry that started the activity. Another
      // switch before the activity restarts would leave two entries on the home screen.
      if (appliedName !== undefined && appliedName !== getAppIconName()) {
        throw new Error(`Icon ${iconId} cannot be set until the app restarts with its new icon`);
      }
      await setAlternateAppIcon(icon.alternateName);
      appliedName = icon.alternateName;
    },
  };
}
