import { AndroidConfig, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";
import path from "node:path";

const NETWORK_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
];

/**
 * Removes the network permissions from Android release builds, whichever library declares them.
 * Debug builds keep them, as they load the bundle from Metro.
 */
export const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml");
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
        manifest: {
          $: {
            "xmlns:android": "http://schemas.android.com/apk/res/android",
            "xmlns:tools": "http://schemas.android.com/tools",
          },
          "uses-permission": NETWORK_PERMISSIONS.map((name) => ({
            $: { "android:name": name, "tools:node": "remove" },
          })),
          queries: [],
        },
      });
      return modConfig;
    },
  ]);
