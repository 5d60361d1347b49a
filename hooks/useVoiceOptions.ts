import type { TFunction } from "i18next";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import type { Voice } from "@/services/types";

import { useIsAppInForeground } from "./useIsAppInForeground";
import { useSettings } from "./useSettings";

interface VoiceOption {
  value: string | null;
  label: string;
  detail?: string;
}

export interface VoiceOptions {
  options: VoiceOption[];
  /** The default voice if the stored one is no longer installed. */
  selectedOption: VoiceOption;
}

/** Falls back to the tag `language` itself. Hermes has no `Intl.DisplayNames`. */
function getRegionName(t: TFunction, language: string): string {
  const regionNames: Partial<Record<string, string>> = t("regions", { returnObjects: true });
  const [, regionCode] = language.split("-");
  return regionNames[regionCode] ?? language;
}

/** Lists the English voices, and again after each visit to another app, which may install one. */
export function useVoiceOptions(): VoiceOptions {
  const { t } = useTranslation();
  const { speech } = useServices();
  const voiceId = useSettings((state) => state.voiceId);
  const isAppInForeground = useIsAppInForeground();
  const [voices, setVoices] = useState<Voice[]>([]);

  useEffect(() => {
    if (isAppInForeground) {
      speech.getVoices().then(setVoices, () => setVoices([]));
    }
  }, [isAppInForeground, speech]);

  const defaultOption = { value: null, label: t("settings.defaultVoice") };
  const installedOptions = voices.map((voice, index) => ({
    value: voice.id,
    label: voice.name ?? t("settings.numberedVoice", { number: index + 1 }),
    detail: getRegionName(t, voice.language),
  }));
  return {
    options: [defaultOption, ...installedOptions],
    selectedOption: installedOptions.find((option) => option.value === voiceId) ?? defaultOption,
  };
}
