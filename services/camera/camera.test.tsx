import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";

import type { CameraService } from "@/services/types";

import { createCameraService } from "./camera";

let camera: CameraService;

beforeEach(() => {
  camera = createCameraService();
});

function renderPreview() {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Preview {...handlers} />);
  return { ...handlers, cameraProps: screen.UNSAFE_getByType(CameraView).props };
}

it("shows the back camera at 4:3, without a flash or a shutter animation", () => {
  expect(renderPreview().cameraProps).toMatchObject({
    facing: "back",
    ratio: "4:3",
    flash: "off",
    animateShutter: false,
  });
});

it("gives the same frame source each time the camera opens", () => {
  const { cameraProps, onReady } = renderPreview();
  cameraProps.onCameraReady();
  cameraProps.onCameraReady();
  expect(onReady.mock.calls[1][0]).toBe(onReady.mock.calls[0][0]);
});

it("rejects a capture after the preview unmounts", async () => {
  const { cameraProps, onReady } = renderPreview();
  cameraProps.onCameraReady();
  screen.unmount();
  await expect(onReady.mock.calls[0][0].capturePhoto()).rejects.toThrow("not mounted");
});

it("reports a camera that cannot start", () => {
  const { cameraProps, onError } = renderPreview();
  cameraProps.onMountError({ message: "Camera is in use" });
  expect(onError).toHaveBeenCalledWith(new Error("Camera is in use"));
});

it.each([
  ["getPermission", "getCameraPermissionsAsync"],
  ["requestPermission", "requestCameraPermissionsAsync"],
] as const)("%s resolves to the status from %s", async (method, libraryMethod) => {
  jest.spyOn(Camera, libraryMethod).mockResolvedValueOnce({ status: "denied" } as never);
  expect(await camera[method]()).toBe("denied");
});

describe("a denied permission that Android can ask for again", () => {
  beforeEach(() => {
    const response = { status: "denied", canAskAgain: true } as never;
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(response);
    jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue(response);
  });

  it("is undetermined at launch", async () => {
    expect(await camera.getPermission()).toBe("undetermined");
  });

  it("is denied after a request", async () => {
    await camera.requestPermission();
    expect(await camera.getPermission()).toBe("denied");
  });
});
