import type { PhotoInput } from "@/hooks/usePhotoInput";

/** What the Scanner offers with or without a working camera. */
export interface ScannerViewProps {
  photoInput: PhotoInput;
  onOpenLibrary: () => void;
  onOpenSettings: () => void;
}
