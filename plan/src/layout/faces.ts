import {
  advance,
  directionTo,
  distance,
  distanceToSegment,
  midpoint,
  mmAlong,
  pointOnWall,
  leftOf,
  type Ring,
  type Segment,
  times,
  type WallFrame,
} from '../geometry';
import type { Point, Side, WallSide } from '../model';
import { ringsOf } from './enclosedSpaces';
import { type Exposure, exposuresRound } from './exposure';
import { buriedMm, framesNear, spaceAt } from './queries';
import { memoize } from './memoize';
import { JOIN_MM, ROUNDING_MM } from './tolerances';
import type { Face, Layout, Space } from './types';

/** Drops the points that only rounding keeps off a straight line. */
export function straightened(ring: Ring): Ring {
  const count = ring.length;
  const bendMm = (i: number, from: Point): number => distanceToSegment(ring[i], { from, to: ring[(i + 1) % count] });
  const bendsMm = ring.map((_, i) => bendMm(i, ring[(i + count - 1) % count]));
  let last = bendsMm.indexOf(Math.max(...bendsMm));
  const kept = [ring[last]];
  for (let step = 1, i = (last + 1) % count; step < count; step++, i = (i + 1) % count) {
    if ((i === (last + 1) % count ? bendsMm[i] : bendMm(i, ring[last])) > ROUNDING_MM) kept.push(ring[(last = i)]);
  }
  return kept;
}

/** The longest share first. */
function settledSidesOf(exposures: readonly Exposure[]): WallSide[] {
  const shown = exposures.filter(({ frame }) => frame.wall.body);
  if (shown.length > 1) shown.sort((a, b) => b.toMm - b.fromMm - (a.toMm - a.fromMm));
  return shown.map(({ frame, side }) => ({ wallId: frame.wall.id, side }));
}

function facesRound(
  layout: Layout,
  rings: readonly Ring[],
  spaceBefore: (edge: Segment) => Space | null,
  frames?: readonly WallFrame[],
): Face[] {
  const faces: Face[] = [];
  for (const ring of rings) {
    const corners = straightened(ring);
    exposuresRound(corners, framesNear(layout), frames)
      .map(settledSidesOf)
      .forEach((walls, i, all) => {
        if (walls.length === 0) return;
        const next = (i + 1) % all.length;
        const from = corners[i];
        const to = corners[next];
        const meets = { from: all[(i + all.length - 1) % all.length], to: all[next] };
        faces.push({
          from,
          to,
          lengthMm: Math.round(distance(from, to)),
          walls,
          meets,
          space: spaceBefore({ from, to }),
        });
      });
  }
  return faces;
}

/** An undecided wall has no faces yet, so it is measured along its line, clear of the settled walls at its ends. */
function lineAsFace(layout: Layout, frame: WallFrame): Face {
  const back = times(frame.along, -1);
  const from = advance(frame.from, frame.along, buriedMm(layout, frame.from, frame.along));
  const to = advance(frame.to, back, buriedMm(layout, frame.to, back));
  const ends = distance(directionTo(from, to), frame.along) < 1 ? { from, to } : { from: frame.from, to: frame.to };
  return {
    ...ends,
    lengthMm: Math.round(distance(ends.from, ends.to)),
    walls: [{ wallId: frame.wall.id, side: 'left' }],
    meets: { from: [], to: [] },
    space: spaceAt(layout, pointOnWall(frame, frame.lengthMm / 2, frame.leftMm + ROUNDING_MM)) ?? null,
  };
}

// A space that an edit did not touch is the same object afterwards, and keeps its faces.
const knownBySpace = new WeakMap<Space, Face[]>();

/** The faces round a room that no divider cuts. */
export function facesRoundSpace(layout: Layout, space: Space): Face[] {
  let faces = knownBySpace.get(space);
  if (!faces) knownBySpace.set(space, (faces = facesRound(layout, ringsOf(space), () => space, space.frames)));
  return faces;
}

function facesRoundDivided(layout: Layout, whole: Space, firstPart: Space): Face[] {
  const partBefore = ({ from, to }: Segment): Space =>
    spaceAt(layout, advance(midpoint(from, to), leftOf(directionTo(from, to)), JOIN_MM + 1)) ?? firstPart;
  return facesRound(layout, ringsOf(whole), partBefore);
}

function deriveFaces(layout: Layout): Face[] {
  const faces: Face[] = [];
  layout.spaces.forEach((space, i) => {
    const { whole } = space;
    if (!whole) faces.push(...facesRoundSpace(layout, space));
    else if (whole !== layout.spaces[i - 1]?.whole) faces.push(...facesRoundDivided(layout, whole, space));
  });
  layout.frames.forEach((frame) => frame.wall.body ?? faces.push(lineAsFace(layout, frame)));
  return faces.concat(facesRound(layout, layout.outsides, () => null));
}

// Keyed by the spaces, which layouts with the same walls and dividers share.
const known = new WeakMap<Layout['spaces'], readonly Face[]>();

/** Every length that a tape could take along a wall, indoors and out. */
export function facesOf(layout: Layout): readonly Face[] {
  let faces = known.get(layout.spaces);
  if (!faces) known.set(layout.spaces, (faces = deriveFaces(layout)));
  return faces;
}

const facesByWall = memoize((faces: readonly Face[]) => {
  const byWall = new Map<string, Face[]>();
  faces.forEach((face) => {
    for (let i = 0; i < face.walls.length; i++) {
      const { wallId } = face.walls[i];
      const own = byWall.get(wallId);
      if (!own) byWall.set(wallId, [face]);
      else if (own[own.length - 1] !== face) own.push(face);
    }
  });
  return byWall;
});

/** Those that look into a room come first. */
export const facesOfWall = (layout: Layout, wallId: string): readonly Face[] =>
  facesByWall(facesOf(layout)).get(wallId) ?? [];

/** In order from the wall's start. */
export function facesOnSide(layout: Layout, wallId: string, side: Side): Face[] {
  const frame = layout.frames.get(wallId);
  if (!frame) return [];
  const alongMm = (face: Face): number => mmAlong(frame, midpoint(face.from, face.to));
  return facesOfWall(layout, wallId)
    .filter((face) => face.walls.some((shown) => shown.wallId === wallId && shown.side === side))
    .sort((a, b) => alongMm(a) - alongMm(b));
}
