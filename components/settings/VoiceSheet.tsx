import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSpeechPlayback } from "@/hooks/useSpeechPlayback";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import type { VoiceOptions } from "@/hooks/useVoiceOptions";

import { OptionSheet, type SheetVisibility } from "./OptionSheet";
import { SPEECH_SAMPLE } from "./speechSample";

export function VoiceSheet({
  options,
  selectedOption,
  ...visibility
}: VoiceOptions & SheetVisibility): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { speak } = useSpeechPlayback();

  function selectVoice(voiceId: string | null): void {
    updateSettings({ voiceId });
    speak(SPEECH_SAMPLE, { voiceId });
  }

  return (
    <OptionSheet
      title={t("settings.voice")}
      footnote={t("settings.voiceTip")}
      options={options}
      value={selectedOption.value}
      onSelect={selectVoice}
      {...visibility}
    />
  );
}
