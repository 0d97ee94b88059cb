// The second and third rules: walls tilt and thicken a little, and whatever disagreement is left is shared.
import { clamp, cross } from '../geometry';
import type { Space } from '../layout';
import { leastSquares, type Residual } from './leastSquares';
import { freedPieces, growthLeeway, type Leeway, tiltLeeway } from './leeway';
import type { SpanLimit } from './limits';
import type { WallLine, Member } from './lines';
import { HOLDS_WITHIN_MM } from './located';
import { arcBetween, perOffset, perTilt, type LineFunction, vertexOf } from './quantities';
import { inStayingOrder } from './shift';
import { type Equation, type MeasuredEquation, missMm, type System } from './System';

const WEIGHTS = { joint: 100_000, measurement: 2_000, base: 500, anchor: 100, loose: 2, movement: 0.05 };
/** In a plan larger than any home, a disagreement is spread over only so many pieces of wall, the nearest first. */
const LARGE_PLAN = { walls: 250, pieces: 40 };
const MOST_PASSES = 3;
const MOST_STEPS = 24;
/** A wall is not made thicker or thinner by less than this. */
const LEAST_GROWTH_MM = 1.5;
const ROUNDED_MM = 0.95;
const KINK_RADIUS_MM = 3_000;

interface WeightedEquation extends Equation {
  weight: number;
  readonly isMeasured?: boolean;
}

interface Unknown extends Leeway {
  readonly line: WallLine;
  readonly kind: 'offset' | 'tilt' | 'growth';
  /** It has come to the end of its range. */
  isHeld: boolean;
}

const valueOf = ({ line, kind }: Unknown): number =>
  kind === 'tilt' ? line.tilt : kind === 'offset' ? line.offsetMm : line.growthMm;

function assign({ line, kind }: Unknown, value: number): void {
  if (kind === 'tilt') line.turnTo(value);
  else if (kind === 'offset') line.offsetMm = value;
  else line.growthMm = value;
}

function membersOf(quantity: LineFunction): Member[] {
  const members: Member[] = [];
  quantity.valueMm(({ member }) => void ((member.piece ?? member.line) && members.push(member)));
  return members;
}

/** The lines that the missed equations depend on, those that these are tied to, and so on; and all their equations. */
function tiedTo(
  system: System,
  isMissed: (equation: Equation) => boolean,
): { free: Set<WallLine>; equations: WeightedEquation[] } {
  const { lines } = system;
  const free = new Set<WallLine>();
  const equations: WeightedEquation[] = [];
  const waiting = new Map<Equation, { members: Member[]; weighted: WeightedEquation[] }>();
  const seen = new Set<Equation>();
  const note = (equation: Equation, weighted: () => WeightedEquation[]): void => {
    if (!seen.has(equation)) waiting.set(equation, { members: membersOf(equation.quantity), weighted: weighted() });
    seen.add(equation);
  };

  let pieces = 0;
  for (let isFirst = true, hasGrown = true; hasGrown; isFirst = false) {
    for (const each of system.measured) note(each, () => [{ ...each, weight: WEIGHTS.measurement, isMeasured: true }]);
    for (const each of system.joins) note(each, () => [{ ...each, weight: WEIGHTS.joint }]);
    for (const each of system.keptSizes) note(each, () => [{ ...each, weight: WEIGHTS.loose }]);
    for (const each of system.parted) {
      note(each, () => {
        const { a, b, at, through } = each.joint;
        const kink = arcBetween(lines.surfaceOn(a, at), lines.surfaceOn(b, at), 0, KINK_RADIUS_MM);
        // A room's face stays flat. An outdoor one may bend, but stays flush.
        return [
          { ...each, weight: through ? WEIGHTS.joint : WEIGHTS.loose },
          { quantity: kink, targetMm: 0, weight: through?.face.space ? WEIGHTS.joint : WEIGHTS.loose },
        ];
      });
    }
    const reached = [...waiting].filter(([equation, { members }]) =>
      isFirst ? isMissed(equation) : members.some(({ line }) => line && free.has(line)),
    );
    hasGrown = false;
    for (const [equation, { members, weighted }] of reached) {
      waiting.delete(equation);
      equations.push(...weighted);
      for (const member of members) {
        if (lines.layout.frames.size > LARGE_PLAN.walls && pieces >= LARGE_PLAN.pieces && !isFirst) break;
        const line = lines.lineOf(member);
        if (free.has(line)) continue;
        free.add(line);
        system.reach(line);
        pieces += line.pieces.length;
        hasGrown = true;
      }
    }
  }
  return { free, equations };
}

/** One line in each direction stays, so that the plan as a whole cannot drift. */
function anchorsAmong(system: System, free: ReadonlySet<WallLine>): WallLine[] {
  const still = system.problem.still && vertexOf(system.lines, system.problem.still).across.member.line;
  const [first, ...others] = [...(still ? [still] : []), ...inStayingOrder(system)].filter((line) => free.has(line));
  const across = others.find(({ left }) => Math.abs(cross(left, first.left)) > Math.SQRT1_2);
  return across ? [first, across] : [first];
}

/** One step of Gauss–Newton. Answers with the furthest that anything moved, in millimetres. */
function gaussNewtonStep(unknowns: readonly Unknown[], equations: readonly WeightedEquation[]): number {
  const open = unknowns.filter(({ isHeld }) => !isHeld);
  const columnsOf = new Map<WallLine, Partial<Record<Unknown['kind'], number>>>();
  open.forEach(({ line, kind }, column) => columnsOf.set(line, { ...columnsOf.get(line), [kind]: column }));
  const residuals = equations.map(({ quantity, targetMm, weight }): Residual => {
    const columns: number[] = [];
    const factors: number[] = [];
    const add = (column: number | undefined, factor: number): void => {
      if (column === undefined) return;
      columns.push(column);
      factors.push(factor);
    };
    const valueMm = quantity.valueMm((surface, share, at) => {
      const { line } = surface.member;
      const own = line && columnsOf.get(line);
      if (!own) return;
      add(own.tilt, at ? share * perTilt(surface, line, at) : share);
      if (!at) return;
      add(own.offset, share * perOffset(surface, line));
      add(own.growth, share * surface.perGrowth);
    });
    return { columns, factors, constant: valueMm - targetMm, weight };
  });
  open.forEach((unknown, column) =>
    residuals.push({
      columns: [column],
      factors: [1],
      constant: valueOf(unknown) - unknown.bestAt,
      weight: unknown.weight,
    }),
  );
  const changes = leastSquares(open.length, residuals);
  return open.reduce((mostMm, unknown, column) => {
    const isTilt = unknown.kind === 'tilt';
    assign(unknown, valueOf(unknown) + (isTilt ? clamp(changes[column], -0.3, 0.3) : changes[column]));
    return Math.max(mostMm, Math.abs(changes[column]) * (isTilt ? unknown.line.lengthMm : 1));
  }, 0);
}

/** Holds the unknowns that are furthest out of range at their limits. The others may come back by themselves. */
function holdOverruns(unknowns: readonly Unknown[], all: boolean): boolean {
  const overrunOf = (unknown: Unknown): number =>
    Math.abs(valueOf(unknown) - clamp(valueOf(unknown), unknown.min, unknown.max)) / (unknown.max - unknown.min || 1);
  const worst = unknowns.reduce((most, unknown) => Math.max(most, overrunOf(unknown) || 0), 0);
  if (worst < 1e-3) return false;
  for (const unknown of unknowns.filter((each) => overrunOf(each) > (all ? 0 : worst / 2))) {
    assign(unknown, clamp(valueOf(unknown), unknown.min, unknown.max));
    unknown.isHeld = true;
  }
  return true;
}

/** Each face moves by whole millimetres. Those that have hardly changed go back first, and the rest make up for them. */
function roundGrowths(unknowns: readonly Unknown[]): boolean {
  const open = unknowns.filter(({ kind, isHeld }) => kind === 'growth' && !isHeld);
  const slight = open.filter((each) => Math.abs(valueOf(each) - each.bestAt) < LEAST_GROWTH_MM);
  let changeMm = 0;
  for (const unknown of slight.length > 0 ? slight : open) {
    const mm = clamp(
      slight.length > 0 ? Math.round(unknown.bestAt) : 2 * Math.round(valueOf(unknown) / 2),
      unknown.min,
      unknown.max,
    );
    changeMm = Math.max(changeMm, Math.abs(mm - valueOf(unknown)));
    assign(unknown, mm);
    unknown.isHeld = true;
  }
  return changeMm > 0.1 || (slight.length > 0 && slight.length < open.length);
}

const isFresh = ({ problem }: System, equation: Equation | MeasuredEquation): boolean =>
  'located' in equation && problem.fresh.includes(equation.located);

/** The largest miss that this solve has made. One that is no worse than it was does not count. */
function worstMadeMm(system: System): number {
  const firm = [...system.measured, ...system.joins, ...system.parted.filter(({ joint }) => joint.through)];
  return firm.reduce((mostMm, equation) => {
    const mm = missMm(equation);
    const wasMm = isFresh(system, equation) ? 0 : Math.abs(equation.quantity.restMm - equation.targetMm);
    return mm <= Math.min(wasMm + 1, HOLDS_WITHIN_MM) ? mostMm : Math.max(mostMm, mm);
  }, 0);
}

/**
 * Brings the shifted lines as near to the measurements as their leeway allows. Walls of the `freedRooms` may turn as
 * far as they need to. Answers with the largest miss that this leaves.
 */
export function tiltLines(system: System, freedRooms: readonly Space[] = []): number {
  // A wall that turns far also changes the lengths across it, which were not tied to it while it was square.
  const met = new Set<LineFunction>();
  for (let pass = 0; pass < MOST_PASSES; pass++) if (!tiltTiedLines(system, freedRooms, met)) break;
  return worstMadeMm(system);
}

/** False if no equation is missed but those that an earlier pass has `met` as well as it could. */
function tiltTiedLines(system: System, freedRooms: readonly Space[], met: Set<LineFunction>): boolean {
  const isMissed = (equation: Equation): boolean =>
    !met.has(equation.quantity) &&
    missMm(equation) > ROUNDED_MM &&
    (isFresh(system, equation) || Math.abs(equation.quantity.valueMm() - equation.quantity.restMm) > 0.2);
  const { free, equations } = tiedTo(system, isMissed);
  if (free.size === 0) return false;
  for (const { quantity } of equations) met.add(quantity);

  const measured = equations.filter(({ isMeasured }) => isMeasured);
  const worstMm = (): number => measured.reduce((mostMm, equation) => Math.max(mostMm, missMm(equation)), 0);
  const startMm = worstMm();
  // Where a wall must swing far, its neighbours follow it sooner than tilt.
  const movementWeight = WEIGHTS.movement / Math.max(1, startMm / (3 * HOLDS_WITHIN_MM)) ** 2;
  const anchors = anchorsAmong(system, free);
  const freed = freedPieces(system, freedRooms);
  const stretches = new Set(system.parted.flatMap(({ joint: { a, b } }) => [a, b]));
  const unknowns = [...free].flatMap((line): Unknown[] => {
    // A base that has hardly shifted goes back, so that the corners are worked out from whole millimetres.
    const goesBack = Math.abs(line.offsetMm) < 2 * ROUNDED_MM && line.pieces.some((piece) => freed.bases.has(piece));
    const leeways = {
      offset: {
        bestAt: goesBack ? 0 : line.offsetMm,
        weight: goesBack ? WEIGHTS.base : anchors.includes(line) ? WEIGHTS.anchor : movementWeight,
        min: -Infinity,
        max: Infinity,
      },
      tilt: tiltLeeway(system, line, freed, startMm),
      growth: growthLeeway(
        system,
        line,
        line.pieces.some((piece) => stretches.has(piece)),
      ),
    };
    return (['offset', 'tilt', 'growth'] as const).flatMap((kind) => {
      const leeway = leeways[kind];
      return leeway ? { ...leeway, line, kind, isHeld: false } : [];
    });
  });

  // Lengths that were each rounded to a millimetre disagree a little, and that is no reason to turn a wall.
  if (startMm < 4 * ROUNDED_MM) {
    gaussNewtonStep(
      unknowns.filter(({ kind }) => kind === 'offset'),
      equations,
    );
    if (worstMm() <= ROUNDED_MM) return true;
  }

  const pressed = new Set<SpanLimit>();
  function pressLimit(): boolean {
    const shortMm = (limit: SpanLimit): number => (pressed.has(limit) ? 0 : limit.leastMm - limit.quantity.valueMm());
    const [worst] = system
      .limitsAtRisk()
      .filter((limit) => shortMm(limit) > 0.5 && (limit.applies?.() ?? true))
      .sort((a, b) => shortMm(b) - shortMm(a));
    if (!worst) return false;
    pressed.add(worst);
    equations.push({ quantity: worst.quantity, targetMm: worst.leastMm + 0.5, weight: WEIGHTS.joint });
    return true;
  }

  /** Least squares lets one measurement take more than its share. Weighing that one more evens them out. */
  function evenOut(): boolean {
    const mostMm = worstMm();
    if (mostMm <= HOLDS_WITHIN_MM - 1 || mostMm > 2 * HOLDS_WITHIN_MM) return false;
    for (const equation of equations)
      equation.weight *= equation.isMeasured ? Math.max(1, missMm(equation) / (HOLDS_WITHIN_MM - 3)) : 1.5;
    return true;
  }

  for (let step = 0, evenings = 0; step < MOST_STEPS; step++) {
    const movedMm = gaussNewtonStep(unknowns, equations);
    if (holdOverruns(unknowns, step > MOST_STEPS / 2)) continue;
    // Holding more can only make it worse.
    if (step > 2 && movedMm < 50 && worstMm() > 4 * HOLDS_WITHIN_MM) return false;
    if (movedMm > 30 || pressLimit() || (evenings++ < 5 && evenOut()) || roundGrowths(unknowns)) continue;
    if (movedMm < 3) break;
  }

  return true;
}
