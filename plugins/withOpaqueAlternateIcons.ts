import { IOSConfig, withFinalizedMod, type ConfigPlugin } from "expo/config-plugins";
import { copyFile } from "node:fs/promises";
import path from "node:path";

/**
 * Restores the source images of the alternate iOS icons. expo-alternate-app-icons encodes them
 * again with an alpha channel, which an App Store icon must not have.
 */
export const withOpaqueAlternateIcons: ConfigPlugin<{ name: string | null; ios: string }[]> = (
  config,
  icons,
) =>
  withFinalizedMod(config, [
    "ios",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const catalogPath = path.join(IOSConfig.Paths.getSourceRoot(projectRoot), "Images.xcassets");
      for (const { name, ios: sourcePath } of icons) {
        await copyFile(
          path.join(projectRoot, sourcePath),
          path.join(catalogPath, `${name}.appiconset`, path.basename(sourcePath)),
        );
      }
      return modConfig;
    },
  ]);
