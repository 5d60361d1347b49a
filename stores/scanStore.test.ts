import { createTestServices, TEST_PHOTO } from "@/dev/testing/createTestServices";
import { StorageFullError } from "@/storage/errors";

import { createScanStore } from "./scanStore";

/** The "e" of "Hello". Adding dot 3 makes it an "o". */
const E_POSITION = { row: 0, col: 2 };

let services;
let scenario;
let store;

beforeEach(async () => {
  ({ services, scenario } = await createTestServices());
  jest.spyOn(services.photos, "discard");
  store = createScanStore(services);
});

function waitForStatus(...statuses) {
  return new Promise((resolve) => {
    const checkState = (state) => statuses.includes(state.status) && resolve(state);
    checkState(store.getState());
    store.subscribe(checkState);
  });
}

function scanPhoto(photo = TEST_PHOTO) {
  store.getState().startScan(photo);
  return waitForStatus("converted", "failed");
}

async function scanAndSave() {
  const { scan } = await scanPhoto();
  await store.getState().saveScan("Essay");
  return scan.id;
}

function containsTypedArray(value) {
  if (typeof value !== "object" || value === null) return false;
  return ArrayBuffer.isView(value) || Object.values(value).some(containsTypedArray);
}

/** Calls `interrupt` during the next detection. Resolves once that recognition has ended. */
function interruptDetection(interrupt) {
  const { detect } = services.dotDetector;
  jest.spyOn(services.dotDetector, "detect").mockImplementationOnce((image) => {
    interrupt();
    return detect(image);
  });
  const { find } = services.pageFinder;
  return new Promise((resolve) => {
    jest.spyOn(services.pageFinder, "find").mockImplementationOnce((photo) => {
      // The store disposes the photo when recognition ends, whatever the outcome.
      jest.spyOn(photo, "dispose").mockImplementationOnce(() => setTimeout(resolve, 10));
      return find(photo);
    });
  });
}

describe("reading a photo", () => {
  it("passes through the scan states in order", async () => {
    const statuses = new Set([store.getState().status]);
    store.subscribe((state) => statuses.add(state.status));

    store.getState().startDetecting();
    await scanAndSave();

    expect([...statuses]).toEqual([
      "idle",
      "detecting",
      "captured",
      "correcting",
      "recognising",
      "converting",
      "converted",
      "saved",
    ]);
  });

  it("keeps image bytes out of the scan, which components receive as a prop", async () => {
    const { scan } = await scanPhoto();

    expect(containsTypedArray(scan)).toBe(false);
  });

  it("gives a draft with the text", async () => {
    expect((await scanPhoto()).scan).toMatchObject({ title: null, reading: { text: "Hello" } });
  });

  it("deletes the temporary photo", async () => {
    await scanPhoto();

    expect(services.photos.discard.mock.calls).toEqual([[TEST_PHOTO]]);
  });

  it("is not interrupted when the camera stops", () => {
    store.getState().startScan(TEST_PHOTO);
    store.getState().stopDetecting();

    expect(store.getState().status).toBe("captured");
    store.getState().cancelScan();
  });
});

describe("failures", () => {
  it("rejects a photo under 800 px on its short side", async () => {
    expect((await scanPhoto({ ...TEST_PHOTO, width: 799 })).failure).toBe("tooSmall");
  });

  it("rejects a photo over 110 MP without decoding it", async () => {
    const state = await scanPhoto({ ...TEST_PHOTO, width: 12_000, height: 10_000 });

    expect(state).toMatchObject({ failure: "tooLarge", originalJpeg: null });
  });

  it("reports a file that does not decode", async () => {
    services.photos.readJpeg = async () => Uint8Array.of(1, 2, 3);

    expect((await scanPhoto()).failure).toBe("corrupt");
  });

  it("reports a model that fails to load", async () => {
    scenario.failures = ["model"];

    expect((await scanPhoto()).failure).toBe("modelLoad");
  });

  it("reports any other error as unexpected", async () => {
    jest.spyOn(services.dotDetector, "detect").mockRejectedValue(new Error("Out of memory"));

    expect((await scanPhoto()).failure).toBe("unexpected");
  });

  it("keeps the temporary photo for a retry", async () => {
    scenario.failures = ["model"];
    await scanPhoto();
    store.getState().retryScan();
    await waitForStatus("failed");

    expect(services.photos.discard).not.toHaveBeenCalled();
  });
});

describe("cancelScan", () => {
  it("discards a late result", async () => {
    const recognitionEnded = interruptDetection(store.getState().cancelScan);
    store.getState().startScan(TEST_PHOTO);
    await recognitionEnded;

    expect(store.getState()).toMatchObject({ status: "idle", scan: null });
  });

  it("discards a late failure", async () => {
    scenario.failures = ["model"];
    const recognitionEnded = interruptDetection(store.getState().cancelScan);
    store.getState().startScan(TEST_PHOTO);
    await recognitionEnded;

    expect(store.getState()).toMatchObject({ status: "idle", failure: null });
  });

  it("deletes the temporary photo", () => {
    store.getState().startScan(TEST_PHOTO);
    store.getState().cancelScan();

    expect(services.photos.discard).toHaveBeenCalledWith(TEST_PHOTO);
  });

  it("leaves a finished scan open", async () => {
    await scanPhoto();
    store.getState().cancelScan();

    expect(store.getState().status).toBe("converted");
  });
});

describe("saveScan", () => {
  it("stores a scan that opens again with the same reading", async () => {
    const id = await scanAndSave();
    const { reading } = store.getState().scan;
    store.getState().closeScan();

    await store.getState().openSavedScan(id);

    expect(store.getState().scan).toMatchObject({ title: "Essay", reading });
  });

  it("leaves a draft if storage is full", async () => {
    scenario.failures = ["storage"];

    await expect(scanAndSave()).rejects.toThrow(StorageFullError);
    expect(store.getState()).toMatchObject({ status: "converted", scan: { title: null } });
  });

  it("leaves a draft if a dot changes during the write", async () => {
    await scanPhoto();

    await Promise.all([
      store.getState().saveScan("Essay"),
      store.getState().correctDot(E_POSITION, 3),
    ]);

    expect(store.getState().status).toBe("converted");
  });
});

describe("openSavedScan", () => {
  it("rejects an unknown id", async () => {
    await expect(store.getState().openSavedScan("absent")).rejects.toThrow('id "absent"');
  });
});

describe("correctDot", () => {
  it("stores the correction of a saved scan", async () => {
    const id = await scanAndSave();

    await store.getState().correctDot(E_POSITION, 3);

    expect((await services.scans.get(id)).text).toBe("Hollo");
  });

  it("keeps the correction as a draft if the write fails", async () => {
    await scanAndSave();
    jest.spyOn(services.scans, "updateReading").mockRejectedValue(new Error("Disk full"));

    await expect(store.getState().correctDot(E_POSITION, 3)).rejects.toThrow("Disk full");
    expect(store.getState()).toMatchObject({
      status: "converted",
      scan: { reading: { text: "Hollo" } },
    });
  });
});

describe("rotateScan", () => {
  it("reads the photo at a further 90 degrees each time", async () => {
    await scanPhoto();
    const rotations = [];

    for (let rotationCount = 0; rotationCount < 4; rotationCount++) {
      await store.getState().rotateScan();
      rotations.push(store.getState().scan.reading.rotationDegrees);
    }

    expect(rotations).toEqual([90, 180, 270, 0]);
  });

  it("leaves the stored scan unchanged", async () => {
    const id = await scanAndSave();

    await store.getState().rotateScan();

    expect((await services.scans.get(id)).rotationDegrees).toBe(0);
  });

  it("is stored by the next save", async () => {
    const id = await scanAndSave();

    await store.getState().rotateScan();
    await store.getState().saveScan("Essay");

    expect((await services.scans.get(id)).rotationDegrees).toBe(90);
  });

  it("keeps the reading if recognition fails", async () => {
    const { scan } = await scanPhoto();
    scenario.failures = ["model"];

    await expect(store.getState().rotateScan()).rejects.toThrow("model");
    expect(store.getState()).toMatchObject({ isRotating: false, scan: { reading: scan.reading } });
  });

  it("discards its result if the scan was closed", async () => {
    await scanPhoto();

    const rotation = store.getState().rotateScan();
    store.getState().closeScan();
    await rotation;

    expect(store.getState().scan).toBeNull();
  });
});
