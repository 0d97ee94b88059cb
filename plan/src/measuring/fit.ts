// Gauss–Newton over the lines' offsets, tilts and thicknesses.
import { clamp } from '../geometry';
import { leastSquares, type Prior } from './leastSquares';
import type { Leeway } from './leeway';
import type { WallLine } from './lines';
import { perOffset, perTilt } from './quantities';
import type { Equation } from './System';

export interface WeightedEquation extends Equation {
  readonly weight: number;
  readonly isMeasured: boolean;
}

export interface Unknown extends Leeway {
  readonly line: WallLine;
  readonly kind: 'offsetMm' | 'tilt' | 'growthMm';
  weight: number;
  /** It stays at its present value. */
  isHeld: boolean;
}

export const valueOf = ({ line, kind }: Unknown): number => line[kind];

export function assign({ line, kind }: Unknown, value: number): void {
  if (kind === 'tilt') line.turnTo(value);
  else line[kind] = value;
}

/** An equation's miss, as it changes with the unknowns from where they were when it was linearised. */
interface Row {
  readonly equation: WeightedEquation;
  weight: number;
  constant: number;
  columns: number[];
  factors: number[];
}

const HELD_WEIGHT = 1e30;
/** Past this many radians in one step, a turn is too far from linear. */
const MOST_TURN = 0.3;

/** Most steps only hold an unknown or change a weight, so they reuse the derivatives and read no geometry. */
export class Fit {
  /** How far anything has moved since the equations were linearised. */
  staleMm = 0;
  private readonly rows: Row[] = [];
  private readonly columnsOf = new Map<WallLine, Partial<Record<Unknown['kind'], number>>>();
  private bases: number[] = [];

  constructor(
    private readonly unknowns: readonly Unknown[],
    equations: readonly WeightedEquation[],
  ) {
    unknowns.forEach(({ line, kind }, column) => {
      const own = this.columnsOf.get(line) ?? {};
      own[kind] = column;
      this.columnsOf.set(line, own);
    });
    this.add(equations);
  }

  add(equations: readonly WeightedEquation[]): void {
    for (const equation of equations)
      this.rows.push({ equation, weight: equation.weight, constant: 0, columns: [], factors: [] });
    this.linearise();
  }

  linearise(): void {
    this.staleMm = 0;
    this.bases = this.unknowns.map(valueOf);
    for (const row of this.rows) {
      const columns: number[] = (row.columns = []);
      const factors: number[] = (row.factors = []);
      const add = (column: number | undefined, factor: number): void => {
        if (column === undefined) return;
        columns.push(column);
        factors.push(factor);
      };
      const valueMm = row.equation.quantity.valueMm((surface, share, at) => {
        const { line } = surface.member;
        const own = line && this.columnsOf.get(line);
        if (!own) return;
        add(own.tilt, at ? share * perTilt(surface, line, at) : share);
        if (!at) return;
        add(own.offsetMm, share * perOffset(surface, line));
        add(own.growthMm, share * surface.perGrowth);
      });
      row.constant = valueMm - row.equation.targetMm;
    }
  }

  /** Moves the unknowns that are not held to their best. Answers with the furthest that anything moved, in millimetres. */
  step(isHeld = (unknown: Unknown): boolean => unknown.isHeld): number {
    const { unknowns, bases } = this;
    const priors = unknowns.map((unknown, i): Prior =>
      isHeld(unknown)
        ? { value: valueOf(unknown) - bases[i], weight: HELD_WEIGHT }
        : { value: unknown.bestAt - bases[i], weight: unknown.weight },
    );
    const changes = leastSquares(priors, this.rows);
    let mostMm = 0;
    unknowns.forEach((unknown, i) => {
      if (isHeld(unknown)) return;
      const isTilt = unknown.kind === 'tilt';
      const value = bases[i] + (isTilt ? clamp(changes[i], -MOST_TURN, MOST_TURN) : changes[i]);
      mostMm = Math.max(mostMm, Math.abs(value - valueOf(unknown)) * (isTilt ? unknown.line.lengthMm : 1));
      assign(unknown, value);
    });
    this.staleMm += mostMm;
    return mostMm;
  }

  /** The largest miss of a measurement. */
  worstMm(): number {
    return this.missesMm().reduce((mostMm, mm) => Math.max(mostMm, mm), 0);
  }

  /** Multiplies each equation's weight. */
  reweigh(factorOf: (equation: WeightedEquation, missMm: number) => number): void {
    this.missesMm().forEach((mm, i) => (this.rows[i].weight *= factorOf(this.rows[i].equation, mm)));
  }

  /** One for each row, and 0 where that is no measurement. */
  missesMm(): number[] {
    const changes = this.unknowns.map((unknown, i) => valueOf(unknown) - this.bases[i]);
    return this.rows.map(({ equation, constant, columns, factors }) => {
      if (!equation.isMeasured) return 0;
      let mm = constant;
      for (let i = 0; i < columns.length; i++) mm += factors[i] * changes[columns[i]];
      return Math.abs(mm);
    });
  }
}
