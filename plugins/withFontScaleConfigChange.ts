import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/**
 * Stops Android from recreating the activity when the system's text size changes. Recreation
 * unmounts React, which discards the draft, and expo-speech never restarts its engine afterwards.
 */
export const withFontScaleConfigChange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes["android:configChanges"]?.split("|")).add("fontScale");
    attributes["android:configChanges"] = [...configChanges].join("|");
    return modConfig;
  });
