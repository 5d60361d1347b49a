import type { ComponentType } from "react";
import type { StyleProp, View, ViewStyle } from "react-native";

import type { RecognitionServices, RotationDegrees, Size } from "@/recognition/types";
import type { ReportRepository, ScanRepository } from "@/storage/types";

/** A temporary image file from the camera or the picker. Its size may ignore EXIF orientation. */
export interface Photo extends Size {
  uri: string;
  /** A clockwise rotation that `readJpeg` applies after the EXIF orientation. */
  rotationDegrees?: RotationDegrees;
}

export interface PhotoService {
  /**
   * Opens the system's photo picker. Resolves to null if the user cancels.
   *
   * @throws {ImageDecodeError} if the picker cannot read the chosen file.
   */
  pick(): Promise<Photo | null>;
  /**
   * Resolves to an upright JPEG without EXIF data, reduced natively to a size fit for recognition.
   *
   * @throws {ImageDecodeError}
   */
  readJpeg(photo: Photo): Promise<Uint8Array>;
  /** Deletes the temporary file. Never throws. */
  discard(photo: Photo): void;
}

/** Captures run one at a time, in call order. They reject once the camera preview unmounts. */
export interface FrameSource {
  /** Resolves to a small JPEG of what the camera preview shows. Leaves no file behind. */
  capturePreviewFrame(): Promise<Uint8Array>;
  capturePhoto(): Promise<Photo>;
}

export interface CameraPreviewProps {
  /** Must give the view a 3:4 aspect ratio, in which the preview and the captures agree. */
  style?: StyleProp<ViewStyle>;
  onReady: (frameSource: FrameSource) => void;
  /** The camera could not start, for example because another app is using it. */
  onError: (error: Error) => void;
}

export type CameraPermission = "undetermined" | "granted" | "denied";

export interface CameraService {
  /** The camera runs for as long as this component is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
}

export interface Voice {
  id: string;
  /** Null if the system gives the voice only an identifier, as Android does. */
  name: string | null;
  /** A BCP 47 tag, such as "en-GB". */
  language: string;
}

export interface SpeechOptions {
  /** Null, or a voice that is no longer installed, selects the default English voice. */
  voiceId: string | null;
  rate: number;
  pitch: number;
}

export interface SpeechService {
  /** Resolves to the English voices that run on the device. */
  getVoices(): Promise<Voice[]>;
  /** Stops current speech and speaks English `text` of any length. Resolves when done or stopped. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): Promise<void>;
}

export interface SharedFile {
  /** With its extension. Characters that a file system reserves are replaced. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Both methods reject if the share sheet is unavailable. */
export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
  /** Opens one share sheet for all `files`. Resolves to false if it is known to be dismissed. */
  shareFiles(files: SharedFile[]): Promise<boolean>;
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export type HapticEvent = "pageFound" | "captured" | "saved" | "selectionChanged";

export interface HapticsService {
  /** Never throws. */
  play(event: HapticEvent): void;
}

export interface AppIconService {
  /** True on Android, where the system may close the app after `setIcon`. */
  mayCloseApp: boolean;
  /** Rejects if the icon did not change. */
  setIcon(iconId: number): Promise<void>;
}

export interface AccessibilitySettings {
  isScreenReaderEnabled: boolean;
  isReduceMotionEnabled: boolean;
  isHighContrastEnabled: boolean;
  fontScale: number;
}

export interface AccessibilityService {
  /** Calls `listener` with the current settings and each change. Returns the unsubscriber. */
  subscribe(listener: (settings: AccessibilitySettings) => void): () => void;
  announce(message: string): void;
  /** Moves the screen reader's focus. */
  focus(view: View): void;
}

/** The subset of AsyncStorage that the settings store uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that the app needs from the device. */
export interface Services extends RecognitionServices {
  accessibility: AccessibilityService;
  appIcon: AppIconService;
  camera: CameraService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  photos: PhotoService;
  reports: ReportRepository;
  scans: ScanRepository;
  settingsStorage: KeyValueStorage;
  sharing: SharingService;
  speech: SpeechService;
  /** Returns a random UUID. */
  createId(): string;
}
