import { getAvailableVoicesAsync } from "expo-speech";

import type { Voice } from "@/services/types";

const ENGLISH_LANGUAGE_PATTERN = /^en(-|$)/;

/** Google's engine marks the voices that send text to a server with this suffix. */
const NETWORK_VOICE_SUFFIX = "-network";

export async function getVoices(): Promise<Voice[]> {
  const systemVoices = await getAvailableVoicesAsync();
  return systemVoices
    .filter(({ language }) => ENGLISH_LANGUAGE_PATTERN.test(language))
    .filter(({ identifier }) => !identifier.endsWith(NETWORK_VOICE_SUFFIX))
    .map(({ identifier, name, language }) => ({
      id: identifier,
      name: name === identifier ? null : name,
      language,
    }))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Android returns its voices as an unordered set. */
function getSortKey({ language, name, id }: Voice): string {
  return `${language} ${name ?? id}`;
}
