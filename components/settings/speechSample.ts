/** English in every interface language, as is the text that the voices read. */
export const SPEECH_SAMPLE = "This is how your Braille page will sound.";
