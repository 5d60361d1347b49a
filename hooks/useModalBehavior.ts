import { useEffect, useEffectEvent, useId } from "react";
import { BackHandler } from "react-native";

import { useServices } from "@/context/ServicesContext";
import { addOpenSheet, removeOpenSheet, useSheetStore } from "@/stores/sheetStore";

/** The screen must be exposed to the screen reader again before a control in it can take focus. */
const FOCUS_RESTORE_DELAY_MS = 100;

/**
 * While the caller is mounted, hides what lies behind it from the screen reader and maps Android's
 * back button to `onClose`. On unmount, returns the focus to the control that opened it.
 */
export function useModalBehavior(onClose: () => void): { isFrontmost: boolean } {
  const { accessibility } = useServices();
  const sheetId = useId();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const openingControl = useSheetStore.getState().lastPressedControl;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    addOpenSheet(sheetId);
    return () => {
      subscription.remove();
      removeOpenSheet(sheetId);
      setTimeout(() => {
        if (openingControl?.current) {
          accessibility.focus(openingControl.current);
        }
      }, FOCUS_RESTORE_DELAY_MS);
    };
  }, [accessibility, sheetId]);

  return { isFrontmost: useSheetStore((state) => state.openSheetIds.at(-1) === sheetId) };
}
