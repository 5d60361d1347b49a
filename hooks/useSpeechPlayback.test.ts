import { act } from "@testing-library/react-native";

import { createTestServices } from "@/dev/testing/createTestServices";
import { renderHookWithProviders } from "@/dev/testing/renderWithProviders";

import { SCREEN_READER_DELAY_MS, useSpeechPlayback } from "./useSpeechPlayback";

afterEach(() => jest.useRealTimers());

async function renderPlayback(scenarioChanges = {}) {
  const { services, calls, scenario } = await createTestServices();
  Object.assign(scenario, scenarioChanges);
  const { result, unmount } = await renderHookWithProviders(useSpeechPlayback, services);
  jest.useFakeTimers();
  return { services, calls, result, unmount };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function speakText(result, text, overrides) {
  act(() => result.current.speak(text, overrides));
  await advanceTime(0);
}

it("speaks with the settings and any overrides", async () => {
  const { calls, result } = await renderPlayback();

  await speakText(result, "Hello", { voiceId: "en-AU-voice" });

  expect(calls.spoken).toEqual([{ text: "Hello", voiceId: "en-AU-voice", rate: 1, pitch: 1 }]);
});

it("stops reporting speech when the utterance ends", async () => {
  const { services, result } = await renderPlayback();
  await speakText(result, "Hello");

  await act(() => services.speech.stop());

  expect(result.current.isSpeaking).toBe(false);
});

it("keeps reporting speech when one utterance replaces another", async () => {
  const { result } = await renderPlayback();
  await speakText(result, "One");

  await speakText(result, "Two");

  expect(result.current.isSpeaking).toBe(true);
});

it("stops speech on unmount", async () => {
  const { calls, result, unmount } = await renderPlayback();
  await speakText(result, "Hello");

  unmount();

  expect(calls.speechStopCount).toBe(1);
});

it("announces a failure of the speech engine", async () => {
  const { calls, result } = await renderPlayback({ failures: ["speech"] });

  await speakText(result, "Hello");

  expect(calls.announcements).toEqual([expect.stringContaining("Speech is not available")]);
});

it("lets a screen reader finish before it speaks", async () => {
  const { calls, result } = await renderPlayback({ isScreenReaderEnabled: true });

  await speakText(result, "Hello");
  expect(calls.spoken).toHaveLength(0);
  await advanceTime(SCREEN_READER_DELAY_MS);
  expect(calls.spoken).toHaveLength(1);
});

it("never speaks if stopped during the screen reader delay", async () => {
  const { calls, result } = await renderPlayback({ isScreenReaderEnabled: true });
  await speakText(result, "Hello");

  act(() => result.current.stop());
  await advanceTime(SCREEN_READER_DELAY_MS);

  expect(calls.spoken).toEqual([]);
});
