import { rounded } from '../geometry';
import {
  type Floor,
  isWithin,
  newId,
  type Outcome,
  type Point,
  type Refusal,
  refuse,
  type Side,
  type Stair,
  STAIR_RUN_MM,
  STAIR_STEPS,
  STAIR_WIDTH_MM,
  type StairPiece,
  type Units,
} from '../model';
import { stepCountOf, type Storey } from '../storeys';
import { formatLength, formatSmallLength } from '../units';
import { withoutPart, withPart } from './parts';

/** By the number of square turns. */
export const STAIR_SHAPES = ['straight', 'quarter', 'half'] as const;
export type StairShape = (typeof STAIR_SHAPES)[number];

const STEEPEST_RISE_MM = 300;
const USUAL_RISE_MM = 200;
const USUAL_GOING_MM = 230;
const USUAL_WIDTH_MM = 850;
const WINDERS = 3;

/** A stair as it is measured with a tape. */
export interface StairSpec {
  readonly turns: readonly { readonly kind: Side; readonly steps: number }[];
  /** Before each turn and after the last. A run of 0 has no steps. */
  readonly runsMm: readonly number[];
  /** In all, with those in the turns. */
  readonly steps: number;
}

export function specOf(stair: Stair): StairSpec {
  const runsMm = [0];
  for (const piece of stair.pieces) {
    if (piece.kind === 'flight') runsMm[runsMm.length - 1] += piece.runMm;
    else runsMm.push(0);
  }
  return { turns: stair.pieces.filter((piece) => piece.kind !== 'flight'), runsMm, steps: stepCountOf(stair) };
}

const sumOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);
const stepsInTurns = ({ turns }: Pick<StairSpec, 'turns'>): number => sumOf(turns.map(({ steps }) => steps));

/** The mean depth of a tread in the flights. Undefined if there is no flight. */
export function goingOf(spec: StairSpec): number | undefined {
  const steps = spec.steps - stepsInTurns(spec);
  return steps > 0 ? sumOf(spec.runsMm) / steps : undefined;
}

/** Each step goes to the run whose treads are deepest, so that all come out nearly equal. */
function stepsInRuns(runsMm: readonly number[], steps: number): number[] {
  const counts = runsMm.map((mm): number => (mm > 0 ? 1 : 0));
  for (let placed = sumOf(counts); placed < steps; placed++) {
    const goingsMm = runsMm.map((mm, i) => mm / (counts[i] + 0.5));
    counts[goingsMm.indexOf(Math.max(...goingsMm))]++;
  }
  return counts;
}

/** The stair with these turns, runs and steps. The steps that are not in a turn are shared among the runs. */
export function withSpec(stair: Stair, spec: StairSpec, units: Units): Outcome<Stair> {
  const { turns, runsMm, steps } = spec;
  const flights = runsMm.filter((mm) => mm !== 0);
  const fewest = stepsInTurns(spec) + flights.length;
  if (flights.length === 0 || !flights.every((mm) => isWithin(mm, STAIR_RUN_MM))) {
    const [min, max] = [formatSmallLength(STAIR_RUN_MM.min, units), formatLength(STAIR_RUN_MM.max, units)];
    return refuse(`A run must be between ${min} and ${max} long${turns.length > 0 ? ', or 0 if another is not' : ''}.`);
  }
  if (!Number.isInteger(steps) || !isWithin(steps, { min: fewest, max: STAIR_STEPS.max })) {
    return refuse(`This stair needs a whole number of steps, from ${fewest} to ${STAIR_STEPS.max}.`);
  }
  const counts = stepsInRuns(runsMm, steps - stepsInTurns(spec));
  const pieces = runsMm.flatMap((runMm, i): StairPiece[] => [
    ...(runMm > 0 ? [{ kind: 'flight', runMm, steps: counts[i] } as const] : []),
    ...turns.slice(i, i + 1),
  ]);
  return { ...stair, pieces };
}

export interface StairStyle {
  readonly shape: StairShape;
  readonly hand: Side;
  /** Or else landings. */
  readonly hasWinders: boolean;
}

export const styleOf = ({ turns }: StairSpec): StairStyle => ({
  shape: STAIR_SHAPES[Math.min(turns.length, STAIR_SHAPES.length - 1)],
  hand: turns.at(0)?.kind ?? 'right',
  hasWinders: turns.at(0)?.steps !== 1,
});

/** A quarter turn comes near the top, which suits a narrow hall. A half turn is halfway up. */
function usualRuns(shape: StairShape, steps: number, goingMm: number): number[] {
  const last = Math.floor(steps / (shape === 'half' ? 2 : 5));
  const counts = { straight: [steps], quarter: [steps - last, last], half: [steps - last, 0, last] }[shape];
  return counts.map((count) => Math.round(count * goingMm));
}

/** A change of hand, or between landings and winders, keeps the runs. A new shape keeps the going. */
export function restyled(spec: StairSpec, change: Partial<StairStyle>): StairSpec {
  const { shape, hand, hasWinders } = { ...styleOf(spec), ...change };
  const count = change.shape ? STAIR_SHAPES.indexOf(shape) : spec.turns.length;
  const turns = Array.from({ length: count }, () => ({ kind: hand, steps: hasWinders ? WINDERS : 1 }));
  if (count === spec.turns.length) return { ...spec, turns };
  const flightSteps = Math.max(1, spec.steps - stepsInTurns({ turns }));
  const runsMm = usualRuns(shape, flightSteps, goingOf(spec) ?? USUAL_GOING_MM);
  return { turns, runsMm, steps: flightSteps + stepsInTurns({ turns }) };
}

export const climbOf = ({ ceilingMm, slabMm }: Storey): number => ceilingMm + slabMm;

/** A comfortable stair from this floor to the next. */
export function newStair(shape: StairShape, climbMm: number, at: Point): Stair {
  const steps = Math.ceil(climbMm / USUAL_RISE_MM);
  const spec = restyled({ turns: [], runsMm: [steps * USUAL_GOING_MM], steps }, { shape });
  const stair = { id: newId(), ...rounded(at), rotationDeg: 0, widthMm: USUAL_WIDTH_MM, pieces: [] };
  return withSpec(stair, spec, 'metric') as Stair;
}

export function riseRefusal(stair: Stair, climbMm: number, units: Units): Refusal | undefined {
  const riseMm = climbMm / stepCountOf(stair);
  if (riseMm <= STEEPEST_RISE_MM) return undefined;
  const [rise, most] = [Math.ceil(riseMm), STEEPEST_RISE_MM].map((mm) => formatSmallLength(mm, units));
  const fewest = Math.ceil(climbMm / STEEPEST_RISE_MM);
  return refuse(
    `Each step of the stair would rise ${rise}, and the most is ${most}. ` +
      `It needs at least ${fewest} steps to climb ${formatLength(climbMm, units)}.`,
  );
}

/** Adds a stair or changes one. One that was too steep already can still be moved. */
export function putStair(storey: Storey, stair: Stair, units: Units): Outcome<Floor> {
  const { floor } = storey;
  const { stairs = [] } = floor;
  if (!isWithin(stair.widthMm, STAIR_WIDTH_MM)) {
    const [min, max] = [formatSmallLength(STAIR_WIDTH_MM.min, units), formatLength(STAIR_WIDTH_MM.max, units)];
    return refuse(`A stair must be between ${min} and ${max} wide.`);
  }
  const keepsRise = stairs.some((was) => was.id === stair.id && stepCountOf(was) === stepCountOf(stair));
  const refusal = keepsRise ? undefined : riseRefusal(stair, climbOf(storey), units);
  return refusal ?? { ...floor, stairs: withPart(stairs, stair) };
}

export const removeStair = (floor: Floor, id: string): Floor => ({
  ...floor,
  stairs: withoutPart(floor.stairs ?? [], id),
});
