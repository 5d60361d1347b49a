import { cross, range } from "d3-array";

import type { Point, Size } from "@/recognition/types";

import { TILE_SIZE_PX } from "./modelFormat";

/** The model needs context around a dot, so a tile reports none this close to an inner edge. */
const TILE_MARGIN_PX = 16;
const TILE_STRIDE_PX = TILE_SIZE_PX - 2 * TILE_MARGIN_PX;

/**
 * Two tiles can each locate a dot just inside the other's core. With this overlap such a dot is
 * reported twice, which the grid tolerates, instead of being lost.
 */
const CORE_OVERLAP_PX = 1;

/** A tile along one axis. The cores of the tiles cover the image and do not overlap. */
interface TileSpan {
  start: number;
  coreStart: number;
  coreEnd: number;
}

export interface Tile {
  x: TileSpan;
  y: TileSpan;
}

/** Returns the greatest length that `tileCount` tiles in a row cover. */
export function getCoveredLength(tileCount: number): number {
  return tileCount * TILE_STRIDE_PX + 2 * TILE_MARGIN_PX;
}

function createSpans(length: number): TileSpan[] {
  const lastIndex = Math.ceil((length - TILE_SIZE_PX) / TILE_STRIDE_PX);
  const stride = (length - TILE_SIZE_PX) / Math.max(lastIndex, 1);
  const starts = range(lastIndex + 1).map((index) => Math.round(index * stride));
  return starts.map((start, index) => ({
    start,
    coreStart: index === 0 ? 0 : (starts[index - 1] + TILE_SIZE_PX + start) / 2,
    coreEnd: index === lastIndex ? length : (start + TILE_SIZE_PX + starts[index + 1]) / 2,
  }));
}

/** Both sides of `size` must be at least TILE_SIZE_PX. */
export function createTiles(size: Size): Tile[] {
  return cross(createSpans(size.height), createSpans(size.width), (y, x) => ({ x, y }));
}

function isInSpanCore(position: number, span: TileSpan): boolean {
  return position > span.coreStart - CORE_OVERLAP_PX && position < span.coreEnd + CORE_OVERLAP_PX;
}

export function isInTileCore({ x, y }: Point, tile: Tile): boolean {
  return isInSpanCore(x, tile.x) && isInSpanCore(y, tile.y);
}
