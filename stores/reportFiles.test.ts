import { createReading } from "@/dev/testing/createReading";

import { correctReading } from "./correctReading";
import { createReportFiles } from "./reportFiles";

const PAGE_JPEG = Uint8Array.of(1);
const ORIGINAL_JPEG = Uint8Array.of(2);
const REPORT = {
  id: "0a1b2c3d-4e5f",
  createdAt: "2027-01-04T09:30:00.000Z",
  note: 'Line 1 is "wrong"',
  expectedText: "b",
};

function createFiles({ reading, originalJpeg = ORIGINAL_JPEG, failure = null }) {
  const scan = reading ? { title: "Private title", reading } : null;
  const pageJpeg = reading ? PAGE_JPEG : null;
  return createReportFiles(REPORT, { scan, pageJpeg, originalJpeg, failure }, "1.2.3");
}

it("writes exactly the documented fields", () => {
  const reading = correctReading(createReading("⠁"), { row: 0, col: 0 }, 2);

  expect(JSON.parse(createFiles({ reading })[1].content)).toEqual({
    formatVersion: 1,
    appVersion: "1.2.3",
    ...REPORT,
    image: { fileName: "interline-report-0a1b2c3d.jpg", kind: "page" },
    failure: null,
    reading: {
      corners: reading.corners,
      rotationDegrees: 0,
      text: "b",
      brailleUnicode: "⠃",
      warnings: [],
      cells: [
        {
          row: 0,
          col: 0,
          dots: 3,
          detectedDots: 1,
          confidence: 0.95,
          bbox: { x: 40, y: 60, w: 20, h: 30 },
        },
      ],
    },
  });
});

it("attaches the corrected page if cells were found", () => {
  expect(createFiles({ reading: createReading("⠁") })[0].content).toBe(PAGE_JPEG);
});

it("attaches the photo if no cells were found", () => {
  expect(createFiles({ reading: createReading("") })[0].content).toBe(ORIGINAL_JPEG);
});

it("attaches the photo of a failed scan", () => {
  expect(createFiles({ failure: "modelLoad" })[0].content).toBe(ORIGINAL_JPEG);
});

it("returns only the data file if the photo did not decode", () => {
  const files = createFiles({ failure: "corrupt", originalJpeg: null });

  expect(files.map((file) => file.mimeType)).toEqual(["application/json"]);
});
