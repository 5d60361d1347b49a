import { useRef, useState } from "react";

export interface AsyncAction {
  isPending: boolean;
  run: () => void;
}

/** Runs `action`, which must handle its own errors, at most once at a time, even on a double tap. */
export function useAsyncAction(action: () => Promise<void>): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  function run(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    void action().finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return { isPending, run };
}
