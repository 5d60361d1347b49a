import type { RefObject } from "react";
import type { View } from "react-native";
import { create } from "zustand";

interface SheetState {
  /** From back to front. The screen reader reaches only the last one. */
  openSheetIds: string[];
  /** A sheet returns the screen reader's focus to the control that was pressed to open it. */
  lastPressedControl: RefObject<View | null> | null;
}

export const useSheetStore = create<SheetState>(() => ({
  openSheetIds: [],
  lastPressedControl: null,
}));

export function selectHasOpenSheet(state: SheetState): boolean {
  return state.openSheetIds.length > 0;
}

export function recordPressedControl(control: RefObject<View | null>): void {
  useSheetStore.setState({ lastPressedControl: control });
}

export function addOpenSheet(sheetId: string): void {
  useSheetStore.setState(({ openSheetIds }) => ({ openSheetIds: [...openSheetIds, sheetId] }));
}

export function removeOpenSheet(sheetId: string): void {
  useSheetStore.setState(({ openSheetIds }) => ({
    openSheetIds: openSheetIds.filter((id) => id !== sheetId),
  }));
}
