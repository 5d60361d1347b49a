import { readFileSync } from "node:fs";
import sharp from "sharp";

import { loadNodeRecognitionServices } from "@/dev/runtime/nodeServices";
import { scanPhoto } from "@/scripts/support/scanPhoto";

const PLAIN_PHOTO = readFileSync(`${__dirname}/../dev/pages/scenarios/sample.jpg`);

let services;
let expectedText;
beforeAll(async () => {
  services = await loadNodeRecognitionServices();
  expectedText = (await scanPhoto(services, PLAIN_PHOTO)).text;
});

/** Automatic orientation is off, so that it cannot hide an EXIF orientation that was ignored. */
async function readText(image) {
  return (await scanPhoto(services, await image.toBuffer(), { rotationDegrees: 0 })).text;
}

it("reads text from the plain photo", () => {
  expect(expectedText).toContain("A day at the farm");
});

// sharp mirrors before it rotates. Each row stores the pixels that its orientation displays upright.
it.each([
  { orientation: 1, isMirrored: false, degrees: 0 },
  { orientation: 2, isMirrored: true, degrees: 0 },
  { orientation: 3, isMirrored: false, degrees: 180 },
  { orientation: 4, isMirrored: true, degrees: 180 },
  { orientation: 5, isMirrored: true, degrees: 270 },
  { orientation: 6, isMirrored: false, degrees: 270 },
  { orientation: 7, isMirrored: true, degrees: 90 },
  { orientation: 8, isMirrored: false, degrees: 90 },
])(
  "reads the same text with EXIF orientation $orientation",
  async ({ orientation, isMirrored, degrees }) => {
    const image = sharp(PLAIN_PHOTO).flop(isMirrored).rotate(degrees).withMetadata({ orientation });
    expect(await readText(image.jpeg({ quality: 90 }))).toBe(expectedText);
  },
);

it.each([
  ["a progressive JPEG", (image) => image.jpeg({ progressive: true })],
  ["a grayscale JPEG", (image) => image.toColourspace("b-w").jpeg()],
  ["a Display P3 JPEG", (image) => image.withIccProfile("p3").jpeg()],
  [
    "a PNG with transparent margins",
    (image) => image.extend({ left: 60, right: 60, background: "#0000" }).png(),
  ],
  ["a WebP", (image) => image.webp({ quality: 90 })],
  ["a phone screenshot", (image) => image.resize(1170, 2532, { fit: "contain" }).png()],
  ["a 48 MP JPEG", (image) => image.resize(6000, 8000).jpeg()],
])("reads the same text from %s", async (_, convertImage) => {
  expect(await readText(convertImage(sharp(PLAIN_PHOTO)))).toBe(expectedText);
});
