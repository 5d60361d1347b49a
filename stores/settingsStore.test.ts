import { createMemoryKeyValueStorage } from "@/dev/testing/memoryStorage";

import { DEFAULT_SETTINGS, loadSettingsStore, SETTINGS_STORAGE_KEY } from "./settingsStore";

let storage;

beforeEach(() => {
  storage = createMemoryKeyValueStorage();
});

async function loadSettings() {
  return (await loadSettingsStore(storage)).getState();
}

it("starts from the defaults on a fresh install", async () => {
  expect(await loadSettings()).toMatchObject({
    voiceId: null,
    rate: 1,
    pitch: 1,
    showOverlay: true,
    brailleExport: "unicode",
    iconId: 1,
  });
});

it("restores a change at the next launch", async () => {
  await (await loadSettings()).updateSettings({ rate: 1.5 });
  expect((await loadSettings()).rate).toBe(1.5);
});

it.each(["{not json", "null", "[]", ""])(
  "uses the defaults for the stored value %p",
  async (value) => {
    await storage.setItem(SETTINGS_STORAGE_KEY, value);
    expect(await loadSettings()).toMatchObject(DEFAULT_SETTINGS);
  },
);

it("uses the defaults when the storage cannot be read", async () => {
  jest.spyOn(storage, "getItem").mockRejectedValue(new Error("Disk I/O error"));
  expect(await loadSettings()).toMatchObject(DEFAULT_SETTINGS);
});

it("keeps the valid fields beside an invalid one", async () => {
  await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify({ rate: 9, iconId: 5 }));
  expect(await loadSettings()).toMatchObject({ rate: 1, iconId: 5 });
});

it("reverts a change that cannot be stored", async () => {
  const store = await loadSettingsStore(storage);
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));
  await expect(store.getState().updateSettings({ rate: 2 })).rejects.toThrow("Disk full");
  expect(store.getState().rate).toBe(1);
});
