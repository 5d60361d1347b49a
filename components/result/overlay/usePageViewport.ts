import type { SkRect } from "@shopify/react-native-skia";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import type { Point } from "@/recognition/types";

import {
  alignViewport,
  getInitialViewport,
  mapToPage,
  panViewport,
  zoomViewport,
  type Viewport,
  type ViewportLimits,
} from "./viewport";

const ANIMATION_DURATION_MS = 260;
const DOUBLE_TAP_DELAY_MS = 220;
/** Under the enclosing scroll view's threshold, so a drag that starts on the page pans the page. */
const PAN_MIN_DISTANCE = 6;
/** A focused point sits above the view's centre, which a sheet covers on a small phone. */
const FOCUS_HEIGHT_RATIO = 0.36;

interface PageViewport {
  viewport: SharedValue<Viewport>;
  gesture: ComposedGesture;
  zoomBy: (factor: number) => void;
  /** Moves the page by `offset` points. */
  panBy: (offset: Point) => void;
  /** Brings `pagePoint` into view, at the detail scale or closer. */
  focusPoint: (pagePoint: Point) => void;
}

/** Pinch, pan and double tap for the page. `onTap` receives a point in page pixels. */
export function usePageViewport(
  content: SkRect,
  limits: ViewportLimits,
  onTap: (pagePoint: Point) => void,
): PageViewport {
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const initialViewport = getInitialViewport(content, limits);
  const viewport = useSharedValue(initialViewport);
  const { width, height } = limits.viewSize;

  function animateViewport(target: Viewport): void {
    viewport.set(
      isReduceMotionEnabled
        ? target
        : withTiming({ ...target }, { duration: ANIMATION_DURATION_MS }),
    );
  }

  function toggleZoom(viewPoint: Point): void {
    const current = viewport.get();
    const zoomedScale = Math.max(limits.detailScale, 2 * initialViewport.scale);
    const isZoomedIn = current.scale > (initialViewport.scale + zoomedScale) / 2;
    animateViewport(
      isZoomedIn
        ? initialViewport
        : zoomViewport(current, viewPoint, zoomedScale / current.scale, limits),
    );
  }

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    viewport.set(zoomViewport(viewport.get(), { x: focalX, y: focalY }, scaleChange, limits));
  });
  const pan = Gesture.Pan()
    .minDistance(PAN_MIN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, limits));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .runOnJS(true)
    .onStart(({ x, y }) => toggleZoom({ x, y }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onTap(mapToPage(viewport.get(), { x, y })));

  return {
    viewport,
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap)),
    zoomBy: (factor) =>
      animateViewport(
        zoomViewport(viewport.get(), { x: width / 2, y: height / 2 }, factor, limits),
      ),
    panBy: (offset) => animateViewport(panViewport(viewport.get(), offset, limits)),
    focusPoint: (pagePoint) => {
      const viewPoint = { x: width / 2, y: height * FOCUS_HEIGHT_RATIO };
      const scale = Math.max(viewport.get().scale, limits.detailScale);
      animateViewport(alignViewport(pagePoint, viewPoint, scale, limits));
    },
  };
}
