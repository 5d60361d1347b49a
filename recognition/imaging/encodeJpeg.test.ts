import sharp from "sharp";

import { loadNodeSkia } from "@/dev/runtime/nodeSkia";
import { createGrayImage } from "@/dev/testing/testImages";

import { decodeImage } from "./decodeImage";
import { encodeJpeg } from "./encodeJpeg";

let metadata;
beforeAll(async () => {
  const photo = await createGrayImage(40, 30, () => 200)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  metadata = await sharp(encodeJpeg(decodeImage(await loadNodeSkia(), photo))).metadata();
});

it("writes a JPEG of the image's size", () => {
  expect(metadata).toMatchObject({ format: "jpeg", width: 40, height: 30 });
});

it("drops the EXIF data of the source", () => {
  expect(metadata.exif).toBeUndefined();
});
