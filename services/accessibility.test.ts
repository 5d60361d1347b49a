import { AccessibilityInfo, Dimensions, Platform, type View } from "react-native";

import { accessibility } from "./accessibility";

const eventHandlers = new Map<string, (value: boolean) => void>();
let unsubscribe = () => {};

beforeEach(() => {
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: async () => true,
    isReduceMotionEnabled: async () => false,
    isDarkerSystemColorsEnabled: async () => false,
    isHighTextContrastEnabled: async () => false,
    addEventListener: (event: string, handler: (value: boolean) => void) => {
      eventHandlers.set(event, handler);
      return { remove: () => eventHandlers.delete(event) };
    },
  });
});

afterEach(() => unsubscribe());

async function subscribeListener() {
  const listener = jest.fn();
  unsubscribe = accessibility.subscribe(listener);
  await new Promise(setImmediate);
  return () => listener.mock.lastCall[0];
}

it("emits the current settings", async () => {
  const getSettings = await subscribeListener();
  expect(getSettings()).toMatchObject({
    isScreenReaderEnabled: true,
    isReduceMotionEnabled: false,
  });
});

it.each([
  ["ios", "darkerSystemColorsChanged"],
  ["android", "highTextContrastChanged"],
] as const)("follows the contrast setting of %s", async (platform, event) => {
  jest.replaceProperty(Platform, "OS", platform);
  const getSettings = await subscribeListener();
  eventHandlers.get(event)!(true);
  expect(getSettings().isHighContrastEnabled).toBe(true);
});

it("follows the text size", async () => {
  const getSettings = await subscribeListener();
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1.75 } });
  expect(getSettings().fontScale).toBe(1.75);
});

it("treats a setting that cannot be read as off", async () => {
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.reject(new Error("Unavailable"));
  const getSettings = await subscribeListener();
  expect(getSettings().isScreenReaderEnabled).toBe(false);
});

it("removes its event handlers when unsubscribed", () => {
  accessibility.subscribe(() => {})();
  expect(eventHandlers.size).toBe(0);
});

it("queues an announcement behind current speech", () => {
  accessibility.announce("Saved");
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Saved", {
    queue: true,
  });
});

it("moves focus with an accessibility event", () => {
  const view = {} as View;
  accessibility.focus(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, "focus");
});
