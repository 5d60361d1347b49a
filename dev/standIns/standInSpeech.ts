import type { SpeechService, Voice } from "@/services/types";

import type { CallLog } from "./callLog";
import { throwIfFailing, type Scenario } from "./scenario";

const VOICES: Voice[] = [
  { id: "en-AU-voice", name: null, language: "en-AU" },
  { id: "en-GB-voice", name: null, language: "en-GB" },
  { id: "en-US-voice", name: null, language: "en-US" },
];

/** Plays an utterance, and calls `onDone` if it reaches its end. Returns the function that stops it. */
export type PlayUtterance = (
  utterance: CallLog["spoken"][number],
  onDone: () => void,
) => () => void;

export function createStandInSpeech(
  scenario: Scenario,
  calls: CallLog,
  playUtterance: PlayUtterance,
): SpeechService {
  let endUtterance = (): void => {};
  return {
    getVoices: async () => VOICES,
    speak: async (text, { voiceId, rate, pitch }) => {
      endUtterance();
      throwIfFailing(scenario, "speech");
      const utterance = { text, voiceId, rate, pitch };
      calls.spoken.push(utterance);
      await new Promise<void>((resolve) => {
        const stopPlayback = playUtterance(utterance, resolve);
        endUtterance = () => {
          stopPlayback();
          resolve();
        };
      });
    },
    stop: async () => {
      calls.speechStopCount += 1;
      endUtterance();
    },
  };
}
