import {
  advance,
  directionTo,
  distance,
  distanceToSegment,
  edgesOf,
  midpoint,
  mmAlong,
  pointOnWall,
  leftOf,
  type Ring,
  type Segment,
  times,
  type WallFrame,
} from '../geometry';
import type { Side } from '../model';
import { ringsOf } from './enclosedSpaces';
import { exposuresOn } from './exposure';
import { buriedMm, framesNear, spaceAt } from './queries';
import { memoize } from './memoize';
import { JOIN_MM, ROUNDING_MM } from './tolerances';
import type { Face, Layout, Space } from './types';

/** Drops the points that only rounding keeps off a straight line. */
export function straightened(ring: Ring): Ring {
  const bendMm = (i: number, from = ring[(i + ring.length - 1) % ring.length]): number =>
    distanceToSegment(ring[i], { from, to: ring[(i + 1) % ring.length] });
  const sharpest = ring.reduce((best, _, i) => (bendMm(i) > bendMm(best) ? i : best), 0);
  const kept = [ring[sharpest]];
  for (let step = 1; step < ring.length; step++) {
    const i = (sharpest + step) % ring.length;
    if (bendMm(i, kept[kept.length - 1]) > ROUNDING_MM) kept.push(ring[i]);
  }
  return kept;
}

function facesRound(layout: Layout, ring: Ring, spaceBefore: (edge: Segment) => Space | null): Face[] {
  const edges = edgesOf(straightened(ring));
  const search = framesNear(layout);
  const wallsOnEdges = edges.map((edge) =>
    exposuresOn(edge, search)
      .filter(({ frame }) => frame.wall.body)
      .sort((a, b) => b.toMm - b.fromMm - (a.toMm - a.fromMm))
      .map(({ frame, side }) => ({ wallId: frame.wall.id, side })),
  );
  return edges.flatMap(({ from, to }, i) => {
    const walls = wallsOnEdges[i];
    const meets = {
      from: wallsOnEdges[(i + edges.length - 1) % edges.length],
      to: wallsOnEdges[(i + 1) % edges.length],
    };
    if (walls.length === 0) return [];
    return { from, to, lengthMm: Math.round(distance(from, to)), walls, meets, space: spaceBefore({ from, to }) };
  });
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
  const faces = knownBySpace.get(space) ?? ringsOf(space).flatMap((ring) => facesRound(layout, ring, () => space));
  knownBySpace.set(space, faces);
  return faces;
}

function facesIndoors(layout: Layout): Face[] {
  const done = new Set<Space>();
  return layout.spaces.flatMap((space) => {
    const { whole } = space;
    if (!whole) return facesRoundSpace(layout, space);
    if (done.has(whole)) return [];
    done.add(whole);
    const partBefore = ({ from, to }: Segment): Space =>
      spaceAt(layout, advance(midpoint(from, to), leftOf(directionTo(from, to)), JOIN_MM + 1)) ?? space;
    return ringsOf(whole).flatMap((ring) => facesRound(layout, ring, partBefore));
  });
}

// Keyed by the spaces, which layouts with the same walls and dividers share.
const known = new WeakMap<Layout['spaces'], readonly Face[]>();

/** Every length that a tape could take along a wall, indoors and out. */
export function facesOf(layout: Layout): readonly Face[] {
  const faces = known.get(layout.spaces) ?? [
    ...facesIndoors(layout),
    ...[...layout.frames.values()].flatMap((frame) => (frame.wall.body ? [] : [lineAsFace(layout, frame)])),
    ...layout.outsides.flatMap((ring) => facesRound(layout, ring, () => null)),
  ];
  known.set(layout.spaces, faces);
  return faces;
}

const facesByWall = memoize((faces: readonly Face[]) => {
  const byWall = new Map<string, Set<Face>>();
  for (const face of faces) {
    for (const { wallId } of face.walls) byWall.set(wallId, (byWall.get(wallId) ?? new Set<Face>()).add(face));
  }
  return byWall;
});

/** Those that look into a room come first. */
export const facesOfWall = (layout: Layout, wallId: string): Face[] => [
  ...(facesByWall(facesOf(layout)).get(wallId) ?? []),
];

/** In order from the wall's start. */
export function facesOnSide(layout: Layout, wallId: string, side: Side): Face[] {
  const frame = layout.frames.get(wallId);
  if (!frame) return [];
  const alongMm = (face: Face): number => mmAlong(frame, midpoint(face.from, face.to));
  return facesOfWall(layout, wallId)
    .filter((face) => face.walls.some((shown) => shown.wallId === wallId && shown.side === side))
    .sort((a, b) => alongMm(a) - alongMm(b));
}
