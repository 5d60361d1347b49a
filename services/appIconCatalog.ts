/** In the order of their ids. Settings store the id, so append and never reorder. */
export const APP_ICON_KEYS = [
  "classic",
  "paper",
  "manila",
  "slate",
  "brailler",
  "contrast",
  "chalkboard",
  "notebook",
  "blueprint",
  "domino",
  "eggBox",
  "brick",
  "constellation",
  "sunrise",
  "ocean",
  "meadow",
  "neon",
] as const;

export type AppIconKey = (typeof APP_ICON_KEYS)[number];

export interface AppIcon {
  /** 1 to 17. */
  id: number;
  key: AppIconKey;
  /** The name in the native projects. Null for the primary icon. */
  alternateName: string | null;
}

export const DEFAULT_APP_ICON_ID = 1;

export const APP_ICONS: readonly AppIcon[] = APP_ICON_KEYS.map((key, index) => ({
  id: index + 1,
  key,
  alternateName: index === 0 ? null : key.charAt(0).toUpperCase() + key.slice(1),
}));
