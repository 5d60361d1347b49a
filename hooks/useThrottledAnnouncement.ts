import { useEffect, useRef } from "react";

import { useServices } from "@/context/ServicesContext";

const MIN_INTERVAL_MS = 1500;

/** Announces a frequently changing `message`, skipping values that are superseded too soon. */
export function useThrottledAnnouncement(message: string | null): void {
  const { accessibility } = useServices();
  const lastAnnouncement = useRef<{ message: string; timeMs: number } | null>(null);

  useEffect(() => {
    const previous = lastAnnouncement.current;
    if (message === null) {
      lastAnnouncement.current = null;
    } else if (message !== previous?.message) {
      const delayMs = previous ? Math.max(0, previous.timeMs + MIN_INTERVAL_MS - Date.now()) : 0;
      const timer = setTimeout(() => {
        lastAnnouncement.current = { message, timeMs: Date.now() };
        accessibility.announce(message);
      }, delayMs);
      return () => clearTimeout(timer);
    }
  }, [accessibility, message]);
}
