import { readFileSync } from "node:fs";

import sharp from "sharp";

import { createI18n } from "@/i18n/createI18n";

import { getButton, getCalls, pressButton, waitForSheet } from "./support/actions";
import { getScenarioPath, scanPage } from "./support/scanActions";
import { setUpBrowser } from "./support/setUpBrowser";

const SAMPLE = JSON.parse(readFileSync(getScenarioPath("sample", "json"), "utf8"));
const { t } = createI18n("en");
const openApp = setUpBrowser();

async function openResult(pageName) {
  const page = await openApp();
  await scanPage(page, t, pageName);
  return page;
}

async function copyText(page) {
  await pressButton(page, "Copy");
  await page.getByText("Text copied").waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function getSharedFiles(page) {
  await page.waitForFunction(() => window.interline.calls.sharedFiles.length > 0);
  return (await getCalls(page)).sharedFiles[0];
}

function getViewer(page) {
  return page.getByRole("img", { name: "Scanned page" });
}

/** Returns the screen pixels of the red letters and of the dark dot marks. */
async function readOverlayPixels(page) {
  const screenshot = sharp(await getViewer(page).screenshot());
  const { data, info } = await screenshot.raw().toBuffer({ resolveWithObject: true });
  const pixels = { letters: [], dots: [] };
  for (let index = 0; index < info.width * info.height; index++) {
    const [red, green] = data.subarray(index * info.channels);
    const point = { x: index % info.width, y: Math.floor(index / info.width) };
    if (red - green > 80) pixels.letters.push(point);
    if (red < 70 && green < 70) pixels.dots.push(point);
  }
  return pixels;
}

/** The canvas draws after the DOM changes, so its pixels are polled until `predicate` holds. */
async function waitForOverlay(page, predicate) {
  let pixels = await readOverlayPixels(page);
  while (!predicate(pixels)) pixels = await readOverlayPixels(page);
  return pixels;
}

/** Returns the horizontal centre of each group of adjacent pixel columns. */
function getGlyphCenters(points) {
  const columns = new Set(points.map(({ x }) => x).sort((a, b) => a - b));
  const starts = [...columns].filter((x) => !columns.has(x - 1));
  const ends = [...columns].filter((x) => !columns.has(x + 1));
  return starts.map((start, index) => (start + ends[index]) / 2);
}

describe("acceptance checks", () => {
  it("Capital letter", async () => {
    expect(await copyText(await openResult("hello"))).toBe("Hello");
  });

  it("Number", async () => {
    expect(await copyText(await openResult("twelve"))).toBe("12");
  });

  it("Overlay", async () => {
    const page = await openResult("hello");

    const { letters, dots } = await waitForOverlay(page, (pixels) => pixels.letters.length > 0);
    expect(getGlyphCenters(letters)).toHaveLength("Hello".length);
    expect(letters.at(-1).y).toBeLessThan(dots[0].y);

    await pressButton(page, "Back");
    await pressButton(page, "Settings");
    await page.getByRole("switch", { name: "Show letters over Braille" }).click();
    await pressButton(page, "Back");
    // Until the overlay's font has loaded, there are no letters with either setting.
    await Promise.all([page.waitForResponse(/700Bold/), scanPage(page, t, "hello")]);

    expect((await waitForOverlay(page, (pixels) => pixels.dots.length > 0)).letters).toEqual([]);
  });

  it("Copy", async () => {
    const page = await openResult("sample");
    await copyText(page);
    await page.goto("about:blank");
    await page.setContent("<textarea></textarea>");

    await page.getByRole("textbox").press("ControlOrMeta+V");

    expect(await page.getByRole("textbox").inputValue()).toBe(SAMPLE.text);
  });

  it("Speech", async () => {
    const page = await openApp();
    await pressButton(page, "Settings");
    const rateRow = page.getByRole("slider", { name: "Rate" });
    const { width, height } = await rateRow.boundingBox();
    await rateRow.click({ position: { x: width - 2, y: height - 24 } });
    await pressButton(page, "Back");
    await scanPage(page, t, "hello");

    await pressButton(page, "Speak");

    await page.waitForFunction(() => window.interline.calls.spoken.length > 0);
    expect((await getCalls(page)).spoken).toMatchObject([{ text: "Hello", rate: 2 }]);
    expect(await getButton(page, "Stop").isVisible()).toBe(true);
  });

  it("Braille export", async () => {
    const page = await openResult("sample");

    await pressButton(page, "Export");
    await pressButton(await waitForSheet(page, "Export"), "Braille, Braille characters");

    expect(await getSharedFiles(page)).toMatchObject([{ content: SAMPLE.braille }]);
  });

  it("Report", async () => {
    const page = await openResult("blank");
    await page.getByText("No Braille found.").waitFor();

    await pressButton(page, "Report incorrect Braille");
    const sheet = await waitForSheet(page, "Report incorrect Braille");
    await sheet.getByLabel("Note (optional)").fill("The dots are faint");
    await pressButton(sheet, "Send");

    const [imageFile, dataFile] = await getSharedFiles(page);
    expect((await sharp(Buffer.from(imageFile.content)).metadata()).format).toBe("jpeg");
    expect(JSON.parse(dataFile.content).note).toBe("The dots are faint");
  });
});

it("gives the exact text of the sample page for a press on the shutter", async () => {
  const page = await openApp({ query: "camera=sample&shake=1" });

  await pressButton(page, "Shutter");

  expect(await copyText(page)).toBe(SAMPLE.text);
});

it("exports dot numbers if Settings selects them", async () => {
  const page = await openApp();
  await pressButton(page, "Settings");
  await pressButton(page, /^Braille export/);
  await page.getByRole("radio", { name: "Dot numbers" }).click();
  await page.reload();
  await scanPage(page, t, "twelve");

  await pressButton(page, "Export");
  await pressButton(await waitForSheet(page, "Export"), "Braille, Dot numbers");

  expect(await getSharedFiles(page)).toMatchObject([{ content: "3456-1-12" }]);
});

describe("gestures on the page", () => {
  async function openHello() {
    const page = await openResult("hello");
    const { letters } = await waitForOverlay(page, (pixels) => pixels.letters.length > 0);
    return { page, letters, letterE: { x: getGlyphCenters(letters)[1], y: letters.at(-1).y - 4 } };
  }

  it("opens the cell under a tapped letter", async () => {
    const { page, letterE } = await openHello();

    await getViewer(page).click({ position: letterE });

    const reading = page.getByRole("dialog").getByRole("group");
    expect(await reading.getAttribute("aria-label")).toBe("Line 1, cell 3, dots 1 and 5, e");
  });

  it("zooms in on a double tap", async () => {
    const { page, letters, letterE } = await openHello();
    const isEnlarged = (pixels) => pixels.letters.length > 2 * letters.length;

    await getViewer(page).dblclick({ position: letterE });

    expect(isEnlarged(await waitForOverlay(page, isEnlarged))).toBe(true);
  });

  it("pans on a drag", async () => {
    const { page, letters } = await openHello();

    await getViewer(page).dragTo(getViewer(page), {
      sourcePosition: { x: 200, y: 200 },
      targetPosition: { x: 200, y: 160 },
      steps: 8,
    });

    const panned = await waitForOverlay(page, (pixels) => pixels.letters[0].y !== letters[0].y);
    expect(panned.letters[0].y).toBeLessThan(letters[0].y);
  });
});
