import {
  advance,
  cross,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  edgesOf,
  endOf,
  minus,
  nearest,
  rounded,
} from '../../geometry';
import {
  ACROSS_SINE,
  buriedMm,
  framesNear,
  framesThrough,
  isIndoors,
  JOIN_MM,
  type Layout,
  layoutOf,
  spaceAt,
} from '../../layout';
import {
  isRefusal,
  type Point,
  type Refusal,
  refuse,
  type Units,
  WALL_LENGTH_MM,
  WALL_THICKNESS_MM,
} from '../../model';
import { formatLength } from '../../units';
import { SAME_FACE_MM } from '../oneWall';
import { clearStretch, crossingsOf, EXACT_ENOUGH_MM } from '../typedWalls';
import { newWall } from '../walls';
import { extended, hasTypedCorner, headingOf, lengthOf, startFaceAheadMm, tapesOf, typedLeg, withHeight } from './legs';
import type { ClosingError, Leg, WallRun } from './types';

/** A run that comes back to within this share of its length was meant to close. */
const CLOSING_SHARE = 0.05;
/** A wall this near to the one ahead was meant to meet it. The third side of a skewed room may be further off. */
const NEAR_MISS_MM = 150;
const SKEW_SHARE = 0.02;
/** A miss that is only rounding needs no fitting. */
const ROUNDED_MISS_MM = 0.75;

function missAt(kind: ClosingError['kind'], end: Point, target: Point, exactMm: number): ClosingError | null {
  const gapMm = distance(end, target);
  return gapMm <= exactMm ? null : { kind, gapMm, target };
}

/** A gap that is square to the last wall could be one more wall, and a gap both ways could be two. */
function mayLackWalls(legs: readonly Leg[], gap: Point): boolean {
  const [first, last] = [legs[0], legs[legs.length - 1]].map(headingOf);
  const isAside = Math.abs(cross(last, gap)) >= WALL_LENGTH_MM.min;
  const turnsAtStart = Math.abs(cross(first, last)) > ACROSS_SINE;
  const isSkewed = legs.some(({ typed }) => hasTypedCorner(typed));
  return isAside && (!turnsAtStart || (!isSkewed && dot(last, gap) >= WALL_LENGTH_MM.min));
}

/** How far past a leg's end each face lies that it runs at. The block at an outside corner counts as well. */
function facesAheadMm(layout: Layout, leg: Leg): number[] {
  const way = headingOf(leg);
  return crossingsOf(layout, leg.to, way, WALL_THICKNESS_MM.max).flatMap(({ nearFaceMm, beyondEndMm }) => {
    const isMasonry = (mm: number): boolean =>
      isIndoors(layout, advance(leg.to, way, mm)) && !spaceAt(layout, advance(leg.to, way, mm));
    return beyondEndMm <= JOIN_MM || (isMasonry(nearFaceMm + JOIN_MM) && !isMasonry(nearFaceMm - JOIN_MM))
      ? nearFaceMm
      : [];
  });
}

function missAtCorner(layout: Layout, last: Leg, reachMm: number): ClosingError | null {
  const ends = layout.floor.walls.flatMap((wall) =>
    [endOf(wall, 'start'), endOf(wall, 'end')].map((corner) => ({ wall, corner })),
  );
  const near = nearest(ends, ({ corner }) => distance(corner, last.to), reachMm);
  if (!near) return null;
  // A run that comes along the outside of a room meets its corner on the outer face, a thickness from the line.
  const isOnFace = layout.solids.some((ring) =>
    edgesOf(ring).some((edge) => distanceToSegment(last.to, edge) <= EXACT_ENOUGH_MM),
  );
  return near.wall.body && isOnFace ? null : missAt('corner', last.to, near.corner, EXACT_ENOUGH_MM);
}

/** Null if the run, with this leg added, meets exactly or comes near nothing. */
export function closingError(run: WallRun, last: Leg): ClosingError | null {
  if (last.bay) return null;
  const layout = layoutOf(run.floor);
  const legs = [...run.legs, last];
  const runMm = legs.reduce((sumMm, leg) => sumMm + lengthOf(leg), 0);
  const reachMm = Math.min(Math.max(NEAR_MISS_MM, legs.length >= 3 ? runMm * SKEW_SHARE : 0), lengthOf(last) / 2);
  const nearestMm = last.isShared ? undefined : nearest(facesAheadMm(layout, last), Math.abs, reachMm);
  // Where two faces are nearly in line, the run closes on the one that it began on.
  const startFaceMm = startFaceAheadMm(run, last) ?? Infinity;
  const aheadMm = Math.abs(startFaceMm - (nearestMm ?? NaN)) <= SAME_FACE_MM ? startFaceMm : nearestMm;

  const tapes = tapesOf(legs);
  const [start, end] = [tapes[0].from, tapes[tapes.length - 1].to];
  // A first leg along an old wall may only say where the new walls begin.
  const endsElsewhere =
    legs[0].isShared &&
    aheadMm !== undefined &&
    distance(start, end) > 2 * NEAR_MISS_MM &&
    !legs.some(({ typed }) => hasTypedCorner(typed));
  const builds = legs.filter(({ isShared }) => !isShared).length >= 2;
  if (legs.length >= 3 && builds && !endsElsewhere && distance(start, end) <= runMm * CLOSING_SHARE) {
    const miss = missAt('start', end, start, ROUNDED_MISS_MM);
    return miss && { ...miss, isDoubtful: !last.isShared && mayLackWalls(legs, minus(start, end)) };
  }
  if (last.isShared) return null;
  if (aheadMm === undefined) return missAtCorner(layout, last, reachMm);
  return missAt(aheadMm > 0 ? 'short' : 'past', last.to, advance(last.to, headingOf(last), aheadMm), EXACT_ENOUGH_MM);
}

/** How much longer each leg must be for the run to end on its target, with every wall keeping its direction. */
function stretchesToMeet(legs: readonly Leg[], gap: Point): Map<Leg, number> | undefined {
  const last = legs[legs.length - 1];
  const way = headingOf(last);
  if (Math.abs(cross(way, gap)) <= ROUNDED_MISS_MM) return new Map([[last, dot(way, gap)]]);
  for (const other of legs.slice(0, -1).reverse()) {
    if (!other.typed) break;
    const sine = cross(headingOf(other), way);
    if (other.isShared || Math.abs(sine) < 2 * ACROSS_SINE) continue;
    const [otherMm, lastMm] = [cross(gap, way) / sine, cross(headingOf(other), gap) / sine];
    if (Math.min(lengthOf(other) + otherMm, lengthOf(last) + lastMm) > WALL_LENGTH_MM.min) {
      return new Map([
        [other, otherMm],
        [last, lastMm],
      ]);
    }
  }
  return undefined;
}

/** The run as a sketch that closes: its last legs are drawn again, a little longer or shorter than they were typed. */
export function fittedRun(run: WallRun, last: Leg, miss: ClosingError, units: Units): WallRun | undefined {
  const legs = [...run.legs, last];
  const stretches = stretchesToMeet(legs, minus(miss.target, tapesOf(legs)[legs.length - 1].to));
  if (!stretches) return undefined;
  const first = legs.findIndex((leg) => stretches.has(leg));
  let fitted = run;
  while (fitted.previous && fitted.legs.length > first) fitted = fitted.previous;
  for (const leg of legs.slice(first)) {
    const again = leg.typed && typedLeg(fitted, leg.typed, lengthOf(leg) + (stretches.get(leg) ?? 0));
    const next = again && extended(fitted, again, units);
    if (!next || isRefusal(next)) return undefined;
    fitted = next;
  }
  return fitted.isClosed ? fitted : undefined;
}

/** A typed wall that goes on through another, and ends on nothing, was misread. */
export function overrunRefusal({ floor }: WallRun, leg: Leg, units: Units): Refusal | undefined {
  if (leg.isShared || leg.bay) return undefined;
  const crossings = crossingsOf(layoutOf(floor), leg.from, headingOf(leg));
  const reachesMm = crossings.flatMap(({ nearFaceMm, frame, beyondEndMm }) =>
    frame.wall.body && beyondEndMm < -JOIN_MM && nearFaceMm > JOIN_MM ? nearFaceMm : [],
  );
  const [aheadMm, lengthMm] = [Math.min(...reachesMm), lengthOf(leg)];
  const endsOnWall = crossings.some(({ nearFaceMm }) => Math.abs(nearFaceMm - lengthMm) <= EXACT_ENOUGH_MM);
  if (endsOnWall || lengthMm - aheadMm <= NEAR_MISS_MM) return undefined;
  const [over, ahead] = [lengthMm - aheadMm, aheadMm].map((mm) => formatLength(mm, units));
  return refuse(`That is ${over} too long: the wall ahead is ${ahead} away.`);
}

/**
 * The wall that would close a run. One that began on other walls closes on the first wall ahead, and any other goes
 * back to where its first length was measured from. Its length is worked out and not typed, so it is no measurement.
 */
export function closingLeg(run: WallRun, ahead: Point, heightMm?: number): Leg | undefined {
  const { floor, at, legs } = run;
  if (legs.length === 0 || legs[legs.length - 1].bay) return undefined;
  const layout = layoutOf(floor);
  const beganOnWall =
    legs[0].isShared ||
    framesThrough(framesNear(layout), endOf(legs[0].wall, 'start')).some(
      ({ wall }) => wall.body && wall.id !== legs[0].wall.id,
    );
  const reachesMm = crossingsOf(layout, at, ahead)
    .map(({ nearFaceMm }) => nearFaceMm)
    .filter((mm) => mm > JOIN_MM);
  if (beganOnWall && reachesMm.length > 0) {
    const lengthMm = Math.min(...reachesMm) - buriedMm(layout, at, ahead);
    return { ...typedLeg(run, { direction: ahead, lengthMm, heightMm }), typed: undefined };
  }
  if (legs.length < 2 || legs[0].isShared) return undefined;
  const start = rounded(legs[0].from);
  return {
    ...clearStretch(layout, { from: at, to: start }, directionTo(at, start)),
    wall: withHeight(newWall(at, start), heightMm),
  };
}
