import { CholeskyDecomposition, Matrix } from "ml-matrix";

/** Requires the unknowns, weighted by `terms`, to sum to `value`. */
export interface LinearEquation {
  terms: readonly number[];
  value: number;
}

/** Returns the ridge least-squares solution. `ridgePenalties` has one entry for each unknown. */
export function solveLeastSquares(
  equations: readonly LinearEquation[],
  ridgePenalties: readonly number[],
): number[] {
  const unknownCount = ridgePenalties.length;
  const lowerTriangle = Matrix.diag(ridgePenalties).to2DArray();
  const moments = ridgePenalties.map(() => 0);
  for (const { terms, value } of equations) {
    for (let row = 0; row < unknownCount; row++) {
      const term = terms[row];
      const products = lowerTriangle[row];
      moments[row] += term * value;
      for (let column = 0; column <= row; column++) products[column] += term * terms[column];
    }
  }
  const normalMatrix = lowerTriangle.map((products, row) =>
    products.map((product, column) => (column > row ? lowerTriangle[column][row] : product)),
  );
  return new CholeskyDecomposition(normalMatrix).solve(Matrix.columnVector(moments)).to1DArray();
}
