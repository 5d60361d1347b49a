import { AndroidConfig } from "expo/config-plugins";
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { APP_ICONS } from "@/services/appIconCatalog";

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

type Application = AndroidConfig.Manifest.ManifestApplication;

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, "android/app/src");
  const resourceDirectory = path.join(sourceDirectory, "main/res");
  const manifests = await Promise.all(
    ["main", "release"].map((sourceSet) =>
      readAndroidManifestAsync(path.join(sourceDirectory, sourceSet, "AndroidManifest.xml")),
    ),
  );
  const application = getMainApplicationOrThrow(manifests[0]);

  assert.match(readText(resourceDirectory, "values/strings.xml"), /"app_name">Interline</);
  assert.equal(application.$["android:allowBackup"], "false");
  assert.equal(getMetaData(application, "expo.modules.updates.ENABLED")["android:value"], "false");
  assert.match(getMainActivityOrThrow(manifests[0]).$["android:configChanges"] ?? "", /fontScale/);
  checkReleasePermissions(manifests);
  checkIcons(application, resourceDirectory);
  checkMlKitIsExcluded(application, projectDirectory);
}

function checkReleasePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): void {
  // A later manifest overrides an earlier one, as in Gradle's manifest merger.
  const isRequestedByName = Object.fromEntries(
    manifests
      .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
      .map(({ $ }) => [$["android:name"].split(".").pop(), $["tools:node"] !== "remove"]),
  );
  assert.deepEqual(isRequestedByName, {
    CAMERA: true,
    VIBRATE: true,
    ACCESS_NETWORK_STATE: false,
    INTERNET: false,
    READ_EXTERNAL_STORAGE: false,
    RECORD_AUDIO: false,
    SYSTEM_ALERT_WINDOW: false,
    WRITE_EXTERNAL_STORAGE: false,
  });
}

function checkIcons(application: Application, resourceDirectory: string): void {
  const aliases = application["activity-alias"] ?? [];
  assert.deepEqual(
    aliases.map(({ $ }) => $?.["android:name"]),
    APP_ICONS.slice(1).map(({ alternateName }) => `.MainActivity${alternateName}`),
  );
  for (const { $ } of [application, ...aliases]) {
    const iconName = path.basename(String($?.["android:icon"]));
    const adaptiveIcon = readText(resourceDirectory, `mipmap-anydpi-v26/${iconName}.xml`);
    assert.match(adaptiveIcon, /<background.*<foreground.*<monochrome/s);
  }
}

function checkMlKitIsExcluded(application: Application, projectDirectory: string): void {
  const download = getMetaData(application, "com.google.mlkit.vision.DEPENDENCIES");
  assert.equal(download["tools:node"], "remove");
  assert.match(
    readText(projectDirectory, "android/gradle.properties"),
    /^expo\.camera\.barcode-scanner-enabled=false$/m,
  );
  // That property has no effect on the precompiled library.
  const autolinking = execSync("npx expo-modules-autolinking resolve --platform android --json", {
    cwd: projectDirectory,
    encoding: "utf8",
  });
  assert.deepEqual(JSON.parse(autolinking).configuration.buildFromSource, ["expo-camera"]);
}

function getMetaData(application: Application, name: string): Record<string, string | undefined> {
  return { ...application["meta-data"]?.find(({ $ }) => $["android:name"] === name)?.$ };
}

function readText(directory: string, relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), "utf8");
}
