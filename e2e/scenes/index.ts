import { libraryScenes } from "./libraryScenes";
import { processingScenes } from "./processingScenes";
import { resultScenes } from "./resultScenes";
import { scannerScenes } from "./scannerScenes";
import { settingsScenes } from "./settingsScenes";
import type { Scene } from "./types";

export const SCENES: Scene[] = [
  ...scannerScenes,
  ...processingScenes,
  ...resultScenes,
  ...libraryScenes,
  ...settingsScenes,
];
