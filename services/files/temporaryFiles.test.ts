import { File, Paths } from "expo-file-system";

import { discardAllTemporaryFiles, discardTemporaryFile } from "./temporaryFiles";
import { writeFile } from "./writeFile";

function isKeptAtLaunch(file: File) {
  writeFile(file, "content");
  discardAllTemporaryFiles();
  return file.exists;
}

it.each(["Camera", "ImagePicker", "ImageManipulator", "Shared"])(
  "deletes what an earlier launch left in %s",
  (directoryName) => {
    expect(isKeptAtLaunch(new File(Paths.cache, directoryName, "draft.jpg"))).toBe(false);
  },
);

it("keeps the cached model", () => {
  expect(isKeptAtLaunch(new File(Paths.cache, "ExponentAsset-1.tflite"))).toBe(true);
});

it("keeps the images of saved scans", () => {
  expect(isKeptAtLaunch(new File(Paths.document, "scans", "page-1.jpg"))).toBe(true);
});

it("ignores a temporary file that is already deleted", () => {
  expect(() => discardTemporaryFile(`${Paths.cache.uri}absent.jpg`)).not.toThrow();
});
