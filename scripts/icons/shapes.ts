// SVG fragments. An icon spans 0 to 100 on both axes, and Android's layers -25 to 125.

export interface IconDesign {
  background: string;
  /** Stays within 45 units of the centre, which no Android launcher mask crops. */
  foreground: string;
  /** White is opaque and black is cut out. Defaults to the mark. */
  monochrome?: string;
}

type DrawAt = (x: number, y: number) => string;

/** The centres of dots 1 to 6. */
const DOT_CENTERS = [39, 61].flatMap((x) => [39, 58, 77].map((y) => ({ x, y })));

/** The letter "i". */
export const RAISED_DOT_NUMBERS = [2, 4];

export function drawCircle(x: number, y: number, radius: number, fill: string, extra = ""): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${extra}/>`;
}

export function drawRect(
  [x, y, width, height]: [number, number, number, number],
  radius: number,
  fill: string,
  extra = "",
): string {
  const bounds = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<rect ${bounds} rx="${radius}" fill="${fill}" ${extra}/>`;
}

export function getStroke(color: string, width: number): string {
  return `stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
}

export function drawLine(pathData: string, color: string, width: number, extra = ""): string {
  return `<path d="${pathData}" fill="none" ${getStroke(color, width)} ${extra}/>`;
}

export function drawBackground(fill: string): string {
  return drawRect([-25, -25, 150, 150], 0, fill);
}

export function drawGradientBackground(...colors: string[]): string {
  const axis = 'gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="100"';
  const gradient = `<linearGradient id="background" ${axis}>${getStops(colors)}</linearGradient>`;
  return gradient + drawBackground("url(#background)");
}

/** Defines the fill `url(#id)`, which shades a circle as a dome lit from the top left. */
export function defineDome(id: string, ...colors: string[]): string {
  return `<radialGradient id="${id}" cx=".35" cy=".3" r=".8">${getStops(colors)}</radialGradient>`;
}

/** Returns `fragment` blurred by `radius`. */
export function blurFragment(fragment: string, radius: number): string {
  const id = `blur-${radius * 10}`;
  const region = 'filterUnits="userSpaceOnUse" x="-25" y="-25" width="150" height="150"';
  const filter = `<filter id="${id}" ${region}><feGaussianBlur stdDeviation="${radius}"/></filter>`;
  return `${filter}<g filter="url(#${id})">${fragment}</g>`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

export function drawBar(fill: string, extra = ""): string {
  return drawRect([30, 15, 40, 8], 4, fill, extra);
}

export function drawCell(drawRaisedDot: DrawAt, drawFlatDot: DrawAt): string {
  return DOT_CENTERS.map(({ x, y }, index) =>
    RAISED_DOT_NUMBERS.includes(index + 1) ? drawRaisedDot(x, y) : drawFlatDot(x, y),
  ).join("");
}

/** Interline's mark: a bar over the Braille cell for "i". */
export function drawMark(color: string, flatDotOpacity = 0.4): string {
  return (
    drawBar(color) +
    drawCell(
      (x, y) => drawCircle(x, y, 8.5, color),
      (x, y) => drawCircle(x, y, 3.6, color, `opacity="${flatDotOpacity}"`),
    )
  );
}

function getStops(colors: string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join("");
}
