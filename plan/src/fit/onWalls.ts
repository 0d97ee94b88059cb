import { belongsOnWall } from '../catalogue';
import { turnedTo } from '../edits';
import {
  advance,
  bodyOutline,
  boxAround,
  clamp,
  directionAt,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  faceLineMm,
  headingDeg,
  leftOf,
  minus,
  mmLeftOf,
  nearest,
  ringContains,
  rounded,
  type Segment,
} from '../geometry';
import { facesOnSide, framesNear, type Layout, layoutOf } from '../layout';
import type { Floor, PlacedItem, Point } from '../model';
import { wallEdgesNear } from './gaps';

/** Rotation is in whole degrees, so on a wall that is a little out of square a back lies this near to it. */
const AGAINST_MM = 15;
const SEARCH_MM = 3_000;

const backOf = (item: PlacedItem): Point => advance(item, directionAt(item.rotationDeg - 90), item.depthMm / 2);

/** With its back on a face that has air to its left, as near to where it is as the face allows. */
export function hungOn({ from, to }: Segment, item: PlacedItem): PlacedItem {
  const along = directionTo(from, to);
  const spareMm = Math.min(item.widthMm, distance(from, to)) / 2;
  const alongMm = clamp(dot(minus(item, from), along), spareMm, distance(from, to) - spareMm);
  const centre = advance(advance(from, along, alongMm), leftOf(along), item.depthMm / 2);
  return turnedTo({ ...item, ...rounded(centre) }, headingDeg(along) + 180);
}

/** On the nearest face, or the nearest that is wide enough if one is about as near. */
export function hungOnNearestWall(layout: Layout, item: PlacedItem): PlacedItem {
  const faces = wallEdgesNear(layout.solids)(boxAround([item], SEARCH_MM));
  const face = nearest(
    faces,
    (each) => distanceToSegment(item, each) + Math.max(0, item.widthMm - distance(each.from, each.to)),
  );
  return face ? hungOn(face, item) : item;
}

function isAgainstWall(layout: Layout, item: PlacedItem): boolean {
  const [back, front] = [backOf(item), directionAt(item.rotationDeg + 90)];
  return wallEdgesNear(layout.solids)(boxAround([back], AGAINST_MM)).some(
    (face) => distanceToSegment(back, face) <= AGAINST_MM && dot(leftOf(directionTo(face.from, face.to)), front) > 0.99,
  );
}

/** Where an item goes whose wall has left it: back onto that wall, or nowhere if that stretch was taken out. */
function rehung(before: Layout, after: Layout, was: PlacedItem, item: PlacedItem): PlacedItem[] {
  const inWall = advance(backOf(was), directionAt(was.rotationDeg - 90), 2 * AGAINST_MM);
  const host = framesNear(before)(boxAround([inWall])).find((frame) => ringContains(bodyOutline(frame), inWall));
  if (!host) return [item];
  const side =
    Math.abs(mmLeftOf(host, was) - faceLineMm(host, 'left')) < Math.abs(mmLeftOf(host, was) - faceLineMm(host, 'right'))
      ? 'left'
      : 'right';
  const faces = after.spaces.length < before.spaces.length ? [] : facesOnSide(after, host.wall.id, side);
  const face = nearest(faces, (each) => distanceToSegment(item, each));
  return face ? [hungOn(face, item)] : [];
}

/** After walls have changed, what was fixed to one moves with it, or goes with it. */
export function withFittingsCarried(before: Floor, after: Floor): Floor {
  const isFixable = (item: PlacedItem): boolean => belongsOnWall(item) || Boolean(item.elevationMm);
  if (before.walls === after.walls || !after.items.some(isFixable)) return after;
  const [was, now] = [layoutOf(before), layoutOf(after)];
  const fixed = new Map(
    before.items.filter((item) => isFixable(item) && isAgainstWall(was, item)).map((item) => [item.id, item]),
  );
  const items = after.items.flatMap((item) => {
    const old = fixed.get(item.id);
    if (!old || isAgainstWall(now, item)) return [item];
    const hung = rehung(was, now, old, item);
    // Only a fitting goes with its wall. Something that was merely raised beside it stays.
    return hung.length > 0 || belongsOnWall(item) ? hung : [item];
  });
  return items.length === after.items.length && items.every((item, i) => item === after.items[i])
    ? after
    : { ...after, items };
}
