// Renders the app icons and the splash images into assets/. Usage: npm run icons
import { mkdirSync } from "node:fs";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

import { APP_ICON_KEYS, type AppIconKey } from "@/services/appIconCatalog";

import * as brailleDesigns from "./icons/brailleDesigns";
import * as classroomDesigns from "./icons/classroomDesigns";
import * as sceneDesigns from "./icons/sceneDesigns";
import { drawBackground, drawMark, drawRect, type IconDesign } from "./icons/shapes";

const DESIGNS: Record<AppIconKey, IconDesign> = {
  ...brailleDesigns,
  ...classroomDesigns,
  ...sceneDesigns,
};

const ASSETS_DIRECTORY = path.join(__dirname, "../assets");
const ICON_VIEW_BOX = "0 0 100 100";
const ADAPTIVE_VIEW_BOX = "-25 -25 150 150";
const IOS_SIZE_PX = 1024;
const ADAPTIVE_SIZE_PX = 432;
const PREVIEW_SIZE_PX = 216;

function renderSvg(content: string, viewBox: string, sizePx: number): Sharp {
  const attributes = `viewBox="${viewBox}" width="${sizePx}" height="${sizePx}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9, adaptiveFiltering: true });
}

function applyMask(content: string, mask: string): string {
  return `<mask id="mask">${mask}</mask><g mask="url(#mask)">${content}</g>`;
}

async function writeIcon(key: AppIconKey): Promise<void> {
  const { background, foreground, monochrome = drawMark("white") } = DESIGNS[key];
  const silhouette = applyMask(drawBackground("white"), monochrome);
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    ios: renderSvg(background + foreground, ICON_VIEW_BOX, IOS_SIZE_PX).removeAlpha(),
    preview: renderSvg(background + foreground, ICON_VIEW_BOX, PREVIEW_SIZE_PX).removeAlpha(),
    background: renderSvg(background, ADAPTIVE_VIEW_BOX, ADAPTIVE_SIZE_PX),
    foreground: renderSvg(foreground, ADAPTIVE_VIEW_BOX, ADAPTIVE_SIZE_PX),
    monochrome: renderSvg(silhouette, ADAPTIVE_VIEW_BOX, ADAPTIVE_SIZE_PX),
  };
  const outputDirectory = path.join(ASSETS_DIRECTORY, "icons", key);
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, image] of Object.entries(images)) {
    await image.toFile(path.join(outputDirectory, `${name}.png`));
  }
}

async function writeSplashImage(): Promise<void> {
  const { background, foreground } = DESIGNS.classic;
  const tile = applyMask(background + foreground, drawRect([0, 0, 100, 100], 23, "white"));
  await renderSvg(tile, ICON_VIEW_BOX, IOS_SIZE_PX).toFile(
    path.join(ASSETS_DIRECTORY, "splash.png"),
  );
}

void Promise.all([...APP_ICON_KEYS.map(writeIcon), writeSplashImage()]);
