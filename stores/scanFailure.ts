import {
  ImageDecodeError,
  ImageTooLargeError,
  ImageTooSmallError,
  ModelLoadError,
} from "@/recognition/errors";

export type ScanFailure = "corrupt" | "tooSmall" | "tooLarge" | "modelLoad" | "unexpected";

export function getScanFailure(error: unknown): ScanFailure {
  if (error instanceof ImageDecodeError) return "corrupt";
  if (error instanceof ImageTooSmallError) return "tooSmall";
  if (error instanceof ImageTooLargeError) return "tooLarge";
  if (error instanceof ModelLoadError) return "modelLoad";
  return "unexpected";
}

/** Whether the same photo would fail again. */
export function needsAnotherPhoto(failure: ScanFailure): boolean {
  return failure === "corrupt" || failure === "tooSmall" || failure === "tooLarge";
}
