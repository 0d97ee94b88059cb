import { advance, directionTo, distance, distanceToSegment, edgesOf, endOf, leftOf, rounded } from '../geometry';
import { buriedMm, framesNear, framesThrough, JOIN_MM, layoutOf } from '../layout';
import { type Floor, type Outcome, type Point, refuse } from '../model';
import { withPart } from './parts';
import { onFaceMeasured } from './sharedWalls';
import { clearStretch, crossingsOf, type Leg, EXACT_ENOUGH_MM, roundedKeepingDistance, typedLeg } from './typedWalls';
import { newWall } from './walls';

/** By how much a run of typed walls fails to meet what it was evidently aimed at. */
export interface ClosingError {
  readonly kind: 'start' | 'corner' | 'short' | 'past';
  readonly gapMm: number;
  readonly target: Point;
}

/** A run that comes back to within this share of its length was meant to close. */
const CLOSING_SHARE = 0.05;
const NEAR_MISS_MM = 150;

const lengthOf = (leg: Leg): number => distance(leg.from, leg.to);

/** `floor` is as it was before the last leg was added. Null if the run meets exactly, or comes near nothing. */
export function closingError(floor: Floor, legs: readonly Leg[]): ClosingError | null {
  const last = legs[legs.length - 1];
  const unlessExact = (kind: ClosingError['kind'], target: Point): ClosingError | null => {
    const gapMm = distance(last.to, target);
    return gapMm <= EXACT_ENOUGH_MM ? null : { kind, gapMm, target };
  };

  const runMm = legs.reduce((sumMm, leg) => sumMm + lengthOf(leg), 0);
  if (legs.length >= 3 && !legs[0].isShared && distance(last.to, legs[0].from) <= runMm * CLOSING_SHARE) {
    return unlessExact('start', legs[0].from);
  }

  if (last.isShared) return null;

  const layout = layoutOf(floor);
  const direction = directionTo(last.from, last.to);
  const reachMm = Math.min(NEAR_MISS_MM, lengthOf(last) / 2);
  const [ahead] = crossingsOf(layout, last.to, direction)
    .map(({ nearFaceMm }) => nearFaceMm)
    .filter((mm) => Math.abs(mm) <= reachMm)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  if (ahead !== undefined) return unlessExact(ahead > 0 ? 'short' : 'past', advance(last.to, direction, ahead));

  const [near] = floor.walls
    .flatMap((wall) => [endOf(wall, 'start'), endOf(wall, 'end')].map((corner) => ({ wall, corner })))
    .filter(({ corner }) => distance(corner, last.to) <= reachMm)
    .sort((a, b) => distance(a.corner, last.to) - distance(b.corner, last.to));
  if (!near) return null;
  // A run that comes along the outside of a room meets its corner on the outer face, a thickness from the line.
  const isOnFace = layout.solids.some((ring) =>
    edgesOf(ring).some((edge) => distanceToSegment(last.to, edge) <= EXACT_ENOUGH_MM),
  );
  return near.wall.body && isOnFace ? null : unlessExact('corner', near.corner);
}

/**
 * The wall that would close a run. One that began on other walls closes on the first wall ahead, and any other goes
 * back to where its first length was measured from.
 */
export function closingLeg(floor: Floor, legs: readonly Leg[], ahead: Point): Leg | undefined {
  const last = legs.at(-1);
  if (!last) return undefined;
  const layout = layoutOf(floor);
  const at = endOf(last.wall, 'end');
  const legAhead = (direction: Point, reachMm: number): Leg => {
    const clearMm = reachMm - buriedMm(layout, at, direction);
    return onFaceMeasured(layout, last, typedLeg(floor, at, direction, clearMm));
  };
  const beganOnWall =
    legs[0].isShared ||
    framesThrough(framesNear(layout), endOf(legs[0].wall, 'start')).some(
      ({ wall }) => wall.body && wall.id !== legs[0].wall.id,
    );
  const reachesMm = crossingsOf(layout, at, ahead)
    .map(({ nearFaceMm }) => nearFaceMm)
    .filter((mm) => mm > JOIN_MM);
  if (beganOnWall && reachesMm.length > 0) return legAhead(ahead, Math.min(...reachesMm));
  if (legs.length < 2 || legs[0].isShared) return undefined;
  const start = rounded(legs[0].from);
  return { ...clearStretch(layout, { from: at, to: start }, directionTo(at, start)), wall: newWall(at, start) };
}

/** Closes a run by swinging its last two walls until they meet the start. Every length stays as it was typed. */
export function closeKeepingLengths(floor: Floor, legs: readonly Leg[]): Outcome<Floor> {
  const [first, second] = legs.slice(-2);
  const start = legs[0].from;
  const spanMm = distance(first.from, start);
  const alongMm = (lengthOf(first) ** 2 - lengthOf(second) ** 2 + spanMm ** 2) / (2 * spanMm);
  const asideMm = Math.sqrt(lengthOf(first) ** 2 - alongMm ** 2);
  if (!(asideMm > 0)) return refuse('These lengths cannot meet at any angle. Check them against your tape.');

  const along = directionTo(first.from, start);
  const [exact] = [asideMm, -asideMm]
    .map((mm) => advance(advance(first.from, along, alongMm), leftOf(along), mm))
    .sort((a, b) => distance(a, first.to) - distance(b, first.to));
  const corner = roundedKeepingDistance(exact, [first.from, start]);
  const end = rounded(start);
  const [firstWall, secondWall] = [first, second].map((leg) => floor.walls.find(({ id }) => id === leg.wall.id));
  if (!firstWall || !secondWall) return refuse('One of those walls has been removed.');
  const walls = withPart(withPart(floor.walls, { ...firstWall, x2: corner.x, y2: corner.y }), {
    ...secondWall,
    x1: corner.x,
    y1: corner.y,
    x2: end.x,
    y2: end.y,
  });
  return { ...floor, walls };
}
