export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function convertToLogit(probability: number): number {
  return Math.log((probability + 1e-6) / (1 - probability + 1e-6));
}

/** Returns the signed distance from the nearest multiple of `period` to `value`. */
export function getPhaseOffset(value: number, period: number): number {
  return value - period * Math.round(value / period);
}

/** Returns at most `maxCount` evenly spaced indices of an array of `length` items. */
export function sampleIndices(length: number, maxCount: number): number[] {
  const count = Math.min(length, maxCount);
  return Array.from({ length: count }, (_, index) => Math.floor((index * length) / count));
}
