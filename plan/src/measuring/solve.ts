// Takes the first way of meeting the measurements whose floor passes its checks, letting the fewest give way.
import { layoutOf } from '../layout';
import { isRefusal, type Outcome, type Refusal, refuse, type Units } from '../model';
import { checkOwnRoom, holdingBoth, inTheWay, Search } from './search';
import { errorMmOf, HOLDS_WITHIN_MM, placesPart } from './located';
import { rebuild } from './rebuild';
import { type Built, hasBrokenFace, type Solution, solutionOf } from './solution';
import { indoorFaceCount } from './stored';
import { type Problem, System } from './System';
import { cannotHold, limitRefusal } from './wording';

const MOST_GIVING_ROUNDS = 4;
/** Two ends that have moved alike can fall either side of a half, and round apart. They cannot under all of these. */
const ROUNDING_BIASES_MM = [0, 0.33, -0.33];
/** A length this near is not worth spoiling a face for. */
const NEAR_ENOUGH_MM = 2.5;

const FAULTS = { lost: 4, brokenFace: 2, newCorners: 1 };

/** A solution, and how far the floor itself has fallen short of what the lines promised. */
interface Ranked {
  readonly solution: Solution;
  readonly faults: number;
}

function ranked(system: System, { driftMm, ...solution }: Built): Ranked {
  const { problem, freedoms } = system;
  // A door's typed distance gives way when the door must slide, which is no fault.
  const lost = solution.gaveWay.filter(
    ({ measurement }) => !placesPart(measurement) && !freedoms.dropped?.has(measurement),
  );
  const after = layoutOf(solution.floor);
  const hasNewCorners = indoorFaceCount(after) > indoorFaceCount(problem.layout);
  const showsStep = [...(freedoms.steps ?? [])].some(({ shownOn }) => shownOn);
  const isBroken = driftMm > NEAR_ENOUGH_MM || (problem.fresh.length > 0 && !showsStep && hasBrokenFace(system, after));
  const faults =
    FAULTS.lost * lost.length + FAULTS.brokenFace * Number(isBroken) + FAULTS.newCorners * Number(hasNewCorners);
  return { solution, faults };
}

const faultsOf = (outcome: Outcome<Ranked>): number => (isRefusal(outcome) ? Infinity : outcome.faults);

/** The first outcome with the fewest faults. None is worked out once one has no more than `fewEnough`. */
function leastFaulty(tries: readonly (() => Outcome<Ranked>)[], fewEnough: number): Outcome<Ranked> {
  let best = tries[0]();
  for (const next of tries.slice(1)) {
    if (faultsOf(best) <= fewEnough) break;
    const outcome = next();
    if (faultsOf(outcome) < faultsOf(best)) best = outcome;
  }
  return best;
}

const built = (system: System, units: Units): Outcome<Ranked> =>
  leastFaulty(
    ROUNDING_BIASES_MM.map((biasMm) => () => {
      const solution = solutionOf(system, units, rebuild(system, undefined, biasMm));
      return isRefusal(solution) ? solution : ranked(system, solution);
    }),
    0,
  );

function bestOf(problem: Problem, units: Units): Outcome<Ranked> {
  const { needsTilt, hopeless } = checkOwnRoom(problem);
  const given = [...hopeless];
  let refusal: Refusal | undefined;
  for (let round = 0; round <= MOST_GIVING_ROUNDS; round++) {
    const search = new Search(problem, new Set(given.map(({ measurement }) => measurement)), needsTilt && round === 0);
    let best: Ranked | undefined;
    for (const system of search.candidates()) {
      const next = built(system, units);
      if (isRefusal(next)) refusal ??= next;
      else if (!best || next.faults < best.faults) best = next;
      if (best?.faults === 0) break;
    }
    if (best) {
      const both = holdingBoth(problem, given);
      return { ...best, solution: { ...best.solution, keepBoth: both && (() => solutionOf(both, units)) } };
    }

    const { broken, measured } = search.stepped().unmet;
    if (broken) return limitRefusal(problem.layout, broken, units);
    const more = inTheWay(measured.length > 0 ? search.stepped() : search.plain());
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
  const { layout, fresh, still, moving, presets } = problem;
  const isWithin = (mm: number): boolean =>
    !presets && fresh.every((each) => each.measurement.kind === 'length' && errorMmOf(layout, each) <= mm);
  const unmoved = (): Outcome<Ranked> => built(new System(problem), units);
  const tries = [() => bestOf(problem, units)];
  if (isWithin(NEAR_ENOUGH_MM)) tries.push(unmoved);
  if (still && moving) tries.push(() => bestOf({ ...problem, still: moving, moving: still }, units));
  const moved = leastFaulty(tries, FAULTS.newCorners);
  // A length that holds as the walls stand is not worth another measurement.
  const best = isWithin(HOLDS_WITHIN_MM) ? leastFaulty([() => moved, unmoved], FAULTS.lost - 1) : moved;
  return isRefusal(best) ? best : best.solution;
}
