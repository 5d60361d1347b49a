import type { HapticEvent, SharedFile, SpeechOptions } from "@/services/types";

/** What the app asked the stand-ins to do, oldest first. */
export interface CallLog {
  announcements: string[];
  appIconIds: number[];
  copiedTexts: string[];
  hapticEvents: HapticEvent[];
  /** One entry for each share sheet. */
  sharedFiles: SharedFile[][];
  speechStopCount: number;
  spoken: (SpeechOptions & { text: string })[];
  systemSettingsOpenCount: number;
}

export function createCallLog(): CallLog {
  return {
    announcements: [],
    appIconIds: [],
    copiedTexts: [],
    hapticEvents: [],
    sharedFiles: [],
    speechStopCount: 0,
    spoken: [],
    systemSettingsOpenCount: 0,
  };
}
