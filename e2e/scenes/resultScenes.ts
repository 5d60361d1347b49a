import type { Scene } from "./types";

export const resultScenes: Scene[] = [];
