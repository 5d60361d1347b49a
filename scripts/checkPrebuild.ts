// Generates both native projects in a temporary directory and checks them.
import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./prebuild/checkAndroidProject";
import { checkIosProject } from "./prebuild/checkIosProject";

const PROJECT_DIRECTORY = path.join(__dirname, "..");

/** The app config and everything that it reads. */
const CONFIG_PATHS = [
  "app.config.ts",
  "assets",
  "locales",
  "package.json",
  "plugins",
  "services/appIconCatalog.ts",
];

async function checkPrebuild(directory: string): Promise<void> {
  for (const configPath of CONFIG_PATHS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, configPath);
    cpSync(sourcePath, path.join(directory, configPath), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, "node_modules");
  symlinkSync(modulesDirectory, path.join(directory, "node_modules"), "junction");
  execSync("npx expo prebuild --no-install", { cwd: directory, stdio: "inherit" });

  await checkAndroidProject(directory);
  await checkIosProject(directory);
  console.log("Both native projects have the expected name, icons, permissions and usage strings");
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "interline-prebuild-"));
void checkPrebuild(temporaryDirectory).finally(() =>
  rmSync(temporaryDirectory, { recursive: true }),
);
