// Meets linear equations in order of priority. One that the earlier ones have already decided is passed over.

/** `constant + Σ factors × unknowns`. It seldom has more than two terms, so they are kept in plain lists. */
export interface Expression<Unknown> {
  constant: number;
  readonly unknowns: Unknown[];
  readonly factors: number[];
}

/** What is left of a term after this much cancelling is rounding, or two walls all but parallel. */
const NEGLIGIBLE = 0.01;

export function addTerm<Unknown>({ unknowns, factors }: Expression<Unknown>, unknown: Unknown, factor: number): void {
  const place = unknowns.indexOf(unknown);
  if (place >= 0) factors[place] += factor;
  else {
    unknowns.push(unknown);
    factors.push(factor);
  }
}

/** Sparse Gaussian elimination. On a square plan each unknown ends up as one other plus a constant, as in union-find. */
export class Elimination<Unknown> {
  private readonly solved = new Map<Unknown, Expression<Unknown>>();

  /**
   * Requires that the expression is 0. False if no unknown that is still free has a factor of at least `leastPivot`, or if
   * that unknown would have to go too far.
   */
  add(
    expression: Expression<Unknown>,
    leastPivot: number,
    isTooFar?: (unknown: Unknown, value: number) => boolean,
  ): boolean {
    const { constant, unknowns, factors } = this.substituted(expression);
    let pivot = 0;
    for (let i = 1; i < factors.length; i++) if (Math.abs(factors[i]) > Math.abs(factors[pivot])) pivot = i;
    if (factors.length === 0 || Math.abs(factors[pivot]) < leastPivot) return false;
    const answer: Expression<Unknown> = { constant: -constant / factors[pivot], unknowns: [], factors: [] };
    if (isTooFar?.(unknowns[pivot], answer.constant)) return false;
    for (let i = 0; i < factors.length; i++) {
      if (i !== pivot && Math.abs(factors[i]) >= NEGLIGIBLE) addTerm(answer, unknowns[i], -factors[i] / factors[pivot]);
    }
    this.solved.set(unknowns[pivot], answer);
    return true;
  }

  /** With every unknown that is still free at 0. */
  valueOf(unknown: Unknown): number {
    return this.expressionOf(unknown)?.constant ?? 0;
  }

  /** In terms of free unknowns only. */
  private expressionOf(unknown: Unknown): Expression<Unknown> | undefined {
    const known = this.solved.get(unknown);
    for (let i = 0; known && i < known.unknowns.length; i++) {
      if (!this.solved.has(known.unknowns[i])) continue;
      const current = this.substituted(known);
      this.solved.set(unknown, current);
      return current;
    }
    return known;
  }

  private substituted({ constant, unknowns, factors }: Expression<Unknown>): Expression<Unknown> {
    const sum: Expression<Unknown> = { constant, unknowns: [], factors: [] };
    for (let i = 0; i < unknowns.length; i++) {
      const factor = factors[i];
      if (factor < NEGLIGIBLE && factor > -NEGLIGIBLE) continue;
      const known = this.expressionOf(unknowns[i]);
      if (!known) addTerm(sum, unknowns[i], factor);
      else {
        sum.constant += factor * known.constant;
        for (let j = 0; j < known.unknowns.length; j++) addTerm(sum, known.unknowns[j], factor * known.factors[j]);
      }
    }
    return sum;
  }
}
