import { CholeskyDecomposition, Matrix } from "ml-matrix";

/** How fast the two parts of a miss change with the unknown in one column. */
export type Slope = { column: number; x: number; y: number };

export type Solution = {
  step: number[];
  /** How much of the misfit the step removes. */
  gain: number;
  /** The lower Cholesky factor of the misfit's curvature: the larger, the surer the unknowns. */
  sharpness: Matrix;
};

/** Gathers errors that are linear in some unknowns, and finds the step that shrinks them most. */
export class LeastSquares {
  /** The sum of the squared errors. */
  misfit = 0;
  private readonly size: number;
  /** Row after row, filled only up to the diagonal since it is symmetric. */
  private readonly curvature: Float64Array;
  private readonly downhill: Float64Array;

  constructor(size: number) {
    this.size = size;
    this.curvature = new Float64Array(size * size);
    this.downhill = new Float64Array(size);
  }

  /** An error that depends on one unknown. */
  addError(error: number, column: number, slope: number): void {
    const { size, curvature, downhill } = this;
    const cell = column * size + column;
    this.misfit += error * error;
    downhill[column] = (downhill[column] ?? 0) - error * slope;
    curvature[cell] = (curvature[cell] ?? 0) + slope * slope;
  }

  /** A miss in a plane. Its slopes name only the unknowns that it depends on. */
  addMiss(missX: number, missY: number, slopes: readonly Slope[]): void {
    const { size, curvature, downhill } = this;
    this.misfit += missX * missX + missY * missY;
    for (const { column, x, y } of slopes) {
      downhill[column] = (downhill[column] ?? 0) - missX * x - missY * y;
      // The hottest loop of the fit: without a JIT, counting is twice as fast as for…of.
      for (let index = 0; index < slopes.length; index++) {
        const other = slopes[index];
        if (!other || other.column > column) continue;
        const cell = column * size + other.column;
        curvature[cell] = (curvature[cell] ?? 0) + x * other.x + y * other.y;
      }
    }
  }

  /** Null when the errors do not fix every unknown, or are not numbers. */
  solve(): Solution | null {
    const { size } = this;
    const curvature = new Matrix(size, size);
    for (let row = 0; row < size; row++) {
      for (let column = 0; column <= row; column++) {
        const value = this.curvature[row * size + column] ?? 0;
        if (!Number.isFinite(value)) return null;
        curvature.set(row, column, value).set(column, row, value);
      }
    }
    const cholesky = new CholeskyDecomposition(curvature);
    if (!cholesky.isPositiveDefinite()) return null;
    const downhill = Matrix.columnVector(this.downhill);
    const step = cholesky.solve(downhill);
    return {
      step: step.to1DArray(),
      gain: step.dot(downhill),
      sharpness: cholesky.lowerTriangularMatrix,
    };
  }
}
