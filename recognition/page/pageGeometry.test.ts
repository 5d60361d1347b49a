import { applyHomography } from "@/recognition/imaging/homography";
import { getImageCorners } from "@/recognition/imaging/imageSize";

import { getPageGeometry } from "./pageGeometry";

const PHOTO_SIZE = { width: 3000, height: 4000 };
const A4_SIZE_MM = { width: 210, height: 297 };

/** Photographs a sheet with a pinhole camera. The focal length is in long sides of the photo. */
function projectSheet(sheet, pitchDegrees, yawDegrees, focalLength = 0.75) {
  const [pitch, yaw] = [pitchDegrees, yawDegrees].map((degrees) => (degrees * Math.PI) / 180);
  return getImageCorners(sheet).map(([sheetX, sheetY]) => {
    const x = sheetX - sheet.width / 2;
    const y = sheetY - sheet.height / 2;
    const z = y * Math.sin(pitch);
    const depth = 500 * focalLength + z * Math.cos(yaw) - x * Math.sin(yaw);
    const scale = (focalLength * PHOTO_SIZE.height) / depth;
    return [
      PHOTO_SIZE.width / 2 + scale * (x * Math.cos(yaw) + z * Math.sin(yaw)),
      PHOTO_SIZE.height / 2 + scale * y * Math.cos(pitch),
    ];
  });
}

function getAspectRatio(corners) {
  const { width, height } = getPageGeometry(corners, PHOTO_SIZE).size;
  return width / height;
}

it("is a plain scale for the photo's own corners", () => {
  expect(getPageGeometry(getImageCorners(PHOTO_SIZE), PHOTO_SIZE)).toEqual({
    size: { width: 1200, height: 1600 },
    photoToPage: [0.4, 0, 0, 0, 0.4, 0, 0, 0, 1].map((value) => expect.closeTo(value, 9)),
  });
});

it("maps the sheet's corners to the page's corners", () => {
  const corners = projectSheet(A4_SIZE_MM, 30, 15);
  const { size, photoToPage } = getPageGeometry(corners, PHOTO_SIZE);
  expect(corners.map(([x, y]) => applyHomography(photoToPage, { x, y }))).toEqual(
    getImageCorners(size).map(([x, y]) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
  );
});

it.each([
  [0, 0],
  [40, 0],
  [0, 30],
  [35, -25],
])("recovers A4 proportions at %i° pitch and %i° yaw", (pitch, yaw) => {
  expect(getAspectRatio(projectSheet(A4_SIZE_MM, pitch, yaw))).toBeCloseTo(210 / 297);
});

it("leaves 11.5×11 in paper unstretched", () => {
  expect(getAspectRatio(projectSheet({ width: 292, height: 279 }, 25, 0))).toBeCloseTo(292 / 279);
});

it("keeps the proportions within 5% through a 2× lens", () => {
  const aspectRatio = getAspectRatio(projectSheet(A4_SIZE_MM, 20, 10, 1.5));
  expect(Math.abs(aspectRatio / (210 / 297) - 1)).toBeLessThan(0.05);
});

it("rejects collinear corners", () => {
  const corners = [0, 1, 2, 3].map((value) => [value, value]);
  expect(() => getPageGeometry(corners, PHOTO_SIZE)).toThrow(RangeError);
});
