import sharp from "sharp";

import { loadNodeSkia } from "@/dev/runtime/nodeSkia";
import { createGrayImage, readColor } from "@/dev/testing/testImages";
import { ImageDecodeError, ImageTooLargeError } from "@/recognition/errors";

import { decodeImage } from "./decodeImage";
import { getImageSize } from "./imageSize";

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

const createTexture = () => createGrayImage(400, 300, (x, y) => (x * y) % 251);

it("applies the EXIF orientation", async () => {
  const bytes = await createTexture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(getImageSize(decodeImage(skia, bytes))).toEqual({ width: 300, height: 400 });
});

it("draws transparent pixels over white", async () => {
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 4, background: "#0000" } })
    .png()
    .toBuffer();
  expect(readColor(decodeImage(skia, bytes), 4, 4)).toEqual([255, 255, 255, 255]);
});

it("passes Skia a view that starts at the first byte of its buffer", async () => {
  const bytes = new Uint8Array([0, ...(await createTexture().png().toBuffer())]).subarray(1);
  const fromBytes = jest.spyOn(skia.Data, "fromBytes");
  decodeImage(skia, bytes);
  expect(fromBytes.mock.lastCall[0].byteOffset).toBe(0);
});

it("rejects an empty file", () => {
  expect(() => decodeImage(skia, new Uint8Array())).toThrow(ImageDecodeError);
});

it("rejects a file that is not an image", () => {
  expect(() => decodeImage(skia, Buffer.from("plain text"))).toThrow(
    "Image could not be decoded: its 10 bytes are not a JPEG, PNG or WebP file",
  );
});

it.each(["jpeg", "png", "webp"])("rejects a truncated %s", async (format) => {
  const bytes = await createTexture().toFormat(format).toBuffer();
  expect(() => decodeImage(skia, bytes.subarray(0, bytes.length / 2))).toThrow(ImageDecodeError);
});

it.each([2, 3, 4, 5, 6, 7, 8])(
  "rejects a truncated JPEG with EXIF orientation %i",
  async (orientation) => {
    const bytes = await createTexture().withMetadata({ orientation }).jpeg().toBuffer();
    expect(() => decodeImage(skia, bytes.subarray(0, bytes.length / 2))).toThrow(ImageDecodeError);
  },
);

it("rejects an image over 110 MP from its header alone", async () => {
  const bytes = await createTexture().jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(10_000, frameHeaderOffset + 5);
  bytes.writeUInt16BE(12_000, frameHeaderOffset + 7);
  expect(() => decodeImage(skia, bytes)).toThrow(new ImageTooLargeError(120, 110));
});
