import { elevationMm } from '../catalogue';
import {
  boxAround,
  clamp,
  cross,
  directionTo,
  distance,
  dot,
  indexByBox,
  itemOutline,
  minus,
  openingOutline,
  ringContains,
} from '../geometry';
import { cutsOf, type Layout } from '../layout';
import type { Point } from '../model';

/** A point, or a direction, in three dimensions. */
export interface Spot extends Point {
  readonly heightMm: number;
}

/** An upright edge that the tape hooks on: a corner of a wall or an item, or the side of an opening. */
export interface Post extends Point {
  readonly bottomMm: number;
  readonly topMm: number;
  readonly jamb?: { readonly openingId: string; readonly onLeftFace: boolean };
}

export interface TapeEnd extends Spot {
  readonly post?: Post;
}

/** A tap, as a line of sight. */
export interface Aim {
  readonly eye: Spot;
  /** Of unit length. */
  readonly towards: Spot;
  /** The angle that a fingertip covers. */
  readonly slackRad: number;
  /** The first surface in a unit direction from the eye. */
  readonly look: (towards: Spot) => { readonly distanceMm: number; readonly normal: Spot } | null;
}

/** The sine of the slightest bend in a wall that counts as a corner. */
const LEAST_BEND = 0.1;
/** A post still counts as seen when the line of sight clips what it belongs to this near to it. */
const GRAZING_MM = 60;
/** A post this many times as far as the surface that was tapped is not the one meant, and is seldom in sight. */
const FURTHEST_SHARE = 1.5;
/** A tape that slopes or slants by less than this was meant to be straight. */
const MEANT_STRAIGHT = 0.2;

export const spanMm = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y, a.heightMm - b.heightMm);

export const spotAlong = (from: Spot, towards: Spot, mm: number): Spot => ({
  x: from.x + towards.x * mm,
  y: from.y + towards.y * mm,
  heightMm: from.heightMm + towards.heightMm * mm,
});

export function postsOf(layout: Layout, ceilingHeightMm: number): Post[] {
  const cuts = cutsOf(layout);
  const cutsNear = indexByBox(cuts, ({ outline }) => boxAround(outline));
  const corners = layout.solids.flatMap((ring) =>
    ring.filter((corner, i) => {
      const [before, after] = [directionTo(ring.at(i - 1)!, corner), directionTo(corner, ring[(i + 1) % ring.length])];
      const bends = Math.abs(cross(before, after)) > LEAST_BEND || dot(before, after) < 0;
      return bends && !cutsNear(boxAround([corner])).some(({ outline }) => ringContains(outline, corner));
    }),
  );
  return [
    ...corners.map(({ x, y }) => ({ x, y, bottomMm: 0, topMm: ceilingHeightMm })),
    ...cuts.flatMap(({ frame, opening }) =>
      openingOutline(frame, opening).map((corner, i) => ({
        ...corner,
        bottomMm: opening.sillMm,
        topMm: Math.min(ceilingHeightMm, opening.sillMm + opening.heightMm),
        jamb: { openingId: opening.id, onLeftFace: i < 2 },
      })),
    ),
    ...layout.floor.items.flatMap((item) => {
      const bottomMm = elevationMm(item, ceilingHeightMm);
      return itemOutline(item).map((corner) => ({ ...corner, bottomMm, topMm: bottomMm + item.heightMm }));
    }),
  ];
}

function isInSight({ eye, look }: Aim, spot: Spot): boolean {
  const mm = spanMm(eye, spot);
  const hit = look({
    x: (spot.x - eye.x) / mm,
    y: (spot.y - eye.y) / mm,
    heightMm: (spot.heightMm - eye.heightMm) / mm,
  });
  return !hit || hit.distanceMm >= mm - GRAZING_MM;
}

/** The visible post nearest to the line of sight, within a fingertip of it. Near its foot or top, that end. */
function hookedPost(aim: Aim, posts: readonly Post[], surfaceMm: number): TapeEnd | undefined {
  const { eye, towards, slackRad } = aim;
  return posts
    .flatMap((post) => {
      const rangeMm = dot(minus(post, eye), towards) / dot(towards, towards);
      if (!(rangeMm > 0 && rangeMm < surfaceMm * FURTHEST_SHARE)) return [];
      const passing = spotAlong(eye, towards, rangeMm);
      const { x, y, bottomMm, topMm } = post;
      const aimedMm = clamp(passing.heightMm, bottomMm, topMm);
      const missRad = spanMm(passing, { x, y, heightMm: aimedMm }) / rangeMm;
      const endMm = aimedMm - bottomMm < topMm - aimedMm ? bottomMm : topMm;
      const heightMm = Math.abs(endMm - aimedMm) <= slackRad * rangeMm ? endMm : aimedMm;
      return missRad <= slackRad ? [{ missRad, end: { x, y, heightMm, post } }] : [];
    })
    .sort((a, b) => a.missRad - b.missRad)
    .find(({ end }) => isInSight(aim, end))?.end;
}

const isNearlyLevel = (a: Spot, b: Spot): boolean =>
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

function squaredOnSurface(first: Spot, end: Spot, normal: Spot): Spot {
  const offMm = dot(minus(end, first), normal) + (end.heightMm - first.heightMm) * normal.heightMm;
  const opposite = spotAlong(first, normal, offMm);
  if (spanMm(opposite, end) <= MEANT_STRAIGHT * Math.abs(offMm)) return opposite;
  if (Math.abs(normal.heightMm) > LEAST_BEND) return end;
  if (isNearlyLevel(first, end)) return { ...end, heightMm: first.heightMm };
  const isNearlyPlumb = distance(opposite, end) <= MEANT_STRAIGHT * Math.abs(end.heightMm - first.heightMm);
  return isNearlyPlumb ? { ...opposite, heightMm: end.heightMm } : end;
}

/**
 * Where a tap puts an end of the tape: on a corner or jamb if one is under the finger, or else on the surface there.
 * The second end is then pulled level, plumb or square with the first where it nearly is. Null for the sky.
 */
export function tapeEndAt(aim: Aim, posts: readonly Post[], first?: TapeEnd): TapeEnd | null {
  const hit = aim.look(aim.towards);
  const hooked = hookedPost(aim, posts, hit?.distanceMm ?? Infinity);
  if (hooked?.post) return first ? squaredOnPost(first, hooked, hooked.post, posts) : hooked;
  if (!hit) return null;
  const end = spotAlong(aim.eye, aim.towards, hit.distanceMm);
  return first ? squaredOnSurface(first, end, hit.normal) : end;
}
