import { parseBraille } from "./parseBraille";
import { findSymbol, getNextPosition, getPreviousPosition } from "./positions";
import { readSymbols } from "./readSymbols";

const LINES = readSymbols(parseBraille("⠐⠣\n\n⠁"));
const POSITIONS = ["0,0", "0,1", "0,2", "1,0", "2,0", "2,1"];

function listPositions(start, getAdjacentPosition) {
  const positions = [];
  for (let position = start; position; position = getAdjacentPosition(LINES, position)) {
    positions.push(`${position.row},${position.col}`);
  }
  return positions;
}

it("steps forward through each cell, line end and blank row", () => {
  expect(listPositions({ row: 0, col: 0 }, getNextPosition)).toEqual(POSITIONS);
});

it("steps backward through the same positions", () => {
  expect(listPositions({ row: 2, col: 1 }, getPreviousPosition).reverse()).toEqual(POSITIONS);
});

it("finds a multi-cell symbol from its first cell", () => {
  expect(findSymbol(LINES, { row: 0, col: 0 }).output).toBe("(");
});

it("finds no symbol past a line's end", () => {
  expect(findSymbol(LINES, { row: 0, col: 2 })).toBeUndefined();
});
