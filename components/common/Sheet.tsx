import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { SHEET_ANIMATION, SheetSurface, type SheetSurfaceProps } from "./SheetSurface";

interface SheetProps extends SheetSurfaceProps {
  /** Called after the closing animation, when the next sheet or screen may open. */
  onClosed?: () => void;
}

/** A bottom sheet, mounted only while visible. Render it as a sibling after `Screen`. */
export function Sheet({ onClosed, ...surfaceProps }: SheetProps): ReactElement | null {
  const { isOpen } = surfaceProps;
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [isClosing, setIsClosing] = useState(false);
  // A forced close cannot be interrupted, so each opening mounts a new surface.
  const [openingCount, setOpeningCount] = useState(0);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setIsClosing(!isOpen);
    setOpeningCount(isOpen ? openingCount + 1 : openingCount);
  }

  const finishClosing = useEffectEvent(() => {
    setIsClosing(false);
    onClosed?.();
  });

  // The library's `onClose` never fires for a sheet that is closed before its first layout.
  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => finishClosing(), SHEET_ANIMATION.duration);
      return () => clearTimeout(timer);
    }
  }, [isClosing]);

  return isOpen || isClosing ? <SheetSurface key={openingCount} {...surfaceProps} /> : null;
}
