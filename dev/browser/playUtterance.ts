import type { PlayUtterance } from "@/dev/standIns/standInSpeech";

/** In a browser without voices, as headless Chromium is, the utterance lasts until it is stopped. */
export const playUtterance: PlayUtterance = ({ text, rate, pitch }, onDone) => {
  const utterance = new SpeechSynthesisUtterance(text);
  speechSynthesis.speak(Object.assign(utterance, { lang: "en", rate, pitch, onend: onDone }));
  return () => speechSynthesis.cancel();
};
