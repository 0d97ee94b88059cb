import {
  advance,
  boxAround,
  centreOfBox,
  cross,
  directionTo,
  distance,
  distanceToSegment,
  edgesOf,
  indexByBox,
  leftOf,
  midpoint,
  minus,
  type Ring,
  ringContains,
  signedAreaMm2,
} from '../geometry';
import type { Point } from '../model';
import { memoize } from './memoize';
import { grow, reversed, subtract } from './polygons';
import { JOIN_MM, ROUNDING_MM } from './tolerances';
import type { Space } from './types';

/** A hair over half, so that a gap of exactly the join distance closes. */
const HALF_GAP_MM = JOIN_MM / 2 + 0.125;
/** Square corners that face each other diagonally close from further apart. */
const PINCH_MM = 2 * HALF_GAP_MM * Math.SQRT2;

export const ringsOf = ({ outline, islands }: Space): Ring[] => [outline, ...islands];

export const spaceContains = ({ outline, islands }: Space, point: Point): boolean =>
  ringContains(outline, point) && !islands.some((island) => ringContains(island, point));

/** A point just inside a clockwise ring, which cannot lie on a ring that touches it. */
function justInside(ring: Ring): Point {
  const { from, to } = edgesOf(ring).reduce((a, b) => (distance(b.from, b.to) > distance(a.from, a.to) ? b : a));
  return advance(midpoint(from, to), leftOf(directionTo(from, to)), -0.05);
}

/** Gives each hole the clockwise rings that stand directly in it. */
export function nest(rings: readonly Ring[]): Space[] {
  const spaces: { outline: Ring; islands: Ring[]; areaMm2: number; grossMm2: number }[] = [];
  const islands: Ring[] = [];
  for (const ring of rings) {
    const areaMm2 = -signedAreaMm2(ring);
    if (areaMm2 > 0) spaces.push({ outline: ring, islands: [], areaMm2, grossMm2: areaMm2 });
    else islands.push(ring);
  }
  for (const island of islands) {
    const point = justInside(island);
    const islandMm2 = signedAreaMm2(island);
    let host: (typeof spaces)[number] | undefined;
    for (const space of spaces) {
      const isTighter = space.grossMm2 > islandMm2 && (!host || space.grossMm2 < host.grossMm2);
      if (isTighter && ringContains(space.outline, point)) host = space;
    }
    if (!host) continue;
    host.islands.push(island);
    host.areaMm2 -= islandMm2;
  }
  return spaces;
}

/** Whether a corner of masonry that juts into the space comes within a closable gap of another face. */
function isPinched(space: Space): boolean {
  const rings = ringsOf(space);
  const jutting: Point[] = [];
  for (const ring of rings) {
    for (let i = 0, a = ring[ring.length - 2], b = ring[ring.length - 1]; i < ring.length; a = b, b = ring[i++]) {
      if ((b.x - a.x) * (ring[i].y - b.y) > (b.y - a.y) * (ring[i].x - b.x)) jutting.push(b);
    }
  }
  if (jutting.length === 0) return false;
  const edgesNear = indexByBox(rings.flatMap(edgesOf), ({ from, to }) => boxAround([from, to]));
  return jutting.some((corner) =>
    edgesNear(boxAround([corner], PINCH_MM)).some(
      (edge) =>
        edge.from !== corner &&
        edge.to !== corner &&
        cross(directionTo(edge.from, edge.to), minus(corner, edge.from)) <= ROUNDING_MM &&
        distanceToSegment(corner, edge) <= PINCH_MM,
    ),
  );
}

/** The pieces of a space that are left when some clockwise rings are taken out. */
export const spaceWithout = (space: Space, taken: readonly Ring[]): Space[] =>
  nest(subtract(ringsOf(space).map(reversed), taken).map(reversed));

const grownSpace = (space: Space, byMm: number): Space[] =>
  nest(grow(ringsOf(space).map(reversed), byMm).map(reversed));

/** Shrinking a space parts it at every small gap. That is costly, so only a space that has such a gap is shrunk. */
export const withGapsClosed = memoize((space: Space): Space[] =>
  isPinched(space) ? grownSpace(space, -HALF_GAP_MM).flatMap((part) => grownSpace(part, HALF_GAP_MM)) : [space],
);

function perimeterMm(ring: Ring): number {
  let mm = 0;
  for (let i = 0, a = ring[ring.length - 1]; i < ring.length; a = ring[i++]) mm += distance(a, ring[i]);
  return mm;
}

export function fitsCircle(space: Space, diameterMm: number): boolean {
  const radiusMm = diameterMm / 2;
  if (space.areaMm2 < Math.PI * radiusMm ** 2) return false;
  // Strips as wide as the radius along all the walls would not cover so large a floor.
  if (space.islands.length === 0 && space.areaMm2 > radiusMm * perimeterMm(space.outline)) return true;
  const middle = centreOfBox(boxAround(space.outline));
  const rings = ringsOf(space);
  const fitsInMiddle =
    spaceContains(space, middle) &&
    rings.every((ring) => edgesOf(ring).every((edge) => distanceToSegment(middle, edge) >= radiusMm));
  return fitsInMiddle || grow(rings.map(reversed), -radiusMm, 'round').length > 0;
}
