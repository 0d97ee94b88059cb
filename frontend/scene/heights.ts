import { bodyOutline, boxAround, type Ring } from '@planner/plan/geometry';
import {
  framesNear,
  grow,
  intersect,
  type Layout,
  memoize,
  ROUNDING_MM,
  subtract,
  unite,
  wallOutlinesOf,
} from '@planner/plan/layout';
import { DEFAULT_WALL_THICKNESS_MM, WALL_THICKNESS_MM } from '@planner/plan/model';
import { ceilingPatchesOf, type Storey } from '@planner/plan/storeys';
import { type HeightFacet, facetsNear, isLevel, levelPlane, loweredBy, partOf, ringsIn, whereLower } from './facets';

/** Walls run this far past the floor and the ceiling, so that no sky shows through the seam. */
export const OVERRUN_MM = 1;
const THROUGH_ANY_WALL_MM = WALL_THICKNESS_MM.max + ROUNDING_MM;

/** The top of each height of low wall. Where it meets a taller wall, that one has the corner. */
function lowWallTops(layout: Layout, ceilingMm: number): HeightFacet[] {
  const byHeight = new Map<number, Ring[]>();
  for (const frame of layout.frames.values()) {
    const { heightMm = Infinity } = frame.wall;
    if (heightMm >= ceilingMm) continue;
    const reach = bodyOutline(frame, -THROUGH_ANY_WALL_MM, frame.lengthMm + THROUGH_ANY_WALL_MM, ROUNDING_MM);
    const taller = framesNear(layout)(boxAround(reach, THROUGH_ANY_WALL_MM)).filter(
      ({ wall }) => (wall.heightMm ?? Infinity) > heightMm,
    );
    const rings = byHeight.get(heightMm) ?? [];
    rings.push(...subtract([reach], unite(wallOutlinesOf(taller))));
    byHeight.set(heightMm, rings);
  }
  return [...byHeight].map(([heightMm, rings]) => ({
    // Shrinking and growing drops the hairlines that rounding leaves along the faces of taller walls.
    rings: grow(grow(partOf(layout.solids, rings), -ROUNDING_MM), ROUNDING_MM),
    plane: levelPlane(heightMm),
  }));
}

/** The walls round a sloped ceiling follow it, but stay whole beside any ceiling that is higher. */
function topsUnderSlope(slope: HeightFacet, ceilings: readonly HeightFacet[]): HeightFacet[] {
  const { plane } = slope;
  const around = grow(slope.rings, THROUGH_ANY_WALL_MM);
  const higher = facetsNear(ceilings, around, DEFAULT_WALL_THICKNESS_MM).flatMap((other) =>
    other === slope ? [] : whereLower(other.rings, plane, other.plane),
  );
  const rings = subtract(around, grow(higher, DEFAULT_WALL_THICKNESS_MM));
  const knee = levelPlane(plane.heightMm);
  const behind = whereLower(rings, plane, knee);
  return [
    { rings: subtract(rings, behind), plane },
    { rings: behind, plane: knee },
  ];
}

/** How high a storey's walls and ceilings are, as planes. */
export interface StoreyHeights {
  /** They cover the masonry once. A plain floor has just one. */
  readonly wallTops: readonly HeightFacet[];
  readonly lowWalls: readonly Ring[];
  /** They cover the rooms, and the low walls beside them. */
  readonly ceilings: readonly HeightFacet[];
}

export const heightsOf = memoize((storey: Storey): StoreyHeights => {
  const { layout, ceilingMm, isTop } = storey;
  const overRooms = layout.spaces.flatMap((space) => ceilingPatchesOf(storey, space));
  const slopes = overRooms.filter(({ plane }) => !isLevel(plane));
  const lowTops = lowWallTops(layout, ceilingMm);
  const lowWalls = unite(ringsIn(lowTops));
  // Under another floor the walls must carry it, so a slope there shows only from inside.
  const slopedTops = isTop ? slopes.flatMap((slope) => topsUnderSlope(slope, overRooms)) : [];
  const whole: HeightFacet = { rings: layout.solids, plane: levelPlane(ceilingMm + OVERRUN_MM) };

  let overLowWalls: HeightFacet[] = [];
  if (lowWalls.length > 0) {
    const lower = overRooms.filter(({ plane }) => !isLevel(plane) || plane.heightMm < ceilingMm);
    const rings = intersect(lowWalls, grow(unite(ringsIn(overRooms)), THROUGH_ANY_WALL_MM));
    const reaching = lower.map(({ plane, rings: own }) => ({ plane, rings: grow(own, THROUGH_ANY_WALL_MM) }));
    if (rings.length > 0) overLowWalls = loweredBy({ rings, plane: levelPlane(ceilingMm) }, reaching);
  }
  return {
    wallTops: loweredBy(whole, [...lowTops, ...slopedTops]),
    lowWalls,
    ceilings: [...overRooms, ...overLowWalls],
  };
});

/** What the floor above rests on: all within the outside walls, but for low walls out in the open. */
export function footprintOf(storey: Storey): readonly Ring[] {
  const { lowWalls, ceilings } = heightsOf(storey);
  const { outsides } = storey.layout;
  return lowWalls.length === 0
    ? outsides
    : subtract(outsides, subtract(grow(lowWalls, OVERRUN_MM), grow(ringsIn(ceilings), OVERRUN_MM)));
}

/** The holes that wells cut between two storeys. A wall that stands in a well stays whole. */
export function holesBetween(below: Storey | undefined, above: Storey | undefined): Ring[] {
  if (!below || !above?.wells.length) return [];
  const wells = above.wells.flatMap(({ outline }) => outline);
  return subtract(wells, subtract(below.layout.solids, heightsOf(below).lowWalls));
}
