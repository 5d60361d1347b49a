import sharp from "sharp";

import { createI18n } from "@/i18n/createI18n";

import { getButton } from "./support/actions";
import { getScenarioPath, importFile } from "./support/scanActions";
import { setUpBrowser } from "./support/setUpBrowser";

const openApp = setUpBrowser();
const { t } = createI18n("en");

async function importBytes(buffer) {
  const page = await openApp();
  await importFile(page, t, { name: "photo.jpg", mimeType: "image/jpeg", buffer });
  return page;
}

function loadPhoto() {
  return sharp(getScenarioPath("hello"));
}

async function getErrorTitle(page) {
  await getButton(page, "Retry").waitFor();
  return page.getByRole("heading").innerText();
}

it("reads a 48 MP photo that is stored sideways with an EXIF orientation", async () => {
  const photo = loadPhoto().rotate(270).resize(8000, 6000).withMetadata({ orientation: 6 });
  const page = await importBytes(await photo.toBuffer());
  await getButton(page, "Report incorrect Braille").waitFor();
  expect(await getButton(page, "Hello").isVisible()).toBe(true);
});

it("explains that a photo is under 800 px", async () => {
  const page = await importBytes(await loadPhoto().resize(799).toBuffer());
  expect(await getErrorTitle(page)).toBe("This photo is too small");
});

it("explains that a photo is over 110 MP", async () => {
  const photo = sharp({
    create: { width: 11_000, height: 10_001, channels: 3, background: "white" },
  });
  const page = await importBytes(await photo.jpeg({ optimiseCoding: false }).toBuffer());
  expect(await getErrorTitle(page)).toBe("This photo is too large");
});

it("explains that a file is not a photo", async () => {
  const page = await importBytes(Buffer.from("Not an image"));
  expect(await page.getByRole("alert").innerText()).toContain("That photo could not be opened.");
});
