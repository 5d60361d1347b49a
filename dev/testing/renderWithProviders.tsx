import { act, render, renderHook, type RenderHookResult } from "@testing-library/react-native";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";

import { AppProviders } from "@/app/AppProviders";
import type { Services } from "@/services/types";

function createWrapper(services: Services): ComponentType<PropsWithChildren> {
  return function Wrapper({ children }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  };
}

/** Resolves once the settings have loaded and `element` has mounted. */
export async function renderWithProviders(
  element: ReactElement,
  services: Services,
): Promise<void> {
  render(element, { wrapper: createWrapper(services) });
  await act(async () => {});
}

export async function renderHookWithProviders<Result, Props>(
  useHook: (props: Props) => Result,
  services: Services,
  initialProps?: Props,
): Promise<RenderHookResult<Result, Props>> {
  const rendered = renderHook(useHook, { wrapper: createWrapper(services), initialProps });
  await act(async () => {});
  return rendered;
}
