// Runs the phone's entry point with the real adapters and model. Only native modules are mocked.
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openDatabaseAsync } from "expo-sqlite";
import { readFileSync } from "node:fs";
import { TextDecoder } from "node:util";
import type { ComponentType } from "react";
import { AppRegistry, AppState } from "react-native";
import { loadTensorflowModel } from "react-native-fast-tflite";

import { createNodeModelRunner } from "@/dev/runtime/nodeModel";
import { openSqlJsConnection } from "@/dev/testing/sqlJsConnection";
import { TILE_SIZE_PX } from "@/recognition/dots/modelFormat";
import { writeFile } from "@/services/files/writeFile";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-alternate-app-icons", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("react-native-fast-tflite", () => ({ loadTensorflowModel: jest.fn() }));
jest.mock("react-native-share", () => ({}));

const WAIT_OPTIONS = { timeout: 100_000 };

const oldDraft = new File(Paths.cache, "Camera", "draft.jpg");
const orphanImage = new File(Paths.document, "scans", "page-orphan.jpg");
let RootComponent: ComponentType;

/** Runs the shipped model in LiteRT.js, behind the interface of react-native-fast-tflite. */
async function loadModel(): Promise<any> {
  const runModel = createNodeModelRunner();
  return {
    inputs: [{ shape: [1, TILE_SIZE_PX, TILE_SIZE_PX, 4] }],
    run: async ([input]: ArrayBuffer[]) => [(await runModel(new Uint8Array(input))).buffer],
  };
}

function setPickedPhoto(path: string) {
  const file = new File(Paths.cache, "ImagePicker", "photo.jpg");
  writeFile(file, new Uint8Array(readFileSync(path)));
  const photo = { uri: file.uri, width: 1200, height: 1600 };
  const image = { ...photo, saveAsync: async () => photo, release: () => {} };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [photo] });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: async () => image, release: () => {} } as never);
}

async function pressButton(name: string) {
  const buttons = await screen.findAllByRole("button", { name }, WAIT_OPTIONS);
  fireEvent.press(buttons.at(-1)!);
}

beforeAll(async () => {
  // LiteRT.js needs the UTF-16 decoder, which Expo's polyfill lacks.
  Object.assign(globalThis, { TextDecoder });
  AppState.currentState = "active";
  jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue({ status: "granted" } as never);
  jest.mocked(openDatabaseAsync).mockResolvedValue((await openSqlJsConnection()) as never);
  jest.mocked(readDirectoryAsync).mockResolvedValue([orphanImage.name]);
  jest.mocked(loadTensorflowModel).mockImplementation(loadModel);
  writeFile(oldDraft, "content");
  writeFile(orphanImage, "content");

  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("./index");
  RootComponent = registerComponent.mock.calls.find(([name]) => name === "main")![1]();
  await new Promise(setImmediate);
});

it("deletes the drafts of an earlier launch", () => {
  expect(oldDraft.exists).toBe(false);
});

it("deletes the images of an interrupted save", () => {
  expect(orphanImage.exists).toBe(false);
});

it("shows the Scanner without loading the model", async () => {
  jest.mocked(loadTensorflowModel).mockClear();
  render(<RootComponent />);
  await screen.findByText("Looking for page", {}, WAIT_OPTIONS);
  expect(loadTensorflowModel).not.toHaveBeenCalled();
});

it("reads an imported photo and saves it", async () => {
  setPickedPhoto("dev/pages/scenarios/hello.jpg");
  render(<RootComponent />);
  await pressButton("Import");
  await screen.findByText("Hello", {}, WAIT_OPTIONS);
  await pressButton("Save");
  await screen.findByText("Save scan", {}, WAIT_OPTIONS);
  await pressButton("Save");
  expect(await screen.findByText("Saved", {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
