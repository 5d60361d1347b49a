import type { SkRect } from "@shopify/react-native-skia";

import type { Point, Size } from "@/recognition/types";

/** Maps a page pixel to the view point `pixel * scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

export interface ViewportLimits {
  viewSize: Size;
  /** The part of the page plane that can be brought into view, in page pixels. */
  bounds: SkRect;
  minScale: number;
  /** The scale at which single dots are easy to compare with the paper. */
  detailScale: number;
  maxScale: number;
}

// On-screen dot pitches in points, which make the zoom levels independent of the Braille's size.
const DETAIL_DOT_PITCH = 14;
const MAX_DOT_PITCH = 40;

function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Centres a span that is shorter than the view, and keeps a longer one over the whole view. */
function clampOffset(offset: number, start: number, length: number, viewLength: number): number {
  "worklet";
  const spareLength = viewLength - length;
  return spareLength >= 0 ? spareLength / 2 - start : clamp(offset, spareLength - start, -start);
}

function clampViewport({ x, y, scale }: Viewport, limits: ViewportLimits): Viewport {
  "worklet";
  const { bounds, viewSize } = limits;
  return {
    x: clampOffset(x, bounds.x * scale, bounds.width * scale, viewSize.width),
    y: clampOffset(y, bounds.y * scale, bounds.height * scale, viewSize.height),
    scale,
  };
}

export function panViewport(viewport: Viewport, offset: Point, limits: ViewportLimits): Viewport {
  "worklet";
  const { x, y, scale } = viewport;
  return clampViewport({ x: x + offset.x, y: y + offset.y, scale }, limits);
}

export function mapToPage(viewport: Viewport, viewPoint: Point): Point {
  "worklet";
  return {
    x: (viewPoint.x - viewport.x) / viewport.scale,
    y: (viewPoint.y - viewport.y) / viewport.scale,
  };
}

/** Returns the allowed viewport nearest to one that shows `pagePoint` at `viewPoint`. */
export function alignViewport(
  pagePoint: Point,
  viewPoint: Point,
  requestedScale: number,
  limits: ViewportLimits,
): Viewport {
  "worklet";
  const scale = clamp(requestedScale, limits.minScale, limits.maxScale);
  return clampViewport(
    { x: viewPoint.x - pagePoint.x * scale, y: viewPoint.y - pagePoint.y * scale, scale },
    limits,
  );
}

/** Multiplies the scale by `factor`, keeping the page pixel under `focalPoint` fixed. */
export function zoomViewport(
  viewport: Viewport,
  focalPoint: Point,
  factor: number,
  limits: ViewportLimits,
): Viewport {
  "worklet";
  return alignViewport(
    mapToPage(viewport, focalPoint),
    focalPoint,
    viewport.scale * factor,
    limits,
  );
}

/** `content` can extend past the page, as the labels of a line at the page's top edge do. */
export function getViewportLimits(
  viewSize: Size,
  pageSize: Size,
  content: SkRect,
  dotPitch: number,
): ViewportLimits {
  const x = Math.min(0, content.x);
  const y = Math.min(0, content.y);
  const width = Math.max(pageSize.width, content.x + content.width) - x;
  const height = Math.max(pageSize.height, content.y + content.height) - y;
  const minScale = Math.min(viewSize.width / width, viewSize.height / height);
  return {
    viewSize,
    bounds: { x, y, width, height },
    minScale,
    detailScale: Math.max(DETAIL_DOT_PITCH / dotPitch, minScale),
    maxScale: Math.max(MAX_DOT_PITCH / dotPitch, minScale),
  };
}

/** Fits the width of `content`, and starts at its top if it is then higher than the view. */
export function getInitialViewport(content: SkRect, limits: ViewportLimits): Viewport {
  const { width, height } = limits.viewSize;
  const scale = Math.min(width / content.width, limits.detailScale);
  const viewTop = Math.max(0, (height - content.height * scale) / 2);
  const contentTop = { x: content.x + content.width / 2, y: content.y };
  return alignViewport(contentTop, { x: width / 2, y: viewTop }, scale, limits);
}
