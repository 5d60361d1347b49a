import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import Share from "react-native-share";

import { sharing } from "./sharing";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn(async () => ({ success: true })) }));

const textFile = { name: "Essay 1/2.txt", mimeType: "text/plain", content: "⠓⠊" };
const imageFile = { name: "report.jpg", mimeType: "image/jpeg", content: Uint8Array.of(1, 2) };
const dataFile = { name: "report.json", mimeType: "application/json", content: "{}" };

describe("shareFile", () => {
  async function shareText(content = textFile.content) {
    await sharing.shareFile({ ...textFile, content });
    return new File(jest.mocked(shareAsync).mock.lastCall![0]);
  }

  it("shares a file with the text", async () => {
    expect(await (await shareText()).text()).toBe("⠓⠊");
  });

  it("gives the file a safe name", async () => {
    expect((await shareText()).name).toBe("Essay 1 2.txt");
  });

  it("passes a cache URI and the MIME type", async () => {
    await shareText();
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringContaining(Paths.cache.uri), {
      mimeType: "text/plain",
    });
  });

  it("does not overwrite an earlier export of the same name", async () => {
    const firstFile = await shareText("first");
    await shareText("second");
    expect(await firstFile.text()).toBe("first");
  });

  it("rejects if the share sheet is unavailable", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"));
    await expect(sharing.shareFile(textFile)).rejects.toThrow("No activity");
  });
});

describe("shareFiles", () => {
  it("opens one share sheet with every file", async () => {
    await sharing.shareFiles([imageFile, dataFile]);
    expect(Share.open).toHaveBeenLastCalledWith({
      urls: [expect.stringMatching(/report\.jpg$/), expect.stringMatching(/report\.json$/)],
      failOnCancel: false,
      excludedActivityTypes: ["com.apple.UIKit.activity.SaveToCameraRoll"],
    });
  });

  it.each([
    ["ios", false],
    ["android", true],
  ] as const)("resolves a reported dismissal on %s to %p", async (platform, expected) => {
    jest.replaceProperty(Platform, "OS", platform);
    jest.mocked(Share.open).mockResolvedValueOnce({ success: false, message: "CANCELED" });
    expect(await sharing.shareFiles([imageFile])).toBe(expected);
  });

  it("rejects if the share sheet is unavailable", async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error("not_available"));
    await expect(sharing.shareFiles([imageFile])).rejects.toThrow("not_available");
  });
});
