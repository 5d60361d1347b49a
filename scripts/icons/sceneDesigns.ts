// The cell as part of a scene.
import {
  blurFragment,
  defineDome,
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

function drawConstellation(starColor: string): string {
  const starOutline = "q1.5 10.5 12 12q-10.5 1.5-12 12q-1.5-10.5-12-12q10.5-1.5 12-12";
  return (
    `<path d="M29 19L67 15.5a3.5 3.5 0 0 1 0 7Z" fill="white"/>` +
    drawLine("M39 58L61 39", starColor, 1, 'opacity=".7"') +
    drawCell(
      (x, y) => `<path d="M${x} ${y - 12}${starOutline}" fill="${starColor}"/>`,
      (x, y) => drawCircle(x, y, 2.2, "white", 'opacity=".75"'),
    )
  );
}

export const constellation: IconDesign = {
  background:
    drawGradientBackground("#0A0F2E", "#2B2470") +
    // Quadratic residues scatter the stars without a random generator.
    drawRepeated(70, (index) =>
      drawCircle(((index ** 2 * 37) % 149) - 25, ((index * 59) % 151) - 25, 0.5, "#FFFFFF88"),
    ),
  foreground:
    blurFragment(
      drawCell(
        (x, y) => drawCircle(x, y, 7, "#FFD66BAA"),
        () => "",
      ),
      4,
    ) + drawConstellation("#FFE9A8"),
  monochrome: drawConstellation("white"),
};

/** Repeats `fragment`, which is drawn around the origin, in a ring centred on `x` and `y`. */
function drawRosette(x: number, y: number, count: number, fragment: string): string {
  return drawRepeated(
    count,
    (index) =>
      `<g transform="translate(${x} ${y}) rotate(${(index * 360) / count})">${fragment}</g>`,
  );
}

function drawSuns(color: string): string {
  return (
    drawBar(color) +
    drawCell(
      (x, y) =>
        drawCircle(x, y, 6.4, color) + drawRosette(x, y, 10, drawLine("M0 9v2.2", color, 1.8)),
      (x, y) => drawCircle(x, y, 3, color, 'opacity=".6"'),
    )
  );
}

export const sunrise: IconDesign = {
  background:
    drawGradientBackground("#5B2A86", "#E2476B", "#FFB14A") +
    '<path d="M-25 95L12 78L42 94L84 76L125 96V125H-25Z" fill="#8A2C5B"/>' +
    '<path d="M-25 100L30 88L60 96L100 87L125 100V125H-25Z" fill="#47194D"/>',
  foreground: drawSuns("#FFF6D6"),
  monochrome: drawSuns("white"),
};

function drawBubbles(bubbleFill: string): string {
  return (
    drawLine("M30 19q5-6 10 0t10 0t10 0t10 0", "white", 4.5) +
    drawCell(
      (x, y) => drawCircle(x, y, 8.6, bubbleFill, getStroke("white", 1.2)),
      (x, y) => drawCircle(x, y, 3.2, "none", `${getStroke("white", 1.2)} opacity=".7"`),
    )
  );
}

export const ocean: IconDesign = {
  background:
    drawGradientBackground("#17B6D4", "#0A6FB5", "#083B7A") +
    blurFragment(
      '<path d="M10-25h14L-4 110h-22ZM44-25h12L46 110H18ZM76-25h10L104 110H80Z" fill="#FFFFFF14"/>',
      1,
    ),
  foreground: defineDome("bubble", "#FFFFFF", "#C9F3FF", "#4FC3E8") + drawBubbles("url(#bubble)"),
  monochrome: drawBubbles("white"),
};

function drawDaisies(centerColor: string, budColor: string): string {
  const petal = '<ellipse cy="6.8" rx="2.5" ry="4.4" fill="white"/>';
  const cloud =
    drawRect([30, 14, 40, 8], 4, "white") +
    drawCircle(45, 14, 6, "white") +
    drawCircle(55, 15, 5, "white");
  return (
    cloud +
    drawCell(
      (x, y) => drawRosette(x, y + 3, 9, petal) + drawCircle(x, y + 3, 3.8, centerColor),
      (x, y) => drawCircle(x, y + 3, 2.8, budColor),
    )
  );
}

export const meadow: IconDesign = {
  background:
    drawGradientBackground("#58B4F0", "#FFFFFF") +
    '<path d="M-25 38Q50 14 125 36V125H-25Z" fill="#4DA63F"/>' +
    '<path d="M-25 56Q30 78 125 50V125H-25Z" fill="#388F37"/>',
  foreground: drawDaisies("#FFC61F", "#BCE88A"),
  monochrome: drawDaisies("black", "white"),
};

function drawTubes(barColor: string, dotColor: string, width: number): string {
  return (
    drawLine("M32 19H68", barColor, width) +
    drawCell(
      (x, y) => drawCircle(x, y, 7.5, "none", getStroke(dotColor, width)),
      () => "",
    )
  );
}

function drawUnlitTubes(color: string): string {
  return drawCell(
    () => "",
    (x, y) => drawCircle(x, y, 3.6, "none", getStroke(color, 1.4)),
  );
}

export const neon: IconDesign = {
  background:
    drawGradientBackground("#1C0F2B", "#0C0714") +
    drawRepeated(15, (index) => {
      const y = index * 10 - 25;
      const joints = drawRepeated(
        8,
        (jointIndex) => `M${jointIndex * 20 + (index % 2) * 10 - 25} ${y}v10`,
      );
      return drawLine(`M-25 ${y}H125${joints}`, "#FFFFFF10", 0.7);
    }),
  foreground:
    drawUnlitTubes("#6B5590") +
    blurFragment(drawTubes("#00D5FF", "#FF2BB4", 7), 3.5) +
    drawTubes("#4DE6FF", "#FF5CC8", 4) +
    drawTubes("white", "white", 1.5),
  monochrome: drawUnlitTubes("gray") + drawTubes("white", "white", 4),
};
