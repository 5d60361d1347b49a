import { File, Paths } from "expo-file-system";

import { writeFile } from "@/services/files/writeFile";
import { reducePhoto } from "@/services/photos/reducePhoto";

import { CAPTURE_TIMEOUT_MS, createFrameSource } from "./frameSource";

jest.mock("@/services/photos/reducePhoto", () => ({ reducePhoto: jest.fn() }));
jest.useFakeTimers();

const pictureFile = new File(Paths.cache, "Camera", "picture.jpg");
const picture = { uri: pictureFile.uri, width: 4000, height: 3000, exif: { Orientation: 6 } };

function setUpCamera() {
  writeFile(pictureFile, "content");
  const takePictureAsync = jest.fn().mockResolvedValue(picture);
  return { takePictureAsync, frameSource: createFrameSource(() => ({ takePictureAsync })) };
}

function resolvePictureAfter(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, picture));
}

it("captures silently, without processing on Android", async () => {
  const { frameSource, takePictureAsync } = setUpCamera();
  await frameSource.capturePhoto();
  expect(takePictureAsync).toHaveBeenCalledWith({
    quality: 0.92,
    exif: true,
    shutterSound: false,
    skipProcessing: true,
  });
});

it.each([
  [6, 4000, 3000, 0],
  [1, 4000, 3000, 90],
  [8, 4000, 3000, 180],
  [3, 4000, 3000, 270],
  [1, 3000, 4000, 0],
  [0, 3000, 4000, 0],
])(
  "aligns EXIF orientation %i at %i×%i px with the preview by %i°",
  async (Orientation, width, height, rotationDegrees) => {
    const { frameSource, takePictureAsync } = setUpCamera();
    takePictureAsync.mockResolvedValue({ ...picture, width, height, exif: { Orientation } });
    expect(await frameSource.capturePhoto()).toMatchObject({ rotationDegrees });
  },
);

it("does not start a capture while another is running", async () => {
  const { frameSource, takePictureAsync } = setUpCamera();
  takePictureAsync.mockReturnValueOnce(resolvePictureAfter(500));
  void frameSource.capturePreviewFrame();
  void frameSource.capturePhoto();
  await jest.advanceTimersByTimeAsync(499);
  expect(takePictureAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(takePictureAsync).toHaveBeenCalledTimes(2);
});

it("reduces a preview frame natively", async () => {
  await setUpCamera().frameSource.capturePreviewFrame();
  expect(reducePhoto).toHaveBeenLastCalledWith(expect.objectContaining({ uri: picture.uri }), 512);
});

it("deletes a preview frame's file, even if the reduction fails", async () => {
  jest.mocked(reducePhoto).mockRejectedValueOnce(new Error("Out of memory"));
  await expect(setUpCamera().frameSource.capturePreviewFrame()).rejects.toThrow("Out of memory");
  expect(pictureFile.exists).toBe(false);
});

it("times out a capture that never settles, and runs the next", async () => {
  const { frameSource, takePictureAsync } = setUpCamera();
  takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([frameSource.capturePhoto(), frameSource.capturePhoto()]);
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);
  expect(await results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
});

it("deletes a picture that arrives after the timeout", async () => {
  const { frameSource, takePictureAsync } = setUpCamera();
  takePictureAsync.mockReturnValueOnce(resolvePictureAfter(CAPTURE_TIMEOUT_MS + 1));
  frameSource.capturePhoto().catch(() => {});
  await jest.runAllTimersAsync();
  expect(pictureFile.exists).toBe(false);
});

it("rejects if iOS could not write the picture", async () => {
  const { frameSource, takePictureAsync } = setUpCamera();
  takePictureAsync.mockResolvedValue({ ...picture, uri: undefined });
  await expect(frameSource.capturePhoto()).rejects.toThrow("could not write");
});
