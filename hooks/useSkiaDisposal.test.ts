import { renderHook } from "@testing-library/react-native";

import { useSkiaDisposal } from "./useSkiaDisposal";

jest.useFakeTimers();

function renderDisposal() {
  const dispose = jest.fn();
  return { dispose, ...renderHook(useSkiaDisposal, { initialProps: { dispose } }) };
}

it("keeps an object that is in use", () => {
  const { dispose } = renderDisposal();

  jest.runAllTimers();

  expect(dispose).not.toHaveBeenCalled();
});

it("disposes a replaced object after a delay", () => {
  const { dispose, rerender } = renderDisposal();

  rerender(null);
  expect(dispose).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(dispose).toHaveBeenCalledTimes(1);
});

it("disposes the object after unmount", () => {
  const { dispose, unmount } = renderDisposal();

  unmount();
  jest.runAllTimers();

  expect(dispose).toHaveBeenCalledTimes(1);
});
