import { en } from "./en";

export const TRANSLATIONS = { en };

export type Language = keyof typeof TRANSLATIONS;
