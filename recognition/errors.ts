export class ImageDecodeError extends Error {
  override readonly name = "ImageDecodeError";

  constructor(reason: string, options?: ErrorOptions) {
    super(`Image could not be decoded: ${reason}`, options);
  }
}

export class ImageTooSmallError extends Error {
  override readonly name = "ImageTooSmallError";

  constructor(shortSidePx: number, minShortSidePx: number) {
    super(`Image short side is ${shortSidePx} px; expected at least ${minShortSidePx} px`);
  }
}

export class ImageTooLargeError extends Error {
  override readonly name = "ImageTooLargeError";

  constructor(megapixels: number, maxMegapixels: number) {
    super(`Image is ${megapixels.toFixed(1)} MP; expected at most ${maxMegapixels} MP`);
  }
}

export class ModelLoadError extends Error {
  override readonly name = "ModelLoadError";

  constructor(cause: unknown) {
    super(`Dot detection model failed to load: ${String(cause)}`, { cause });
  }
}
