// The second and third rules: walls tilt and thicken a little, and whatever disagreement is left is shared.
import { clamp, cross } from '../geometry';
import type { Space } from '../layout';
import { assign, Fit, type Unknown, valueOf } from './fit';
import { freedPieces, growthLeeway, type Leeway, tiltLeeway } from './leeway';
import { limitLeverage } from './leverage';
import type { SpanLimit } from './limits';
import type { WallLine } from './lines';
import { HOLDS_WITHIN_MM } from './located';
import { STEP_MM } from './pieces';
import { type LineFunction, vertexOf } from './quantities';
import { inStayingOrder } from './shift';
import { type Equation, type MeasuredEquation, missMm, type System } from './System';
import { EQUATION_WEIGHTS, tiedLines } from './tiedLines';

const WEIGHTS = { base: 500, anchor: 100, movement: 0.05 };
const MOST_PASSES = 3;
const MOST_STEPS = 24;
/** A wall is not made thicker or thinner by less than this. */
const LEAST_GROWTH_MM = 1.5;
const ROUNDED_MM = 0.95;
/** Derivatives serve to choose what to hold until the lines have moved this far, and for the last step, this far. */
const LINEAR_WITHIN_MM = { roughly: 30, exactly: 3 };

/** One line in each direction stays, so that the plan as a whole cannot drift. */
function anchorsAmong(system: System, free: ReadonlySet<WallLine>): WallLine[] {
  const still = system.problem.still && vertexOf(system.lines, system.problem.still).across.member.line;
  const [first, ...others] = [...(still ? [still] : []), ...inStayingOrder(system)].filter((line) => free.has(line));
  const across = others.find(({ left }) => Math.abs(cross(left, first.left)) > Math.SQRT1_2);
  return across ? [first, across] : [first];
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
  const open = unknowns.filter(({ kind, isHeld }) => kind === 'growthMm' && !isHeld);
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

export interface TiltOptions {
  /** The walls of these rooms may turn as far as they need to. */
  readonly freedRooms?: readonly Space[];
  /** Nothing tilts or thickens, and the whole disagreement is shared. */
  readonly onlyShifts?: boolean;
  /** A result that misses by more is of no use, and is not finished. */
  readonly usefulMm?: number;
}

/** Brings the shifted lines as near to the measurements as their leeway allows. Answers with the largest miss left. */
export function tiltLines(system: System, options: TiltOptions = {}): number {
  // A wall that turns far also changes the lengths across it, which were not tied to it while it was square.
  const met = new Set<LineFunction>();
  for (let pass = 0; pass < MOST_PASSES; pass++) if (!tiltTiedLines(system, options, met)) break;
  return worstMadeMm(system);
}

function unknownsOf(
  system: System,
  free: ReadonlySet<WallLine>,
  freedRooms: readonly Space[],
  startMm: number,
): Unknown[] {
  // Where a wall must swing far, its neighbours follow it sooner than tilt.
  const movementWeight = WEIGHTS.movement / Math.max(1, startMm / (3 * HOLDS_WITHIN_MM)) ** 2;
  const anchors = anchorsAmong(system, free);
  const freed = freedPieces(system, freedRooms);
  const stretches = new Set(system.parted.flatMap(({ joint: { a, b } }) => [a, b]));
  const unknowns: Unknown[] = [];
  for (const line of free) {
    const add = (kind: Unknown['kind'], leeway: Leeway | undefined): unknown =>
      leeway && unknowns.push({ line, kind, isHeld: false, ...leeway });
    // A base that has hardly shifted goes back, so that the corners are worked out from whole millimetres.
    const goesBack = Math.abs(line.offsetMm) < 2 * ROUNDED_MM && line.pieces.some((piece) => freed.bases.has(piece));
    const isStretch = line.pieces.some((piece) => stretches.has(piece));
    add('offsetMm', {
      bestAt: goesBack ? 0 : line.offsetMm,
      weight: goesBack ? WEIGHTS.base : anchors.includes(line) ? WEIGHTS.anchor : movementWeight,
      min: -Infinity,
      max: Infinity,
    });
    add('tilt', tiltLeeway(system, line, freed, startMm));
    add('growthMm', growthLeeway(system, line, isStretch));
  }
  return unknowns;
}

/** False if no equation is missed but those that an earlier pass has `met` as well as it could. */
function tiltTiedLines(
  system: System,
  { freedRooms = [], onlyShifts, usefulMm = HOLDS_WITHIN_MM + 1 }: TiltOptions,
  met: Set<LineFunction>,
): boolean {
  const { free, equations } = tiedLines(system, (equation) => {
    const { quantity, targetMm } = equation;
    if (met.has(quantity)) return false;
    const mm = quantity.valueMm();
    return Math.abs(mm - targetMm) > ROUNDED_MM && (isFresh(system, equation) || Math.abs(mm - quantity.restMm) > 0.2);
  });
  if (free.size === 0) return false;
  for (const { quantity } of equations) met.add(quantity);

  const startMm = equations.reduce((mostMm, each) => (each.isMeasured ? Math.max(mostMm, missMm(each)) : mostMm), 0);
  const unknowns = unknownsOf(system, free, freedRooms, startMm);
  const fit = new Fit(unknowns, equations);

  // Lengths that were each rounded to a millimetre disagree a little, and that is no reason to turn a wall.
  if (onlyShifts || startMm < 4 * ROUNDED_MM) {
    fit.step(({ kind }) => kind !== 'offsetMm');
    if (onlyShifts || fit.worstMm() <= ROUNDED_MM) return true;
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
    fit.add([
      { quantity: worst.quantity, targetMm: worst.leastMm + 0.5, weight: EQUATION_WEIGHTS.joint, isMeasured: false },
    ]);
    return true;
  }

  for (let step = 0, evenings = 0; step < MOST_STEPS; step++) {
    const movedMm = fit.step();
    if (step === 0 && startMm <= STEP_MM) limitLeverage(fit, unknowns);
    const hasOverrun = holdOverruns(unknowns, step > MOST_STEPS / 2);
    if (fit.staleMm > LINEAR_WITHIN_MM.roughly) fit.linearise();
    if (hasOverrun) continue;
    const worstMm = fit.worstMm();
    // Holding more can only make it worse.
    if (movedMm < 50 && worstMm > 4 * HOLDS_WITHIN_MM) return false;
    if (movedMm > LINEAR_WITHIN_MM.roughly) continue;
    if (worstMm > HOLDS_WITHIN_MM - 1 && worstMm <= 2 * HOLDS_WITHIN_MM && evenings++ < 5) {
      // Least squares lets one measurement take more than its share. Weighing that one more evens them out.
      fit.reweigh(({ isMeasured }, mm) => (isMeasured ? Math.max(1, mm / (HOLDS_WITHIN_MM - 3)) : 1.5));
      continue;
    }
    if (worstMm > usefulMm) return false;
    if (pressLimit() || roundGrowths(unknowns)) continue;
    if (Math.max(movedMm, fit.staleMm) < LINEAR_WITHIN_MM.exactly) break;
    fit.linearise();
  }
  return true;
}
