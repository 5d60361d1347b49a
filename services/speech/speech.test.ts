import * as Speech from "expo-speech";

import { createSpeechService, START_TIMEOUT_MS } from "./speech";

jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(async () => [
    { identifier: "en-us-x-sfg-local", name: "en-us-x-sfg-local", language: "en-US" },
    { identifier: "en-us-x-sfg-network", name: "en-us-x-sfg-network", language: "en-US" },
    { identifier: "fr-fr-x-frb-local", name: "fr-fr-x-frb-local", language: "fr-FR" },
    { identifier: "compact.en-GB", name: "Compact", language: "en-GB" },
  ]),
}));
jest.useFakeTimers();

const speakMock = jest.mocked(Speech.speak);
const DEFAULT_OPTIONS = { voiceId: null, rate: 1, pitch: 1 };

beforeEach(() => jest.clearAllMocks());

async function startSpeaking(text: string, options = {}, speech = createSpeechService()) {
  const outcome = speech.speak(text, { ...DEFAULT_OPTIONS, ...options }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { speech, outcome, nativeOptions: speakMock.mock.lastCall![1] as any };
}

function getSpokenTexts() {
  return speakMock.mock.calls.map(([text]) => text);
}

it("lists only the English voices that run on the device, in a stable order", async () => {
  expect(await createSpeechService().getVoices()).toEqual([
    { id: "compact.en-GB", name: "Compact", language: "en-GB" },
    { id: "en-us-x-sfg-local", name: null, language: "en-US" },
  ]);
});

it("passes the settings and the platform options to the library", async () => {
  const options = { voiceId: "compact.en-GB", rate: 1.5, pitch: 0.8 };
  expect((await startSpeaking("Hello", options)).nativeOptions).toMatchObject({
    voice: "compact.en-GB",
    rate: 1.5,
    pitch: 0.8,
    language: "en",
    useApplicationAudioSession: false,
  });
});

it("uses the default voice if the chosen one is not installed", async () => {
  const { nativeOptions } = await startSpeaking("Hello", { voiceId: "removed" });
  expect(nativeOptions.voice).toBeUndefined();
});

it("speaks even if the voices cannot be listed", async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValueOnce(new Error("No voices"));
  await startSpeaking("Hello");
  expect(getSpokenTexts()).toEqual(["Hello"]);
});

it("speaks the next paragraph when the first is done", async () => {
  const { nativeOptions } = await startSpeaking("One\n\nTwo");
  expect(getSpokenTexts()).toEqual(["One"]);
  nativeOptions.onDone();
  await jest.advanceTimersByTimeAsync(0);
  expect(getSpokenTexts()).toEqual(["One", "Two"]);
});

it("ends at stop without waiting for the library's callback", async () => {
  const { speech, outcome } = await startSpeaking("One\n\nTwo");
  await speech.stop();
  await outcome;
  expect(getSpokenTexts()).toEqual(["One"]);
});

it("ends if the system interrupts it", async () => {
  const { nativeOptions, outcome } = await startSpeaking("One\n\nTwo");
  nativeOptions.onStopped();
  await outcome;
  expect(getSpokenTexts()).toEqual(["One"]);
});

it("says nothing if stopped while the engine starts", async () => {
  const speech = createSpeechService();
  await Promise.all([speech.speak("Hello", DEFAULT_OPTIONS), speech.stop()]);
  expect(getSpokenTexts()).toEqual([]);
});

it("stops the current speech before a new one", async () => {
  const { speech } = await startSpeaking("One");
  jest.clearAllMocks();
  await startSpeaking("Two", {}, speech);
  const [stopOrder] = jest.mocked(Speech.stop).mock.invocationCallOrder;
  expect(stopOrder).toBeLessThan(speakMock.mock.invocationCallOrder[0]);
});

it("rejects with the library's error", async () => {
  const { nativeOptions, outcome } = await startSpeaking("Hello");
  nativeOptions.onError(new Error("Engine failed"));
  expect(await outcome).toEqual(new Error("Engine failed"));
});

it("rejects if the utterance never starts", async () => {
  const { outcome } = await startSpeaking("Hello");
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
  expect((await outcome).message).toMatch("did not start");
});

it("does not time out an utterance that has started", async () => {
  const { nativeOptions, outcome } = await startSpeaking("Hello");
  nativeOptions.onStart();
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
  nativeOptions.onDone();
  expect(await outcome).toBeUndefined();
});
