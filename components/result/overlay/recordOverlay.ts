import type {
  FontHinting,
  PaintStyle,
  SkCanvas,
  SkFont,
  SkPaint,
  SkPicture,
  SkRRect,
  SkTypeface,
} from "@shopify/react-native-skia";

import { BLANK_CELL } from "@/braille/dots";
import type { SymbolLine } from "@/braille/types";
import { withDisposal, type Track } from "@/recognition/imaging/withDisposal";
import { getDotPitch } from "@/recognition/review/cellGeometry";
import { isEdited, type EditableCell } from "@/recognition/review/corrections";
import { needsReview } from "@/recognition/review/reviewOrder";
import type { SkiaApi } from "@/recognition/types";
import { overlayColors } from "@/theme/overlayColors";

import { getCellLabels } from "./cellLabels";
import { getCellOutline, getContentBounds, LABEL_HEIGHT } from "./overlayGeometry";

// The benchmark runs this module in Node, where the package's values cannot be imported.
const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
const FONT_HINTING_NONE: FontHinting.None = 0;

// Lengths are in dot pitches. A baseline is measured from the top of the cell's outline.
const LETTER_STYLE = { fontSize: 1.52, baseline: 1.17, color: overlayColors.letter };
const TAG_STYLE = { fontSize: 0.92, baseline: 0.95, color: overlayColors.tag };
const BORDER_WIDTH = 0.05;
const HIGHLIGHT_BORDER_WIDTH = 0.16;
const DASH_INTERVALS = [0.42, 0.26];

interface DrawingContext {
  skia: SkiaApi;
  canvas: SkCanvas;
  track: Track;
  dotPitch: number;
}

interface OverlayContent {
  cells: readonly EditableCell[];
  lines: readonly SymbolLine[];
  /** Null hides the letters and tags. */
  typeface: SkTypeface | null;
}

function createFill({ skia, track }: DrawingContext, color: string): SkPaint {
  const paint = track(skia.Paint());
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  return paint;
}

function createBorder(context: DrawingContext, color: string, width: number): SkPaint {
  const paint = createFill(context, color);
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeWidth(width * context.dotPitch);
  return paint;
}

/** Replaces the few characters that the font lacks: the long dash and rare accented letters. */
function getDrawableText(font: SkFont, text: string): string {
  return font.getGlyphIDs(text).includes(0) ? text.replace("―", "—").normalize("NFD")[0] : text;
}

function createLabelDrawer(
  context: DrawingContext,
  typeface: SkTypeface,
  style: { fontSize: number; baseline: number; color: string },
): (text: string, outline: SkRRect) => void {
  const { skia, canvas, track, dotPitch } = context;
  const paint = createFill(context, style.color);
  const font = track(skia.Font(typeface, style.fontSize * dotPitch));
  font.setHinting(FONT_HINTING_NONE);
  const layouts = new Map<string, { drawableText: string; width: number }>();

  return (text, { rect }) => {
    let layout = layouts.get(text);
    if (!layout) {
      const drawableText = getDrawableText(font, text);
      layout = { drawableText, width: font.getTextWidth(drawableText) };
      layouts.set(text, layout);
    }
    const x = rect.x + (rect.width - layout.width) / 2;
    canvas.drawText(layout.drawableText, x, rect.y + style.baseline * dotPitch, paint, font);
  };
}

function drawCells(context: DrawingContext, { cells, lines, typeface }: OverlayContent): void {
  const { skia, canvas, track, dotPitch } = context;
  const plain = {
    fill: createFill(context, overlayColors.cellFill),
    border: createBorder(context, overlayColors.cellBorder, BORDER_WIDTH),
  };
  const edited = {
    fill: createFill(context, overlayColors.editedFill),
    border: createBorder(context, overlayColors.editedBorder, HIGHLIGHT_BORDER_WIDTH),
  };
  const review = {
    fill: createFill(context, overlayColors.reviewFill),
    border: createBorder(context, overlayColors.reviewBorder, HIGHLIGHT_BORDER_WIDTH),
  };
  const dashIntervals = DASH_INTERVALS.map((length) => length * dotPitch);
  review.border.setPathEffect(track(skia.PathEffect.MakeDash(dashIntervals, 0)));

  const labels = getCellLabels(lines);
  const labelBackground = createFill(context, overlayColors.letterBackground);
  const drawLabel = typeface && {
    letter: createLabelDrawer(context, typeface, LETTER_STYLE),
    tag: createLabelDrawer(context, typeface, TAG_STYLE),
  };

  for (const cell of cells) {
    const paints = needsReview(cell) ? review : isEdited(cell) ? edited : plain;
    if (cell.dots === BLANK_CELL && paints === plain) continue;
    const outline = getCellOutline(cell.bbox);
    const label = labels[cell.row]?.[cell.col];
    if (drawLabel && label) {
      const rect = { ...outline.rect, height: LABEL_HEIGHT * dotPitch };
      canvas.drawRRect({ ...outline, rect }, labelBackground);
    }
    canvas.drawRRect(outline, paints.fill);
    canvas.drawRRect(outline, paints.border);
    if (drawLabel && label) drawLabel[label.kind](label.text, outline);
  }
}

/**
 * Records the outline and label of every cell, in page pixels. Panning and zooming replay the
 * picture without running JavaScript for each cell. The caller disposes it.
 */
export function recordOverlay(skia: SkiaApi, content: OverlayContent): SkPicture {
  return withDisposal((track) => {
    const recorder = track(skia.PictureRecorder());
    // With bounds, the native recorder builds an R-tree, so replay skips the cells out of view.
    const canvas = recorder.beginRecording(getContentBounds(content.cells));
    drawCells({ skia, canvas, track, dotPitch: getDotPitch(content.cells[0].bbox) }, content);
    return recorder.finishRecordingAsPicture();
  });
}
