import { z } from "zod";
import { createStore, type StoreApi } from "zustand";

import { APP_ICONS, DEFAULT_APP_ICON_ID } from "@/services/appIconCatalog";
import type { KeyValueStorage } from "@/services/types";

export const SETTINGS_STORAGE_KEY = "settings";

/** The range of both the speech rate and the pitch. */
export const SPEECH_FACTOR_RANGE = { min: 0.5, max: 2, step: 0.1 } as const;

const speechFactorSchema = z.number().min(SPEECH_FACTOR_RANGE.min).max(SPEECH_FACTOR_RANGE.max);

/** A missing or invalid field takes its default without affecting the others. */
const settingsSchema = z.object({
  voiceId: z.string().nullable().catch(null),
  rate: speechFactorSchema.catch(1),
  pitch: speechFactorSchema.catch(1),
  showOverlay: z.boolean().catch(true),
  brailleExport: z.enum(["unicode", "dots"]).catch("unicode"),
  iconId: z.int().min(1).max(APP_ICONS.length).catch(DEFAULT_APP_ICON_ID),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export interface SettingsState extends Settings {
  /** Applies `changes` at once. Reverts them and rejects if they cannot be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_STORAGE_KEY)) ?? "{}"));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  let storedSettings = await readSettings(storage);
  return createStore<SettingsState>((set, get) => ({
    ...storedSettings,
    async updateSettings(changes) {
      const settings = settingsSchema.parse({ ...get(), ...changes });
      set(settings);
      try {
        await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
        storedSettings = settings;
      } catch (error) {
        set(storedSettings);
        throw error;
      }
    },
  }));
}
