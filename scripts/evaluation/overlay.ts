import sharp from "sharp";

import { getDotNumbers } from "@/braille/dots";
import { getImageCorners, scaleToLongSide } from "@/recognition/imaging/imageSize";
import { getDotCenter } from "@/recognition/review/cellGeometry";
import {
  LOW_CONFIDENCE_THRESHOLD,
  type Corner,
  type Corners,
  type Point,
} from "@/recognition/types";

import type { CellOutcome } from "./matchCells";
import type { PageScore } from "./scorePage";

const OVERLAY_LONG_SIDE_PX = 1800;

const COLORS = {
  correct: "#00b040",
  wrongDots: "#ff1010",
  falsePositive: "#ff10ff",
  missed: "#1060ff",
  foundCorners: "#ff9000",
  expectedCorners: "#00b8c8",
};

/** Writes the photo with each cell's outcome, its dots as read, and the page's corners. */
export async function writeOverlay(
  photo: Uint8Array,
  page: PageScore,
  outputPath: string,
): Promise<void> {
  const { autoOrient: photoSize } = await sharp(photo).metadata();
  const { width, height } = scaleToLongSide(photoSize, OVERLAY_LONG_SIDE_PX);
  const scale = width / photoSize.width;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-weight="bold">
    ${drawCorners(page.label.corners, COLORS.expectedCorners, scale)}
    ${drawCorners(page.scan.corners, COLORS.foundCorners, scale)}
    ${page.outcomes.map((outcome) => drawOutcome(outcome, page, scale)).join("")}
    ${drawLegend()}
  </svg>`;
  await sharp(photo)
    .autoOrient()
    .resize(width, height)
    .composite([{ input: Buffer.from(svg) }])
    .toFile(outputPath);
}

function drawCorners(corners: Corners | null | undefined, color: string, scale: number): string {
  const points = (corners ?? []).map(([x, y]) => [x * scale, y * scale]);
  return `<polygon points="${points.join(" ")}" fill="none" stroke="${color}" stroke-width="3"/>`;
}

function drawOutcome(outcome: CellOutcome, { scan }: PageScore, scale: number): string {
  const color = COLORS[outcome.kind];
  if (outcome.kind === "missed") {
    const { centerX, centerY, height, dots } = outcome.label;
    const radius = Math.max((height * scale) / 2, 12);
    return `<circle cx="${centerX * scale}" cy="${centerY * scale}" r="${radius}" fill="none" stroke="${color}" stroke-width="3"/>
      ${drawDotNumbers(dots, [centerX * scale - radius, centerY * scale - radius], color)}`;
  }
  const mapToOverlay = (point: Point): Corner => {
    const { x, y } = scan.mapToPhoto(point);
    return [x * scale, y * scale];
  };
  const { bbox, dots, confidence } = outcome.cell;
  const box = getImageCorners({ width: bbox.w, height: bbox.h }).map(([x, y]) =>
    mapToOverlay({ x: bbox.x + x, y: bbox.y + y }),
  );
  const strokeWidth = outcome.kind === "correct" ? 1 : 3;
  const dashes = confidence < LOW_CONFIDENCE_THRESHOLD ? "5 3" : "none";
  return [
    `<polygon points="${box.join(" ")}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-dasharray="${dashes}"/>`,
    ...getDotNumbers(dots)
      .map((dotNumber) => mapToOverlay(getDotCenter(bbox, dotNumber)))
      .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="1.5" fill="${color}"/>`),
    outcome.kind === "wrongDots" ? drawDotNumbers(outcome.expectedDots, box[0], color) : "",
  ].join("");
}

function drawDotNumbers(dots: number, [x, y]: Corner, color: string): string {
  return `<text x="${x}" y="${y - 3}" font-size="13" fill="${color}">${getDotNumbers(dots).join("")}</text>`;
}

function drawLegend(): string {
  const entries = Object.entries(COLORS).map(
    ([name, color]) => `<tspan dx="14" fill="${color}">${name}</tspan>`,
  );
  return `<rect width="100%" height="22" fill="white" opacity="0.85"/>
    <text y="16" font-size="14">${entries.join("")}<tspan dx="14">dashed: low confidence; digits: expected dots</tspan></text>`;
}
