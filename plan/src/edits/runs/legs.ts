// Turns what was typed or dragged into walls. Nothing here solves or records a measurement.
import {
  advance,
  cross,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  endOf,
  meetingPoint,
  midpoint,
  minus,
  mmAlong,
  rounded,
  type Segment,
  times,
} from '../../geometry';
import {
  ACROSS_SINE,
  ALONGSIDE_SINE,
  buriedMm,
  framesNear,
  framesThrough,
  JOIN_MM,
  type Layout,
  layoutOf,
  spaceAt,
} from '../../layout';
import {
  type Floor,
  isRefusal,
  type Outcome,
  type Point,
  type Units,
  type Wall,
  WALL_LENGTH_MM,
  WALL_THICKNESS_MM,
} from '../../model';
import { withFacesOn } from '../oneWall';
import { onFaceMeasured, wallsBeyondShared, withEndsCarriedOn } from '../sharedWalls';
import { carriedToLine, crossingsOf, EXACT_ENOUGH_MM, roundedKeepingDistance } from '../typedWalls';
import { cornerBlockMm, lengthened } from '../wallEnds';
import { addWalls, newWall, WALL_IS_THERE } from '../walls';
import { bayFrom, bayLeg, closesBay, withBayOpened } from './bays';
import type { Leg, TypedWall, WallRun } from './types';

/** Three walls that stand out from a room's wall by less than this are a chimney breast, and not a cupboard. */
export const DEEPEST_BREAST_MM = 599;

export const headingOf = ({ from, to }: Segment): Point => directionTo(from, to);
export const lengthOf = ({ from, to }: Segment): number => distance(from, to);

export const startRun = (floor: Floor, at: Point): WallRun => ({ floor, at, legs: [] });

/** The floor as it was before the run began. */
export const floorBefore = (run: WallRun): Floor => (run.previous ? floorBefore(run.previous) : run.floor);

/** A tape that runs along a wall follows it, though that wall is a little out of true. */
function alongHost(layout: Layout, at: Point, direction: Point): Point {
  const ahead = advance(at, direction, WALL_LENGTH_MM.min);
  const host = framesThrough(framesNear(layout), at).find(
    (frame) =>
      Math.abs(cross(frame.along, direction)) <= 2 * ALONGSIDE_SINE && distanceToSegment(ahead, frame) <= 2 * JOIN_MM,
  );
  return host ? times(host.along, Math.sign(dot(host.along, direction))) : direction;
}

/** The next wall, measured from the face of whatever it starts on. */
export function typedLeg({ floor, at, legs }: WallRun, typed: TypedWall, lengthMm = typed.lengthMm): Leg {
  const layout = layoutOf(floor);
  const last = legs.at(-1);
  const bay = last?.bay ?? (typed.isBaySide ? bayFrom(layout, at, typed.direction) : undefined);
  if (bay) return bayLeg(bay, last?.bay ? at : bay.from, typed);
  const direction = hasTypedCorner(typed) ? typed.direction : alongHost(layout, at, typed.direction);
  const from = advance(at, direction, buriedMm(layout, at, direction));
  const to = roundedKeepingDistance(advance(from, direction, lengthMm), [from]);
  const leg = onFaceMeasured(layout, last, { from, to, wall: newWall(at, carriedToLine(layout, to, direction)) });
  return { ...leg, typed, wall: withHeight(leg.wall, typed.heightMm) };
}

export const hasTypedCorner = (typed: TypedWall | undefined): boolean =>
  (typed?.cornerDeg ?? typed?.diagonalMm) !== undefined;

export const withHeight = (wall: Wall, heightMm: number | undefined): Wall => (heightMm ? { ...wall, heightMm } : wall);

/** A leg that ends on the block of an outside corner joins the wall there, which is carried on through the block. */
function joinedAtBlock(floor: Floor, leg: Leg): { prepared: Floor; wall: Wall } {
  const layout = layoutOf(floor);
  const way = headingOf(leg);
  for (const { frame, nearFaceMm, lineMm, beyondEndMm } of crossingsOf(layout, leg.to, way, WALL_THICKNESS_MM.max)) {
    const end = mmAlong(frame, leg.to) < frame.lengthMm / 2 ? 'start' : 'end';
    if (Math.abs(nearFaceMm) > EXACT_ENOUGH_MM || beyondEndMm <= JOIN_MM || !frame.wall.body) continue;
    const blockMm = cornerBlockMm(layout, frame, end);
    if (beyondEndMm > blockMm + JOIN_MM) continue;
    const { x, y } = rounded(advance(leg.to, way, lineMm));
    return { prepared: lengthened(floor, frame.wall.id, end, blockMm), wall: { ...leg.wall, x2: x, y2: y } };
  }
  const end = rounded(carriedToLine(layout, leg.to, way));
  const isShort = leg.typed && distance(endOf(leg.wall, 'end'), leg.to) <= 1;
  return { prepared: floor, wall: isShort ? { ...leg.wall, x2: end.x, y2: end.y } : leg.wall };
}

/** How far past a leg's end lies the face that its run began on, taken as an endless line. */
export function startFaceAheadMm(run: WallRun, leg: Leg): number | undefined {
  const [first] = run.legs;
  if (run.legs.length < 2 || first.isShared || first.bay) return undefined;
  const host = framesThrough(framesNear(layoutOf(floorBefore(run))), endOf(first.wall, 'start')).find(
    ({ wall, along }) => wall.body && Math.abs(cross(along, headingOf(first))) > ACROSS_SINE,
  );
  const met = host && meetingPoint(leg.to, headingOf(leg), first.from, host.along);
  return met ? dot(minus(met, leg.to), headingOf(leg)) : undefined;
}

/** The floor with its faces brought to the leg, and the walls that are then lacking if the leg runs along any. */
export function sharingOf(run: WallRun, leg: Leg): { prepared: Floor; lacking?: Wall[] } {
  if (leg.bay) return { prepared: run.floor };
  // A leg that comes back to the wall where the run began closes a room, whose last side lies along that wall.
  const isBack = Math.abs(startFaceAheadMm(run, leg) ?? Infinity) <= EXACT_ENOUGH_MM;
  const floor = isBack ? withFacesOn(run.floor, { from: leg.to, to: run.legs[0].from }) : run.floor;
  const prepared = withEndsCarriedOn(withFacesOn(floor, leg), leg);
  return { prepared, lacking: wallsBeyondShared(layoutOf(prepared), leg) };
}

/** The three walls of a chimney breast, with their thickness inside it, if the run has just closed one. */
function breastWalls(run: WallRun, legs: readonly Leg[]): Wall[] | undefined {
  const built = legs.slice(legs.findIndex(({ isShared }) => !isShared));
  if (built.length !== 3 || built.some(({ isShared, bay }) => isShared || bay)) return undefined;
  const [out, front, back] = built;
  const layout = layoutOf(floorBefore(run));
  const room = spaceAt(layout, midpoint(front.from, front.to));
  const isOnWall = (point: Point): boolean => framesThrough(framesNear(layout), point).some(({ wall }) => wall.body);
  const isBreast =
    room &&
    Math.max(lengthOf(out), lengthOf(back)) <= DEEPEST_BREAST_MM &&
    dot(headingOf(out), headingOf(back)) < 0 &&
    isOnWall(endOf(out.wall, 'start')) &&
    isOnWall(endOf(back.wall, 'end'));
  const body = cross(headingOf(out), minus(front.to, front.from)) > 0 ? 'right' : 'left';
  return isBreast ? built.map(({ wall }) => ({ ...wall, body, isPier: true })) : undefined;
}

/** Adds the leg's wall, or only what is lacking of it where it runs along walls that are there. */
export function extended(run: WallRun, next: Leg, units: Units): Outcome<WallRun> {
  const { lacking, ...sharing } = sharingOf(run, next);
  const { prepared, wall } =
    lacking || next.bay ? { ...sharing, wall: next.wall } : joinedAtBlock(sharing.prepared, next);
  const reachesOn = wallsBeyondShared(layoutOf(run.floor), next)?.length !== 0;
  if (lacking?.length === 0 && ((!next.typed && !reachesOn) || doublesBack(run, next))) return WALL_IS_THERE;
  const leg = { ...next, wall, isShared: lacking !== undefined };
  const legs = [...run.legs, leg];

  const breast = breastWalls(run, legs);
  const walls = breast ?? lacking?.map((each) => withHeight(each, wall.heightMm)) ?? [leg.wall];
  const others = breast && prepared.walls.filter(({ id }) => breast.every((side) => side.id !== id));
  const added = others
    ? addWalls({ ...run.floor, walls: others }, walls, units)
    : addWalls(run.floor, walls, units, prepared);
  if (isRefusal(added)) return added;

  const opensBay = leg.bay && closesBay(leg);
  const floor = leg.bay && opensBay ? withBayOpened(added, { from: leg.bay.from, to: leg.to }) : added;
  const hasNewRoom = !leg.bay && layoutOf(floor).spaces.length > layoutOf(run.floor).spaces.length;
  const isClosed = Boolean(breast ?? opensBay) || hasNewRoom || isLoop(legs);
  return { floor, at: endOf(leg.wall, 'end'), legs, previous: run, isClosed };
}

function doublesBack({ legs }: WallRun, next: Leg): boolean {
  const last = legs.at(-1);
  return last !== undefined && !last.isShared && dot(headingOf(last), headingOf(next)) < -0.5;
}

/**
 * Where the tape lay for each leg. The pen follows an old wall's line, which may be its far face, so such a leg is moved
 * across to meet the new wall beside it.
 */
export function tapesOf(legs: readonly Leg[]): Segment[] {
  return legs.map((leg, i) => {
    if (!leg.isShared) return leg;
    const [before, after] = [legs[i - 1], legs[i + 1]].map((other?: Leg) => (other?.isShared ? undefined : other));
    const on = before?.to ?? after?.from;
    const across = (point: Point): Point =>
      on ? advance(on, headingOf(leg), dot(minus(point, on), headingOf(leg))) : point;
    return { from: before?.to ?? across(leg.from), to: after?.from ?? across(leg.to) };
  });
}

export function isLoop(legs: readonly Leg[]): boolean {
  const tapes = tapesOf(legs);
  return legs.length > 2 && distance(tapes[0].from, tapes[tapes.length - 1].to) <= JOIN_MM;
}
