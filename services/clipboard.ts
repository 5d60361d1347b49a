import { setStringAsync } from "expo-clipboard";

import type { ClipboardService } from "./types";

export const clipboard: ClipboardService = {
  copyText: async (text) => {
    if (!(await setStringAsync(text))) {
      throw new Error(`Clipboard rejected a text of ${text.length} characters`);
    }
  },
};
