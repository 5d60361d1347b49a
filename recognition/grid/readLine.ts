import { bisect } from "d3-array";

import { convertToLogit } from "@/recognition/math";
import type { Point } from "@/recognition/types";

import { findDotSlot } from "./dotSlot";
import { followLine } from "./followLine";
import type { CellSpacing, GridDot } from "./types";

/** Added to the log-odds of a dot that lies exactly on a dot position. */
const ON_GRID_LOGIT = 1.8;
/** The standard deviation of a true dot from its position. */
const POSITION_SIGMA = 0.2;
/** Calibration: confidence is tanh(|log-odds| / CONFIDENCE_LOGIT_SCALE). */
const CONFIDENCE_LOGIT_SCALE = 3.6;
/** Noise often reaches these log-odds, so a dot is evidence only above them. */
const NOISE_LOGIT = 2.2;
const MAX_DOT_EVIDENCE = 4;

export interface CellReading {
  dots: number;
  /** The lowest confidence of the six positions, each judged as a dot or as flat paper. */
  confidence: number;
  /** How strongly the dots suggest Braille and not noise: a sum of bounded log-odds. */
  evidence: number;
}

export interface LineReading {
  /** Holds only the columns with a detection, however faint. */
  cellsByColumn: Map<number, CellReading>;
  getCellCenter: (col: number) => Point;
  misfit: number;
}

function readCell(logits: readonly number[]): CellReading {
  let dots = 0;
  let evidence = 0;
  let margin = Infinity;
  for (let bit = 0; bit < logits.length; bit++) {
    if (logits[bit] > 0) {
      dots |= 1 << bit;
      evidence += Math.min(logits[bit] - NOISE_LOGIT, MAX_DOT_EVIDENCE);
    }
    margin = Math.min(margin, Math.abs(logits[bit]));
  }
  return { dots, evidence, confidence: Math.tanh(margin / CONFIDENCE_LOGIT_SCALE) };
}

/** Reads the cells of one line. `origin` is the approximate position of dot 1 in column 0. */
export function readLine(
  dots: readonly GridDot[],
  origin: Point,
  spacing: CellSpacing,
): LineReading {
  const segments = followLine(dots, origin, spacing);
  const logitsByColumn = new Map<number, number[]>();
  let misfit = 0;
  for (const segment of segments) {
    for (const dot of segment.dots) {
      const { col, bit, errorX, errorY, fit } = findDotSlot(dot, segment.origin, spacing);
      const positionPenalty = (errorX * errorX + errorY * errorY) / (2 * POSITION_SIGMA ** 2);
      const logit = convertToLogit(dot.confidence) + ON_GRID_LOGIT - positionPenalty;
      const logits = logitsByColumn.get(col) ?? new Array<number>(6).fill(-Infinity);
      logits[bit] = Math.max(logits[bit], logit);
      logitsByColumn.set(col, logits);
      misfit += dot.confidence * (1 - fit);
    }
  }

  const cellsByColumn = new Map<number, CellReading>();
  logitsByColumn.forEach((logits, col) => cellsByColumn.set(col, readCell(logits)));
  const boundaries = segments.slice(1).map((segment) => segment.dots[0].x - spacing.columnPitch);
  function getCellCenter(col: number): Point {
    const offsetX = col * spacing.cellPitch + spacing.columnPitch / 2;
    const localOrigin = segments[bisect(boundaries, origin.x + offsetX)].origin;
    return { x: localOrigin.x + offsetX, y: localOrigin.y + 1 };
  }
  return { cellsByColumn, getCellCenter, misfit };
}
