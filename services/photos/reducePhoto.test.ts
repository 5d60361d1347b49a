import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { ImageDecodeError } from "@/recognition/errors";
import { writeFile } from "@/services/files/writeFile";

import { reducePhoto } from "./reducePhoto";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const photo = { uri: "file:///photo.heic", width: 4000, height: 3000 };
const outputFile = new File(Paths.cache, "ImageManipulator", "output.jpg");

function setUpManipulator(uprightWidth = photo.width, uprightHeight = photo.height) {
  const image = {
    width: uprightWidth,
    height: uprightHeight,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      writeFile(outputFile, JPEG_BYTES);
      return { uri: outputFile.uri };
    }),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    rotate: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image };
}

it("converts the photo to JPEG bytes", async () => {
  const { image } = setUpManipulator();
  expect(await reducePhoto(photo, 3200)).toEqual(JPEG_BYTES);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.92 });
});

it("reduces a 48 MP photo by at most half in each step", async () => {
  const { context } = setUpManipulator(8000, 6000);
  await reducePhoto(photo, 3200);
  expect(context.resize.mock.calls).toEqual([
    [{ width: 4000, height: 3000 }],
    [{ width: 3200, height: 2400 }],
  ]);
});

it("resizes by the upright size, not by the size that the picker reported", async () => {
  const { context } = setUpManipulator(photo.height, photo.width);
  await reducePhoto(photo, 3200);
  expect(context.resize.mock.calls).toEqual([[{ width: 2400, height: 3200 }]]);
});

it("does not enlarge a small photo", async () => {
  const { context } = setUpManipulator(800, 1000);
  await reducePhoto(photo, 3200);
  expect(context.resize).not.toHaveBeenCalled();
});

it("applies the photo's rotation", async () => {
  const { context } = setUpManipulator();
  await reducePhoto({ ...photo, rotationDegrees: 270 }, 3200);
  expect(context.rotate).toHaveBeenCalledWith(270);
});

it("deletes the converted file", async () => {
  setUpManipulator();
  await reducePhoto(photo, 3200);
  expect(outputFile.exists).toBe(false);
});

it("rejects a file that the phone cannot decode", async () => {
  const { context } = setUpManipulator();
  context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));
  await expect(reducePhoto(photo, 3200)).rejects.toThrow(ImageDecodeError);
});

it("releases every native bitmap, even if the write fails", async () => {
  const { context, image } = setUpManipulator();
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));
  await expect(reducePhoto(photo, 3200)).rejects.toThrow("ENOSPC");
  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  expect(context.release).toHaveBeenCalledTimes(1);
});
