import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { createTestServices } from "@/dev/testing/createTestServices";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";
import { LIBRARY_PAGE_SIZE } from "@/hooks/useLibrary";

const IMAGE = new Uint8Array([0]);

let services, scenario;

beforeEach(async () => {
  ({ services, scenario } = await createTestServices());
  scenario.permission = "denied";
  await saveScan("Essay 1", "2026-03-01T12:00:00.000Z");
  await saveScan("Recipe", "2026-03-02T12:00:00.000Z");
});

afterEach(() => jest.useRealTimers());

function saveScan(title, createdAt) {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ];
  const reading = {
    corners,
    rotationDegrees: 0,
    cells: [],
    text: "Hello",
    brailleUnicode: "",
    warnings: [],
  };
  return services.scans.save(
    { ...reading, id: services.createId(), title, createdAt },
    { original: IMAGE, page: IMAGE, thumbnail: IMAGE },
  );
}

async function openLibrary() {
  jest.useFakeTimers();
  await renderApp(services);
  await pressControl("button", "Library");
}

async function enterQuery(query) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await advanceTime(100);
}

function requestDeletion(name) {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
}

function getTitles() {
  return screen.queryAllByText(/^(Essay 1|Recipe)$/).map((title) => title.props.children);
}

it("lists the newest scan first", async () => {
  await openLibrary();
  expect(getTitles()).toEqual(["Recipe", "Essay 1"]);
});

it("filters the list by the query", async () => {
  await openLibrary();
  await enterQuery("essay");
  expect(getTitles()).toEqual(["Essay 1"]);
});

it("distinguishes no matches from an empty library", async () => {
  await openLibrary();
  await enterQuery("algebra");
  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

it("lists every scan once the query is cleared", async () => {
  await openLibrary();
  await enterQuery("algebra");
  await pressControl("button", "Clear search");
  expect(getTitles()).toHaveLength(2);
});

it("ignores the late result of an earlier query", async () => {
  await openLibrary();
  jest
    .spyOn(services.scans, "search")
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, [])));
  await enterQuery("algebra");
  await enterQuery("essay");
  await advanceTime(500);
  expect(getTitles()).toEqual(["Essay 1"]);
});

it("loads the next page at the end of the list", async () => {
  for (let index = 0; index < LIBRARY_PAGE_SIZE; index += 1) {
    await saveScan(`Page ${index}`, "2026-03-03T12:00:00.000Z");
  }
  await openLibrary();
  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  await advanceTime(100);
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(LIBRARY_PAGE_SIZE + 2);
});

it("deletes a scan through its accessibility action", async () => {
  await openLibrary();
  requestDeletion(/^Essay 1,/);
  await pressControl("button", "Delete");
  expect(getTitles()).toEqual(["Recipe"]);
});

it("keeps a scan whose deletion is cancelled", async () => {
  await openLibrary();
  requestDeletion(/^Essay 1,/);
  await pressControl("button", "Cancel");
  expect(getTitles()).toContain("Essay 1");
});

it("shows an error when deletion fails", async () => {
  jest.spyOn(services.scans, "delete").mockRejectedValue(new Error("Disk I/O error"));
  await openLibrary();
  requestDeletion(/^Essay 1,/);
  await pressControl("button", "Delete");
  expect(screen.getByText("The scan could not be deleted. Try again.")).toBeOnTheScreen();
});

it("shows an error when a scan cannot be opened", async () => {
  jest.spyOn(services.scans, "get").mockRejectedValue(new Error("Disk I/O error"));
  await openLibrary();
  await pressControl("button", /^Essay 1,/);
  expect(screen.getByText("This scan could not be opened.")).toBeOnTheScreen();
});

it("loads the list on Retry after a database error", async () => {
  jest.spyOn(services.scans, "search").mockRejectedValueOnce(new Error("Database is locked"));
  await openLibrary();
  await pressControl("button", "Retry");
  expect(getTitles()).toHaveLength(2);
});
