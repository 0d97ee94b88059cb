// Takes the first way of meeting the measurements whose floor passes its checks, letting the fewest give way.
import { layoutOf } from '../layout';
import { isRefusal, type Outcome, type Refusal, refuse, type Units } from '../model';
import { checkOwnRoom, holdingBoth, inTheWay, Search } from './search';
import { type Solution, solutionOf } from './solution';
import { indoorFaceCount } from './stored';
import type { Problem, System } from './System';
import { cannotHold, limitRefusal } from './wording';

const MOST_GIVING_ROUNDS = 4;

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
  const { needsTilt, hopeless } = checkOwnRoom(problem);
  const given = [...hopeless];
  let refusal: Refusal | undefined;
  for (let round = 0; round <= MOST_GIVING_ROUNDS; round++) {
    const search = new Search(problem, new Set(given.map(({ measurement }) => measurement)), needsTilt && round === 0);
    let best: Ranked | undefined;
    for (const system of search.candidates()) {
      const solution = solutionOf(system, units);
      const next = isRefusal(solution) ? undefined : ranked(system, solution);
      if (isRefusal(solution)) refusal ??= solution;
      if (next && (!best || next.faults < best.faults)) best = next;
      if (best?.faults === 0) break;
    }
    if (best) {
      const both = holdingBoth(problem, given);
      return { ...best, solution: { ...best.solution, keepBoth: both && (() => solutionOf(both, units)) } };
    }

    const shifted = search.shifted();
    const { broken } = shifted[0].unmet;
    if (broken) return limitRefusal(problem.layout, broken, units);
    const more = inTheWay(shifted.find(({ unmet }) => unmet.measured.length > 0) ?? shifted[0]);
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
