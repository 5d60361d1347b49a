// The mark itself, and the materials and tools of Braille.
import {
  blurFragment,
  defineDome,
  drawBackground,
  drawBar,
  drawCell,
  drawCircle,
  drawGradientBackground,
  drawLine,
  drawMark,
  drawRect,
  drawRepeated,
  getStroke,
  RAISED_DOT_NUMBERS,
  type IconDesign,
} from "./shapes";

function drawEmbossedCell(highlight: string, paperColor: string, shadow: string): string {
  return (
    defineDome("dot", highlight, paperColor, shadow) +
    drawCell(
      (x, y) =>
        blurFragment(drawCircle(x + 2, y + 2.8, 8.5, shadow), 1.6) +
        drawCircle(x, y, 8.8, "url(#dot)"),
      (x, y) => drawCircle(x, y, 2.6, shadow, 'opacity=".45"'),
    )
  );
}

export const classic: IconDesign = {
  background: drawGradientBackground("#C81E28", "#A30F17"),
  foreground: drawMark("#FFFFFF"),
};

export const paper: IconDesign = {
  background: drawGradientBackground("#FFFFFF", "#E6E4DF"),
  foreground: drawBar("#B5121B") + drawEmbossedCell("#FFFFFF", "#F3F1EC", "#8F8B82"),
};

/** Tractor-feed embosser paper. */
export const manila: IconDesign = {
  background:
    drawGradientBackground("#EFD39B", "#DDB672") +
    drawLine("M16-25V125M84-25V125", "#A67F3C", 0.8, 'stroke-dasharray="1.5 2.5"') +
    drawRepeated(18, (index) =>
      drawCircle(index % 2 ? 92 : 8, Math.floor(index / 2) * 16 - 14, 2.8, "#7A5A25"),
    ),
  foreground: drawBar("#4A3414") + drawEmbossedCell("#FFF6DF", "#ECCD90", "#87622A"),
};

/** The scalloped window of one cell of a slate. */
function drawSlateWindow(color: string, margin: number): string {
  const drawScallop = (x: number, y: number): string =>
    drawCircle(x - 6, y - 4, 10 + margin, color);
  return (
    drawCell(drawScallop, drawScallop) + drawRect([33, 25 - margin, 22, 58 + 2 * margin], 0, color)
  );
}

function drawStylus(tipColor: string, handleFill: string): string {
  return (
    drawLine("M55 35L67 27", tipColor, 2.6) +
    `<path d="M65 25.5L72 17.5A7.5 7.5 0 1 1 78 29L68.5 30.5Z" fill="${handleFill}"/>`
  );
}

function drawSlateDots(color: string): string {
  return drawCell(
    (x, y) => drawCircle(x - 6, y - 4, 6, color),
    () => "",
  );
}

export const slate: IconDesign = {
  background:
    drawGradientBackground("#C9D0D8", "#848F9C") +
    drawRepeated(50, (index) => drawLine(`M-25 ${index * 3 - 25}H125`, "#FFFFFF22", 0.6)) +
    drawRepeated(2, (index) => {
      const window = drawSlateWindow("#4F5966", 2) + drawSlateWindow("#FBF8F0", 0);
      return `<g transform="translate(${index ? 56 : -56})" opacity=".55">${window}</g>`;
    }),
  foreground:
    drawSlateWindow("#4F5966", 2) +
    drawSlateWindow("#FBF8F0", 0) +
    drawSlateDots("#39424E") +
    defineDome("wood", "#E5604F", "#8F1218") +
    drawStylus("#11151A", "url(#wood)"),
  monochrome:
    drawSlateWindow("white", 2) +
    drawSlateWindow("black", -1) +
    drawSlateDots("white") +
    drawStylus("white", "white"),
};

/** The keys for dots 3, 2, 1, 4, 5 and 6, on either side of the space bar. */
function drawBraillerKeys(keyColor: string, pressedKeyColor: string): string {
  const keys = [3, 2, 1, 4, 5, 6].map((dotNumber, index) => {
    const isPressed = RAISED_DOT_NUMBERS.includes(dotNumber);
    const x = 17.5 + index * 8.5 + (index < 3 ? 0 : 16);
    return drawRect([x, isPressed ? 57 : 53, 6.5, 14], 3.2, isPressed ? pressedKeyColor : keyColor);
  });
  return keys.join("") + drawRect([43.5, 62, 13, 9], 3.2, keyColor);
}

function drawBraillerSheet(dotColor: string): string {
  return (
    drawRect([31, 14, 38, 28], 2.5, "white") +
    drawCircle(55, 23, 3.8, dotColor) +
    drawCircle(45, 32, 3.8, dotColor)
  );
}

export const brailler: IconDesign = {
  background: drawGradientBackground("#8FC1D9", "#5A97B8"),
  foreground:
    drawBraillerSheet("#B5121B") +
    drawRect([8, 43, 84, 7], 3.5, "#14212D") +
    drawRect([13, 40, 74, 37], 9, "#24405A") +
    drawRect([22, 44.5, 56, 2.5], 1.2, "#14212D") +
    drawBraillerKeys("#E9EEF2", "#FFC247"),
  monochrome:
    drawBraillerSheet("black") +
    drawRect([13, 45, 74, 32], 9, "white") +
    drawBraillerKeys("black", "black"),
};

function drawOutlinedMark(color: string): string {
  return (
    drawRect([27, 14, 46, 10], 1, color) +
    drawCell(
      (x, y) => drawCircle(x, y, 9.8, color),
      (x, y) => drawCircle(x, y, 4.2, "none", getStroke("white", 2.2)),
    )
  );
}

export const contrast: IconDesign = {
  background: drawBackground("#000000"),
  foreground: drawOutlinedMark("#FFE600"),
  monochrome: drawOutlinedMark("white"),
};
