import { getAppIconName, setAlternateAppIcon } from "expo-alternate-app-icons";

import { createAppIconService } from "./appIcon";

jest.mock("expo-alternate-app-icons", () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(getAppIconName).mockReturnValue(null);
  jest.mocked(setAlternateAppIcon).mockReset();
});

it.each([
  [1, null],
  [5, "Brailler"],
  [11, "EggBox"],
])("sets icon %i by the name %p", async (iconId, name) => {
  await createAppIconService().setIcon(iconId);
  expect(setAlternateAppIcon).toHaveBeenCalledWith(name);
});

it("rejects an id that is not in the catalogue", async () => {
  await expect(createAppIconService().setIcon(18)).rejects.toThrow("expected 1 to 17");
});

it("switches again once the system reports the first icon", async () => {
  const appIcon = createAppIconService();
  await appIcon.setIcon(5);
  jest.mocked(getAppIconName).mockReturnValue("Brailler");
  await appIcon.setIcon(2);
  expect(setAlternateAppIcon).toHaveBeenLastCalledWith("Paper");
});

it("refuses a second switch while Android still runs the old launcher entry", async () => {
  const appIcon = createAppIconService();
  await appIcon.setIcon(5);
  await expect(appIcon.setIcon(2)).rejects.toThrow("until the app restarts");
  expect(setAlternateAppIcon).toHaveBeenCalledTimes(1);
});

it("allows another attempt after the library fails", async () => {
  const appIcon = createAppIconService();
  jest.mocked(setAlternateAppIcon).mockRejectedValueOnce(new Error("Cancelled"));
  await expect(appIcon.setIcon(5)).rejects.toThrow("Cancelled");
  await expect(appIcon.setIcon(5)).resolves.toBeUndefined();
});
