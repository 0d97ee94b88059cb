import {
  advance,
  cross,
  directionTo,
  distance,
  gapBetween,
  leftOf,
  nearest,
  nearestOnSegment,
  type Segment,
} from '../geometry';
import type { Storey } from '../storeys';
import { atHeight, dot3, offsetBetween, type Point3, pointAlongRay, spanMm } from './point3';
import { type Aim, type Catch, catchesOf } from './tapeCatches';
import type { TapedSide, TapedThing } from './tapeTargets';

export interface TapeEnd extends Point3 {
  readonly thing: TapedThing;
  /** All that its tap may have meant. */
  readonly catches: readonly Catch[];
}

/** One way to read two taps: square between a side under each. */
interface Pairing {
  readonly ends: readonly [Point3, Point3];
  readonly things: readonly [TapedThing, TapedThing];
  readonly doubt: number;
}

/** A tape that slopes or slants by less than this was meant to be straight. */
const MEANT_STRAIGHT = 0.2;
/** How far apart along their sides two taps may be, as a share of the distance between the sides. */
const MOST_SLANT = { corners: 0.25, alike: 0.35, facing: 1, things: 6 } as const;
const PARALLEL = 0.99;
/** Two items that are turned by up to about 45° still face each other. */
const FACING = 0.7;
const OUT_OF_SQUARE = 0.005;
/** Two taps on edges that stand close together differ in height by this much without meaning to. */
const SLIP_MM = 100;
const LONG_MM = 100_000;
/** An edge of a door or an item under the finger is meant sooner than the wall or floor behind it. */
const DOUBT = { opening: 0, item: 0.05, wall: 0.7, floor: 0.7, ceiling: 0.7 } as const;
const DOUBT_PER_MISS = 0.5;

const isLevel = ({ heightMm }: Point3): boolean => Math.abs(heightMm) > PARALLEL;

function lineThrough({ point }: Catch, { normal, extent }: TapedSide): Segment {
  return extent ?? { from: advance(point, leftOf(normal), -LONG_MM), to: advance(point, leftOf(normal), LONG_MM) };
}

/** The shortest level line between two upright sides. Where they are parallel, it lies by the first tap. */
function clearLine(a: Catch, aSide: TapedSide, b: Catch, bSide: TapedSide): [Point3, Point3] {
  const [first, second] = [lineThrough(a, aSide), lineThrough(b, bSide)];
  const to = nearestOnSegment(a.point, second);
  const from = nearestOnSegment(to, first);
  const isEndless = !aSide.extent && !bSide.extent;
  const isParallel = Math.abs(cross(directionTo(first.from, first.to), directionTo(second.from, second.to))) < 1e-4;
  const line = isEndless ? { from: a.point, to } : isParallel ? { from, to } : gapBetween(first, second);
  const heightMm =
    a.thing.kind === 'item' && b.thing.kind === 'item'
      ? Math.min(a.point.heightMm, b.point.heightMm)
      : (b.thing.kind === 'item' ? b : a).point.heightMm;
  return [atHeight(line.from, heightMm), atHeight(line.to, heightMm)];
}

/** Under a slope, the height is that of the point on the slope. */
function plumbLine(a: Catch, aSide: TapedSide, b: Catch): [Point3, Point3] {
  const at = !isLevel(aSide.normal) || b.thing.kind === 'floor' ? a.point : b.point;
  return [atHeight(at, a.point.heightMm), atHeight(at, b.point.heightMm)];
}

function mostSlantOf(a: Catch, b: Catch, isFacing: boolean, areCorners: boolean): number {
  if (!isFacing) return MOST_SLANT.alike;
  const hasEdges = a.thing.id !== undefined && b.thing.id !== undefined;
  return hasEdges ? MOST_SLANT.things : areCorners ? MOST_SLANT.corners : MOST_SLANT.facing;
}

function pairingOf(a: Catch, aSide: TapedSide, b: Catch, bSide: TapedSide, areCorners: boolean): Pairing[] {
  const likeness = dot3(aSide.normal, bSide.normal);
  const isPlumb = [aSide, bSide].every(({ normal }) => Math.abs(normal.heightMm) > MEANT_STRAIGHT);
  const mayBeTurned = isPlumb
    ? isLevel(aSide.normal) || isLevel(bSide.normal)
    : Boolean(aSide.extent ?? bSide.extent) &&
      a.thing.id !== b.thing.id &&
      aSide.normal.heightMm === 0 &&
      Math.abs(bSide.normal.heightMm) < 0.01;
  if (Math.abs(likeness) < (mayBeTurned && likeness < 0 ? (isPlumb ? MEANT_STRAIGHT : FACING) : PARALLEL)) return [];

  const axis = isPlumb ? { x: 0, y: 0, heightMm: Math.sign(aSide.normal.heightMm) } : aSide.normal;
  const apartMm = dot3(offsetBetween(a.point, b.point), axis);
  const isFacing = likeness < 0 && apartMm > 0;
  const isAcrossOneThing =
    likeness < 0 &&
    a.thing.id === b.thing.id &&
    (a.thing.id !== undefined || (a.on !== 'surface' && b.on !== 'surface'));
  if (Math.abs(apartMm) < 1 || !(isFacing || isAcrossOneThing || (likeness > 0 && isPlumb))) return [];
  const slant = spanMm(pointAlongRay(a.point, axis, apartMm), b.point) / Math.abs(apartMm);
  if (slant > mostSlantOf(a, b, isFacing, areCorners)) return [];

  const doubt =
    DOUBT[a.thing.kind] +
    DOUBT[b.thing.kind] +
    DOUBT_PER_MISS * (a.miss + b.miss) +
    0.4 * Math.min(1, slant) +
    3 * (1 - Math.abs(likeness)) +
    (isFacing ? 0 : 0.3);
  return [
    { ends: isPlumb ? plumbLine(a, aSide, b) : clearLine(a, aSide, b, bSide), things: [a.thing, b.thing], doubt },
  ];
}

/** Where one tap alone lands: on an upright edge under the finger, or a level one, or else the surface there. */
function likeliest(eye: Point3, catches: readonly Catch[]): Catch | undefined {
  const edges = catches.filter(({ on, miss }) => on !== 'surface' && miss <= 1);
  const nearestMm = Math.min(...edges.map(({ point }) => spanMm(eye, point)));
  // Of two edges that the eye can hardly tell apart, such as those of one jamb, the nearer is meant.
  const doubtOf = ({ on, miss, point }: Catch): number =>
    miss + Number(on === 'level') + Math.min(0.5, 20 * (1 - nearestMm / spanMm(eye, point)));
  return nearest(edges, doubtOf) ?? catches.find(({ miss }) => miss === 0);
}

/** With no sides to go by, the second end is pulled level, plumb or square with the first where it nearly is. */
function pulledStraight(first: Point3, { point, sides, on }: Catch): Point3 {
  const normal = on === 'surface' ? sides.at(0)?.normal : undefined;
  const square = normal && pointAlongRay(first, normal, dot3(offsetBetween(first, point), normal));
  if (square && spanMm(square, point) <= MEANT_STRAIGHT * spanMm(first, square)) return square;
  const slidesUp = on === 'upright' || (normal !== undefined && Math.abs(normal.heightMm) < 0.01);
  const riseMm = Math.abs(first.heightMm - point.heightMm);
  const apartMm = distance(first, point);
  if (slidesUp && apartMm >= 1 && riseMm <= Math.max(MEANT_STRAIGHT * apartMm, on === 'upright' ? SLIP_MM : 0))
    return atHeight(point, first.heightMm);
  return slidesUp && square && distance(square, point) <= MEANT_STRAIGHT * riseMm
    ? atHeight(square, point.heightMm)
    : point;
}

const isOnWallCorner = (catches: readonly Catch[]): boolean =>
  catches.some(({ on, thing }) => on === 'upright' && thing.kind === 'wall');

/**
 * The tape's ends after a tap on a storey; the sky takes none. Where the two taps are on sides that face each other,
 * or on the two sides of one thing, the tape runs square between those. A third tap starts afresh.
 */
export function tapeAfterTap(aim: Aim, storey: Storey, ends: readonly TapeEnd[]): readonly TapeEnd[] {
  const catches = catchesOf(aim, storey);
  const caught = likeliest(aim.eye, catches) ?? nearest(catches, ({ miss }) => miss);
  if (!caught) return ends;
  if (ends.length !== 1) return [{ ...caught.point, thing: caught.thing, catches }];
  const [first] = ends;
  const areCorners = isOnWallCorner(first.catches) && isOnWallCorner(catches);
  const pairings = first.catches.flatMap((a) =>
    catches.flatMap((b) =>
      a.sides.flatMap((aSide) => b.sides.flatMap((bSide) => pairingOf(a, aSide, b, bSide, areCorners))),
    ),
  );
  const best = nearest(pairings, ({ doubt }) => doubt);
  const direct = [first, { ...pulledStraight(first, caught), thing: caught.thing, catches: [] }];
  // In a room that is out of square, a wall's length from corner to corner is a hair over the distance square across.
  const isAlongWall =
    best?.things.every(({ kind }) => kind === 'wall') &&
    areCorners &&
    Math.abs(spanMm(direct[0], direct[1]) / spanMm(...best.ends) - 1) < OUT_OF_SQUARE;
  return best && !isAlongWall
    ? best.ends.map((point, i) => ({ ...point, thing: best.things[i], catches: [] }))
    : direct;
}

/** What the two ends caught: "Sofa to coffee table", or just "Door" across one thing. */
export const tapeCaption = ([{ thing: first }, { thing: second }]: readonly TapeEnd[]): string =>
  first.id !== undefined && first.id === second.id ? first.name : `${first.name} to ${second.noun}`;
