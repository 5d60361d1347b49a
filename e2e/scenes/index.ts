import { libraryScenes } from "./libraryScenes";
import { resultScenes } from "./resultScenes";
import { scannerScenes } from "./scannerScenes";
import { settingsScenes } from "./settingsScenes";

export const SCENES = [...scannerScenes, ...resultScenes, ...libraryScenes, ...settingsScenes];
