import { act, fireEvent, screen } from "@testing-library/react-native";

import { createReading } from "@/dev/testing/createReading";
import { createTestServices, TEST_PHOTO } from "@/dev/testing/createTestServices";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/renderApp";

let services;
let calls;
let scenario;

beforeEach(async () => {
  ({ services, calls, scenario } = await createTestServices());
  scenario.permission = "denied";
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

/** Opens a draft that reads "Hello". */
async function openDraft() {
  await renderApp(services);
  await pressControl("button", "Import photo");
}

async function openSavedScan(braille, readingChanges = {}) {
  const jpeg = await services.photos.readJpeg(TEST_PHOTO);
  await services.scans.save(
    {
      id: "scan",
      title: "Essay",
      createdAt: new Date().toISOString(),
      ...createReading(braille),
      ...readingChanges,
    },
    { original: jpeg, page: jpeg, thumbnail: jpeg },
  );
  await renderApp(services);
  await pressControl("button", "Library");
  await pressControl("button", /^Essay/);
}

async function openCorrectedDraft() {
  await openDraft();
  await pressControl("button", "Hello");
  await pressControl("checkbox", "Dot 6");
  await pressControl("button", "Done");
}

async function performLineAction(lineLabel, actionName) {
  const line = screen.getByRole("button", { name: lineLabel });
  fireEvent(line, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(100);
}

describe("the text", () => {
  it("switches to Braille characters", async () => {
    await openSavedScan("⠠⠓⠊");

    await pressControl("radio", "Braille characters");

    expect(screen.getByText("⠠⠓⠊")).toBeOnTheScreen();
  });

  it("copies Braille characters while they are shown", async () => {
    await openSavedScan("⠠⠓⠊");
    await pressControl("radio", "Braille characters");

    await pressControl("button", "Copy");

    expect(calls.copiedTexts).toEqual(["⠠⠓⠊"]);
  });

  it("exports a text file named after the scan", async () => {
    await openSavedScan("⠠⠓⠊");

    await pressControl("button", "Export");
    await pressControl("button", /^Text,/);

    expect(calls.sharedFiles).toEqual([
      [{ name: "Essay.txt", mimeType: "text/plain", content: "Hi" }],
    ]);
  });

  it("shows an error if sharing is unavailable", async () => {
    await openSavedScan("⠠⠓⠊");
    scenario.failures = ["share"];

    await pressControl("button", "Export");
    await pressControl("button", /^Text,/);

    expect(screen.getByText(/Sharing is not available/)).toBeOnTheScreen();
  });

  it("is shown if the image files are missing", async () => {
    jest.spyOn(services.scans, "readImage").mockResolvedValue(null);

    await openSavedScan("⠠⠓⠊");

    expect(screen.getByRole("button", { name: "Hi" })).toBeOnTheScreen();
    expect(screen.getByText(/photo of this scan is missing/)).toBeOnTheScreen();
  });

  it("is shown if the page image is corrupt", async () => {
    jest.spyOn(services.scans, "readImage").mockResolvedValue(Uint8Array.of(1, 2, 3));

    await openSavedScan("⠠⠓⠊");

    expect(screen.getByRole("button", { name: "Hi" })).toBeOnTheScreen();
  });
});

describe("warnings", () => {
  it.each([
    ["mirrored", "Turn the page over"],
    ["notGrade1", "This page may not be UEB Grade 1"],
    ["contracted", "This may be contracted Braille"],
  ])("shows %s", async (warning, expected) => {
    await openSavedScan("⠁", { warnings: [warning] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe("speech and announcements", () => {
  it("announces the line count and the cells to check on arrival", async () => {
    await openSavedScan("⠁⠃⠉⠮\n\n⠙⠑");

    expect(calls.announcements).toContain("2 lines read. 1 cell to check");
  });

  it("speaks an unknown cell in words", async () => {
    await openSavedScan("⠛⠕ ⠮ ⠕⠝");

    await pressControl("button", "Speak");

    expect(calls.spoken[0]?.text).toBe("go, unknown cell, on");
  });

  it("names an unknown cell in a line's screen reader label", async () => {
    scenario.isScreenReaderEnabled = true;

    await openSavedScan("⠛⠕ ⠮");

    expect(screen.getByRole("button", { name: "go, unknown cell" })).toBeOnTheScreen();
  });

  it("stops speech on leaving", async () => {
    await openSavedScan("⠛⠕");
    await pressControl("button", "Speak");

    await pressControl("button", "Back");

    expect(calls.speechStopCount).toBe(1);
  });

  it("stops speech when a rotation replaces the text", async () => {
    await openDraft();
    await pressControl("button", "Speak");

    await pressControl("button", "Rotate");

    expect(screen.getByRole("button", { name: "Speak" })).toBeOnTheScreen();
  });

  it("spells a line through its accessibility action", async () => {
    await openSavedScan("⠁\n⠠⠓⠊");

    await performLineAction("Hi", "spellLine");

    expect(calls.spoken[0].text).toBe("capital H, I");
  });

  it("speaks a line's cells through its accessibility action", async () => {
    await openSavedScan("⠁\n⠓⠊");

    await performLineAction("hi", "speakCells");

    expect(calls.spoken[0].text).toBe("dots 1 2 5, H. dots 2 4, I");
  });
});

describe("the cell sheet", () => {
  it("opens at the first cell of a pressed line", async () => {
    await openSavedScan("⠁\n  ⠓⠊");

    await pressControl("button", "hi");

    expect(screen.getByText("Line 2, cell 3")).toBeOnTheScreen();
  });

  it("announces the next cell", async () => {
    await openSavedScan("⠓⠑");
    await pressControl("button", "he");

    await pressControl("button", "Next cell");

    expect(calls.announcements.at(-1)).toBe("Line 1, cell 2, dots 1 and 5, e");
  });

  it("starts a review at the first cell that needs it", async () => {
    await openSavedScan("⠁⠮⠁⠁\n⠁⠁⠿");

    await pressControl("button", "Review, 2 cells to check");

    expect(screen.getByText("Unknown cell")).toBeOnTheScreen();
  });

  it("ends a review at the last cell that needs it", async () => {
    await openSavedScan("⠁⠮⠁⠁\n⠁⠁⠿");
    await pressControl("button", "Review, 2 cells to check");

    await pressControl("button", "Next to check");

    expect(screen.getByText("Crossed out")).toBeOnTheScreen();
    expect(screen.queryByText("Next to check")).toBeNull();
  });

  it("updates the text after a dot is changed", async () => {
    await openSavedScan("⠓⠑");
    await pressControl("button", "he");

    await pressControl("checkbox", "Dot 5");
    await pressControl("button", "Done");

    expect(screen.getByRole("button", { name: "be" })).toBeOnTheScreen();
  });

  it("updates a later line that a correction affects", async () => {
    await openSavedScan("⠠⠠⠠⠁\n⠃");
    await pressControl("button", "A");

    await pressControl("checkbox", "Dot 6");
    await pressControl("button", "Done");

    expect(screen.getByRole("button", { name: "b" })).toBeOnTheScreen();
  });

  it("adds a missed cell after a line's end to the saved scan", async () => {
    await openSavedScan("⠓");
    await pressControl("button", "h");
    await pressControl("button", "Next cell");

    await pressControl("checkbox", "Dot 1");

    expect((await services.scans.get("scan")).text).toBe("ha");
  });
});

describe("discarding corrections", () => {
  it("asks before leaving a corrected draft", async () => {
    await openCorrectedDraft();

    await pressControl("button", "Back");

    expect(screen.getByText("Discard your corrections?")).toBeOnTheScreen();
  });

  it("leaves once the discard is confirmed", async () => {
    await openCorrectedDraft();
    await pressControl("button", "Back");

    await pressControl("button", "Discard");

    expect(screen.getByRole("button", { name: "Import photo" })).toBeOnTheScreen();
  });

  it("keeps the corrections if a rotation is declined", async () => {
    await openCorrectedDraft();
    await pressControl("button", "Rotate");

    await pressControl("button", "Cancel");

    expect(screen.getByRole("button", { name: "hello" })).toBeOnTheScreen();
  });

  it("leaves an uncorrected draft without asking", async () => {
    await openDraft();

    await pressControl("button", "Back");

    expect(screen.queryByText("Hello")).toBeNull();
  });
});

describe("the save sheet", () => {
  async function openSaveSheet() {
    await openDraft();
    await pressControl("button", "Save");
  }

  it("proposes a title with the date and time", async () => {
    await openSaveSheet();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue(/^Scan .*\d{4}.* \d+:\d\d/);
  });

  it("returns to Result in its saved state, with the title trimmed", async () => {
    await openSaveSheet();
    fireEvent.changeText(screen.getByLabelText("Title"), " Essay 1 ");

    await pressControl("button", "Save");

    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect(await services.scans.search("", 10)).toMatchObject([{ title: "Essay 1" }]);
  });

  it("limits the title to 80 characters", async () => {
    await openSaveSheet();

    expect(screen.getByLabelText("Title")).toHaveProp("maxLength", 80);
  });

  it("rejects a blank title", async () => {
    await openSaveSheet();
    fireEvent.changeText(screen.getByLabelText("Title"), "  ");

    await pressControl("button", "Save");

    expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
  });

  it("saves once on a double tap", async () => {
    const save = jest.spyOn(services.scans, "save");
    await openSaveSheet();
    const button = screen.getByRole("button", { name: "Save" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(save).toHaveBeenCalledTimes(1);
  });

  it("says that storage is full", async () => {
    await openSaveSheet();
    scenario.failures = ["storage"];

    await pressControl("button", "Save");

    expect(screen.getByText("Storage full")).toBeOnTheScreen();
  });
});

describe("the report sheet", () => {
  async function writeNote() {
    await openSavedScan("⠁");
    await pressControl("button", "Report incorrect Braille");
    fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Faint dots");
  }

  it.each([
    ["Note (optional)", 500],
    ["What it should say (optional)", 2000],
  ])("limits %p to %i characters", async (label, expected) => {
    await writeNote();

    expect(screen.getByLabelText(label)).toHaveProp("maxLength", expected);
  });

  it("records a shared report", async () => {
    const save = jest.spyOn(services.reports, "save");
    await writeNote();

    await pressControl("button", "Send");

    expect(save.mock.calls).toMatchObject([
      [{ scanId: "scan", note: "Faint dots", sharedAt: expect.any(String) }],
    ]);
  });

  it("keeps the note if the share sheet is dismissed", async () => {
    jest.spyOn(services.sharing, "shareFiles").mockResolvedValue(false);
    await writeNote();

    await pressControl("button", "Send");

    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Faint dots");
  });

  it("keeps the note when it is closed and reopened", async () => {
    await writeNote();

    await pressControl("button", "Cancel");
    await pressControl("button", "Report incorrect Braille");

    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Faint dots");
  });
});
