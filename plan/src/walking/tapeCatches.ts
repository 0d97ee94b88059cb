// A fingertip covers several surfaces and edges. All are gathered here, and the second tap decides which were meant.
import { itemFootprint, liesUnderfoot } from '../catalogue';
import { advance, clamp, directionAt, directionTo, distance, distanceToSegment, edgesOf, leftOf } from '../geometry';
import type { PlacedItem } from '../model';
import { ceilingHeightAt, type Storey, undersideOf } from '../storeys';
import { atHeight, dot3, DOWN, offsetBetween, type Point3, pointAlongRay, spanMm, unitTowards, UP } from './point3';
import {
  CEILING,
  FLOOR,
  type InReach,
  sideAlong,
  type TapedSide,
  type TapedThing,
  type TapeEdge,
  tapeEdgesOf,
  thingOfItem,
  WALL,
} from './tapeTargets';

/** Where a line of sight ends. */
export interface Hit {
  readonly distanceMm: number;
  readonly normal: Point3;
  readonly item?: PlacedItem;
}

/** A tap, as a line of sight. Heights are above the lowest floor. */
export interface Aim {
  readonly eye: Point3;
  /** Of unit length. */
  readonly towards: Point3;
  /** The angle that a fingertip covers. */
  readonly slackRad: number;
  /** The first surface in a unit direction from the eye. */
  readonly look: (towards: Point3) => Hit | null;
}

/** A place that a tap may have meant. */
export interface Catch {
  readonly point: Point3;
  readonly thing: TapedThing;
  readonly sides: readonly TapedSide[];
  /** How far from the middle of the tap it lies: 1 is a fingertip. */
  readonly miss: number;
  readonly on: 'surface' | 'upright' | 'level';
}

/** An edge still counts as seen when the line of sight clips what it belongs to this near to it. */
const GRAZING_MM = 60;
/** An edge this many times as far as the surface that was tapped is seldom in sight. */
const FURTHEST_SHARE = 1.5;
/** People aim inside a door's frame, so its edges catch from further off. */
const OPENING_REACH = 1.6;
/** An opening's edge does not catch a tap that is nearer to another edge by this share of a fingertip. */
const CLEARLY_NEARER = 0.5;
/** A door front, an arm or a cushion that lies this near to a side of its item stands for that side. */
const ITEM_SKIN_MM = 100;
const SKIRTING_MM = 120;
const UPRIGHT_NORMAL = 0.1;
/** The lines of sight that sample a fingertip: how far out, and how many. */
const RINGS = [
  [0, 1],
  [0.45, 6],
  [0.95, 12],
] as const;

const missOf = ({ eye, towards, slackRad }: Aim, point: Point3): number =>
  spanMm(unitTowards(eye, point), towards) / slackRad;

function isInSight({ eye, look }: Aim, point: Point3): boolean {
  const hit = look(unitTowards(eye, point));
  return !hit || hit.distanceMm >= spanMm(eye, point) - GRAZING_MM;
}

/** The point of an edge that is nearest to the line of sight. Within a fingertip of an end, that end. */
function catchOnEdge(aim: Aim, { from, to, thing, sides }: TapeEdge): Catch {
  const { eye, towards } = aim;
  const along = unitTowards(from, to);
  const offset = offsetBetween(from, eye);
  const cosine = dot3(along, towards);
  const alongMm = (dot3(offset, along) - cosine * dot3(offset, towards)) / (1 - cosine * cosine || 1);
  const nearest = pointAlongRay(from, along, clamp(alongMm, 0, spanMm(from, to)));
  const end = spanMm(nearest, from) < spanMm(nearest, to) ? from : to;
  const point = spanMm(end, nearest) <= aim.slackRad * spanMm(eye, nearest) ? end : nearest;
  return { point, thing, sides, miss: missOf(aim, nearest), on: from.heightMm === to.heightMm ? 'level' : 'upright' };
}

function catchesOnEdges(aim: Aim, storey: Storey, surfaceMm: number): Catch[] {
  const { eye, towards, slackRad } = aim;
  const furthestMm = surfaceMm * FURTHEST_SHARE;
  // Nearly all edges are well to one side, and this rules them out cheaply.
  const riseMm = Math.abs(eye.heightMm - storey.elevationMm) + storey.ceilingMm;
  const isInReach: InReach = (middle, radiusMm) => {
    const awayMm = distance(middle, eye);
    if (awayMm - radiusMm > furthestMm) return false;
    const asideMm = Math.abs((middle.x - eye.x) * towards.y - (middle.y - eye.y) * towards.x);
    return asideMm <= radiusMm + OPENING_REACH * slackRad * (awayMm + radiusMm + riseMm);
  };
  const catches = tapeEdgesOf(storey, isInReach)
    .map((edge) => catchOnEdge(aim, edge))
    .filter(
      ({ miss, thing, point }) =>
        miss <= (thing.kind === 'opening' ? OPENING_REACH : 1) && spanMm(eye, point) < furthestMm,
    )
    .filter(({ point }) => isInSight(aim, point));
  const leastMiss = Math.min(...catches.map(({ on, miss }) => (on === 'upright' ? miss : Infinity)));
  return catches.filter(({ thing, miss }) => thing.kind !== 'opening' || miss <= leastMiss + CLEARLY_NEARER);
}

/** An item's size was typed, and its model only fills that size: a wardrobe's doors lie behind its handles. */
function catchesOnItem(storey: Storey, item: PlacedItem, at: Point3, facing: Point3, miss: number): Catch[] {
  const bottomMm = storey.elevationMm + undersideOf(storey, item);
  const sides = [
    ...edgesOf(itemFootprint(item)).map((edge) => ({ side: sideAlong(edge), onIt: atHeight(edge.from, 0) })),
    { side: { normal: UP }, onIt: atHeight(item, bottomMm + item.heightMm) },
    ...(bottomMm > storey.elevationMm ? [{ side: { normal: DOWN }, onIt: atHeight(item, bottomMm) }] : []),
  ];
  const common = { thing: thingOfItem(item), miss, on: 'surface' } as const;
  const onSides = sides
    .map(({ side, onIt }) => ({ side, depthMm: dot3(offsetBetween(at, onIt), side.normal) }))
    .filter(
      ({ side, depthMm }) =>
        ('extent' in side && side.extent ? distanceToSegment(at, side.extent) : depthMm) <= ITEM_SKIN_MM,
    )
    .sort((a, b) => dot3(b.side.normal, facing) - dot3(a.side.normal, facing))
    .map(({ side, depthMm }) => ({ ...common, point: pointAlongRay(at, side.normal, depthMm), sides: [side] }));
  return onSides.length > 0 ? onSides : [{ ...common, point: at, sides: [] }];
}

/** A wall's foot, which its skirting stands for, and its ceiling line. */
function catchesOnWallLines(aim: Aim, storey: Storey, at: Point3, normal: Point3): Catch[] {
  const floorMm = storey.elevationMm;
  const top = atHeight(at, floorMm + ceilingHeightAt(storey, advance(at, normal, 0.1)));
  const onSkirting = atHeight(at, clamp(at.heightMm, floorMm, floorMm + SKIRTING_MM));
  const lines: Catch[] = [
    { point: atHeight(at, floorMm), thing: FLOOR, sides: [{ normal: UP }], miss: missOf(aim, onSkirting), on: 'level' },
    { point: top, thing: CEILING, sides: [{ normal: DOWN }], miss: missOf(aim, top), on: 'level' },
  ];
  return lines.filter(({ miss }) => miss <= 1);
}

function catchesAlong(aim: Aim, storey: Storey, towards: Point3, miss: number): Catch[] {
  const hit = aim.look(towards);
  if (!hit) return [];
  const { normal, item } = hit;
  const point = pointAlongRay(aim.eye, towards, hit.distanceMm);
  const common = { miss, on: 'surface' } as const;
  if (item && liesUnderfoot(item))
    return [{ ...common, point: atHeight(point, storey.elevationMm), thing: FLOOR, sides: [{ normal: UP }] }];
  if (item) return catchesOnItem(storey, item, point, pointAlongRay(normal, towards, -1), miss);
  const thing = Math.abs(normal.heightMm) < UPRIGHT_NORMAL ? WALL : normal.heightMm > 0 ? FLOOR : CEILING;
  return [
    { ...common, point, thing, sides: [{ normal }] },
    ...(thing === WALL ? catchesOnWallLines(aim, storey, point, normal) : []),
  ];
}

/** The surface under the middle of the tap, if there is one, comes first. */
export function catchesOf(aim: Aim, storey: Storey): Catch[] {
  const { eye, towards, slackRad } = aim;
  const across = atHeight(leftOf(directionTo({ x: 0, y: 0 }, towards)), 0);
  const up = {
    x: across.y * towards.heightMm,
    y: -across.x * towards.heightMm,
    heightMm: across.x * towards.y - across.y * towards.x,
  };
  const surfaces = RINGS.flatMap(([miss, count]) =>
    Array.from({ length: count }, (_, i) => directionAt((360 * i) / count)).flatMap(({ x, y }) => {
      const aside = pointAlongRay(pointAlongRay(towards, across, x * miss * slackRad), up, y * miss * slackRad);
      return catchesAlong(aim, storey, unitTowards({ x: 0, y: 0, heightMm: 0 }, aside), miss);
    }),
  );
  const surfaceMm = surfaces[0]?.miss === 0 ? spanMm(eye, surfaces[0].point) : Infinity;
  return [...surfaces, ...catchesOnEdges(aim, storey, surfaceMm)];
}
