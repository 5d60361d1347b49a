/** One step of an alignment. An index is null where that string has no character. */
interface AlignedPair {
  actualIndex: number | null;
  expectedIndex: number | null;
}

interface Alignment {
  /** The Levenshtein distance. */
  editCount: number;
  pairs: AlignedPair[];
}

export function alignStrings(actual: string, expected: string): Alignment {
  const distances = Array.from(
    { length: actual.length + 1 },
    () => new Uint32Array(expected.length + 1),
  );
  const getDiagonalCost = (row: number, column: number): number =>
    distances[row - 1][column - 1] + Number(actual[row - 1] !== expected[column - 1]);
  for (let row = 0; row <= actual.length; row++) {
    for (let column = 0; column <= expected.length; column++) {
      distances[row][column] =
        row === 0 || column === 0
          ? row + column
          : Math.min(
              getDiagonalCost(row, column),
              distances[row - 1][column] + 1,
              distances[row][column - 1] + 1,
            );
    }
  }

  const pairs: AlignedPair[] = [];
  let row = actual.length;
  let column = expected.length;
  while (row > 0 || column > 0) {
    if (row > 0 && column > 0 && distances[row][column] === getDiagonalCost(row, column)) {
      pairs.push({ actualIndex: --row, expectedIndex: --column });
    } else if (row > 0 && distances[row][column] === distances[row - 1][column] + 1) {
      pairs.push({ actualIndex: --row, expectedIndex: null });
    } else {
      pairs.push({ actualIndex: null, expectedIndex: --column });
    }
  }
  return { editCount: distances[actual.length][expected.length], pairs: pairs.reverse() };
}
