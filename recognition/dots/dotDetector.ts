import type { SkImage } from "@shopify/react-native-skia";

import type { Dot, DotDetector, RunModel, SkiaApi } from "@/recognition/types";

import { detectAtScale } from "./detectAtScale";
import { estimateDotLattice } from "./dotLattice";
import { NOMINAL_DOT_PITCH_PX } from "./modelFormat";
import { getCoveredLength } from "./tiles";

/** Fitted into this size, a whole page of standard Braille has about the nominal dot pitch. */
const PAGE_LONG_SIDE_PX = getCoveredLength(4);
const PAGE_SHORT_SIDE_PX = getCoveredLength(3);
/** Relative to the scale for a whole page. Each needs one model run. */
const CLOSE_UP_SCALE_RATIOS = [0.268, 0.1];
const MAX_SCALE_RATIO = 1.7;

/** With less lattice support than this, the image may be a close-up whose dots are too large. */
const CONCLUSIVE_SUPPORT = 60;
/** Detection is repeated if the dot pitch differs from the nominal one by more than this factor. */
const MAX_PITCH_RATIO = 1.32;
/** A page of only "a" suggests too large a pitch, and most of its dots vanish at that scale. */
const MIN_RETAINED_SUPPORT = 0.8;

interface Detection {
  dots: Dot[];
  scale: number;
  /** The scale at which the dot pitch would be the nominal one. */
  idealScale: number;
  support: number;
}

function getPageScale(image: SkImage): number {
  const longSidePx = Math.max(image.width(), image.height());
  const shortSidePx = Math.min(image.width(), image.height());
  return Math.min(PAGE_LONG_SIDE_PX / longSidePx, PAGE_SHORT_SIDE_PX / shortSidePx);
}

/** Creates a detector that finds the scale at which the model reads an image best. */
export function createDotDetector(skia: SkiaApi, runModel: RunModel): DotDetector {
  async function tryScale(image: SkImage, scale: number): Promise<Detection> {
    const dots = await detectAtScale(skia, runModel, image, scale);
    const lattice = estimateDotLattice(dots);
    const idealScale = lattice ? NOMINAL_DOT_PITCH_PX / lattice.dotPitch : scale;
    return { dots, scale, idealScale, support: lattice?.support ?? 0 };
  }

  async function detect(image: SkImage): Promise<Dot[]> {
    const pageScale = getPageScale(image);
    let best = await tryScale(image, pageScale);
    for (const scaleRatio of CLOSE_UP_SCALE_RATIOS) {
      if (best.support >= CONCLUSIVE_SUPPORT) break;
      const detection = await tryScale(image, scaleRatio * pageScale);
      if (detection.support > best.support) best = detection;
    }
    const scale = Math.min(best.idealScale, MAX_SCALE_RATIO * pageScale);
    if (Math.max(scale / best.scale, best.scale / scale) <= MAX_PITCH_RATIO) return best.dots;
    const rescaled = await tryScale(image, scale);
    return rescaled.support >= MIN_RETAINED_SUPPORT * best.support ? rescaled.dots : best.dots;
  }

  return { detect };
}
