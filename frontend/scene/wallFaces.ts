import { advance, cross, directionTo, distance, dot, type Ring, type Segment } from '@planner/plan/geometry';
import { PARALLEL_SINE, ringsOf } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { type Finish, OUTDOORS } from './finishes';
import { type Hole, holesIn } from './panels';
import type { SceneContext } from './sceneContext';

export interface WallFaceCorner {
  /** 1 in an inside corner of a right angle or sharper, down to 0 where the wall is straight or bends away. */
  readonly depth: number;
  /** Where lines that run 1 mm off the two faces meet, from the corner. */
  readonly mitre: Point;
  /** Whether the air ends here in a wedge. */
  readonly isAcute: boolean;
}

/** One flat side of the masonry, with air to its left. */
export interface WallFace extends Segment {
  readonly along: Point;
  /** The direction that it is lit as: its own, but for a hairline step between two walls, which takes theirs. */
  readonly lit: Point;
  readonly lengthMm: number;
  readonly start: WallFaceCorner;
  readonly end: WallFaceCorner;
  readonly holes: readonly Hole[];
  readonly finish: Finish;
}

/** Keeps the mitre of a needle-sharp corner from shooting off. */
const LEAST_MITRE_SPREAD = 0.4;

/** A step or recess gathers its full shade from this depth on. */
const FULL_SHADE_MM = 250;
const HAIRLINE_MM = 12;

export const FLAT: WallFaceCorner = { depth: 0, mitre: { x: 0, y: 0 }, isAcute: false };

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

function wallFacesOfRing(context: SceneContext, ring: Ring, finish: Finish): WallFace[] {
  const count = ring.length;
  const directions = ring.map((from, i) => directionTo(from, ring[(i + 1) % count]));
  const lengthsMm = ring.map((from, i) => distance(from, ring[(i + 1) % count]));
  const before = (i: number): number => (i + count - 1) % count;
  const corners = directions.map((after, i) =>
    cornerBetween(directions[before(i)], after, Math.min(lengthsMm[before(i)], lengthsMm[i])),
  );
  return ring.map((from, i) => {
    const to = ring[(i + 1) % count];
    return {
      from,
      to,
      along: directions[i],
      lit: directions[lengthsMm[i] < HAIRLINE_MM ? before(i) : i],
      lengthMm: lengthsMm[i],
      start: corners[i],
      end: corners[(i + 1) % count],
      holes: holesIn(context, { from, to }),
      finish,
    };
  });
}

export function wallFacesOf(context: SceneContext): WallFace[] {
  const { outsides, spaces } = context.layout;
  return [
    ...outsides.flatMap((ring) => wallFacesOfRing(context, ring, OUTDOORS)),
    ...spaces.flatMap((space) => {
      const finish = context.finishOf(space);
      return ringsOf(space).flatMap((ring) => wallFacesOfRing(context, ring, finish));
    }),
  ];
}

/** The point so far along a face and so far off it. */
export const offWallFace = ({ from, along }: WallFace, alongMm: number, offMm: number): Point => ({
  x: from.x + along.x * alongMm + along.y * offMm,
  y: from.y + along.y * alongMm - along.x * offMm,
});

/** The same, but at either end on the mitre, so that strips along neighbouring faces meet. */
export function mitredOff(face: WallFace, alongMm: number, offMm: number): Point {
  if (alongMm <= 0) return advance(face.from, face.start.mitre, offMm);
  if (alongMm >= face.lengthMm) return advance(face.to, face.end.mitre, offMm);
  return offWallFace(face, alongMm, offMm);
}
