import path from "node:path";
import { parseArgs } from "node:util";
import type { Browser } from "playwright-core";
import { z } from "zod";

import { SCENES } from "@/e2e/scenes";
import type { Scene } from "@/e2e/scenes/types";
import { createPhonePage, loadApp } from "@/e2e/support/appPage";
import { launchChromium } from "@/e2e/support/launchChromium";
import { startPreviewServer } from "@/e2e/support/previewServer";
import { createI18n } from "@/i18n/createI18n";

const USAGE = `Usage: npm run screenshots -- OUTPUT_DIRECTORY [--scenes REGEX] [--scheme light|dark]
         [--high-contrast] [--locale TAG] [--width POINTS] [--font-scale FACTOR]`;

/** Longer than any transition in the app. */
const ANIMATION_DELAY_MS = 600;

const optionsSchema = z.object({
  outputDirectory: z.string(),
  scenes: z
    .string()
    .default("")
    .transform((pattern) => SCENES.filter((scene) => new RegExp(pattern).test(scene.name)))
    .refine(
      (scenes) => scenes.length > 0,
      `Expected a match for one of: ${SCENES.map((scene) => scene.name).join(", ")}`,
    ),
  scheme: z.array(z.enum(["light", "dark"])).default(["light", "dark"]),
  isHighContrast: z.boolean().default(false),
  locale: z.string().default("en-GB"),
  width: z.coerce.number().int().min(320).optional(),
  fontScale: z.coerce.number().positive().optional(),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scenes: { type: "string" },
      scheme: { type: "string", multiple: true },
      "high-contrast": { type: "boolean" },
      locale: { type: "string" },
      width: { type: "string" },
      "font-scale": { type: "string" },
    },
  });
  const { data, error } = optionsSchema.safeParse({
    ...values,
    outputDirectory: positionals[0],
    isHighContrast: values["high-contrast"],
    fontScale: values["font-scale"],
  });
  if (error) {
    throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  }
  return data;
}

async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  options: Options,
): Promise<void> {
  const page = await createPhonePage(browser, { ...options, pixelRatio: 2 });
  try {
    await loadApp(page, previewUrl, { ...options, query: scene.query });
    await scene.prepare(page, createI18n(options.locale).t);
    for (const colorScheme of options.scheme) {
      const filePath = path.join(options.outputDirectory, `${scene.name}.${colorScheme}.png`);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: filePath });
      console.log(filePath);
    }
  } catch (error) {
    console.error(`Scene "${scene.name}" failed: ${String(error)}`);
    process.exitCode = 1;
  }
  await page.close();
}

async function captureScenes(): Promise<void> {
  const options = parseOptions();
  const server = await startPreviewServer();
  try {
    const browser = await launchChromium();
    for (const scene of options.scenes) {
      await captureScene(browser, server.url, scene, options);
    }
    await browser.close();
  } finally {
    await server.close();
  }
}

captureScenes().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
