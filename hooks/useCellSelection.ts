import { useCallback, useState } from "react";

import type { CellPosition } from "@/braille/types";
import { useScanStore } from "@/context/ScanStoreContext";

export interface CellSelection {
  isActive: boolean;
  /** The last selected position. It outlives the selection, so that the closing sheet can show it. */
  position: CellPosition;
  select: (position: CellPosition) => void;
  clear: () => void;
}

export function useCellSelection(): CellSelection {
  const isRotating = useScanStore((state) => state.isRotating);
  const [isActive, setIsActive] = useState(false);
  const [position, setPosition] = useState<CellPosition>({ row: 0, col: 0 });

  // A rotation replaces every cell, so a correction made while it runs would be lost.
  if (isRotating && isActive) setIsActive(false);

  const select = useCallback(({ row, col }: CellPosition) => {
    setPosition({ row, col });
    setIsActive(true);
  }, []);
  const clear = useCallback(() => setIsActive(false), []);

  return { isActive, position, select, clear };
}
