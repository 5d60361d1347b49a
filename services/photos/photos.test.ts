import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { ImageDecodeError } from "@/recognition/errors";
import { writeFile } from "@/services/files/writeFile";

import { photos } from "./photos";

jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

const pickedFile = new File(Paths.cache, "ImagePicker", "photo.heic");

function setPickedAsset(width: number, height: number, uri = pickedFile.uri) {
  writeFile(pickedFile, "content");
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, width, height }] });
}

it("asks the picker for an unconverted image", async () => {
  await photos.pick();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: "images",
    quality: 1,
    preferredAssetRepresentationMode: "current",
  });
});

it("resolves to the picked photo", async () => {
  setPickedAsset(3000, 4000);
  expect(await photos.pick()).toEqual({ uri: pickedFile.uri, width: 3000, height: 4000 });
});

it("resolves to null if the user cancels", async () => {
  expect(await photos.pick()).toBeNull();
});

it.each([0, -1])("rejects a file for which the picker reports a size of %i", async (size) => {
  setPickedAsset(size, size);
  await expect(photos.pick()).rejects.toThrow(ImageDecodeError);
});

it("rejects if the picker cannot read the file", async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(new Error("FailedCreatingUIImage"));
  await expect(photos.pick()).rejects.toThrow(ImageDecodeError);
});

it("never deletes a document that the picker did not copy", async () => {
  setPickedAsset(0, 0, "content://documents/1");
  const deleteFile = jest.spyOn(File.prototype, "delete");
  await expect(photos.pick()).rejects.toThrow(ImageDecodeError);
  expect(deleteFile).not.toHaveBeenCalled();
});

it("deletes the file of a discarded photo", async () => {
  setPickedAsset(3000, 4000);
  photos.discard((await photos.pick())!);
  expect(pickedFile.exists).toBe(false);
});
