import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (message !== null) {
      accessibility.announce(message);
    }
  }, [accessibility, message]);
}
