import { sum } from "d3-array";

import { convertToLogit, convertToProbability } from "@/recognition/math";
import type { Dot } from "@/recognition/types";

import { getRegionProximity, type DotRegion } from "./dotRegions";

const MIN_REFERENCE_CONFIDENCE = 0.8;
/** A dot with less than this share of the contrast of the dots near it is discounted. */
const MIN_CONTRAST_RATIO = 0.55;
/** Log-odds lost for each halving of the contrast below that. */
const HALVING_PENALTY = 3;

function discountDot(dot: Dot, minContrast: number): Dot {
  if (dot.contrast >= minContrast) return dot;
  const penalty = HALVING_PENALTY * Math.log2(minContrast / dot.contrast);
  return { ...dot, confidence: convertToProbability(convertToLogit(dot.confidence) - penalty) };
}

/**
 * Lowers the confidence of marks that are much fainter than the page's dots, such as erased dots
 * and roller marks. The model cannot do this, because it normalizes contrast over a small window.
 */
export function discountFaintDots(regions: readonly DotRegion[]): DotRegion[] {
  const references = regions.map((region) => {
    const dots = region.dots.filter((dot) => dot.confidence >= MIN_REFERENCE_CONFIDENCE);
    return {
      region,
      dotCount: dots.length,
      logContrastSum: sum(dots, (dot) => Math.log(dot.contrast)),
    };
  });
  return regions.map((region) => {
    let logContrastSum = 0;
    let dotCount = 0;
    for (const reference of references) {
      const proximity = getRegionProximity(region, reference.region);
      logContrastSum += proximity * reference.logContrastSum;
      dotCount += proximity * reference.dotCount;
    }
    const minContrast = dotCount > 0 ? MIN_CONTRAST_RATIO * Math.exp(logContrastSum / dotCount) : 0;
    return { ...region, dots: region.dots.map((dot) => discountDot(dot, minContrast)) };
  });
}
