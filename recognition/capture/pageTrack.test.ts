import { getAbsenceDurationMs, isPageSteady, updatePageTrack } from "./pageTrack";

/** The frame's diagonal is 1,000 px, so the drift limit is 30 px. */
function createPage(offsetX = 0) {
  const corners = [
    [100, 100],
    [500, 100],
    [500, 700],
    [100, 700],
  ];
  return {
    corners: corners.map(([x, y]) => [x + offsetX, y]),
    frameSize: { width: 600, height: 800 },
  };
}

function trackFrames(pagesByTimeMs) {
  return Object.entries(pagesByTimeMs).reduce(
    (track, [timeMs, page]) => updatePageTrack(track, page, Number(timeMs)),
    null,
  );
}

describe("isPageSteady", () => {
  it("is true after 1,000 ms in one position", () => {
    expect(isPageSteady(trackFrames({ 0: createPage(), 1000: createPage() }))).toBe(true);
  });

  it("is false after 999 ms", () => {
    expect(isPageSteady(trackFrames({ 0: createPage(), 999: createPage() }))).toBe(false);
  });

  it("tolerates jitter under 3% of the diagonal", () => {
    const track = trackFrames({ 0: createPage(), 500: createPage(29), 1000: createPage(-29) });
    expect(isPageSteady(track)).toBe(true);
  });

  it("is false for small steps that add up to more than 3%", () => {
    const track = trackFrames({ 0: createPage(), 500: createPage(20), 1000: createPage(40) });
    expect(isPageSteady(track)).toBe(false);
  });

  it("restarts after a frame without a page", () => {
    expect(isPageSteady(trackFrames({ 0: createPage(), 500: null, 1000: createPage() }))).toBe(
      false,
    );
  });

  it("is false while no page is visible", () => {
    expect(isPageSteady(trackFrames({ 0: null, 2000: null }))).toBe(false);
  });
});

describe("getAbsenceDurationMs", () => {
  it("counts from the first frame without a page", () => {
    expect(getAbsenceDurationMs(trackFrames({ 0: createPage(), 500: null, 2000: null }))).toBe(
      1500,
    );
  });

  it("is zero while a page is visible", () => {
    expect(getAbsenceDurationMs(trackFrames({ 0: createPage(), 500: createPage() }))).toBe(0);
  });
});
