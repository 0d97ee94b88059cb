import { elevationMm } from '../catalogue';
import { advance, dot, edgesOf, faceLineMm, minus, pointOnWall, type Ring, type Stretch, times } from '../geometry';
import {
  type Cut,
  facesOnSide,
  intersect,
  JOIN_MM,
  memoize,
  reversed,
  ringsOf,
  roomSettingsOf,
  type Space,
  spaceAt,
  subtract,
} from '../layout';
import { type PlacedItem, type Point, SIDES, type Slope } from '../model';
import { type Axis, extentAlong, stretchesClearOf, stripBeside } from './spans';
import type { CeilingPatch, CeilingPlane, Storey } from './types';

/** A slope as it lies in one room. */
interface RoomSlope {
  readonly plane: CeilingPlane;
  /** The wall's face, with the room to its left. */
  readonly axis: Axis;
  /** Where along the face it runs. It breaks off where the room goes on behind the face, as at a dormer. */
  readonly stretches: readonly Stretch[];
  readonly strips: readonly Ring[];
}

export const planeHeightAt = ({ origin, heightMm, gradient }: CeilingPlane, { x, y }: Point): number =>
  heightMm + (x - origin.x) * gradient.x + (y - origin.y) * gradient.y;

/** The height of the level part of a room's ceiling. */
export const fullHeightOf = ({ layout, ceilingMm }: Storey, space: Space | undefined): number =>
  Math.min(ceilingMm, (space && roomSettingsOf(layout, space)?.ceilingHeightMm) ?? Infinity);

const floorAreaOf = (space: Space): Ring[] => ringsOf(space).map(reversed);

function slopeIn(storey: Storey, space: Space, { wallId, side, lowMm, reachMm }: Slope): RoomSlope[] {
  const frame = storey.layout.frames.get(wallId);
  const riseMm = fullHeightOf(storey, space) - lowMm;
  if (!frame || riseMm <= 0) return [];
  const sign = side === 'left' ? 1 : -1;
  const axis = { from: pointOnWall(frame, 0, faceLineMm(frame, side)), along: times(frame.along, sign) };
  const { fromMm, toMm } = extentAlong(axis, space.outline);
  const behind = stripBeside(axis, { fromMm: fromMm - JOIN_MM, toMm: toMm + JOIN_MM }, -2 * JOIN_MM, -JOIN_MM);
  const stretches = stretchesClearOf(axis, behind, floorAreaOf(space.whole ?? space), 2 * JOIN_MM);
  const plane = { origin: axis.from, heightMm: lowMm, gradient: times(frame.left, (sign * riseMm) / reachMm) };
  return [{ plane, axis, stretches, strips: stretches.map((each) => stripBeside(axis, each, -JOIN_MM, reachMm)) }];
}

/** The rooms on a slope's side of its wall. A divider does not stop it. */
export function spacesUnder({ layout }: Storey, { wallId, side }: Pick<Slope, 'wallId' | 'side'>): Space[] {
  const holes = new Set(facesOnSide(layout, wallId, side).map(({ space }) => space?.whole ?? space));
  return layout.spaces.filter((space) => holes.has(space.whole ?? space));
}

const slopesBySpace = memoize((storey: Storey): ReadonlyMap<Space, readonly RoomSlope[]> => {
  const bySpace = new Map<Space, RoomSlope[]>();
  for (const slope of storey.floor.slopes ?? []) {
    for (const space of spacesUnder(storey, slope)) {
      bySpace.set(space, [...(bySpace.get(space) ?? []), ...slopeIn(storey, space, slope)]);
    }
  }
  return bySpace;
});

const slopesIn = (storey: Storey, space: Space): readonly RoomSlope[] => slopesBySpace(storey).get(space) ?? [];

function covers({ axis: { from, along }, stretches }: RoomSlope, point: Point): boolean {
  const offset = minus(point, from);
  const alongMm = dot(offset, along);
  const isInFront = offset.x * along.y - offset.y * along.x >= -JOIN_MM;
  return isInFront && stretches.some(({ fromMm, toMm }) => alongMm >= fromMm && alongMm <= toMm);
}

/** The ceiling's height above a point of the floor. Pass the room for a point on its very edge, such as on a wall. */
export function ceilingHeightAt(storey: Storey, point: Point, space = spaceAt(storey.layout, point)): number {
  let heightMm = fullHeightOf(storey, space);
  for (const slope of space ? slopesIn(storey, space) : []) {
    if (covers(slope, point)) heightMm = Math.min(heightMm, planeHeightAt(slope.plane, point));
  }
  return heightMm;
}

/** An item's underside above its floor. A pendant hangs from the ceiling over it. */
export const undersideOf = (storey: Storey, item: PlacedItem): number =>
  elevationMm(item, ceilingHeightAt(storey, item));

/** The lowest ceiling at an opening's jambs, on either side of its wall. */
export function ceilingOverOpening(storey: Storey, { frame, opening }: Pick<Cut, 'frame' | 'opening'>): number {
  const { offsetMm, widthMm } = opening;
  const heightsMm = SIDES.flatMap((side) => {
    const space = spaceAt(storey.layout, pointOnWall(frame, offsetMm + widthMm / 2, faceLineMm(frame, side, JOIN_MM)));
    const jambs = [offsetMm, offsetMm + widthMm].map((mm) => pointOnWall(frame, mm, faceLineMm(frame, side)));
    return space ? jambs.map((jamb) => ceilingHeightAt(storey, jamb, space)) : [];
  });
  return Math.round(Math.min(storey.ceilingMm, ...heightsMm));
}

/** The part of a convex ring where a linear function is negative. */
export function partWhereNegative(ring: Ring, valueAt: (point: Point) => number): Ring {
  return edgesOf(ring).flatMap(({ from, to }) => {
    const [a, b] = [valueAt(from), valueAt(to)];
    return [...(a < 0 ? [from] : []), ...(a < 0 !== b < 0 ? [advance(from, minus(to, from), a / (a - b))] : [])];
  });
}

const partsLowerThan = ({ plane, strips }: RoomSlope, heightAt: (point: Point) => number): Ring[] =>
  strips
    .map((strip) => partWhereNegative(strip, (point) => planeHeightAt(plane, point) - heightAt(point)))
    .filter((ring) => ring.length > 0);

function derivePatches(storey: Storey, space: Space): CeilingPatch[] {
  const area = floorAreaOf(space);
  const level = { origin: space.outline[0], heightMm: fullHeightOf(storey, space), gradient: { x: 0, y: 0 } };
  const slopes = slopesIn(storey, space);
  if (slopes.length === 0) return [{ plane: level, rings: area, isSloped: false }];
  const sloped = slopes.map(({ plane, strips }, i) => {
    // Of two slopes in one plane, the earlier takes the ceiling.
    const lower = slopes.flatMap((other, k) =>
      k === i ? [] : partsLowerThan(other, (point) => planeHeightAt(plane, point) + (k < i ? 0.01 : -0.01)),
    );
    return { plane, rings: subtract(intersect(area, strips), lower), isSloped: true };
  });
  const strips = slopes.flatMap((slope) => slope.strips);
  return [{ plane: level, rings: subtract(area, strips), isSloped: false }, ...sloped].filter(
    ({ rings }) => rings.length > 0,
  );
}

const patchesBySpace = memoize((storey: Storey) => memoize((space: Space) => derivePatches(storey, space)));

/** A room's ceiling as planes that cover it once. Wells are not taken out. */
export const ceilingPatchesOf = (storey: Storey, space: Space): readonly CeilingPatch[] =>
  patchesBySpace(storey)(space);

/** The parts of a room where a slope brings the ceiling under a height, as clockwise rings. */
export function partsUnder(storey: Storey, space: Space, heightMm: number): Ring[] {
  const low = slopesIn(storey, space).flatMap((slope) => partsLowerThan(slope, () => heightMm));
  return low.length === 0 ? [] : intersect(floorAreaOf(space), low);
}
