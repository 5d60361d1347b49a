import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestServices } from "@/dev/testing/createTestServices";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

const PAGE_CORNERS = [
  [50, 50],
  [550, 50],
  [550, 750],
  [50, 750],
];

let services, calls, scenario, findPage, appStateListeners;

beforeEach(async () => {
  ({ services, calls, scenario } = await createTestServices());
  scenario.stalls = ["model"];
  findPage = jest.spyOn(services.pageFinder, "find").mockReturnValue(null);
  appStateListeners = new Set();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

function getCaptureCount() {
  return calls.hapticEvents.filter((event) => event === "captured").length;
}

function queryCameraPreview() {
  return screen.queryByTestId("camera-preview", { includeHiddenElements: true });
}

describe("with a page in view", () => {
  beforeEach(async () => {
    findPage.mockReturnValue(PAGE_CORNERS);
    await renderApp(services);
  });

  it('says "Hold steady" during the first second', async () => {
    await advanceTime(900);
    expect(screen.getByText("Hold steady")).toBeOnTheScreen();
  });

  it("opens Processing after the steady second", async () => {
    await advanceTime(1300);
    expect(screen.getByText("Reading your page")).toBeOnTheScreen();
  });

  it('says "Capturing" while the camera takes the photo', async () => {
    scenario.stalls = ["capture"];
    await advanceTime(1300);
    expect(screen.getByText("Capturing")).toBeOnTheScreen();
  });

  it("plays one haptic for the page and one for the capture", async () => {
    await advanceTime(2000);
    expect(calls.hapticEvents).toEqual(["pageFound", "captured"]);
  });

  it("does not recapture the page on return", async () => {
    await advanceTime(1300);
    await pressControl("button", "Cancel");
    await advanceTime(3000);
    expect(getCaptureCount()).toBe(1);
  });

  it("captures the next page once the first has left the view", async () => {
    await advanceTime(1300);
    await pressControl("button", "Cancel");
    findPage.mockReturnValue(null);
    await advanceTime(1200);
    findPage.mockReturnValue(PAGE_CORNERS);
    await advanceTime(1500);
    expect(getCaptureCount()).toBe(2);
  });

  it("does not capture while the photo picker is open", async () => {
    jest.spyOn(services.photos, "pick").mockReturnValue(new Promise(() => {}));
    await pressControl("button", "Import");
    await advanceTime(2000);
    expect(getCaptureCount()).toBe(0);
  });

  it("reports a failing capture once", async () => {
    scenario.failures = ["camera"];
    await advanceTime(4000);
    expect(calls.announcements.filter((text) => text.includes("could not be taken"))).toHaveLength(
      1,
    );
  });
});

describe("with no page in view", () => {
  beforeEach(() => renderApp(services));

  it('says "Looking for page"', () => {
    expect(screen.getByText("Looking for page")).toBeOnTheScreen();
  });

  it("suggests the shutter after 5 s", async () => {
    await advanceTime(5300);
    expect(screen.getByText("Page not found? Use the shutter button.")).toBeOnTheScreen();
  });

  it("opens Processing from the shutter", async () => {
    await pressControl("button", "Shutter");
    expect(screen.getByText("Reading your page")).toBeOnTheScreen();
  });

  it("opens Processing with an imported photo", async () => {
    await pressControl("button", "Import");
    expect(screen.getByText("Reading your page")).toBeOnTheScreen();
  });

  it("stays on the Scanner when the picker is cancelled", async () => {
    jest.spyOn(services.photos, "pick").mockResolvedValue(null);
    await pressControl("button", "Import");
    expect(screen.getByRole("button", { name: "Shutter" })).toBeEnabled();
  });

  it("shows an error when the picker cannot read the file", async () => {
    jest.spyOn(services.photos, "pick").mockRejectedValue(new Error("Corrupt file"));
    await pressControl("button", "Import");
    expect(screen.getByText("That photo could not be opened. Choose another.")).toBeOnTheScreen();
  });

  it("stops the camera behind another screen", async () => {
    await pressControl("button", "Library");
    expect(queryCameraPreview()).toBeNull();
  });

  it("stops the camera in the background", async () => {
    await setAppState("background");
    expect(queryCameraPreview()).toBeNull();
  });

  it("restarts the camera in the foreground", async () => {
    await setAppState("background");
    await setAppState("active");
    expect(queryCameraPreview()).not.toBeNull();
  });
});

describe("with a screen reader", () => {
  it("announces the direction in which to move", async () => {
    scenario.isScreenReaderEnabled = true;
    jest.spyOn(services.pageFinder, "getFramingHint").mockReturnValue("moveLeft");
    await renderApp(services);
    await advanceTime(2000);
    expect(calls.announcements.at(-1)).toBe("Move the phone left");
  });
});

describe("the camera permission", () => {
  it("is requested on first use", async () => {
    scenario.permission = "undetermined";
    await renderApp(services);
    expect(scenario.permission).toBe("granted");
  });

  describe("when denied", () => {
    beforeEach(async () => {
      scenario.permission = "denied";
      await renderApp(services);
    });

    it("leads to the system's settings", async () => {
      await pressControl("button", "Open Settings");
      expect(calls.systemSettingsOpenCount).toBe(1);
    });

    it("leaves photo import available", async () => {
      await pressControl("button", "Import photo");
      expect(screen.getByText("Reading your page")).toBeOnTheScreen();
    });

    it("is reread on return from the system's settings", async () => {
      await setAppState("background");
      scenario.permission = "granted";
      await setAppState("active");
      expect(queryCameraPreview()).not.toBeNull();
    });
  });
});

it("restarts a camera that failed to start on Retry", async () => {
  scenario.failures = ["camera"];
  await renderApp(services);
  scenario.failures = [];
  await pressControl("button", "Retry");
  expect(queryCameraPreview()).not.toBeNull();
});
