import { range } from "d3-array";

import { TILE_SIZE_PX } from "./modelFormat";
import { createTiles, getCoveredLength, isInTileCore } from "./tiles";

it("covers an image of the tile size with one tile", () => {
  expect(createTiles({ width: TILE_SIZE_PX, height: TILE_SIZE_PX })).toHaveLength(1);
});

it("covers the length of four tiles by three with twelve", () => {
  expect(createTiles({ width: getCoveredLength(4), height: getCoveredLength(3) })).toHaveLength(12);
});

it("ends the last tile at the edge of the image", () => {
  expect(createTiles({ width: 1001, height: 700 }).at(-1).x.start).toBe(1001 - TILE_SIZE_PX);
});

it("leaves no pixel outside the cores", () => {
  const tiles = createTiles({ width: 1001, height: 1001 });
  const uncoveredPositions = range(1001).filter(
    (position) => !tiles.some((tile) => isInTileCore({ x: position, y: position }, tile)),
  );
  expect(uncoveredPositions).toEqual([]);
});
