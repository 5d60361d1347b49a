import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";
import { PickerRow } from "@/components/common/PickerRow";
import { Touchable } from "@/components/common/Touchable";
import { useSettings } from "@/hooks/useSettings";
import { useSpeechPlayback } from "@/hooks/useSpeechPlayback";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";

import { SettingsSection } from "./SettingsSection";
import { SPEECH_SAMPLE } from "./speechSample";
import { SpeechSlider } from "./SpeechSlider";

interface SpeechSectionProps {
  voiceLabel: string;
  onChooseVoice: () => void;
}

export function SpeechSection({ voiceLabel, onChooseVoice }: SpeechSectionProps): ReactElement {
  const { t } = useTranslation();
  const rate = useSettings((state) => state.rate);
  const pitch = useSettings((state) => state.pitch);
  const updateSettings = useUpdateSettings();
  const { isSpeaking, speak, stop } = useSpeechPlayback();
  const sampleLabel = t(isSpeaking ? "settings.stopSample" : "settings.playSample");

  return (
    <SettingsSection title={t("settings.speech")}>
      <PickerRow
        icon="person-circle-outline"
        label={t("settings.voice")}
        value={voiceLabel}
        onPress={onChooseVoice}
      />
      <SpeechSlider
        label={t("settings.rate")}
        value={rate}
        onChange={(value) => updateSettings({ rate: value })}
      />
      <SpeechSlider
        label={t("settings.pitch")}
        value={pitch}
        onChange={(value) => updateSettings({ pitch: value })}
      />
      <Touchable label={sampleLabel} onPress={isSpeaking ? stop : () => speak(SPEECH_SAMPLE)}>
        <ListRow icon={isSpeaking ? "stop-circle-outline" : "play-circle-outline"}>
          <AppText variant="label" color="brandText">
            {sampleLabel}
          </AppText>
        </ListRow>
      </Touchable>
    </SettingsSection>
  );
}
