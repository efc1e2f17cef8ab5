/** Asks that the unknowns at `indices`, times their `factors`, add up to `target`. */
export type Wish = { indices: number[]; factors: number[]; target: number };

/**
 * Weighted least squares over unknowns that are only ever tied to those within
 * `band` places of them, which lets Cholesky's method run in milliseconds.
 */
export const createLeastSquares = (count: number, band: number) => {
  // Row r keeps its columns from r - band to r, the column c at (r + 1) * band + c.
  const matrix = new Float64Array(count * (band + 1));
  const values = new Float64Array(count);

  const add = ({ indices, factors, target }: Wish, weight: number) =>
    indices.forEach((row, i) => {
      values[row] += weight * factors[i] * target;
      indices.forEach((column, j) => {
        if (column <= row)
          matrix[(row + 1) * band + column] += weight * factors[i] * factors[j];
      });
    });

  const solve = () => {
    for (let row = 0; row < count; row++) {
      const [first, own] = [Math.max(0, row - band), (row + 1) * band];
      for (let column = first; column <= row; column++) {
        const other = (column + 1) * band;
        let rest = matrix[own + column];
        for (let k = first; k < column; k++)
          rest -= matrix[own + k] * matrix[other + k];
        matrix[own + column] =
          column < row ? rest / matrix[other + column] : Math.sqrt(rest);
      }
      for (let k = first; k < row; k++)
        values[row] -= matrix[own + k] * values[k];
      values[row] /= matrix[own + row];
    }
    for (let row = count - 1; row >= 0; row--) {
      const own = (row + 1) * band;
      values[row] /= matrix[own + row];
      for (let k = Math.max(0, row - band); k < row; k++)
        values[k] -= matrix[own + k] * values[row];
    }
    return values;
  };

  return { add, solve };
};
