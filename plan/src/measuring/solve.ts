// Tries the rules in order, and takes the first floor that passes its checks.
import { boxAround, boxesTouch, distanceToSegment, dot, mmLeftOf } from '../geometry';
import { type Layout, layoutOf, ROUNDING_MM, type Space } from '../layout';
import {
  isRefusal,
  type Measurement,
  type Outcome,
  type Refusal,
  refuse,
  type Units,
  WALL_THICKNESS_MM,
} from '../model';
import { contactsOf, isAcross } from './contacts';
import { enclosureOf } from './limits';
import { HOLDS_WITHIN_MM, type Located } from './located';
import { type Joint, STEP_MM } from './pieces';
import { shiftLines, type ShiftOptions, type Unmet } from './shift';
import { type Solution, solutionOf } from './solution';
import { indoorFaceCount, measurementOn } from './stored';
import { type Freedoms, missMm, type Problem, System } from './System';
import { tiltLines } from './tilt';
import { cannotHold, limitRefusal } from './wording';

/** A tape is no better than this, so a miss this small is not worth cutting a wall for. */
const AS_GOOD_AS_EXACT_MM = 7;
const MOST_GIVING_ROUNDS = 4;

interface Attempt {
  readonly system: System;
  readonly unmet: Unmet;
}

function attempt(problem: Problem, freedoms: Freedoms, options?: ShiftOptions): Attempt {
  const system = new System(problem, freedoms);
  return { system, unmet: shiftLines(system, options) };
}

const isHiddenFromRooms = ({ junction, shownOn }: Joint): boolean => Boolean(junction) && !shownOn;

/** Rooms move whole for a new thickness, however little that is. */
const leastStepMm = ({ keepsSize }: Problem): number => (keepsSize ? 2 : STEP_MM - 0.5);

/** The attempt with a step wherever a wall that was free to part has parted by enough. */
function withSteps(
  problem: Problem,
  dropped: Freedoms['dropped'],
  mayStep: (joint: Joint) => boolean,
): Attempt | undefined {
  const { unmet } = attempt(problem, { dropped, isParted: mayStep });
  const steps = new Set(
    unmet.parted.filter((equation) => missMm(equation) >= leastStepMm(problem)).map(({ joint }) => joint),
  );
  return steps.size > 0 ? attempt(problem, { dropped, steps }) : undefined;
}

const roomsOf = (measurements: readonly Located[]): Space[] => [
  ...new Set(measurements.flatMap(({ corners }) => corners.flatMap(({ face }) => enclosureOf(face) ?? []))),
];

/** Two walls that only happen to meet a joint from either side may slide apart later, and show a step in it. */
const staysCovered = (layout: Layout, { a, junction, through, at }: Joint): boolean =>
  junction !== undefined &&
  (through !== undefined ||
    contactsOf(layout, a.frame).every(
      (other) =>
        other === junction ||
        !isAcross(a.frame, other) ||
        distanceToSegment(at, other) > WALL_THICKNESS_MM.max ||
        Math.abs(mmLeftOf(other, at) - Math.sign(dot(other.along, junction.along)) * mmLeftOf(junction, at)) <=
          ROUNDING_MM,
    ));

/** The same attempt, with each stretch of wall round the rooms that disagree free to tilt and thicken by itself. */
function inStretches({ system: { problem, freedoms, measured }, unmet }: Attempt): Attempt {
  const missed = [
    ...unmet.measured.map(({ equation }) => equation),
    ...measured.filter((each) => missMm(each) > AS_GOOD_AS_EXACT_MM),
  ];
  const rooms = roomsOf([...problem.fresh, ...missed.map(({ located }) => located)]);
  const boxes = rooms.map(({ outline }) => boxAround(outline, WALL_THICKNESS_MM.max));
  const isParted = (joint: Joint): boolean =>
    boxes.some((box) => boxesTouch(box, boxAround([joint.at]))) && staysCovered(problem.layout, joint);
  return attempt(problem, { ...freedoms, isParted });
}

/** The search for lines that hold every measurement but the dropped ones. */
class Search {
  /** What shifting alone leaves unmet, with any steps that help. */
  readonly first: Attempt;
  readonly plain: Attempt;

  constructor(
    private readonly problem: Problem,
    private readonly dropped: ReadonlySet<Measurement>,
    private readonly freedRooms: readonly Space[] = [],
  ) {
    this.plain = attempt(problem, { dropped });
    const mayStep = this.plain.unmet.worstMm >= leastStepMm(problem) || this.plain.unmet.broken;
    this.first = (mayStep && withSteps(problem, dropped, isHiddenFromRooms)) || this.plain;
  }

  /** The best first. Each is worked out only when the one before has been turned down. */
  *candidates(): Generator<System> {
    const { first, plain, problem, dropped } = this;
    const shared: { system: System; mm: number }[] = [];
    for (const base of new Set([first, plain])) {
      for (const make of [() => base, () => inStretches(base)]) {
        const { system, unmet } = make();
        const mm = unmet.broken ? Infinity : tiltLines(system, this.freedRooms);
        if (mm <= AS_GOOD_AS_EXACT_MM) yield system;
        else if (mm <= HOLDS_WITHIN_MM)
          shared.push({ system, mm: mm + (system === base.system ? 0 : HOLDS_WITHIN_MM) });
      }
    }
    for (const { system } of shared.sort((a, b) => a.mm - b.mm)) yield system;

    // Last, a step that shows in a room behind the wall, as long as that room is no party to the disagreement.
    const parties = roomsOf([...problem.fresh, ...first.unmet.measured.map(({ equation }) => equation.located)]);
    const mayShow = ({ junction, shownOn }: Joint): boolean =>
      Boolean(junction) &&
      (!shownOn || (!parties.some((room) => room === enclosureOf(shownOn)) && !measurementOn(problem.layout, shownOn)));
    const shown = first.unmet.worstMm >= STEP_MM && withSteps(problem, dropped, mayShow);
    if (shown && !shown.unmet.broken && tiltLines(shown.system, this.freedRooms) <= HOLDS_WITHIN_MM) yield shown.system;
  }
}

/** The older measurements that stand in the newest one's way, in whichever order of preference makes them fewest. */
function inTheWay({ system: { problem, freedoms }, unmet }: Attempt): Located[] {
  const worstOf = ({ measured }: Unmet): Located[] => {
    const older = measured.filter(({ equation }) => equation.located !== problem.fresh.at(-1));
    const mostMm = Math.max(...older.map(({ mm }) => mm));
    return older.filter(({ mm }) => mm > mostMm / 2).map(({ equation }) => equation.located);
  };
  const nearest = worstOf(unmet);
  const oldest = nearest.length > 1 ? worstOf(attempt(problem, freedoms, { prefersNewer: true }).unmet) : nearest;
  return oldest.length > 0 && oldest.length < nearest.length ? oldest : nearest;
}

function keepingBoth(problem: Problem, given: readonly Located[], units: Units): Solution['keepBoth'] {
  const rooms = roomsOf(problem.fresh).filter((room) => roomsOf(given).includes(room));
  const system: System | undefined =
    rooms.length > 0 && new Search(problem, new Set(), rooms).candidates().next().value;
  return system ? () => solutionOf(system, units) : undefined;
}

/** A solution, and how far the floor itself has fallen short of what the lines promised. */
interface Ranked {
  readonly solution: Solution;
  readonly faults: number;
}

function ranked({ problem, freedoms }: System, solution: Solution): Ranked {
  // A door's typed distance gives way when the door must slide, which is no fault.
  const lost = solution.gaveWay.filter(
    ({ measurement }) => measurement.kind !== 'opening' && !freedoms.dropped?.has(measurement),
  );
  const hasNewCorners = indoorFaceCount(layoutOf(solution.floor)) > indoorFaceCount(problem.layout);
  return { solution, faults: 2 * lost.length + Number(hasNewCorners) };
}

function bestOf(problem: Problem, units: Units): Outcome<Ranked> {
  const given: Located[] = [];
  let refusal: Refusal | undefined;
  for (let round = 0; round <= MOST_GIVING_ROUNDS; round++) {
    const search = new Search(problem, new Set(given.map(({ measurement }) => measurement)));
    let best: Ranked | undefined;
    for (const system of search.candidates()) {
      const solution = solutionOf(system, units);
      const next = isRefusal(solution) ? undefined : ranked(system, solution);
      if (isRefusal(solution)) refusal ??= solution;
      if (next && (!best || next.faults < best.faults)) best = next;
      if (best?.faults === 0) break;
    }
    if (best) return { ...best, solution: { ...best.solution, keepBoth: keepingBoth(problem, given, units) } };

    const { broken } = search.first.unmet;
    if (broken) return limitRefusal(problem.layout, broken, units);
    const more = inTheWay(search.first.unmet.measured.length > 0 ? search.first : search.plain);
    if (more.length === 0) break;
    given.push(...more);
  }
  const newest = problem.fresh.at(-1);
  return (
    refusal ?? (newest ? cannotHold(problem.layout, newest, units) : refuse('The walls cannot be moved to fit that.'))
  );
}

/** The end that was chosen moves, unless only moving the other gives a sound floor. */
export function solve(problem: Problem, units: Units): Outcome<Solution> {
  const first = bestOf(problem, units);
  const faultsOf = (outcome: Outcome<Ranked>): number => (isRefusal(outcome) ? Infinity : outcome.faults);
  const { still, moving } = problem;
  const second =
    faultsOf(first) > 1 && still && moving ? bestOf({ ...problem, still: moving, moving: still }, units) : first;
  const best = faultsOf(second) < faultsOf(first) ? second : first;
  return isRefusal(best) ? best : best.solution;
}
