import { fireEvent, screen, within } from "@testing-library/react-native";

import { createTestServices } from "@/dev/testing/createTestServices";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";
import { loadSettingsStore } from "@/stores/settingsStore";

let services, calls, scenario;

beforeEach(async () => {
  ({ services, calls, scenario } = await createTestServices());
  scenario.permission = "denied";
  jest.useFakeTimers();
  await renderApp(services);
  await pressControl("button", "Settings");
});

afterEach(() => jest.useRealTimers());

async function readStoredSettings() {
  return (await loadSettingsStore(services.settingsStorage)).getState();
}

async function adjustSlider(name, actionName, stepCount) {
  for (let step = 0; step < stepCount; step += 1) {
    fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
      nativeEvent: { actionName },
    });
  }
  await advanceTime(0);
}

describe("speech", () => {
  it("plays a sample in the voice that is pressed", async () => {
    await pressControl("button", /^Voice,/);
    await pressControl("radio", "Voice 2");
    expect(calls.spoken).toEqual([expect.objectContaining({ voiceId: "en-GB-voice" })]);
  });

  it("keeps playing a voice's sample when it interrupts another sample", async () => {
    await pressControl("button", "Hear a sample");
    await pressControl("button", /^Voice,/);
    await pressControl("radio", "Voice 2");
    expect(calls.speechStopCount).toBe(0);
  });

  it("names the region of each voice", async () => {
    await pressControl("button", /^Voice,/);
    const option = within(screen.getByRole("radio", { name: "Voice 2" }));
    expect(option.getByText("United Kingdom")).toBeOnTheScreen();
  });

  it("stores the voice that is pressed", async () => {
    await pressControl("button", /^Voice,/);
    await pressControl("radio", "Voice 2");
    expect(await readStoredSettings()).toMatchObject({ voiceId: "en-GB-voice" });
  });

  it("plays the sample at the set rate", async () => {
    await adjustSlider("Rate", "increment", 2);
    await pressControl("button", "Hear a sample");
    expect(calls.spoken).toEqual([expect.objectContaining({ rate: 1.2 })]);
  });

  it("stops the pitch at 0.5", async () => {
    await adjustSlider("Pitch", "decrement", 7);
    expect(await readStoredSettings()).toMatchObject({ pitch: 0.5 });
  });
});

describe("text options", () => {
  it("stores the overlay switch", async () => {
    await pressControl("switch", "Show letters over Braille");
    expect(await readStoredSettings()).toMatchObject({ showOverlay: false });
  });

  it("stores the Braille export format", async () => {
    await pressControl("button", /^Braille export,/);
    await pressControl("radio", "Dot numbers");
    expect(await readStoredSettings()).toMatchObject({ brailleExport: "dots" });
  });

  it("shows an error when a setting cannot be stored", async () => {
    jest.spyOn(services.settingsStorage, "setItem").mockRejectedValue(new Error("Disk full"));
    await pressControl("button", /^Braille export,/);
    await pressControl("radio", "Dot numbers");
    expect(calls.announcements).toContain("That setting could not be saved. Try again.");
  });
});

describe("the app icon", () => {
  it("has 17 options", () => {
    expect(screen.getAllByRole("radio")).toHaveLength(17);
  });

  it("is stored before the system switches it", async () => {
    jest.spyOn(services.appIcon, "setIcon").mockReturnValue(new Promise(() => {}));
    await pressControl("radio", /^Icon 5,/);
    expect(await readStoredSettings()).toMatchObject({ iconId: 5 });
  });

  it("stays unchanged when the switch fails", async () => {
    scenario.failures = ["appIcon"];
    await pressControl("radio", /^Icon 5,/);
    expect(screen.getByRole("radio", { name: /^Icon 1,/ })).toBeChecked();
  });

  it("shows an error when the switch fails", async () => {
    scenario.failures = ["appIcon"];
    await pressControl("radio", /^Icon 5,/);
    expect(screen.getByText("The app icon could not be changed.")).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", []],
    ["Change icon", [5]],
  ])("follows the answer %p where a switch may close the app", async (answer, expectedIconIds) => {
    services.appIcon.mayCloseApp = true;
    await pressControl("radio", /^Icon 5,/);
    await pressControl("button", answer);
    expect(calls.appIconIds).toEqual(expectedIconIds);
  });
});

it("disables the back gesture while a sheet is open", async () => {
  await pressControl("button", /^Voice,/);
  expect(screen.UNSAFE_getAllByType("RNSScreen").at(-1).props.gestureEnabled).toBe(false);
});
