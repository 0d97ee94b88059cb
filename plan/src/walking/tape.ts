import { elevationMm } from '../catalogue';
import { clamp, directionAt, distance, dot, leftOf, minus } from '../geometry';
import type { PlacedItem, Point } from '../model';
import { LEAST_BEND, type TapeTargets, type Post } from './tapeTargets';

/** A point, or a direction, in three dimensions. */
export interface Point3 extends Point {
  readonly heightMm: number;
}

export interface TapeEnd extends Point3 {
  readonly post?: Post;
  /** Of the surface that it lies on, if it is not hooked on a post. */
  readonly normal?: Point3;
}

type SurfaceEnd = Point3 & { readonly normal: Point3 };

/** Where a line of sight ends. */
export interface Hit {
  readonly distanceMm: number;
  readonly normal: Point3;
  readonly item?: PlacedItem;
}

/** A tap, as a line of sight. */
export interface Aim {
  readonly eye: Point3;
  /** Of unit length. */
  readonly towards: Point3;
  /** The angle that a fingertip covers. */
  readonly slackRad: number;
  /** The first surface in a unit direction from the eye. */
  readonly look: (towards: Point3) => Hit | null;
}

/** A post still counts as seen when the line of sight clips what it belongs to this near to it. */
const GRAZING_MM = 60;
/** A post this many times as far as the surface that was tapped is not the one meant, and is seldom in sight. */
const FURTHEST_SHARE = 1.5;
/** A tape that slopes or slants by less than this was meant to be straight. */
const MEANT_STRAIGHT = 0.2;

/** A door front, an arm or a cushion that lies this near to a side of its item stands for that side. */
const ITEM_SKIN_MM = 100;
/** A side must face about as the surface does, or towards the eye, by this much in all. */
const LEAST_LIKENESS = 0.3;

const dot3 = (a: Point3, b: Point3): number => dot(a, b) + a.heightMm * b.heightMm;

/** How far a spot lies in front of a plane. */
const mmBefore = (spot: Point3, onPlane: Point3, normal: Point3): number =>
  dot(minus(spot, onPlane), normal) + (spot.heightMm - onPlane.heightMm) * normal.heightMm;

export const spanMm = (a: Point3, b: Point3): number => Math.hypot(a.x - b.x, a.y - b.y, a.heightMm - b.heightMm);

export const pointAlongRay = (from: Point3, towards: Point3, mm: number): Point3 => ({
  x: from.x + towards.x * mm,
  y: from.y + towards.y * mm,
  heightMm: from.heightMm + towards.heightMm * mm,
});

function isInSight({ eye, look }: Aim, spot: Point3): boolean {
  const mm = spanMm(eye, spot);
  const hit = look({
    x: (spot.x - eye.x) / mm,
    y: (spot.y - eye.y) / mm,
    heightMm: (spot.heightMm - eye.heightMm) / mm,
  });
  return !hit || hit.distanceMm >= mm - GRAZING_MM;
}

/** The visible post that was meant, within a fingertip of the line of sight. Near its foot or top, that end. */
function hookedPost(aim: Aim, posts: readonly Post[], surface?: SurfaceEnd): TapeEnd | undefined {
  const { eye, towards, slackRad } = aim;
  const furthestMm = surface ? spanMm(eye, surface) * FURTHEST_SHARE : Infinity;
  // Nearly all posts are well to one side, and this rules them out cheaply.
  const isNearTheLine = ({ x, y }: Post): boolean =>
    Math.abs((x - eye.x) * towards.y - (y - eye.y) * towards.x) <= slackRad * furthestMm;
  const underFinger = posts.filter(isNearTheLine).flatMap((post) => {
    const rangeMm = dot(minus(post, eye), towards) / dot(towards, towards);
    if (!(rangeMm > 0 && rangeMm < furthestMm)) return [];
    const passing = pointAlongRay(eye, towards, rangeMm);
    const { x, y, bottomMm, topMm } = post;
    const aimedMm = clamp(passing.heightMm, bottomMm, topMm);
    const missRad = spanMm(passing, { x, y, heightMm: aimedMm }) / rangeMm;
    const endMm = aimedMm - bottomMm < topMm - aimedMm ? bottomMm : topMm;
    const end = { x, y, heightMm: Math.abs(endMm - aimedMm) <= slackRad * rangeMm ? endMm : aimedMm, post };
    const isBehind = surface !== undefined && mmBefore(end, surface, surface.normal) < -GRAZING_MM;
    return missRad <= slackRad && !isBehind ? [{ missRad, rangeMm, end }] : [];
  });
  // Of two edges that the eye can hardly tell apart, such as those of one jamb, the nearer is meant.
  const nearestMm = underFinger.reduce((mm, { rangeMm }) => Math.min(mm, rangeMm), Infinity);
  const doubtOf = ({ missRad, rangeMm }: (typeof underFinger)[number]): number =>
    missRad + Math.min(slackRad / 2, 1 - nearestMm / rangeMm);
  return underFinger.sort((a, b) => doubtOf(a) - doubtOf(b)).find(({ end }) => isInSight(aim, end))?.end;
}

const isNearlyLevel = (a: Point3, b: Point3): boolean =>
  Math.abs(a.heightMm - b.heightMm) <= MEANT_STRAIGHT * distance(a, b);

function squaredOnPost(first: TapeEnd, end: TapeEnd, hooked: Post, posts: readonly Post[]): TapeEnd {
  // Each side of an opening has an edge on both faces of the wall. From one face to the other is not its width.
  const start = first.post?.jamb;
  const post =
    start && hooked.jamb?.openingId === start.openingId && hooked.jamb.onLeftFace !== start.onLeftFace
      ? posts
          .filter(({ jamb }) => jamb?.openingId === start.openingId && jamb.onLeftFace === start.onLeftFace)
          .sort((a, b) => distance(a, hooked) - distance(b, hooked))[0]
      : hooked;
  const isDepth = distance(post, first) < 1 && isNearlyLevel(first, end);
  const { x, y } = isDepth ? hooked : post;
  const heightMm = isNearlyLevel(first, end) ? clamp(first.heightMm, post.bottomMm, post.topMm) : end.heightMm;
  return { x, y, heightMm, post };
}

/** The foot of the square line from a spot to a surface, if that is about where `end` was put on the surface. */
function squareFrom(from: Point3, end: Point3, normal: Point3): Point3 | undefined {
  const offMm = mmBefore(end, from, normal);
  const opposite = pointAlongRay(from, normal, offMm);
  return spanMm(opposite, end) <= MEANT_STRAIGHT * Math.abs(offMm) ? opposite : undefined;
}

function squaredOnSurface(first: Point3, end: Point3, normal: Point3): Point3 {
  const square = squareFrom(first, end, normal);
  if (square) return square;
  const opposite = pointAlongRay(first, normal, mmBefore(end, first, normal));
  if (Math.abs(normal.heightMm) > LEAST_BEND) return end;
  if (isNearlyLevel(first, end)) return { ...end, heightMm: first.heightMm };
  const isNearlyPlumb = distance(opposite, end) <= MEANT_STRAIGHT * Math.abs(end.heightMm - first.heightMm);
  return isNearlyPlumb ? { ...opposite, heightMm: end.heightMm } : end;
}

/**
 * An item's size was typed, and its model only fills that size: a wardrobe's doors lie behind its handles. So a spot
 * just inside a side or the top is moved out to it.
 */
function onTypedSide(item: PlacedItem, liftMm: number, surface: SurfaceEnd, towards: Point3): SurfaceEnd {
  const facing = pointAlongRay(surface.normal, towards, -1);
  const across = directionAt(item.rotationDeg);
  const centre = { x: item.x, y: item.y, heightMm: liftMm + item.heightMm / 2 };
  const axes: [axis: Point3, sizeMm: number][] = [
    [{ ...across, heightMm: 0 }, item.widthMm],
    [{ ...leftOf(across), heightMm: 0 }, item.depthMm],
    [{ x: 0, y: 0, heightMm: 1 }, item.heightMm],
  ];
  const [side] = axes
    .map(([axis, sizeMm]) => {
      const outwards = pointAlongRay({ x: 0, y: 0, heightMm: 0 }, axis, Math.sign(dot3(axis, facing)));
      return { outwards, likeness: dot3(outwards, facing), depthMm: sizeMm / 2 - mmBefore(surface, centre, outwards) };
    })
    .filter(({ likeness, depthMm }) => likeness >= LEAST_LIKENESS && depthMm <= ITEM_SKIN_MM)
    .sort((a, b) => b.likeness - a.likeness);
  return side ? { ...pointAlongRay(surface, side.outwards, side.depthMm), normal: side.outwards } : surface;
}

function tappedSurface({ eye, towards, look }: Aim, ceilingHeightMm: number): SurfaceEnd | undefined {
  const hit = look(towards);
  if (!hit) return undefined;
  const { distanceMm, normal, item } = hit;
  const surface = { ...pointAlongRay(eye, towards, distanceMm), normal };
  return item ? onTypedSide(item, elevationMm(item, ceilingHeightMm), surface, towards) : surface;
}

/**
 * The tape's ends after a tap. An end goes on a corner or jamb if one is under the finger, or else on the surface there;
 * the sky takes none. A second is pulled level, plumb or square with the first where it nearly is. A third starts afresh.
 */
export function tapeAfterTap(aim: Aim, marks: TapeTargets, ends: readonly TapeEnd[]): readonly TapeEnd[] {
  const surface = tappedSurface(aim, marks.ceilingHeightMm);
  const end: TapeEnd | undefined = hookedPost(aim, marks.posts, surface) ?? surface;
  if (!end) return ends;
  if (ends.length !== 1) return [end];
  const [first] = ends;
  if (end.normal) return [first, squaredOnSurface(first, end, end.normal)];
  const hooked = squaredOnPost(first, end, end.post!, marks.posts);
  // An end on a post cannot slide, so the one on a surface does, and the order of the taps makes no difference.
  return [(first.normal && squareFrom(hooked, first, first.normal)) ?? first, hooked];
}
