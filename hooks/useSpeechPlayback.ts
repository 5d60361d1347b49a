import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useServices } from "@/context/ServicesContext";
import type { SpeechOptions } from "@/services/types";

import { useSettings } from "./useSettings";
import { useToast } from "./useToast";

/** The time that a screen reader takes to say the pressed button's new label, "Stop". */
export const SCREEN_READER_DELAY_MS = 1200;

interface SpeechRequest {
  text: string;
  options: SpeechOptions;
  delayMs: number;
}

export interface SpeechPlayback {
  isSpeaking: boolean;
  /** Replaces the current speech. */
  speak: (text: string, overrides?: Partial<SpeechOptions>) => void;
  stop: () => void;
}

/** Speaks with the voice, rate and pitch of the settings. Speech stops on unmount. */
export function useSpeechPlayback(): SpeechPlayback {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { showError } = useToast();
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const voiceId = useSettings((settings) => settings.voiceId);
  const rate = useSettings((settings) => settings.rate);
  const pitch = useSettings((settings) => settings.pitch);
  const [request, setRequest] = useState<SpeechRequest | null>(null);

  useEffect(() => {
    if (!request) return;
    let isCurrent = true;
    let hasEnded = false;
    const timer = setTimeout(async () => {
      try {
        await speech.speak(request.text, request.options);
      } catch {
        if (isCurrent) showError(t("result.speechFailed"));
      }
      hasEnded = true;
      if (isCurrent) setRequest(null);
    }, request.delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      // Another component's speech may have ended this one, and must not be stopped.
      if (!hasEnded) void speech.stop();
    };
  }, [request, showError, speech, t]);

  const speak = useCallback(
    (text: string, overrides?: Partial<SpeechOptions>) => {
      const delayMs = isScreenReaderEnabled ? SCREEN_READER_DELAY_MS : 0;
      setRequest({ text, options: { voiceId, rate, pitch, ...overrides }, delayMs });
    },
    [isScreenReaderEnabled, pitch, rate, voiceId],
  );
  const stop = useCallback(() => setRequest(null), []);

  return { isSpeaking: request !== null, speak, stop };
}
