import type { Bitmap } from "@/recognition/imaging/readPixels";

/** The mean step in level at the outline of a sheet. Uneven light changes more gradually. */
const MIN_OUTLINE_CONTRAST = 16;
/** Limits on the mean color of a frame that shows only paper. They admit manila but not wood. */
const MIN_PAPER_BRIGHTNESS = 120;
const MAX_PAPER_SATURATION = 0.35;
const THRESHOLD_ITERATION_COUNT = 4;

interface Region {
  pixelIndices: number[];
  outlineContrast: number;
}

/** Returns the pixel indices of the largest bright region of a tiny frame, if it looks like paper. */
export function findPaperRegion({ pixels, width, height }: Bitmap): number[] {
  // The lowest channel separates paper from light wood, which luminance does not.
  const levels = Array.from({ length: width * height }, (_, index) =>
    Math.min(pixels[index * 4], pixels[index * 4 + 1], pixels[index * 4 + 2]),
  );
  const region = findLargestRegion(levels, width, chooseThreshold(levels));
  if (region.outlineContrast >= MIN_OUTLINE_CONTRAST) return region.pixelIndices;
  // With no outline the frame shows one surface: only paper, or none.
  return hasPaperColor(pixels) ? levels.map((_, index) => index) : [];
}

/** Isodata thresholding: the midpoint between the means of the dark and the bright pixels. */
function chooseThreshold(levels: readonly number[]): number {
  let threshold = getMean(levels);
  for (let iteration = 0; iteration < THRESHOLD_ITERATION_COUNT; iteration++) {
    const dark = levels.filter((level) => level <= threshold);
    const bright = levels.filter((level) => level >= threshold);
    threshold = (getMean(dark) + getMean(bright)) / 2;
  }
  return threshold;
}

function findLargestRegion(levels: readonly number[], width: number, threshold: number): Region {
  const isVisited = new Uint8Array(levels.length);

  const fillRegion = (seedIndex: number): Region => {
    const pixelIndices = [seedIndex];
    const outlineSteps: number[] = [];
    const visitNeighbor = (index: number, neighbor: number): void => {
      if (levels[neighbor] <= threshold) {
        outlineSteps.push(levels[index] - levels[neighbor]);
      } else if (!isVisited[neighbor]) {
        isVisited[neighbor] = 1;
        pixelIndices.push(neighbor);
      }
    };
    isVisited[seedIndex] = 1;
    for (let cursor = 0; cursor < pixelIndices.length; cursor++) {
      const index = pixelIndices[cursor];
      if (index % width > 0) visitNeighbor(index, index - 1);
      if (index % width < width - 1) visitNeighbor(index, index + 1);
      if (index >= width) visitNeighbor(index, index - width);
      if (index + width < levels.length) visitNeighbor(index, index + width);
    }
    return { pixelIndices, outlineContrast: outlineSteps.length > 0 ? getMean(outlineSteps) : 0 };
  };

  let largest: Region = { pixelIndices: [], outlineContrast: 0 };
  levels.forEach((level, index) => {
    if (level <= threshold || isVisited[index]) return;
    const region = fillRegion(index);
    if (region.pixelIndices.length > largest.pixelIndices.length) largest = region;
  });
  return largest;
}

function hasPaperColor(pixels: Uint8Array): boolean {
  const channelSums = [0, 0, 0];
  for (let offset = 0; offset < pixels.length; offset += 4) {
    for (let channel = 0; channel < 3; channel++) channelSums[channel] += pixels[offset + channel];
  }
  const brightness = Math.max(...channelSums) / (pixels.length / 4);
  const saturation = 1 - Math.min(...channelSums) / Math.max(...channelSums);
  return brightness >= MIN_PAPER_BRIGHTNESS && saturation <= MAX_PAPER_SATURATION;
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
