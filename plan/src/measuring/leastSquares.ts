/** A residual, `constant + Σ factors × unknowns`, whose square counts with this weight. A column may come twice. */
export interface Residual {
  readonly columns: readonly number[];
  readonly factors: readonly number[];
  readonly constant: number;
  readonly weight: number;
}

/**
 * The unknowns that make the weighted squares least, by a Cholesky factorisation of the normal equations. Each row is
 * stored only from its first entry, which is quick when neighbouring walls have neighbouring columns. Every unknown
 * must be in some residual by itself, so that there is one answer.
 */
export function leastSquares(count: number, residuals: readonly Residual[]): Float64Array {
  const first = Int32Array.from({ length: count }, (_, i) => i);
  for (const { columns } of residuals) {
    const least = Math.min(...columns);
    for (const column of columns) if (least < first[column]) first[column] = least;
  }
  const rows = Array.from({ length: count }, (_, i) => new Float64Array(i + 1));
  const answer = new Float64Array(count);
  for (const { columns, factors, constant, weight } of residuals) {
    for (let a = 0; a < columns.length; a++) {
      const weighted = weight * factors[a];
      const row = rows[columns[a]];
      answer[columns[a]] -= weighted * constant;
      for (let b = 0; b < columns.length; b++) if (columns[b] <= columns[a]) row[columns[b]] += weighted * factors[b];
    }
  }

  for (let i = 0; i < count; i++) {
    const row = rows[i];
    for (let j = first[i]; j <= i; j++) {
      const other = rows[j];
      let sum = row[j];
      for (let k = first[i] > first[j] ? first[i] : first[j]; k < j; k++) sum -= row[k] * other[k];
      row[j] = j < i ? sum / other[j] : Math.sqrt(sum);
    }
    for (let k = first[i]; k < i; k++) answer[i] -= row[k] * answer[k];
    answer[i] /= row[i];
  }
  for (let i = count - 1; i >= 0; i--) {
    answer[i] /= rows[i][i];
    for (let k = first[i]; k < i; k++) answer[k] -= rows[i][k] * answer[i];
  }
  return answer;
}
