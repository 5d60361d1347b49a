import { screen } from "@testing-library/react-native";

import { createFakeDotDetector, HELLO_DOTS, TWELVE_DOTS } from "@/dev/fakes/fakeDotDetector";
import { createTestServices, TEST_PHOTO } from "@/dev/testing/createTestServices";
import { pressControl, renderApp } from "@/dev/testing/renderApp";
import { ImageDecodeError } from "@/recognition/errors";

let services;
let calls;
let scenario;

beforeEach(async () => {
  ({ services, calls, scenario } = await createTestServices());
  scenario.permission = "denied";
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function importPhoto(photoChanges = {}) {
  jest.spyOn(services.photos, "pick").mockResolvedValueOnce({ ...TEST_PHOTO, ...photoChanges });
  await renderApp(services);
  await pressControl("button", "Import photo");
}

it("shows the stage that is running", async () => {
  scenario.stalls = ["model"];

  await importPhoto();

  expect(screen.getByLabelText("Finding dots, in progress")).toBeOnTheScreen();
  expect(screen.getByLabelText("Correcting page, done")).toBeOnTheScreen();
  expect(screen.getByLabelText("Converting, waiting")).toBeOnTheScreen();
});

it.each([
  ["Hello", HELLO_DOTS],
  ["12", TWELVE_DOTS],
  ["No Braille found.", []],
])("opens Result with %p when the page is read", async (expected, dots) => {
  services.dotDetector = createFakeDotDetector(dots);

  await importPhoto();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("discards the photo on Cancel", async () => {
  const discard = jest.spyOn(services.photos, "discard");
  scenario.stalls = ["model"];
  await importPhoto();

  await pressControl("button", "Cancel");

  expect(screen.queryByText("Reading your page")).toBeNull();
  expect(discard).toHaveBeenCalledTimes(1);
});

it("explains a photo under 800 px", async () => {
  await importPhoto({ width: 640 });

  expect(screen.getByText(/at least 800 pixels/)).toBeOnTheScreen();
});

it("explains a photo over 110 MP", async () => {
  await importPhoto({ width: 16_000, height: 12_000 });

  expect(screen.getByText(/110 megapixels or less/)).toBeOnTheScreen();
});

it("explains a corrupt file, which the picker gives no dimensions", async () => {
  jest.spyOn(services.photos, "readJpeg").mockRejectedValue(new ImageDecodeError("truncated"));

  await importPhoto({ width: 0, height: 0 });

  expect(screen.getByText("This photo cannot be opened")).toBeOnTheScreen();
});

it("announces a model that fails to load", async () => {
  scenario.failures = ["model"];

  await importPhoto();

  expect(calls.announcements.at(-1)).toMatch(/recognition could not start/);
});

it("reads the same photo on Retry after a model failure", async () => {
  scenario.failures = ["model"];
  await importPhoto();
  scenario.failures = [];

  await pressControl("button", "Retry");

  expect(screen.getByText("Hello")).toBeOnTheScreen();
  expect(services.photos.pick).toHaveBeenCalledTimes(1);
});

it("opens the picker on Retry after an unusable photo", async () => {
  await importPhoto({ width: 640 });

  await pressControl("button", "Retry");

  expect(screen.getByText("Hello")).toBeOnTheScreen();
});

it("reports a failed scan with its cause", async () => {
  scenario.failures = ["model"];
  await importPhoto();

  await pressControl("button", "Report");
  await pressControl("button", "Send");

  expect(calls.sharedFiles).toHaveLength(1);
  expect(JSON.parse(calls.sharedFiles[0][1].content).failure).toBe("modelLoad");
});
