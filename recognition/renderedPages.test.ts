import { readFileSync } from "node:fs";

import { loadNodeRecognitionServices } from "@/dev/runtime/nodeServices";
import { scanPhoto } from "@/scripts/support/scanPhoto";

let services;
beforeAll(async () => {
  services = await loadNodeRecognitionServices();
});

async function scanScenario(name, options) {
  const path = `${__dirname}/../dev/pages/scenarios/${name}`;
  return {
    actual: await scanPhoto(services, readFileSync(`${path}.jpg`), options),
    expected: JSON.parse(readFileSync(`${path}.json`, "utf8")),
  };
}

it.each([
  ["the sample page", "sample"],
  ["a page lit from the right", "light-right"],
  ["a page lit from the bottom", "light-bottom"],
  ["a page lit from the left", "light-left"],
  ["a page in soft light", "light-soft"],
  ["a page in hard light", "light-hard"],
  ["a page in dim light", "light-dim"],
  ["a page lit by two lamps", "light-two-lamps"],
  ["a page under the phone's shadow", "phone-shadow"],
  ["a page tilted by 30°", "rotated-30"],
  ["a page rotated by 90°", "rotated-90"],
  ["a page rotated by 180°", "rotated-180"],
  ["a page rotated by 270°", "rotated-270"],
  ["a page in perspective", "perspective"],
  ["a curled sheet", "curled"],
  ["a creased sheet", "creased"],
  ["slate dots beside pin holes", "slate"],
  ["Perkins dots", "perkins"],
  ["embosser dots", "embosser"],
  ["jumbo dots", "jumbo"],
  ["worn dots on stained paper", "worn"],
  ["manila paper", "manila"],
  ["coloured paper", "coloured"],
  ["the recto of an interpoint page", "interpoint"],
  ["the recto of an interpoint page lit from the bottom", "interpoint-light-bottom"],
  ["the recto of an interpoint page lit from the left", "interpoint-light-left"],
  ["a page that overflows the frame", "overflow"],
  ["a close-up of one line", "close-up"],
  ["a card", "card"],
  ["11.5×11 in paper with 42 cells a line", "wide-paper"],
  ["one word", "one-word"],
  ['"a b c", with no dot in the lowest row', "upper-dots-only"],
  ["lines that start with dot 6", "leading-dot-6"],
  ["wide gaps", "wide-gaps"],
  ["double spacing", "double-spaced"],
  ["indents", "indents"],
  ["cross-outs", "cross-outs"],
  ["a page with pen marks", "pen-marks"],
  ["Braille beside print", "print"],
  ["a page with binder holes", "binder-holes"],
])("reads the exact text of %s", async (_, name) => {
  const { actual, expected } = await scanScenario(name);
  expect(actual.text).toBe(expected.text);
});

it.each([
  ["blank paper", "blank"],
  ["print and pen marks", "print-only"],
])("finds no cell on %s", async (_, name) => {
  const { actual } = await scanScenario(name);
  expect(actual.cells).toEqual([]);
});

it.each([
  ["mirrored", "the verso of a single-sided sheet", "verso-only"],
  ["mirrored", "Braille written in mirror image", "mirror-written"],
  ["contracted", "Grade 2 Braille", "contracted"],
  ["notGrade1", "Nemeth arithmetic", "not-grade1"],
])("gives the %s warning for %s", async (warning, _, name) => {
  const { actual } = await scanScenario(name);
  expect(actual.warnings).toEqual([warning]);
});

it("gives no warning for Grade 1 Braille", async () => {
  const { actual } = await scanScenario("sample");
  expect(actual.warnings).toEqual([]);
});

it("reports the rotation that makes the page upright", async () => {
  const { actual } = await scanScenario("rotated-90");
  expect(actual.rotationDegrees).toBe(270);
});

it("keeps a page as taken if no rotation reads as English", async () => {
  const { actual } = await scanScenario("not-grade1");
  expect(actual.rotationDegrees).toBe(0);
});
