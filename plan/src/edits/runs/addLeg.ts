import { midpoint } from '../../geometry';
import { layoutOf, spaceAt } from '../../layout';
import { measure, type Reading, type Solution } from '../../measuring';
import { type Floor, isRefusal, type Outcome, type Units } from '../../model';
import { carriedOver } from '../carriedOver';
import { EXACT_ENOUGH_MM } from '../typedWalls';
import { closingError, fittedRun, overrunRefusal } from './closing';
import { extended, floorBefore, hasTypedCorner, isLoop, lengthOf, sharingOf } from './legs';
import { readingsOf } from './readings';
import type { ClosingError, Leg, WallRun } from './types';

export interface RunProgress {
  readonly run: WallRun;
  /** The floor to show and to store, with everything that was typed kept as measurements. */
  readonly solution: Solution;
  /** A gap that was left open, since closing it would not hold every measurement. */
  readonly miss: ClosingError | null;
  readonly isDone: boolean;
}

const TAPE_ERROR_MM = 30;

const isWhole = (solution: Outcome<Solution> | undefined): solution is Solution =>
  solution !== undefined && !isRefusal(solution) && solution.gaveWay.length === 0;

/** The floor solved for the run's readings, if that holds them all and every older measurement too. */
function solved(run: WallRun, units: Units, keeps: (reading: Reading) => boolean = () => true): Solution | undefined {
  const drawn = carriedOver(floorBefore(run), run.floor, units);
  const first = measure(drawn.floor, readingsOf(layoutOf(drawn.floor), run.legs).filter(keeps), units);
  // All of a run was measured on the spot, so a room that is far out of square is held, and that is said.
  const oldIds = new Set(drawn.floor.measurements?.map(({ id }) => id));
  const mayBend =
    !isRefusal(first) && (isLoop(run.legs) || first.gaveWay.every(({ measurement }) => !oldIds.has(measurement.id)));
  const solution = (mayBend && first.keepBoth?.()) || first;
  return isWhole(solution) ? { ...solution, gaveWay: drawn.gaveWay } : undefined;
}

const isInsideRoom = (run: WallRun): boolean =>
  run.legs.some(({ from, to, isShared }) => !isShared && spaceAt(layoutOf(floorBefore(run)), midpoint(from, to)));

/** A partition that is off by more than a tape could be must not bend the measured room that it stands in. */
function bendsRoomToFit(fitted: WallRun, { gapMm }: ClosingError, { floor }: Solution): boolean {
  const countBent = ({ walls }: Floor): number =>
    walls.filter((wall) => (wall.drawnDeg ?? wall.drawnThicknessMm) !== undefined).length;
  return isInsideRoom(fitted) && gapMm > TAPE_ERROR_MM && countBent(floor) > countBent(fitted.floor);
}

/** A room that closed on an old wall has a last side along that wall. If the room is not square, that side matters. */
function isWaitingForLastSideLastSide({ legs }: WallRun, wasFitted: boolean): boolean {
  const isSkewed = wasFitted || legs.some(({ typed }) => hasTypedCorner(typed));
  return isSkewed && legs.length >= 3 && !legs[0].isShared && !legs[0].bay && !isLoop(legs);
}

/**
 * Adds the next wall of a run, or moves along one that is there. A run that nearly meets is closed, and solved so that
 * every typed length holds. With `mustClose`, the user has called this the last wall, so even a wide gap is closed.
 */
export function addLeg(before: WallRun, next: Leg, units: Units, mustClose = false): Outcome<RunProgress> {
  const leg = { ...next, isShared: sharingOf(before, next).lacking !== undefined };
  const miss = leg.typed ? closingError(before, leg) : null;
  const fitted = miss && (mustClose || !miss.isDoubtful) ? fittedRun(before, leg, miss, units) : undefined;
  const closed = fitted && solved(fitted, units);
  if (miss && closed && !bendsRoomToFit(fitted, miss, closed))
    return { run: fitted, solution: closed, miss: null, isDone: isDone(fitted, true) };

  // The last side may yet explain the gap, so the room is closed for now with the gap on show.
  const isWaitingForLastSide = fitted && !isDone(fitted, true) && !isInsideRoom(fitted);
  const run = isWaitingForLastSide
    ? fitted
    : (leg.typed && overrunRefusal(before, leg, units)) || extended(before, leg, units);
  if (isRefusal(run)) return run;
  const agrees = (reading: Reading): boolean =>
    reading.kind === 'length' && Math.abs(lengthOf(reading.face) - reading.mm) <= EXACT_ENOUGH_MM;
  const solution =
    (!isWaitingForLastSide && solved(run, units)) ||
    (solved(run, units, agrees) ?? carriedOver(floorBefore(run), run.floor, units));
  return { run, solution, miss, isDone: !miss && isDone(run, false) };
}

function isDone(run: WallRun, wasFitted: boolean): boolean {
  const hasNewRoom = layoutOf(run.floor).spaces.length > layoutOf(floorBefore(run)).spaces.length;
  return Boolean(run.isClosed) && !(hasNewRoom && isWaitingForLastSideLastSide(run, wasFitted));
}
