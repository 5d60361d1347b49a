import { createTestServices } from "@/dev/testing/createTestServices";
import { renderHookWithProviders } from "@/dev/testing/renderWithProviders";

import { useThrottledAnnouncement } from "./useThrottledAnnouncement";

afterEach(() => jest.useRealTimers());

/** Passes each of `messages` to the hook for 200 ms, and returns what was announced. */
async function collectAnnouncements(messages) {
  const { services, calls } = await createTestServices();
  jest.useFakeTimers();
  const { rerender } = await renderHookWithProviders(useThrottledAnnouncement, services, null);
  for (const message of messages) {
    rerender(message);
    jest.advanceTimersByTime(200);
  }
  jest.advanceTimersByTime(5000);
  return calls.announcements;
}

it("skips a message that is superseded within the interval", async () => {
  expect(await collectAnnouncements(["first", "second", "third"])).toEqual(["first", "third"]);
});

it("does not repeat a message after a brief interruption", async () => {
  expect(await collectAnnouncements(["first", "second", "first"])).toEqual(["first"]);
});

it("drops a pending message when given null", async () => {
  expect(await collectAnnouncements(["first", "second", null])).toEqual(["first"]);
});
