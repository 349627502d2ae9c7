import { CholeskyDecomposition, Matrix } from "ml-matrix";

/** How fast an error changes with the unknown in one column. */
export type Slope = { column: number; value: number };

/** Gathers errors that are linear in some unknowns, and finds the step that shrinks them most. */
export class LeastSquares {
  /** The sum of the squared errors. */
  misfit = 0;
  private readonly curvature: Matrix;
  private readonly downhill: Matrix;

  constructor(private readonly size: number) {
    this.curvature = new Matrix(size, size);
    this.downhill = new Matrix(size, 1);
  }

  add(error: number, slopes: readonly Slope[]): void {
    const { curvature, downhill } = this;
    this.misfit += error * error;
    for (const { column: row, value } of slopes) {
      downhill.set(row, 0, downhill.get(row, 0) - error * value);
      for (const other of slopes) {
        curvature.set(row, other.column, curvature.get(row, other.column) + value * other.value);
      }
    }
  }

  solve(): Solution {
    const { size } = this;
    for (let i = 0; i < size; i++)
      for (let j = 0; j < i; j++) this.curvature.set(j, i, this.curvature.get(i, j));
    const cholesky = new CholeskyDecomposition(this.curvature);
    const factor = cholesky.lowerTriangularMatrix;
    const step = cholesky.solve(this.downhill);
    return {
      step: step.to1DArray(),
      gain: step.dot(this.downhill),
      logVolume: -factor.diag().reduce((total, pivot) => total + Math.log(pivot), 0),
      scatter(deviates) {
        const first = size - deviates.length;
        const offsets = [...deviates];
        for (let row = size - 1; row >= first; row--) {
          let rest = offsets[row - first] ?? 0;
          for (let below = row + 1; below < size; below++) {
            rest -= factor.get(below, row) * (offsets[below - first] ?? 0);
          }
          offsets[row - first] = rest / factor.get(row, row);
        }
        return offsets;
      },
    };
  }
}

export type Solution = {
  step: number[];
  /** How much of the misfit the step removes. */
  gain: number;
  /** The logarithm of the room that the errors leave the unknowns. */
  logVolume: number;
  /** Turns standard normal deviates into a likely offset of as many of the last unknowns. */
  scatter: (deviates: readonly number[]) => number[];
};
