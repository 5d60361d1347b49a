import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** Even without its barcode scanner, expo-camera's manifest asks Google Play to fetch ML Kit. */
export const withoutMlKitDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const name = "com.google.mlkit.vision.DEPENDENCIES";
    const attributes = { "android:name": name, "tools:node": "remove" };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    application["meta-data"] = [...(application["meta-data"] ?? []), { $: attributes }];
    return modConfig;
  });
