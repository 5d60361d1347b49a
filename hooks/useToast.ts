import { useMemo } from "react";
import Toast from "react-native-toast-message";

import { useServices } from "@/context/ServicesContext";

const VISIBLE_DURATIONS_MS = { success: 2500, error: 6000 };

type ToastType = keyof typeof VISIBLE_DURATIONS_MS;

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

/** Each toast is also announced to the screen reader. */
export function useToast(): ToastActions {
  const { accessibility } = useServices();
  return useMemo<ToastActions>(() => {
    function showToast(type: ToastType, message: string): void {
      Toast.show({ type, text1: message, visibilityTime: VISIBLE_DURATIONS_MS[type] });
      accessibility.announce(message);
    }
    return {
      showSuccess: (message) => showToast("success", message),
      showError: (message) => showToast("error", message),
    };
  }, [accessibility]);
}
