import type { SkImage } from "@shopify/react-native-skia";

import type { Dot, DotDetector, RunModel, SkiaApi } from "@/recognition/types";

import { detectAtScale } from "./detectAtScale";
import { estimateDotLattice } from "./dotLattice";
import { NOMINAL_DOT_PITCH_PX } from "./modelFormat";
import { getCoveredLength } from "./tiles";

/** At this size a whole page of standard Braille has about the nominal dot pitch. */
const PAGE_LONG_SIDE_PX = getCoveredLength(4);
const CLOSE_UP_LONG_SIDES_PX = [getCoveredLength(2), getCoveredLength(1), 150];
const MAX_LONG_SIDE_PX = getCoveredLength(7);

/** With less lattice support than this, the image may be a close-up whose dots are too large. */
const CONCLUSIVE_SUPPORT = 60;
/** Detection is repeated if the dot pitch differs from the nominal one by more than this factor. */
const MAX_PITCH_RATIO = 1.25;

interface Detection {
  dots: Dot[];
  longSidePx: number;
  /** The long side at which the dot pitch would be the nominal one. */
  idealLongSidePx: number;
  support: number;
}

/** Creates a detector that finds the scale at which the model reads an image best. */
export function createDotDetector(skia: SkiaApi, runModel: RunModel): DotDetector {
  async function detectAtSize(image: SkImage, longSidePx: number): Promise<Detection> {
    const imageLongSidePx = Math.max(image.width(), image.height());
    const dots = await detectAtScale(skia, runModel, image, longSidePx / imageLongSidePx);
    const lattice = estimateDotLattice(dots);
    const idealLongSidePx = lattice
      ? Math.min((imageLongSidePx * NOMINAL_DOT_PITCH_PX) / lattice.dotPitch, MAX_LONG_SIDE_PX)
      : longSidePx;
    return { dots, longSidePx, idealLongSidePx, support: lattice?.support ?? 0 };
  }

  async function detect(image: SkImage): Promise<Dot[]> {
    let best = await detectAtSize(image, PAGE_LONG_SIDE_PX);
    for (const longSidePx of CLOSE_UP_LONG_SIDES_PX) {
      if (best.support >= CONCLUSIVE_SUPPORT) break;
      const detection = await detectAtSize(image, longSidePx);
      if (detection.support > best.support) best = detection;
    }
    const ratio = best.idealLongSidePx / best.longSidePx;
    const isNearNominal = Math.max(ratio, 1 / ratio) <= MAX_PITCH_RATIO;
    return isNearNominal ? best.dots : (await detectAtSize(image, best.idealLongSidePx)).dots;
  }

  return { detect };
}
