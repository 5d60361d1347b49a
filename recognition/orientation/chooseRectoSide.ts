import type { DotSide } from "@/recognition/dots/dotSides";

export function chooseRectoSide([larger, smaller]: [DotSide, DotSide]): DotSide {
  if (smaller.dotCount < 0.04 * larger.dotCount + 6) return larger;
  return smaller.meanConvexity > larger.meanConvexity ? smaller : larger;
}
