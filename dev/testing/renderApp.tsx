import { act, fireEvent, screen } from "@testing-library/react-native";

import { RootNavigator } from "@/app/RootNavigator";
import type { Services } from "@/services/types";

import { renderWithProviders } from "./renderWithProviders";

/** Long enough for a sheet to close and its action to run. */
const PRESS_SETTLE_DURATION_MS = 500;

/** Renders every screen, starting at the Scanner. This module needs jest's fake timers. */
export async function renderApp(services: Services): Promise<void> {
  await renderWithProviders(<RootNavigator onReady={() => {}} />, services);
  await advanceTime(0);
}

/** Advances in steps, so that React renders between timers as it would on a phone. */
export async function advanceTime(durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, 100);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(PRESS_SETTLE_DURATION_MS);
}
