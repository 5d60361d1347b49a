import { File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import { createImageFileStore } from "./imageFileStore";

const BYTES = Uint8Array.of(1, 2, 3);
const fileStore = createImageFileStore();

beforeEach(() => Paths.document.list().forEach((entry) => entry.delete()));

it("reads what it wrote", async () => {
  await fileStore.write("page-1.jpg", BYTES);
  expect(await fileStore.read("page-1.jpg")).toEqual(BYTES);
});

it("keeps its files in the document directory, which the system never clears", () => {
  expect(fileStore.getUri("page-1.jpg")).toBe(`${Paths.document.uri}scans/page-1.jpg`);
});

it("rejects a short write", async () => {
  jest.spyOn(File.prototype, "size", "get").mockReturnValueOnce(1);
  await expect(fileStore.write("page-1.jpg", BYTES)).rejects.toThrow("expected 3");
});

it("reads a deleted file as null", async () => {
  await fileStore.write("page-1.jpg", BYTES);
  await fileStore.delete("page-1.jpg");
  expect(await fileStore.read("page-1.jpg")).toBeNull();
});

it("ignores the deletion of a missing file", async () => {
  await expect(fileStore.delete("page-1.jpg")).resolves.toBeUndefined();
});

it("lists no files before its directory exists", async () => {
  expect(await fileStore.listFileNames()).toEqual([]);
});

it("lists its directory off the JavaScript thread", async () => {
  await fileStore.write("page-1.jpg", BYTES);
  await fileStore.listFileNames();
  expect(readDirectoryAsync).toHaveBeenCalledWith(expect.stringMatching(/document\/scans\/?$/));
});
