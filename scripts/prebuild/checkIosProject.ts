import plist from "@expo/plist";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { TRANSLATIONS } from "@/locales";
import { APP_ICONS } from "@/services/appIconCatalog";

export async function checkIosProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, "ios/Interline");
  const info = plist.parse(readFileSync(path.join(sourceDirectory, "Info.plist"), "utf8"));

  assert.equal(info.CFBundleDisplayName, "Interline");
  assert.deepEqual(
    Object.entries(info).filter(([key]) => key.endsWith("UsageDescription")),
    getUsageDescriptions(TRANSLATIONS.en.permissions),
  );
  checkLocalizations(sourceDirectory, info.CFBundleLocalizations);
  await checkIcons(sourceDirectory);
}

function getUsageDescriptions({ camera, photos }: Record<string, string>): string[][] {
  return [
    ["NSCameraUsageDescription", camera],
    ["NSPhotoLibraryUsageDescription", photos],
  ];
}

function checkLocalizations(sourceDirectory: string, locales: string[]): void {
  for (const [language, { permissions }] of Object.entries(TRANSLATIONS)) {
    const locale = locales.find((tag) => tag.split("-")[0] === language);
    const stringsPath = path.join(sourceDirectory, `Supporting/${locale}.lproj/InfoPlist.strings`);
    assert.deepEqual(
      readFileSync(stringsPath, "utf8").split("\n"),
      getUsageDescriptions(permissions).map(([key, text]) => `${key} = ${JSON.stringify(text)};`),
    );
  }
}

async function checkIcons(sourceDirectory: string): Promise<void> {
  const xcodeProject = readFileSync(`${sourceDirectory}.xcodeproj/project.pbxproj`, "utf8");
  for (const { alternateName } of APP_ICONS) {
    const name = alternateName ?? "AppIcon";
    assert.match(xcodeProject, new RegExp(`APPICON_NAMES? = [^;]*\\b${name}\\b`));
    const iconSetDirectory = path.join(sourceDirectory, `Images.xcassets/${name}.appiconset`);
    const contents = readFileSync(path.join(iconSetDirectory, "Contents.json"), "utf8");
    const imagePath = path.join(iconSetDirectory, JSON.parse(contents).images[0].filename);
    const { width, hasAlpha } = await sharp(imagePath).metadata();
    assert.deepEqual({ name, width, hasAlpha }, { name, width: 1024, hasAlpha: false });
  }
}
