import { AccessibilityInfo, Dimensions, Platform } from "react-native";

import type { AccessibilityService, AccessibilitySettings } from "./types";

interface SystemFlag {
  key: Exclude<keyof AccessibilitySettings, "fontScale">;
  changeEvent:
    | "screenReaderChanged"
    | "reduceMotionChanged"
    | "darkerSystemColorsChanged"
    | "highTextContrastChanged";
  getValue: () => Promise<boolean>;
}

function getSystemFlags(): SystemFlag[] {
  return [
    {
      key: "isScreenReaderEnabled",
      changeEvent: "screenReaderChanged",
      getValue: AccessibilityInfo.isScreenReaderEnabled,
    },
    {
      key: "isReduceMotionEnabled",
      changeEvent: "reduceMotionChanged",
      getValue: AccessibilityInfo.isReduceMotionEnabled,
    },
    Platform.OS === "ios"
      ? {
          key: "isHighContrastEnabled",
          changeEvent: "darkerSystemColorsChanged",
          getValue: AccessibilityInfo.isDarkerSystemColorsEnabled,
        }
      : {
          key: "isHighContrastEnabled",
          changeEvent: "highTextContrastChanged",
          getValue: AccessibilityInfo.isHighTextContrastEnabled,
        },
  ];
}

function subscribeToSettings(listener: (settings: AccessibilitySettings) => void): () => void {
  let isSubscribed = true;
  let settings: AccessibilitySettings = {
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    isHighContrastEnabled: false,
    fontScale: Dimensions.get("window").fontScale,
  };

  function updateSettings(change: Partial<AccessibilitySettings>): void {
    settings = { ...settings, ...change };
    if (isSubscribed) {
      listener(settings);
    }
  }

  listener(settings);
  const subscriptions = getSystemFlags().map(({ key, changeEvent, getValue }) => {
    const updateFlag = (value: boolean): void => updateSettings({ [key]: value });
    getValue().then(updateFlag, () => updateFlag(false));
    return AccessibilityInfo.addEventListener(changeEvent, updateFlag);
  });
  subscriptions.push(
    Dimensions.addEventListener("change", ({ window: { fontScale } }) =>
      updateSettings({ fontScale }),
    ),
  );

  return () => {
    isSubscribed = false;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

export const accessibility: AccessibilityService = {
  subscribe: subscribeToSettings,
  // Without `queue`, VoiceOver interrupts what it is reading, such as the title of a new screen.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
};
