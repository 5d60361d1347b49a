import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import { renderImage } from "@/recognition/imaging/renderImage";
import { withDisposal } from "@/recognition/imaging/withDisposal";
import type { Corner, Corners, Size, SkiaApi } from "@/recognition/types";

const SCENE_SIZE: Size = { width: 480, height: 640 };
export const PAGE_CORNERS = createRectangle(90, 110, 300, 420);

const CLUTTER_COLORS = [
  "#203040",
  "#a03030",
  "#308050",
  "#c0a060",
  "#505090",
  "#909090",
  "#402010",
];
const CLUTTER_OBJECT_COUNT = 300;

export interface Polygon {
  vertices: Corner[];
  color: string;
}

export interface Scene {
  page?: Corner[];
  paperColor?: string;
  deskColor?: string;
  /** Covers the desk with small objects that have straight edges. */
  isCluttered?: boolean;
  /** Drawn over the page: a thumb, a shadow or another sheet. */
  foreground?: Polygon[];
}

export function createRectangle(x: number, y: number, width: number, height: number): Corners {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

/** Rotates a parallelogram clockwise about its center. */
export function rotateCorners(corners: Corners, degrees: number): Corners {
  const centerX = (corners[0][0] + corners[2][0]) / 2;
  const centerY = (corners[0][1] + corners[2][1]) / 2;
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return corners.map(([x, y]) => [
    centerX + (x - centerX) * cosine - (y - centerY) * sine,
    centerY + (x - centerX) * sine + (y - centerY) * cosine,
  ]) as Corners;
}

/** Draws a camera frame of flat shapes. The caller disposes it. */
export function drawScene(skia: SkiaApi, scene: Scene): SkImage {
  const {
    page,
    paperColor = "#f0eee8",
    deskColor = "#6b4a2f",
    isCluttered,
    foreground = [],
  } = scene;
  return renderImage(skia, SCENE_SIZE, (canvas) => {
    canvas.clear(skia.Color(deskColor));
    if (isCluttered) createClutter().forEach((polygon) => fillPolygon(skia, canvas, polygon));
    if (page) fillPolygon(skia, canvas, { vertices: page, color: paperColor });
    foreground.forEach((polygon) => fillPolygon(skia, canvas, polygon));
  });
}

/** The prime strides scatter the objects without a random number generator. */
function createClutter(): Polygon[] {
  return Array.from({ length: CLUTTER_OBJECT_COUNT }, (_, index) => {
    const x = (index * 197) % SCENE_SIZE.width;
    const y = (index * 353) % SCENE_SIZE.height;
    return {
      vertices: rotateCorners(createRectangle(x - 35, y - 10, 70, 20), index * 37),
      color: CLUTTER_COLORS[index % CLUTTER_COLORS.length],
    };
  });
}

function fillPolygon(skia: SkiaApi, canvas: SkCanvas, { vertices, color }: Polygon): void {
  withDisposal((track) => {
    const paint = track(skia.Paint());
    paint.setColor(skia.Color(color));
    const points = vertices.map(([x, y]) => ({ x, y }));
    canvas.drawPath(track(skia.Path.Polygon(points, true)), paint);
  });
}
