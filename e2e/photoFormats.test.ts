import type { Page } from "playwright-core";
import sharp, { type Sharp } from "sharp";

import { en } from "@/locales/en";

import { pressButton, waitForText } from "./support/actions";
import { getScenarioPath } from "./support/scanActions";
import { setUpBrowser } from "./support/setUpBrowser";

const openApp = setUpBrowser();

async function importFile(buffer: Buffer): Promise<Page> {
  const page = await openApp();
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, en.scanner.import);
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  return page;
}

function loadPhoto(): Sharp {
  return sharp(getScenarioPath("hello"));
}

it("reads a 48 MP photo that is stored sideways with an EXIF orientation", async () => {
  const photo = loadPhoto().rotate(270).resize(8000, 6000).withMetadata({ orientation: 6 });
  await waitForText(await importFile(await photo.toBuffer()), "Hello");
});

it("explains that a photo is under 800 px", async () => {
  const page = await importFile(await loadPhoto().resize(799).toBuffer());
  await waitForText(page, en.processing.tooSmallTitle);
});

it("explains that a photo is over 110 MP", async () => {
  const photo = sharp({
    create: { width: 11_000, height: 10_001, channels: 3, background: "white" },
  });
  const page = await importFile(await photo.jpeg({ optimiseCoding: false }).toBuffer());
  await waitForText(page, en.processing.tooLargeTitle);
});

it("explains that a file is not a photo", async () => {
  await waitForText(await importFile(Buffer.from("Not an image")), en.scanner.importFailed);
});
