import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";

import { createTestServices } from "@/dev/testing/createTestServices";
import { advanceTime, pressControl } from "@/dev/testing/renderApp";
import { renderWithProviders } from "@/dev/testing/renderWithProviders";

import { Button } from "./Button";
import { ConfirmationSheet } from "./ConfirmationSheet";
import { Screen } from "./Screen";

function TestScreen({ onConfirm }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Screen>
        <Button label="Open" onPress={() => setIsOpen(true)} />
      </Screen>
      <ConfirmationSheet
        isOpen={isOpen}
        title="Title"
        message="Message"
        confirmLabel="Confirm"
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

let services, onConfirm;

beforeEach(async () => {
  ({ services } = await createTestServices());
  onConfirm = jest.fn();
  jest.spyOn(BackHandler, "addEventListener");
  jest.spyOn(services.accessibility, "focus").mockImplementation(() => {});
  jest.useFakeTimers();
  await renderWithProviders(<TestScreen onConfirm={onConfirm} />, services);
  await pressControl("button", "Open");
});

afterEach(() => jest.useRealTimers());

it("hides the screen behind it from the screen reader", () => {
  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
});

it("is a native modal view, so that it receives VoiceOver's escape gesture", () => {
  expect(screen.getByLabelText("Title").props).toMatchObject({
    accessibilityViewIsModal: true,
    collapsable: false,
  });
});

it("closes on Android's back button", async () => {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  act(() => void handleBackPress());
  await advanceTime(500);
  expect(screen.queryByText("Message")).toBeNull();
});

it("returns the focus to the control that opened it", async () => {
  await pressControl("button", "Cancel");
  const [focusedView] = services.accessibility.focus.mock.lastCall;
  expect(focusedView.props.accessibilityLabel).toBe("Open");
});

it("defers the confirmed action while it is closing", () => {
  fireEvent.press(screen.getByRole("button", { name: "Confirm" }));
  expect(onConfirm).not.toHaveBeenCalled();
});

it("runs the confirmed action once for a double press", async () => {
  fireEvent.press(screen.getByRole("button", { name: "Confirm" }));
  await pressControl("button", "Confirm");
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
