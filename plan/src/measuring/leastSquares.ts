/** A residual, `constant + Σ factors × unknowns`, whose square counts with this weight. A column may come twice. */
export interface Residual {
  readonly columns: readonly number[];
  readonly factors: readonly number[];
  readonly constant: number;
  readonly weight: number;
}

/** What draws one unknown toward a value of its own. Every unknown has one, so that there is one answer. */
export interface Prior {
  readonly value: number;
  readonly weight: number;
}

/**
 * The unknowns that make the weighted squares least, by a Cholesky factorisation of the normal equations. Each row is
 * worked only from its first entry, which is quick when neighbouring walls have neighbouring columns.
 */
export function leastSquares(priors: readonly Prior[], residuals: readonly Residual[]): Float64Array {
  const count = priors.length;
  const first = priors.map((_, i) => i);
  const answer = new Float64Array(count);
  const rows = priors.map(({ value, weight }, i) => {
    const row = new Float64Array(i + 1);
    row[i] = weight;
    answer[i] = weight * value;
    return row;
  });
  residuals.forEach(({ columns, factors, constant, weight }) => {
    for (let a = 0; a < columns.length; a++) {
      const i = columns[a];
      const weighted = weight * factors[a];
      const row = rows[i];
      answer[i] -= weighted * constant;
      for (let b = 0; b < columns.length; b++) {
        const j = columns[b];
        if (j > i) continue;
        row[j] += weighted * factors[b];
        if (j < first[i]) first[i] = j;
      }
    }
  });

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
