// Meets linear equations in order of priority. One that the earlier ones have already decided is passed over.

interface Expression<Unknown> {
  constant: number;
  terms: Map<Unknown, number>;
}

/** What is left of a term after this much cancelling is rounding, or two walls all but parallel. */
const NEGLIGIBLE = 0.01;

/** Sparse Gaussian elimination. On a square plan each unknown ends up as one other plus a constant, as in union-find. */
export class Elimination<Unknown> {
  private readonly solved = new Map<Unknown, Expression<Unknown>>();

  /** Requires `constant + Σ terms = 0`. False if no unknown that is still free has a factor of at least `leastPivot`. */
  add(terms: Map<Unknown, number>, constant: number, leastPivot: number): boolean {
    const row = this.substituted({ constant, terms });
    let pivot: Unknown | undefined;
    let factor = 0;
    row.terms.forEach((each, unknown) => {
      if (Math.abs(each) <= Math.abs(factor)) return;
      pivot = unknown;
      factor = each;
    });
    if (pivot === undefined || Math.abs(factor) < leastPivot) return false;
    row.terms.delete(pivot);
    row.terms.forEach((each, unknown) => row.terms.set(unknown, -each / factor));
    row.constant /= -factor;
    this.solved.set(pivot, row);
    return true;
  }

  /** With every unknown that is still free at 0. */
  valueOf(unknown: Unknown): number {
    return this.expressionOf(unknown)?.constant ?? 0;
  }

  /** In terms of free unknowns only. */
  private expressionOf(unknown: Unknown): Expression<Unknown> | undefined {
    const known = this.solved.get(unknown);
    if (!known) return undefined;
    for (const other of known.terms.keys()) {
      if (this.solved.has(other)) return Object.assign(known, this.substituted(known));
    }
    return known;
  }

  private substituted(expression: Expression<Unknown>): Expression<Unknown> {
    const terms = new Map<Unknown, number>();
    let { constant } = expression;
    const add = (factor: number, unknown: Unknown): void => {
      const sum = (terms.get(unknown) ?? 0) + factor;
      if (Math.abs(sum) < NEGLIGIBLE) terms.delete(unknown);
      else terms.set(unknown, sum);
    };
    expression.terms.forEach((factor, unknown) => {
      const known = this.expressionOf(unknown);
      if (!known) return add(factor, unknown);
      constant += factor * known.constant;
      known.terms.forEach((each, free) => add(factor * each, free));
    });
    return { constant, terms };
  }
}
