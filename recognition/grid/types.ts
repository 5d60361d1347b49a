import type { BrailleCell } from "@/braille/types";
import type { Point } from "@/recognition/types";

/** A dot of an upright page. Throughout this directory, lengths are in dot pitches. */
export interface GridDot extends Point {
  confidence: number;
}

/** Horizontal spacing. Foreshortening makes `columnPitch` differ from the vertical dot pitch. */
export interface CellSpacing {
  /** From a cell to the next one. */
  cellPitch: number;
  /** From dot 1 to dot 4. */
  columnPitch: number;
}

export interface GridCell extends BrailleCell {
  center: Point;
  confidence: number;
}

export interface Grid {
  /** In reading order. A row holds every position from column 0 to its last cell. */
  cells: GridCell[];
  /** About how many dots lie away from every dot position of the grid. */
  misfit: number;
}
