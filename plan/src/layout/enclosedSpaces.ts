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
import { isClearHole } from './clearHoles';
import { memoize } from './memoize';
import { grow, reversed } from './polygons';
import { JOIN_MM, ROUNDING_MM } from './tolerances';
import type { Space } from './types';

/** What the masonry leaves open. */
export interface Enclosure {
  readonly outsides: readonly Ring[];
  /** Every enclosed part, however narrow. */
  readonly enclosed: readonly Space[];
}

/** A hair over half, so that a gap of exactly the join distance closes. */
const HALF_GAP_MM = JOIN_MM / 2 + 0.125;
/** Square corners that face each other diagonally close from further apart. */
const PINCH_MM = 2 * HALF_GAP_MM * Math.SQRT2;
const BORDER_MM = 1000;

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

const grownSpace = (space: Space, byMm: number): Space[] =>
  nest(grow(ringsOf(space).map(reversed), byMm).map(reversed));

/** Shrinking a space parts it at every small gap. That is costly, so only a space that has such a gap is shrunk. */
function withGapsClosed(space: Space): Space[] {
  return isPinched(space) ? grownSpace(space, -HALF_GAP_MM).flatMap((part) => grownSpace(part, HALF_GAP_MM)) : [space];
}

/** It is convex and empty, so it has no islands and no gaps to close. */
const spaceInClearHole = memoize((outline: Ring): Space => ({
  outline,
  islands: [],
  areaMm2: -signedAreaMm2(outline),
}));

export function enclosureOf(masonry: readonly Ring[]): Enclosure {
  if (masonry.length === 0) return { outsides: [], enclosed: [] };
  // Inside a border round the whole plan, the outdoors is a space like any other.
  const { minX, minY, maxX, maxY } = boxAround(masonry.flat(), BORDER_MM);
  const border = [
    { x: minX, y: minY },
    { x: minX, y: maxY },
    { x: maxX, y: maxY },
    { x: maxX, y: minY },
  ];
  const spaces = nest([border, ...masonry.filter((ring) => !isClearHole(ring))]).flatMap(withGapsClosed);
  for (const ring of masonry) if (isClearHole(ring)) spaces.push(spaceInClearHole(ring));
  const isOutdoors = ({ outline: [{ x }] }: Space): boolean => x < minX + BORDER_MM / 2 || x > maxX - BORDER_MM / 2;
  return { outsides: spaces.find(isOutdoors)?.islands ?? [], enclosed: spaces.filter((space) => !isOutdoors(space)) };
}

export function fitsCircle(space: Space, diameterMm: number): boolean {
  const radiusMm = diameterMm / 2;
  if (space.areaMm2 < Math.PI * radiusMm ** 2) return false;
  const middle = centreOfBox(boxAround(space.outline));
  const rings = ringsOf(space);
  const fitsInMiddle =
    spaceContains(space, middle) &&
    rings.every((ring) => edgesOf(ring).every((edge) => distanceToSegment(middle, edge) >= radiusMm));
  return fitsInMiddle || grow(rings.map(reversed), -radiusMm, 'round').length > 0;
}
