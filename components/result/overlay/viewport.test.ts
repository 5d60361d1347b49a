import {
  getInitialViewport,
  getViewportLimits,
  mapToPage,
  panViewport,
  zoomViewport,
} from "./viewport";

const VIEW_SIZE = { width: 400, height: 300 };
const PAGE_SIZE = { width: 1200, height: 1500 };
const DOT_PITCH = 10;
const CONTENT = { x: 200, y: 300, width: 800, height: 1000 };
const LIMITS = getViewportLimits(VIEW_SIZE, PAGE_SIZE, CONTENT, DOT_PITCH);
const INITIAL_VIEWPORT = getInitialViewport(CONTENT, LIMITS);
const ORIGIN = { x: 0, y: 0 };

describe("getInitialViewport", () => {
  it("fits the width of the Braille, not of the sheet", () => {
    expect(INITIAL_VIEWPORT.scale).toBe(0.5);
  });

  it("starts a long text at its first line", () => {
    expect(mapToPage(INITIAL_VIEWPORT, ORIGIN)).toEqual({ x: 200, y: 300 });
  });

  it("enlarges a single word no further than the detail scale", () => {
    const word = { x: 500, y: 500, width: 100, height: 60 };

    expect(getInitialViewport(word, LIMITS).scale).toBe(LIMITS.detailScale);
  });

  it("shows labels that extend above the page", () => {
    const content = { ...CONTENT, y: -20 };
    const limits = getViewportLimits(VIEW_SIZE, PAGE_SIZE, content, DOT_PITCH);

    expect(mapToPage(getInitialViewport(content, limits), ORIGIN).y).toBe(-20);
  });
});

describe("zoomViewport", () => {
  it("keeps the page pixel under the focal point fixed", () => {
    const focalPoint = { x: 100, y: 50 };

    const zoomed = zoomViewport(INITIAL_VIEWPORT, focalPoint, 2, LIMITS);

    expect(mapToPage(zoomed, focalPoint)).toEqual(mapToPage(INITIAL_VIEWPORT, focalPoint));
  });

  it("stops zooming out at the whole page, centred", () => {
    expect(zoomViewport(INITIAL_VIEWPORT, ORIGIN, 0.01, LIMITS)).toEqual({
      x: 80,
      y: 0,
      scale: 0.2,
    });
  });

  it("stops zooming in at the maximum scale", () => {
    expect(zoomViewport(INITIAL_VIEWPORT, ORIGIN, 100, LIMITS).scale).toBe(LIMITS.maxScale);
  });
});

describe("panViewport", () => {
  it("stops at the page's edges", () => {
    const panned = panViewport(INITIAL_VIEWPORT, { x: -5000, y: -5000 }, LIMITS);

    expect(mapToPage(panned, { x: 400, y: 300 })).toEqual({ x: 1200, y: 1500 });
  });
});
