// Lets this file import TypeScript modules.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { TRANSLATIONS } from "./locales";
import packageJson from "./package.json";
import { withFontScaleConfigChange } from "./plugins/withFontScaleConfigChange";
import { withOfflineRelease } from "./plugins/withOfflineRelease";
import { withOpaqueAlternateIcons } from "./plugins/withOpaqueAlternateIcons";
import { withoutMlKitDownload } from "./plugins/withoutMlKitDownload";
import { APP_ICONS, type AppIcon } from "./services/appIconCatalog";

const APP_ID = "app.interline.braille";

/** The Scanner's background, in light mode too, so that the launch does not flash. */
const SPLASH_BACKGROUND_COLOR = "#0F1115";

function getIosIcon({ key }: AppIcon): string {
  return `./assets/icons/${key}/ios.png`;
}

function getAdaptiveIcon({ key }: AppIcon): Record<string, string> {
  return {
    backgroundImage: `./assets/icons/${key}/background.png`,
    foregroundImage: `./assets/icons/${key}/foreground.png`,
    monochromeImage: `./assets/icons/${key}/monochrome.png`,
  };
}

const primaryIcon = APP_ICONS[0];

const alternateIcons = APP_ICONS.slice(1).map((icon) => ({
  name: icon.alternateName,
  ios: getIosIcon(icon),
  android: getAdaptiveIcon(icon),
}));

const iosLocales = Object.fromEntries(
  Object.entries(TRANSLATIONS).map(([language, { permissions }]) => [
    language === "zh" ? "zh-Hans" : language,
    {
      ios: {
        NSCameraUsageDescription: permissions.camera,
        NSPhotoLibraryUsageDescription: permissions.photos,
      },
    },
  ]),
);

const permissionOptions = {
  cameraPermission: TRANSLATIONS.en.permissions.camera,
  photosPermission: TRANSLATIONS.en.permissions.photos,
  microphonePermission: false,
};

const config: ExpoConfig = {
  name: "Interline",
  slug: "interline",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: getIosIcon(primaryIcon),
  locales: iosLocales,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: getAdaptiveIcon(primaryIcon),
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    // Leaving out ML Kit also needs `expo.autolinking` in package.json.
    [
      "expo-camera",
      { ...permissionOptions, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ["expo-image-picker", permissionOptions],
    ["expo-localization", { supportsRTL: true, supportedLocales: Object.keys(iosLocales) }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 120, backgroundColor: SPLASH_BACKGROUND_COLOR },
    ],
    ["expo-alternate-app-icons", alternateIcons],
  ],
};

export default withOpaqueAlternateIcons(
  withoutMlKitDownload(withOfflineRelease(withFontScaleConfigChange(config))),
  alternateIcons,
);
