// The first rule: every wall keeps its direction, and as few as possible move.
import { distance, dot, midpoint, minus } from '../geometry';
import { memoize } from '../layout';
import { type Measurement, type Wall, WALL_THICKNESS_MM } from '../model';
import { addTerm, Elimination, type Expression } from './elimination';
import type { SpanLimit } from './limits';
import type { Lines, LineSurface, WallLine } from './lines';
import { HOLDS_WITHIN_MM } from './located';
import { perOffset, vertexOf } from './quantities';
import { runsOf } from './runs';
import { type Equation, type JointEquation, type MeasuredEquation, missMm, type System } from './System';

/** An equation is not met by moving a line more than ten times as far as it misses; a mere wish, twice as far. */
const LEAST_PIVOT = { need: 0.1, wish: 0.45 };
/** Slight slants multiply along a chain of walls, so no wish moves a line more than this many times the largest miss. */
const MOST_LEVERAGE = 4;
/** Enough to keep the two walls at a face's ends from touching, after which they would move as one. */
const SPARE_MM = WALL_THICKNESS_MM.max;
const EXACT_MM = 0.05;
const NEWTON_STEPS = 8;
const MOST_ROUNDS = 80;
/** After this many rounds a change is spreading far, and it is quicker to take every equation than to wait for each. */
const PATIENT_ROUNDS = 4;
/** With this many equations newly broken, a round is too dear to spend on one more ring of rooms. */
const WIDE_FRONT_EQUATIONS = 30;

export interface ShiftOptions {
  /** The wall under a finger. It comes before all else, and neither measurements nor limits are asked. */
  readonly lead?: Equation;
  /** Which of two old measurements that disagree is met: the newer, or else the one further from the change. */
  readonly prefersNewer?: boolean;
  /** Only the equations that the system has already are asked. */
  readonly staysLocal?: boolean;
  /** A disagreement this large ends the work, however far the change has yet to spread. */
  readonly givesUpAtMm?: number;
}

/** The equations that no shifting could meet. */
export interface Unmet {
  readonly measured: readonly { readonly equation: MeasuredEquation; readonly mm: number }[];
  readonly parted: readonly JointEquation[];
  /** The largest miss of any kind. */
  readonly worstMm: number;
  /** The limit that the newest measurement breaks all by itself, if any. */
  readonly broken?: SpanLimit;
  /** The lines were left part of the way. */
  readonly hasGivenUp?: boolean;
}

const placesOf = memoize((list: readonly (Wall | Measurement)[]) => new Map(list.map(({ id }, i) => [id, i])));

/** Lines are asked to stay in this order: the oldest first, and the one that was chosen to move last. */
export function inStayingOrder({ lines, problem }: System): WallLine[] {
  const ages = placesOf(problem.layout.floor.walls);
  const moving = problem.moving && vertexOf(lines, problem.moving).across.member.line;
  const rankOf = (line: WallLine): number => {
    if (line === moving) return Infinity;
    return line.tip ? ages.size : Math.min(...line.pieces.map(({ frame }) => ages.get(frame.wall.id) ?? 0));
  };
  return lines.all
    .map((line) => ({ line, rank: rankOf(line) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ line }) => line);
}

/** An equation's miss, as it changes with the lines' offsets from where they now are. */
function linearised(lines: Lines, { quantity, targetMm }: Equation): Expression<WallLine> {
  const miss: Expression<WallLine> = { constant: -targetMm, unknowns: [], factors: [] };
  miss.constant += quantity.valueMm((surface, weight, at) => {
    if (!at || !(surface.member.piece ?? surface.member.line)) return;
    const line = lines.lineOf(surface.member);
    addTerm(miss, line, weight * perOffset(surface, line));
  });
  return miss;
}

/** One pass of Newton's method over equations that are already in order. Answers whether those that it took now hold. */
function newtonStep(
  system: System,
  needs: readonly Equation[],
  anchors: readonly LineSurface[],
  wishes: readonly Equation[],
  missOf: (equation: Equation) => Expression<WallLine>,
  reachMm: number,
): boolean {
  const { lines } = system;
  const elimination = new Elimination<WallLine>();
  const add = (equation: Equation, leastPivot: number): boolean => elimination.add(missOf(equation), leastPivot);
  const isTooFar = (line: WallLine, byMm: number): boolean => Math.abs(line.offsetMm + byMm) > reachMm;
  const wish = (miss: Expression<WallLine>): boolean => elimination.add(miss, LEAST_PIVOT.wish, isTooFar);
  const stay = (line: WallLine | undefined): void => {
    if (line) wish({ constant: line.offsetMm, unknowns: [line], factors: [1] });
  };

  const taken: Equation[] = [];
  // Sliding far along a slanted wall is a poor way to meet a measurement, so that waits for everything else.
  const waiting: Equation[] = [];
  const newest = system.problem.fresh.at(-1);
  for (const equation of needs) {
    const mayWait = 'located' in equation && equation.located !== newest;
    if (add(equation, mayWait ? LEAST_PIVOT.wish : LEAST_PIVOT.need)) taken.push(equation);
    else if (mayWait) waiting.push(equation);
  }
  for (const { member } of anchors) stay(lines.lineOf(member));
  taken.push(...wishes.filter((equation) => wish(missOf(equation))));
  taken.push(...waiting.filter((equation) => add(equation, LEAST_PIVOT.need)));
  inStayingOrder(system).forEach(stay);
  for (const line of lines.all) line.offsetMm += elimination.valueOf(line);
  return taken.every((equation) => missMm(equation) < EXACT_MM);
}

/** The surfaces that hold still: those at the still corner, or the walls whose thickness was typed. */
function anchorsOf({ lines, problem }: System): LineSurface[] {
  const still = problem.still && vertexOf(lines, problem.still);
  const thickened = [...(problem.presets ?? [])].flatMap(([frame, { growthMm }]) =>
    growthMm ? runsOf(lines, frame) : [],
  );
  return [...(still ? [still.across] : []), ...thickened.map(({ start }) => start.along)];
}

/**
 * Shifts lines until the equations hold, taking them in order of priority. Only an equation that has been broken at
 * some point is taken at all, since the others hold without being asked.
 */
export function shiftLines(system: System, { lead, prefersNewer, staysLocal, givesUpAtMm }: ShiftOptions = {}): Unmet {
  const { lines, problem } = system;
  const ages = placesOf(problem.measurements);
  const change = problem.focus ?? problem.moving;
  const focus = change?.at ?? problem.fresh.at(-1)?.corners[0]?.at ?? { x: 0, y: 0 };
  const fresh = new Set(problem.fresh);
  const newest = problem.fresh.at(-1);

  // A disagreement that was shared out before stays shared.
  const asMet = memoize((equation: MeasuredEquation): MeasuredEquation => {
    const { restMm } = equation.quantity;
    const isMet = !fresh.has(equation.located) && Math.abs(restMm - equation.targetMm) <= HOLDS_WITHIN_MM + 1;
    return isMet ? { ...equation, targetMm: restMm } : equation;
  });
  const measuredRank = memoize(({ located }: MeasuredEquation): number => {
    const [from, to] = located.corners;
    const age = ages.get(located.measurement.id) ?? 0;
    return fresh.has(located) ? 1e12 + age : prefersNewer ? age : distance(midpoint(from.at, to.at), focus);
  });
  // The step goes in the wall that was chosen to move, or else beyond it, as near to the change as it can.
  const jointRank = memoize(({ joint: { at } }: JointEquation): number => {
    const behindMm = change ? dot(minus(at, focus), change.inward) : 0;
    return distance(at, focus) + 10 * Math.abs(behindMm) + (behindMm > 0 ? 1e9 : 0);
  });

  const active = new Set<Equation>();
  const [cramped, pressed] = [new Map<SpanLimit, Equation>(), new Map<SpanLimit, Equation>()];
  const squeezed = new Map<SpanLimit, Equation>();
  const isActive = (equation: Equation): boolean => active.has(equation);
  const equations = (): Equation[] => [
    ...(lead ? [] : system.measured.map(asMet)),
    ...system.joins,
    ...system.parted,
    ...system.keptSizes,
    ...system.planes,
    ...system.features,
    ...system.flanks,
  ];

  const missNow = (equation: Equation): Expression<WallLine> => linearised(lines, equation);
  // Every round starts from the lines at rest.
  const missAtRest = memoize(missNow);

  function solve(): void {
    const measured = system.measured
      .map(asMet)
      .filter(isActive)
      .sort((a, b) => measuredRank(b) - measuredRank(a));
    const needs = [
      ...(lead ? [lead] : []),
      ...system.joins.filter(isActive),
      ...measured.filter(({ located }) => located === newest),
      ...[...pressed.values()].reverse(),
      ...measured.filter(({ located }) => located !== newest),
      ...system.keptSizes.filter(isActive),
      ...system.parted.filter(isActive).sort((a, b) => jointRank(b) - jointRank(a)),
    ];
    const wishes = [
      ...[...squeezed.values()].reverse(),
      ...[...cramped.values()].reverse(),
      ...[...system.planes, ...system.features, ...system.flanks].filter(isActive),
    ];
    lines.reset();
    const anchors = anchorsOf(system);
    const mostMissMm = [...needs, ...wishes].reduce(
      (mm, each) => Math.max(mm, Math.abs(missAtRest(each).constant)),
      HOLDS_WITHIN_MM,
    );
    for (let step = 0; step < NEWTON_STEPS; step++) {
      if (newtonStep(system, needs, anchors, wishes, step === 0 ? missAtRest : missNow, MOST_LEVERAGE * mostMissMm))
        break;
    }
  }

  function takeBrokenEquations(takesAll: boolean): boolean {
    for (const line of lines.all) if (line.hasMoved && !staysLocal) system.reach(line);
    const broken = equations().filter((equation) => !active.has(equation) && missMm(equation) > EXACT_MM);
    if (broken.length === 0) return false;
    if (takesAll && !staysLocal && broken.length > WIDE_FRONT_EQUATIONS) system.widen();
    for (const equation of takesAll ? equations() : broken) active.add(equation);
    return true;
  }

  /** A span that could not stay as it was is asked to keep a little, before it is pressed to its least. */
  const keptMm = (limit: SpanLimit): number =>
    !cramped.has(limit)
      ? limit.crampedMm
      : squeezed.has(limit)
        ? limit.leastMm
        : Math.min(limit.crampedMm, limit.leastMm + SPARE_MM);

  function takeBrokenLimits(): boolean {
    const short = system
      .limitsAtRisk()
      .map((limit) => ({ limit, mm: pressed.has(limit) ? Infinity : limit.quantity.valueMm() }))
      .filter(({ limit, mm }) => mm < keptMm(limit) - 0.5 && (limit.applies?.() ?? true))
      .sort((a, b) => b.mm - b.limit.leastMm - (a.mm - a.limit.leastMm));
    // Pushing comes first, since it may well relieve the rest.
    const fresh = short.filter(({ limit }) => !cramped.has(limit));
    for (const { limit } of fresh) cramped.set(limit, { quantity: limit.quantity, targetMm: limit.quantity.restMm });
    const worst = fresh.length === 0 ? short.at(-1)?.limit : undefined;
    if (worst) {
      const equation = { quantity: worst.quantity, targetMm: keptMm(worst) };
      (equation.targetMm > worst.leastMm ? squeezed : pressed).set(worst, equation);
    }
    return short.length > 0;
  }

  const worstMm = (): number =>
    [...system.measured.map(asMet), ...system.joins, ...system.parted, ...system.keptSizes]
      .filter(isActive)
      .reduce((mostMm, equation) => Math.max(mostMm, missMm(equation)), 0);

  if (lead) solve();
  for (let round = 0; round < MOST_ROUNDS; round++) {
    // Where walls may part, the joints that still hold are what stops the change from spreading.
    const takesAll = round >= PATIENT_ROUNDS || (round > 0 && system.parted.length > 0);
    if (!takeBrokenEquations(takesAll) && (lead || !takeBrokenLimits())) break;
    solve();
    if (givesUpAtMm && worstMm() >= givesUpAtMm)
      return { measured: [], parted: [], worstMm: worstMm(), hasGivenUp: true };
  }

  const measured = system.measured
    .map((equation) => ({ equation, mm: missMm(asMet(equation)) }))
    .filter(({ mm }) => mm > 0.5);
  return {
    measured,
    parted: system.parted.filter((equation) => missMm(equation) > 0.5),
    worstMm: worstMm(),
    broken: [...pressed.keys()].find(({ quantity, leastMm }) => quantity.valueMm() < leastMm - HOLDS_WITHIN_MM),
  };
}
