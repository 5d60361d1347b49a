const MIN_ACCEPTED_CONFIDENCE = 0.5;

/** Returns the detections that are more likely dots than not. */
export function selectAcceptedDots<T extends { confidence: number }>(dots: readonly T[]): T[] {
  return dots.filter((dot) => dot.confidence >= MIN_ACCEPTED_CONFIDENCE);
}
