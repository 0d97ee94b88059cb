import { advance, boxAround, directionTo, leftOf, midpoint, type Ring, type Segment, signedAreaMm2 } from '../geometry';
import { grow, intersect, memoize, spaceAt } from '../layout';
import type { Floor, Units } from '../model';
import {
  type Building,
  ceilingHeightAt,
  middleOfTread,
  ringsNear,
  staircasesNear,
  storeysFrom,
  soffitHeightAt,
  STAIR_HEADROOM_MM,
  type Staircase,
  type Storey,
  type Tread,
  treadAt,
  wallsInTheWayOf,
  wellsNear,
} from '../storeys';
import { formatLength } from '../units';

export type StairFault =
  | { readonly kind: 'wall' | 'wallAbove' | 'entryBlocked' | 'exitBlocked' | 'outside' | 'stair' }
  | { readonly kind: 'headroom'; readonly headroomMm: number };

/** A stair that stands flush with a wall that is a little out of square can reach this far into it. */
const TOUCHING_MM = 10;
/** The clear square that it takes to step on or off. */
const FOOTHOLD_MM = 400;

const overlaps = (a: readonly Ring[], b: readonly Ring[]): boolean =>
  intersect(grow(a, -TOUCHING_MM), ringsNear(b)(boxAround(a.flat()))).some((ring) => signedAreaMm2(ring) > 0);

/** The square to the left of the middle of an edge. */
export function footholdAt({ from, to }: Segment): Ring {
  const along = directionTo(from, to);
  const near = [1, -1].map((way) => advance(midpoint(from, to), along, (way * FOOTHOLD_MM) / 2));
  return [...near.map((corner) => advance(corner, leftOf(along), FOOTHOLD_MM)).reverse(), ...near];
}

/** Whether a wall of the floor above stands over any but a stair's lowest treads, or where one steps off it. */
export const isUnderWall = ({ exit, treads }: Staircase, above: Storey): boolean =>
  overlaps([footholdAt(exit)], wallsInTheWayOf(above.layout)) ||
  overlaps(
    treads.slice(treads.length >> 2).map(({ outline }) => outline),
    above.layout.solids,
  );

/** From a tread up to the nearest ceiling or stair: this floor's, or through the well those of the floor above. */
function headroomOver(storey: Storey, above: Storey, tread: Tread, isInWell: boolean): number {
  const point = middleOfTread(tread);
  if (!isInWell) return ceilingHeightAt(storey, point) - tread.heightMm;
  const soffitsMm = staircasesNear(above)(boxAround([point])).flatMap((staircase) => {
    const over = treadAt(staircase, point);
    return over ? [Math.max(0, soffitHeightAt(staircase, over, point))] : [];
  });
  const overMm = soffitsMm.length > 0 ? Math.min(...soffitsMm) : ceilingHeightAt(above, point);
  return above.elevationMm - storey.elevationMm + overMm - tread.heightMm;
}

function faultAbove(storey: Storey, above: Storey, staircase: Staircase): StairFault | undefined {
  const well = wellsNear(above)(boxAround(staircase.outline.flat())).find(
    (each) => each.staircase.stair === staircase.stair,
  );
  const foothold = footholdAt(staircase.exit);
  if (!well) return undefined;
  if (overlaps([foothold], wallsInTheWayOf(above.layout))) return { kind: 'exitBlocked' };
  if (!foothold.some((corner) => spaceAt(above.layout, corner))) return { kind: 'outside' };
  if (overlaps(well.outline, above.layout.solids)) return { kind: 'wallAbove' };
  const { treads } = staircase;
  const headroomMm = Math.min(
    ...treads.map((tread, i) => headroomOver(storey, above, tread, i >= treads.length - well.treads.length)),
  );
  return headroomMm < STAIR_HEADROOM_MM ? { kind: 'headroom', headroomMm: Math.max(0, headroomMm) } : undefined;
}

/** What keeps a stair from being climbed, if anything. With no floor above, where it leads is not a fault. */
function stairFaultOf(storey: Storey, above: Storey | undefined, staircase: Staircase): StairFault | undefined {
  const { stair, outline, entry } = staircase;
  if (overlaps(outline, storey.layout.solids)) return { kind: 'wall' };
  const neighbours = staircasesNear(storey)(boxAround(outline.flat()));
  if (neighbours.some((other) => other.stair !== stair && overlaps(outline, other.outline))) return { kind: 'stair' };
  if (!above) return undefined;
  const isShutIn = overlaps([footholdAt({ from: entry.to, to: entry.from })], wallsInTheWayOf(storey.layout));
  return isShutIn ? { kind: 'entryBlocked' } : faultAbove(storey, above, staircase);
}

const faultsBetween = memoize((storey: Storey) =>
  memoize((top: Storey) => {
    const above = top === storey ? undefined : top;
    const faults = storey.staircases.map((each) => [each.stair.id, stairFaultOf(storey, above, each)] as const);
    return new Map(faults.flatMap(([id, fault]) => (fault ? [[id, fault] as const] : [])));
  }),
);

/** By the stair's id. A stair with a fault is marked, and kept. */
export function stairFaultsOf(building: Building, floor: Floor): ReadonlyMap<string, StairFault> {
  const [storey, above = storey] = storeysFrom(building, floor);
  return faultsBetween(storey)(above);
}

export function stairFaultMessage(fault: StairFault, units: Units): string {
  if (fault.kind === 'headroom') {
    const [least, needed] = [fault.headroomMm, STAIR_HEADROOM_MM].map((mm) => formatLength(mm, units));
    return `It has ${least} of headroom, and needs ${needed}.`;
  }
  return {
    wall: 'It runs into a wall.',
    stair: 'It runs into another stair.',
    wallAbove: 'A wall on the floor above leaves it no headroom.',
    entryBlocked: 'Its bottom step faces a wall.',
    exitBlocked: 'It runs into a wall at the top.',
    outside: 'It arrives outside any room on the floor above.',
  }[fault.kind];
}
