import * as Haptics from "expo-haptics";

import type { HapticEvent, HapticsService } from "./types";

/** A user who cannot see the screen tells "pageFound" from "captured" by their strength. */
const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  pageFound: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  captured: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  saved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  selectionChanged: () => Haptics.selectionAsync(),
};

export const haptics: HapticsService = {
  // A missing vibration motor must not fail the action that the feedback accompanies.
  play: (event) => void FEEDBACK_BY_EVENT[event]().catch(() => {}),
};
