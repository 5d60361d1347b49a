import type { Page } from "playwright-core";
import sharp from "sharp";

import type { NewScan } from "@/storage/types";

const HOUR_MS = 3_600_000;

const SCANS = [
  {
    title: "Essay 1",
    ageHours: 1,
    text: "My trip to the coast\n\nWe took the 9:15 train. The sea was cold, but we swam.",
  },
  {
    title: "Spelling, week 3",
    ageHours: 24,
    text: "because friend people school\nthought through where which",
  },
  {
    title: "Soup recipe",
    ageHours: 120,
    text: "Chop 2 onions and 3 carrots.\nSimmer for 40 minutes, then add salt.",
  },
];

/** Saves scans without reading a page, for scenes that show only the Library's rows. */
export async function seedLibrary(page: Page): Promise<void> {
  for (const [index, { title, ageHours, text }] of SCANS.entries()) {
    const jpeg = await sharp("dev/pages/scenarios/sample.jpg")
      .resize(1200)
      .extract({ left: 280 + 120 * index, top: 380, width: 240, height: 240 })
      // Raises the contrast, as `createThumbnail` does.
      .linear([2.5, 2.5, 2.5], [-330, -326, -312])
      .toBuffer();
    const scan: NewScan = {
      id: `scan-${index}`,
      title,
      createdAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
      corners: [
        [0, 0],
        [240, 0],
        [240, 240],
        [0, 240],
      ],
      rotationDegrees: 0,
      cells: [],
      text,
      brailleUnicode: "",
      warnings: [],
    };
    const image = new Uint8Array(jpeg);
    await page.evaluate((input) => window.interline.services.scans.save(input.scan, input.images), {
      scan,
      images: { original: image, page: image, thumbnail: image },
    });
  }
}
