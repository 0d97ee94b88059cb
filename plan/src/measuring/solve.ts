// Tries the rules in order, and takes the first floor that passes its checks.
import { boxAround, boxesTouch, distanceToSegment, dot, mmLeftOf } from '../geometry';
import { type Layout, ROUNDING_MM, type Space } from '../layout';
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
import type { Limit } from './limits';
import { HOLDS_WITHIN_MM, type Located } from './located';
import { type Joint, STEP_MM } from './pieces';
import { shiftLines, type ShiftOptions, type Unmet } from './shift';
import { type Solution, solutionOf } from './solution';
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

const isHiddenFromRooms = ({ junction, through }: Joint): boolean => Boolean(junction) && !through?.face.space;

/** The attempt with a step wherever a wall that was free to part has parted by enough. */
function withSteps(
  problem: Problem,
  dropped: Freedoms['dropped'],
  mayStep: (joint: Joint) => boolean,
): Attempt | undefined {
  const { unmet } = attempt(problem, { dropped, isParted: mayStep });
  const steps = new Set(unmet.parted.filter((equation) => missMm(equation) >= STEP_MM - 0.5).map(({ joint }) => joint));
  return steps.size > 0 ? attempt(problem, { dropped, steps }) : undefined;
}

const roomsOf = (measurements: readonly Located[]): Space[] => [
  ...new Set(measurements.flatMap(({ corners }) => corners.flatMap(({ face }) => face.space ?? []))),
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
        Math.abs(mmLeftOf(other, at) - Math.sign(dot(other.along, junction.along)) * mmLeftOf(junction, at)) <= ROUNDING_MM,
    ));

/** The same attempt, with each stretch of wall round the rooms that disagree free to tilt and thicken by itself. */
function inStretches({ system: { problem, freedoms }, unmet }: Attempt): Attempt {
  const rooms = roomsOf([...problem.fresh, ...unmet.measured.map(({ equation }) => equation.located)]);
  const boxes = rooms.map(({ outline }) => boxAround(outline, WALL_THICKNESS_MM.max));
  const isParted = (joint: Joint): boolean =>
    boxes.some((box) => boxesTouch(box, boxAround([joint.at]))) && staysCovered(problem.layout, joint);
  return attempt(problem, { ...freedoms, isParted });
}

/** The search for lines that hold every measurement but the dropped ones. */
class Search {
  /** What shifting alone leaves unmet, with any steps that help. */
  readonly first: Attempt;
  private readonly plain: Attempt;

  constructor(
    private readonly problem: Problem,
    private readonly dropped: ReadonlySet<Measurement>,
    private readonly freedRooms: readonly Space[] = [],
  ) {
    this.plain = attempt(problem, { dropped });
    const mayStep = this.plain.unmet.worstMm >= STEP_MM - 0.5 || this.plain.unmet.broken;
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

    // Last, a step that shows in the room behind the wall.
    const shown =
      first.unmet.worstMm >= STEP_MM - 0.5 && withSteps(problem, dropped, ({ junction }) => Boolean(junction));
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

export function solve(problem: Problem, units: Units): Outcome<Solution> {
  const given: Located[] = [];
  let refusal: Refusal | undefined;
  let broken: Limit | undefined;
  for (let round = 0; round <= MOST_GIVING_ROUNDS; round++) {
    const dropped = new Set(given.map(({ measurement }) => measurement));
    const search = new Search(problem, dropped);
    // A door's typed distance gives way when the door must slide. Any other loss is the floor's own doing.
    const lossesOf = ({ gaveWay }: Solution): number =>
      gaveWay.filter(({ measurement }) => measurement.kind !== 'opening' && !dropped.has(measurement)).length;
    let best: Solution | undefined;
    for (const system of search.candidates()) {
      const solution = solutionOf(system, units);
      if (isRefusal(solution)) refusal ??= solution;
      else if (!best || lossesOf(solution) < lossesOf(best)) best = solution;
      if (best && lossesOf(best) === 0) break;
    }
    if (best) return { ...best, keepBoth: best.gaveWay.length > 0 ? keepingBoth(problem, given, units) : undefined };

    broken = search.first.unmet.broken;
    const more = broken ? [] : inTheWay(search.first);
    if (more.length === 0) break;
    given.push(...more);
  }
  const newest = problem.fresh.at(-1);
  if (broken) return limitRefusal(problem.layout, broken, units);
  return (
    refusal ?? (newest ? cannotHold(problem.layout, newest, units) : refuse('The walls cannot be moved to fit that.'))
  );
}
