import {
  advance,
  boxAround,
  boxesTouch,
  cross,
  directionTo,
  distance,
  dot,
  leftOf,
  edgesOf,
  type Stretch,
  type Ring,
  type Segment,
} from '@planner/plan/geometry';
import { intersect, PARALLEL_SINE, ringsOf, type Space } from '@planner/plan/layout';
import { extentAlong, fullHeightOf, stripBeside } from '@planner/plan/storeys';
import type { Point } from '@planner/plan/model';
import { indexEdges } from '@planner/plan/walking';
import { besideLine, facetsAlong, type FacetStretch, PROBE_MM, stretchesWithin } from './facets';
import { type Finish, finishOf, OUTDOORS } from './finishes';
import { type Hole, holesIn, type Panel } from './panels';
import type { SceneContext } from './sceneContext';

export interface WallFaceCorner {
  /** 1 in an inside corner of a right angle or sharper, down to 0 where the wall is straight or bends away. */
  readonly depth: number;
  /** Where lines that run 1 mm off the two faces meet, from the corner. */
  readonly mitre: Point;
  /** Whether it is an inside corner sharper than a right angle. */
  readonly isAcute: boolean;
}

/** How the walls look from one room, or from outdoors. */
export interface WallStyle {
  readonly finish: Finish;
  /** The heights at which they meet a floor and a ceiling, and are shaded. */
  readonly floorMm: number;
  readonly ceilingMm: number;
}

/** One flat side of the masonry, with the open side to its left. */
export interface WallSurface extends Segment, WallStyle {
  readonly along: Point;
  /** The direction that it is lit as: its own, but for a hairline step between two walls, which takes theirs. */
  readonly lit: Point;
  readonly lengthMm: number;
  readonly start: WallFaceCorner;
  readonly end: WallFaceCorner;
  readonly holes: readonly Hole[];
}

/** A floor or a ceiling this far off casts no shade. */
export const FAR_MM = 10_000;

/** Keeps the mitre of a needle-sharp corner from shooting off. */
const LEAST_MITRE_SPREAD = 0.4;

/** A step or recess gathers its full shade from this depth on. */
const FULL_SHADE_MM = 250;
const HAIRLINE_MM = 12;

const FLAT: WallFaceCorner = { depth: 0, mitre: { x: 0, y: 0 }, isAcute: false };

function cornerBetween(before: Point, after: Point, shorterMm: number): WallFaceCorner {
  const straightness = dot(before, after);
  const spread = Math.max(LEAST_MITRE_SPREAD, 1 + straightness);
  const isInside = cross(before, after) < 0;
  return {
    isAcute: isInside && straightness < -PARALLEL_SINE,
    depth: isInside ? Math.min(1, 1 - straightness, Math.sqrt(shorterMm / FULL_SHADE_MM)) : 0,
    mitre: { x: (before.y + after.y) / spread, y: -(before.x + after.x) / spread },
  };
}

/** `holesOn` gives null for an edge that has no wall behind it, such as a divider. */
export function wallFacesOfRing(
  ring: Ring,
  style: WallStyle,
  holesOn: (edge: Segment) => Hole[] | null,
): WallSurface[] {
  const count = ring.length;
  const before = (i: number): number => (i + count - 1) % count;
  const directions = ring.map((from, i) => directionTo(from, ring[(i + 1) % count]));
  const lengthsMm = ring.map((from, i) => distance(from, ring[(i + 1) % count]));
  const holes = ring.map((from, i) => holesOn({ from, to: ring[(i + 1) % count] }));
  const corners = directions.map((after, i) => {
    if (holes[i] && holes[before(i)]) {
      return cornerBetween(directions[before(i)], after, Math.min(lengthsMm[before(i)], lengthsMm[i]));
    }
    return { ...FLAT, mitre: leftOf(holes[i] ? after : directions[before(i)]) };
  });
  const { finish, floorMm, ceilingMm } = style;
  const faces: WallSurface[] = [];
  holes.forEach((own, i) => {
    if (!own) return;
    faces.push({
      from: ring[i],
      to: ring[(i + 1) % count],
      along: directions[i],
      lit: directions[lengthsMm[i] < HAIRLINE_MM ? before(i) : i],
      lengthMm: lengthsMm[i],
      start: corners[i],
      end: corners[(i + 1) % count],
      holes: own,
      finish,
      floorMm,
      ceilingMm,
    });
  });
  return faces;
}

/** A face that meets no other, such as the side of an opening. */
export function loneWallFace({ from, to }: Segment, style: WallStyle, holes: readonly Hole[] = []): WallSurface {
  const along = directionTo(from, to);
  const { finish, floorMm, ceilingMm } = style;
  return {
    finish,
    floorMm,
    ceilingMm,
    from,
    to,
    along,
    lit: along,
    lengthMm: distance(from, to),
    start: FLAT,
    end: FLAT,
    holes,
  };
}

/** From outside, the storeys make one wall, which is shaded only at the ground. */
export const outdoorStyle = ({ stack, storey }: SceneContext): WallStyle => ({
  finish: OUTDOORS,
  floorMm: stack.storeys[stack.groundIndex].elevationMm - storey.elevationMm,
  ceilingMm: FAR_MM,
});

export const roomStyle = ({ layout, storey }: SceneContext, space: Space): WallStyle => ({
  finish: finishOf(layout, space),
  floorMm: 0,
  ceilingMm: fullHeightOf(storey, space),
});

/** The faces round a room that dividers have cut out of a larger one. An edge can be part wall and part divider. */
function dividedFaces(context: SceneContext, ring: Ring, style: WallStyle): WallSurface[] {
  const walled = (edge: Segment): Stretch[] => stretchesWithin(context.masonry(), besideLine(edge, -PROBE_MM));
  const split = edgesOf(ring).flatMap(({ from, to }) => {
    const breaksMm = walled({ from, to }).flatMap(({ fromMm, toMm }) => [fromMm, toMm]);
    const within = [...new Set(breaksMm)].filter((mm) => mm > 0 && mm < distance(from, to));
    return [from, ...within.map((mm) => advance(from, directionTo(from, to), mm))];
  });
  return wallFacesOfRing(split, style, (edge) => (walled(edge).length > 0 ? holesIn(context, edge) : null));
}

export function wallFacesOf(context: SceneContext): WallSurface[] {
  const { layout } = context;
  const holesOn = (edge: Segment): Hole[] => holesIn(context, edge);
  const faces = [
    ...layout.outsides.flatMap((ring) => wallFacesOfRing(ring, outdoorStyle(context), holesOn)),
    ...layout.spaces.flatMap((space) => {
      const style = roomStyle(context, space);
      return ringsOf(space).flatMap((ring) =>
        space.whole ? dividedFaces(context, ring, style) : wallFacesOfRing(ring, style, holesOn),
      );
    }),
  ];
  if (context.lowWalls.length === 0) return faces;
  // The shade of a corner would run on up the wall above a low one.
  const low = indexEdges(context.lowWalls);
  const cornerAt = (point: Point, corner: WallFaceCorner): WallFaceCorner =>
    low.gapMm(point, HAIRLINE_MM) < HAIRLINE_MM ? { ...corner, depth: 0 } : corner;
  return faces.map((face) => ({ ...face, start: cornerAt(face.from, face.start), end: cornerAt(face.to, face.end) }));
}

/** The top of the masonry behind a face. Undefined on a plain floor, where every wall reaches the ceiling. */
export const topsBehind = ({ wallTops, layout }: SceneContext, face: Segment): FacetStretch[] | undefined =>
  wallTops[0]?.rings === layout.solids ? undefined : facetsAlong(wallTops, besideLine(face, -PROBE_MM));

/** The stretches of a face that have some of a region within reach in front of them, as gaps of its whole height. */
export function gapsBeside(face: WallSurface, rings: readonly Ring[], reachMm: number): Panel[] {
  if (rings.length === 0) return [];
  const strip = stripBeside(face, { fromMm: 0, toMm: face.lengthMm }, PROBE_MM, reachMm);
  if (!rings.some((ring) => boxesTouch(boxAround(ring), boxAround(strip)))) return [];
  return intersect([strip], rings).map((ring) => ({ ...extentAlong(face, ring), bottomMm: -FAR_MM, topMm: FAR_MM }));
}

/** The point so far along a face and so far off it. */
export const offWallFace = ({ from, along }: WallSurface, alongMm: number, offMm: number): Point => ({
  x: from.x + along.x * alongMm + along.y * offMm,
  y: from.y + along.y * alongMm - along.x * offMm,
});

/** The same, but at either end on the mitre, so that strips along neighbouring faces meet. */
export function mitredOff(face: WallSurface, alongMm: number, offMm: number): Point {
  if (alongMm <= 0) return advance(face.from, face.start.mitre, offMm);
  if (alongMm >= face.lengthMm) return advance(face.to, face.end.mitre, offMm);
  return offWallFace(face, alongMm, offMm);
}
