// Teaching aids for the Braille cell.
import {
  blurFragment,
  defineDome,
  drawBackground,
  drawBar,
  drawCell,
  drawCircle,
  drawGradientBackground,
  drawLine,
  drawRect,
  drawRepeated,
  getStroke,
  type IconDesign,
} from "./shapes";

/** The mark as drawn by hand, with each raised dot filled in by a spiral. */
function drawSketchedMark(dotColor: string, barColor: string): string {
  const spiral =
    "m1 0a1.5 1.5 0 0 0-3 0a3.4 3.4 0 0 0 6.8 0a5.4 5.4 0 0 0-10.8 0a7.2 7.2 0 1 0 5-7.5";
  return (
    drawLine("M31 21Q48 17 69 18", barColor, 5) +
    drawCell(
      (x, y) => drawLine(`M${x - 1} ${y}${spiral}`, dotColor, 3),
      (x, y) => drawLine(`M${x - 1.5} ${y + 0.4}l3-.8`, dotColor, 2.6, 'opacity=".6"'),
    )
  );
}

export const chalkboard: IconDesign = {
  background:
    drawGradientBackground("#2F5D48", "#1D3D2F") +
    blurFragment(drawLine("M5 62Q40 20 95 40", "#FFFFFF14", 20), 4) +
    drawRect([-25, 90, 150, 35], 0, "#B9824A") +
    drawRect([-25, 90, 150, 2], 0, "#DBA96F") +
    drawRect([68, 86, 15, 4], 1.2, "#FFFFFF"),
  foreground: drawSketchedMark("#F7F7F0", "#FFE08A"),
  monochrome: drawSketchedMark("white", "white"),
};

/** A teacher's print "i", written above the cell. */
function drawInterlinedCell(inkColor: string, penColor: string): string {
  return (
    drawCircle(51, 9.5, 2.3, penColor) +
    drawLine("M46 17.5l4-1.5l-1.5 9q0 3 5.5 0", penColor, 3.2) +
    drawCell(
      (x, y) => drawCircle(x, y + 1, 7.5, inkColor),
      (x, y) => drawCircle(x, y + 1, 3.2, "none", getStroke(inkColor, 1.3)),
    )
  );
}

export const notebook: IconDesign = {
  background:
    drawBackground("#FFFBEA") +
    drawRepeated(8, (index) => drawLine(`M-25 ${index * 19 - 7.5}H125`, "#9CC3E6", 1)) +
    drawLine("M20-25V125", "#EE8E8E", 1.2),
  foreground: drawInterlinedCell("#1F3A93", "#C81E28"),
  monochrome: drawInterlinedCell("white", "white"),
};

const DIMENSIONED_MARK =
  drawBar("none", getStroke("white", 1.8)) +
  drawCell(
    (x, y) => drawCircle(x, y, 7.8, "white"),
    (x, y) =>
      drawCircle(x, y, 6.8, "none", `${getStroke("white", 1)} stroke-dasharray="1.6 2.67"`) +
      drawLine(`M${x - 2} ${y}h4m-2-2v4`, "white", 0.9),
  ) +
  drawLine("M75 39h7M75 58h7M78.5 39v19M18 39h7M18 77h7M21.5 39v38", "white", 1.1);

export const blueprint: IconDesign = {
  background:
    drawGradientBackground("#1F6AD0", "#12439A") +
    drawRepeated(15, (index) => {
      const offset = index * 10 - 20;
      return drawLine(`M-25 ${offset}H125M${offset}-25V125`, "#FFFFFF26", 0.5);
    }),
  foreground: DIMENSIONED_MARK,
  monochrome: DIMENSIONED_MARK,
};

function drawDomino(tileColor: string, pipColor: string, lineColor: string): string {
  const face =
    drawRect([22, 8, 56, 84], 9, tileColor) +
    drawLine("M32 21H68", lineColor, 4) +
    drawCell(
      (x, y) => drawCircle(x, y, 8.5, pipColor),
      (x, y) => drawCircle(x, y, 3, pipColor, 'opacity=".2"'),
    );
  return `<g transform="translate(50 50) rotate(10) scale(.86) translate(-50 -50)">${face}</g>`;
}

export const domino: IconDesign = {
  background: drawGradientBackground("#0F9488", "#0A6460"),
  foreground:
    blurFragment(drawRect([28, 18, 48, 72], 8, "#00000066", 'transform="rotate(10 50 50)"'), 2) +
    drawDomino("#FFF9EB", "#17191E", "#B5121B"),
  monochrome: drawDomino("white", "black", "black"),
};

function drawEggBox(cartonColor: string, cupColor: string, eggFill: string): string {
  // The cups are further apart than the mark's dots, and centred because there is no bar.
  const drawCup = (x: number, y: number): string => drawCircle(x, y, 8.4, cupColor);
  const contents =
    drawRect([25, 26, 50, 64], 11, cartonColor) +
    drawCell(
      (x, y) =>
        drawCup(x, y) +
        `<path d="M${x} ${y - 8.5}c4 0 6.6 5.5 6.6 9.5a6.6 6.6 0 0 1-13.2 0c0-4 2.6-9.5 6.6-9.5" fill="${eggFill}"/>`,
      drawCup,
    );
  return `<g transform="translate(50 50) scale(1.2) translate(-50 -58)">${contents}</g>`;
}

export const eggBox: IconDesign = {
  background: drawGradientBackground("#FFD451", "#F7A928"),
  foreground:
    defineDome("egg", "#FFFFFF", "#FFF6E6", "#E0C49C") +
    drawEggBox("#9A7650", "#5F452B", "url(#egg)"),
  monochrome: drawEggBox("white", "black", "white"),
};

export const brick: IconDesign = {
  background:
    drawBackground("#2E9E4F") +
    drawRepeated(64, (index) => {
      const x = (index % 8) * 22 - 27;
      const y = Math.floor(index / 8) * 20 - 10;
      return drawCircle(x + 0.8, y + 1.2, 6, "#227A3C") + drawCircle(x, y, 6, "#3BB05D");
    }),
  foreground:
    drawRect([25, 17, 53, 72], 4, "#B84A08") +
    drawRect([23, 13, 53, 72], 4, "#FF8420") +
    drawRect([33, 20, 34, 6], 3, "#FFFFFF") +
    drawCell(
      (x, y) => drawCircle(x + 1.2, y + 3.2, 8, "#B84A08") + drawCircle(x, y + 1, 8, "#FFC48F"),
      (x, y) => drawCircle(x, y, 2.2, "#D9640F"),
    ),
  monochrome:
    drawRect([24, 14, 52, 72], 4, "white") +
    drawRect([33, 20, 34, 6], 3, "black") +
    drawCell(
      (x, y) => drawCircle(x, y + 1, 7.5, "none", getStroke("black", 3)),
      (x, y) => drawCircle(x, y, 2.2, "black"),
    ),
};
