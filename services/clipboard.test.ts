import { setStringAsync } from "expo-clipboard";

import { clipboard } from "./clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

it("copies the text unchanged", async () => {
  await clipboard.copyText("<b>Hello</b>\n⠓⠊");
  expect(setStringAsync).toHaveBeenCalledWith("<b>Hello</b>\n⠓⠊");
});

it("rejects if the library reports a failure", async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);
  await expect(clipboard.copyText("Hello")).rejects.toThrow("Clipboard rejected");
});
