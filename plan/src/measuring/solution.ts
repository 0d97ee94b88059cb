// Turns solved lines into a floor, and checks that floor as the app will draw it.
import { distance, dot, midpoint, times } from '../geometry';
import { type Face, facesOfWall, type Layout, layoutOf, ROUNDING_MM, settled, type Space, spaceAfter } from '../layout';
import { type Floor, type Measurement, newId, type Outcome, type Units } from '../model';
import { floorRefusal, wallsRefusal } from './checks';
import { neighboursOf } from './contacts';
import { withContentsMoved } from './contents';
import { cornerNear, cornersOfFace, type FaceCorner } from './corners';
import { facesOfSpace, isUnchangedIn } from './enclosures';
import {
  actualOf,
  type CornerPlace,
  errorMmOf,
  holds,
  locate,
  type Located,
  measurementsOfWall,
  placesPart,
  relocate,
  typedOf,
} from './located';
import { STEP_MM } from './pieces';
import { directionOf, pointOf, vertexOf } from './quantities';
import { rebuild, type Rebuilt } from './rebuild';
import { outOfSquareMm } from './squareness';
import { measurementOn } from './stored';
import { missMm, type System } from './System';
import { cannotHold, gaveWayMessage, outOfSquareMessage } from './wording';

/** A measurement that could not hold, and is one no longer. */
export interface GaveWay {
  readonly measurement: Measurement;
  readonly was: number;
  /** Undefined if its corners are gone. */
  readonly now?: number;
  readonly message: string;
}

export interface OutOfSquare {
  readonly space: Space;
  readonly mm: number;
  readonly message: string;
}

export interface Solution {
  readonly floor: Floor;
  readonly gaveWay: readonly GaveWay[];
  /** The rooms that the change has left so far out of square that a tape may have been misread. */
  readonly outOfSquare: readonly OutOfSquare[];
  /** What part of the change was left undone, and why. */
  readonly leftUndone?: string;
  /** The same change with nothing giving way, where a room that is further out of square would hold it all. */
  readonly keepBoth?: () => Outcome<Solution>;
  /** Where a face of the floor before the change now is. */
  readonly faceAfter: (face: Face) => Face | undefined;
}

export interface Built extends Solution {
  /** The most that a measurement which holds is further out on the floor than it was on the lines. */
  readonly driftMm: number;
}

/** For a change that moves no wall. */
export const unsolved = (floor: Floor): Solution => ({
  floor,
  gaveWay: [],
  outOfSquare: [],
  faceAfter: (face) => face,
});

/** Two changes as one. */
export const inTurn = (first: Solution, next: Solution): Solution => ({
  floor: next.floor,
  gaveWay: [...first.gaveWay, ...next.gaveWay],
  outOfSquare: [...first.outOfSquare, ...next.outOfSquare].flatMap((each) => {
    const space = spaceAfter(
      layoutOf(first.outOfSquare.includes(each) ? first.floor : next.floor),
      layoutOf(next.floor),
      each.space,
    );
    return space ? { ...each, space } : [];
  }),
  faceAfter(face) {
    const between = first.faceAfter(face);
    return between && next.faceAfter(between);
  },
});

function placeAfter({ lines }: System, corner: FaceCorner): CornerPlace {
  const vertex = vertexOf(lines, corner);
  const way = directionOf(vertex.along);
  return { at: pointOf(vertex), inward: dot(way, corner.inward) < 0 ? times(way, -1) : way };
}

/** Thick walls can put a corner this far from where the lines say. */
const CORNER_REACH_MM = 60;

function faceAfter(system: System, after: Layout, face: Face): Face | undefined {
  if (after.solids === system.problem.layout.solids || isUnchangedIn(after, face)) return face;
  const places = Object.values(cornersOfFace(system.problem.layout, face)).map((corner) => placeAfter(system, corner));
  const middle = midpoint(places[0].at, places[1].at);
  const awayMm = ({ from, to }: Face): number => distance(midpoint(from, to), middle);
  return places
    .flatMap(({ at, inward }) => cornerNear(after, at, CORNER_REACH_MM, inward)?.face ?? [])
    .sort((a, b) => awayMm(a) - awayMm(b))[0];
}

/**
 * Whether a face of a room has been crushed to a sliver, cut in two or run into the next. Rounding alone can do the
 * last two, where walls are all but flush.
 */
export function hasBrokenFace(system: System, after: Layout): boolean {
  const { layout } = system.problem;
  const faces = [...system.spaces].flatMap((space) => (space ? facesOfSpace(layout, space) : []));
  return faces.some((face) => {
    if (face.lengthMm < 2 * CORNER_REACH_MM || isUnchangedIn(after, face)) return false;
    const { from, to } = cornersOfFace(layout, face);
    const start = pointOf(vertexOf(system.lines, from));
    const end = pointOf(vertexOf(system.lines, to));
    if (distance(start, end) < STEP_MM) return true;
    const isWhole = (now?: Face): boolean =>
      now !== undefined && Math.max(distance(now.from, start), distance(now.to, end)) <= CORNER_REACH_MM;
    return !facesOfWall(after, from.frame.wall.id).some(isWhole) && !isWhole(faceAfter(system, after, face));
  });
}

/** A thickness goes to every piece of its wall. */
function thicknessesAfter({ problem }: System, { changed }: Rebuilt, measurement: Measurement): Measurement[] {
  const frame = 'wallId' in measurement && problem.layout.frames.get(measurement.wallId);
  const walls = frame && changed.get(frame);
  if (!walls || measurement.kind !== 'thickness') return [measurement];
  return walls.map(({ id }, i) => (i === 0 ? measurement : { ...measurement, id: newId(), wallId: id }));
}

/** A wall that was only lengthened can still alter an untidy corner at its other end, so its neighbours' count too. */
function measurementsAtRisk(
  { problem: { layout, measurements }, located, walls }: System,
  { changed }: Rebuilt,
): Set<Located> {
  // A divider can be pushed by a wall far from the one that it was measured to.
  const dividers = layout.floor.dividers ? measurements.filter(({ kind }) => kind === 'divider') : [];
  const atRisk = new Set([...located, ...dividers.flatMap((each) => locate(layout, each) ?? [])]);
  for (const frame of changed.keys()) {
    for (const other of neighboursOf(layout, frame)) {
      for (const measurement of walls.has(other) ? [] : measurementsOfWall(measurements, other.wall.id)) {
        const found = locate(layout, measurement);
        if (found) atRisk.add(found);
      }
    }
  }
  return atRisk;
}

/** Whatever does not hold on the floor itself has given way, whether or not the solve meant it to. */
export function solutionOf(system: System, units: Units, rebuilt = rebuild(system)): Outcome<Built> {
  const { layout: before, measurements, fresh } = system.problem;
  const unfit = wallsRefusal([...rebuilt.changed.values()].flat(), units);
  if (unfit) return unfit;
  const moved = withContentsMoved(system, rebuilt.floor);
  const shell = layoutOf(moved);
  const refusal =
    (rebuilt.changed.size > 0 || moved.openings !== before.floor.openings) &&
    floorRefusal(system, rebuilt, shell, units);
  if (refusal) return refusal;

  const renamed = new Map<Measurement, Measurement[]>();
  const lost: { old: Located; now?: Located }[] = [];
  let driftMm = 0;
  for (const old of measurementsAtRisk(system, rebuilt)) {
    const { measurement, corners } = old;
    if (measurement.kind === 'thickness') {
      renamed.set(measurement, thicknessesAfter(system, rebuilt, measurement));
      continue;
    }
    const isUntouched = !placesPart(measurement) && corners.every(({ face }) => isUnchangedIn(shell, face));
    const now = isUntouched ? old : relocate(before, shell, old, (corner) => placeAfter(system, corner));
    if (now && holds(shell, now)) {
      const errorMm = errorMmOf(shell, now);
      const equation = errorMm > ROUNDING_MM && system.measured.find(({ located }) => located === old);
      if (equation) driftMm = Math.max(driftMm, errorMm - missMm(equation));
      if (now.measurement !== measurement) renamed.set(measurement, [now.measurement]);
      continue;
    }
    if (old === fresh.at(-1)) return cannotHold(before, old, units);
    renamed.set(measurement, []);
    lost.push({ old, now });
  }

  const kept = renamed.size > 0 ? measurements.flatMap((each) => renamed.get(each) ?? each) : [...measurements];
  const floor = settled(
    { ...shell.floor, ...((kept.length > 0 || moved.measurements) && { measurements: kept }) },
    before.floor,
  );
  const after = layoutOf(floor);
  const gaveWay = lost.map(({ old, now }): GaveWay => {
    const actual = now && actualOf(shell, now);
    const value = actual === undefined || old.measurement.kind === 'angle' ? actual : Math.round(actual);
    const message = gaveWayMessage(now ? after : before, now ?? old, value, units);
    return { measurement: old.measurement, was: typedOf(old.measurement), now: value, message };
  });
  return {
    floor,
    gaveWay,
    driftMm,
    outOfSquare: newlyOutOfSquare(system, after, units),
    faceAfter: (face) => faceAfter(system, after, face),
  };
}

function newlyOutOfSquare({ problem: { layout }, spaces, lines }: System, after: Layout, units: Units): OutOfSquare[] {
  if (lines.all.every(({ tilt }) => tilt === 0)) return [];
  return [...spaces].flatMap((whole) => {
    const face = whole && facesOfSpace(layout, whole)[0];
    const old = face && !isUnchangedIn(after, face) && face.space;
    const space = old && spaceAfter(layout, after, old);
    const mm = space ? outOfSquareMm(after, space) : 0;
    if (!old || !space || mm < STEP_MM || mm <= outOfSquareMm(layout, old) + 5) return [];
    // No tape can have been misread in a room that is still a sketch.
    if (!facesOfSpace(after, space.whole ?? space).some((each) => measurementOn(after, each))) return [];
    return { space, mm, message: outOfSquareMessage(after, space, mm, units) };
  });
}
