import { useEffect } from "react";

/** A `Canvas` commits and draws after React does, so a pending frame can still use the object. */
const DISPOSAL_DELAY_MS = 500;

/** Disposes `object` once it is replaced or the component unmounts. */
export function useSkiaDisposal(object: { dispose(): void } | null): void {
  useEffect(() => {
    if (!object) return;
    return () => {
      setTimeout(() => object.dispose(), DISPOSAL_DELAY_MS);
    };
  }, [object]);
}
