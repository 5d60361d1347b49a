import { createStore, type StoreApi } from "zustand";

import { assertMaximumImageSize, assertMinimumImportSize } from "@/recognition/imaging/imageSize";
import type { RotationDegrees } from "@/recognition/types";
import type { Photo, Services } from "@/services/types";

import { correctReading } from "./correctReading";
import { readPhoto, type PhotoReading } from "./readPhoto";
import { getScanFailure } from "./scanFailure";
import type { OpenScan, ScanData, ScanState } from "./scanState";

const IDLE_STATE: ScanData = {
  status: "idle",
  photo: null,
  originalJpeg: null,
  pageJpeg: null,
  unsavedImages: undefined,
  failure: null,
  scan: null,
  isRotating: false,
};

const NEXT_ROTATION_DEGREES: Record<RotationDegrees, RotationDegrees> = {
  0: 90,
  90: 180,
  180: 270,
  270: 0,
};

/** Lets a render and a press on Cancel run between synchronous stages. Rejects once aborted. */
async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new Error("Recognition was cancelled");
}

function createDraftState(
  identity: Pick<OpenScan, "id" | "createdAt" | "title">,
  { reading, images }: PhotoReading,
): Partial<ScanData> {
  return {
    status: "converted",
    scan: { ...identity, reading },
    pageJpeg: images.page,
    unsavedImages: images,
  };
}

export function createScanStore(services: Services): StoreApi<ScanState> {
  const { photos, scans } = services;
  /** Aborted when the current scan is closed or replaced, so that its pending work has no effect. */
  let abortController = new AbortController();

  return createStore<ScanState>((set, get) => {
    function resetState(data: Partial<ScanData> = {}): AbortSignal {
      const { photo } = get();
      if (photo && photo !== data.photo) photos.discard(photo);
      abortController.abort();
      abortController = new AbortController();
      set({ ...IDLE_STATE, ...data });
      return abortController.signal;
    }

    async function processPhoto(photo: Photo): Promise<void> {
      const signal = resetState({ status: "captured", photo });
      try {
        assertMaximumImageSize(photo);
        const originalJpeg = await photos.readJpeg(photo);
        await yieldToEventLoop(signal);
        set({ originalJpeg });
        assertMinimumImportSize(photo);
        const result = await readPhoto(services, originalJpeg, {
          onStageStart: (stage) => {
            if (!signal.aborted) set({ status: stage });
            return yieldToEventLoop(signal);
          },
        });
        await yieldToEventLoop(signal);
        const identity = {
          id: services.createId(),
          createdAt: new Date().toISOString(),
          title: null,
        };
        resetState({ ...createDraftState(identity, result), originalJpeg });
      } catch (error) {
        if (!signal.aborted) set({ status: "failed", failure: getScanFailure(error) });
      }
    }

    function getOpenScan(): OpenScan {
      const { scan, status } = get();
      if (!scan) throw new Error(`Scan status is "${status}"; expected "converted" or "saved"`);
      return scan;
    }

    return {
      ...IDLE_STATE,

      startDetecting() {
        if (get().status === "idle") set({ status: "detecting" });
      },

      stopDetecting() {
        if (get().status === "detecting") set({ status: "idle" });
      },

      startScan(photo) {
        void processPhoto(photo);
      },

      retryScan() {
        const { photo, status } = get();
        if (photo && status === "failed") void processPhoto(photo);
      },

      cancelScan() {
        if (get().photo) resetState();
      },

      async openSavedScan(id) {
        const [stored, pageJpeg, originalJpeg] = await Promise.all([
          scans.get(id),
          scans.readImage(id, "page"),
          scans.readImage(id, "original"),
        ]);
        if (!stored) throw new Error(`No scan has id "${id}"`);
        const {
          createdAt,
          title,
          corners,
          rotationDegrees,
          cells,
          text,
          brailleUnicode,
          warnings,
        } = stored;
        const reading = { corners, rotationDegrees, cells, text, brailleUnicode, warnings };
        resetState({
          status: "saved",
          originalJpeg,
          pageJpeg,
          scan: { id, createdAt, title, reading },
        });
      },

      closeScan() {
        resetState();
      },

      async saveScan(title) {
        const { signal } = abortController;
        const { unsavedImages } = get();
        const { id, createdAt, reading, title: storedTitle } = getOpenScan();
        if (storedTitle === null && unsavedImages) {
          await scans.save({ ...reading, id, createdAt, title }, unsavedImages);
        } else {
          await scans.updateReading(id, reading, unsavedImages);
        }
        if (signal.aborted) return;
        const scan = { ...getOpenScan(), title };
        const changedDuringWrite = scan.reading !== reading;
        set(changedDuringWrite ? { scan } : { status: "saved", scan, unsavedImages: undefined });
      },

      async correctDot(position, dotNumber) {
        const { signal } = abortController;
        const scan = getOpenScan();
        const reading = correctReading(scan.reading, position, dotNumber);
        set({ scan: { ...scan, reading } });
        if (get().status !== "saved") return;
        try {
          await scans.updateReading(scan.id, reading);
        } catch (error) {
          if (!signal.aborted) set({ status: "converted" });
          throw error;
        }
      },

      async rotateScan() {
        const { signal } = abortController;
        const { originalJpeg, isRotating } = get();
        if (!originalJpeg || isRotating) return;
        set({ isRotating: true });
        try {
          await yieldToEventLoop(signal);
          const result = await readPhoto(services, originalJpeg, {
            rotationDegrees: NEXT_ROTATION_DEGREES[getOpenScan().reading.rotationDegrees],
            onStageStart: () => yieldToEventLoop(signal),
          });
          await yieldToEventLoop(signal);
          set({ ...createDraftState(getOpenScan(), result), isRotating: false });
        } catch (error) {
          if (signal.aborted) return;
          set({ isRotating: false });
          throw error;
        }
      },
    };
  });
}
