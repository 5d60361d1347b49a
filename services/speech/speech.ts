import * as Speech from "expo-speech";

import type { SpeechOptions, SpeechService } from "@/services/types";

import { splitIntoUtterances } from "./utterances";
import { getVoices } from "./voices";

export const START_TIMEOUT_MS = 10_000;

export function createSpeechService(): SpeechService {
  let playback = new AbortController();

  function stop(): Promise<void> {
    playback.abort();
    playback = new AbortController();
    return Speech.stop();
  }

  async function speak(text: string, options: SpeechOptions): Promise<void> {
    // The library queues a new utterance behind the current one.
    const stopping = stop();
    const { signal } = playback;
    const [nativeOptions] = await Promise.all([getNativeOptions(options), stopping]);
    for (const utterance of splitIntoUtterances(text)) {
      if (signal.aborted || (await speakUtterance(utterance, nativeOptions, signal)) !== "done") {
        return;
      }
    }
  }

  return { getVoices, speak, stop };
}

async function getNativeOptions(options: SpeechOptions): Promise<Speech.SpeechOptions> {
  // This also waits for Android's engine to start. An utterance sent earlier could not be stopped.
  const voices = await getVoices().catch(() => []);
  return {
    // Android reads the whole tag as a language code, so it must have no region.
    language: "en",
    // iOS drops an utterance with an unknown voice and calls no callback.
    voice: voices.find(({ id }) => id === options.voiceId)?.id,
    rate: options.rate,
    pitch: options.pitch,
    // The system's own audio session is not muted by the iPhone's silent switch.
    useApplicationAudioSession: false,
  };
}

function speakUtterance(
  utterance: string,
  nativeOptions: Speech.SpeechOptions,
  signal: AbortSignal,
): Promise<"done" | "stopped"> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<"done" | "stopped">((resolve, reject) => {
    // Android calls no callback if its engine has shut down or refuses the utterance.
    timeoutId = setTimeout(
      () => reject(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    signal.onabort = () => resolve("stopped");
    Speech.speak(utterance, {
      ...nativeOptions,
      onStart: () => clearTimeout(timeoutId),
      onDone: () => resolve("done"),
      onStopped: () => resolve("stopped"),
      onError: reject,
    });
  }).finally(() => clearTimeout(timeoutId));
}
