// The corners that measurements name, and how to find them by name or by place.
import {
  bodyOutline,
  boxAround,
  cross,
  directionTo,
  distance,
  distanceToRing,
  distanceToSegment,
  dot,
  minus,
  times,
  type WallFrame,
} from '../geometry';
import { type Face, type FaceEnd, facesOfWall, framesNear, JOIN_MM, type Layout, ROUNDING_MM } from '../layout';
import type { CornerKey, Point, Side, WallSide } from '../model';
import { continuationsOf, isAcross, memoizeIn, sineBetween } from './contacts';
import { type Tip, tipsOf } from './tips';

export interface WallFace {
  readonly frame: WallFrame;
  readonly side: Side;
}

/** One end of a face, with the wall that shows there. */
export interface FaceCorner extends WallFace {
  readonly face: Face;
  readonly end: FaceEnd;
  readonly at: Point;
  /** The unit direction from the corner along its face. */
  readonly inward: Point;
  /** The wall of the next face round the corner. */
  readonly met?: WallFace;
  /** Where no wall stands across the face, the end of a wall makes the corner. */
  readonly tip?: Tip;
  readonly key: CornerKey;
}

/** At a shallow corner, a sliver of the next wall also shows on a face. It runs another way, and does not count. */
export const SAME_FACE_SINE = 0.05;

function wallNearest(layout: Layout, sides: Face['walls'], at: Point): WallFace | undefined {
  let best: WallFace | undefined;
  for (let i = 0; i < sides.length; i++) {
    const { wallId, side } = sides[i];
    const frame = layout.frames.get(wallId);
    if (!frame || (best && sineBetween(frame, best.frame) > SAME_FACE_SINE)) continue;
    if (!best || distanceToSegment(at, frame) < distanceToSegment(at, best.frame)) best = { frame, side };
  }
  return best;
}

/** Whether the side of a wall that looks this way carries straight on past this end. */
const carriesOn = ({ frame, next }: Tip, air: Point): boolean =>
  next !== undefined && Math.abs(dot(frame.left, air) > 0 ? next.leftStepMm : next.rightStepMm) <= ROUNDING_MM;

function tipNearest(layout: Layout, { frame, side }: WallFace, at: Point): Tip {
  const air = times(frame.left, side === 'left' ? 1 : -1);
  // An end that shows wins, and then the wall's own, unless another is clearly nearer.
  const awayMm = (tip: Tip): number =>
    Math.abs(dot(minus(tip.at, at), frame.along)) +
    (carriesOn(tip, air) ? 2 * JOIN_MM : 0) +
    (tip.frame === frame ? 0 : JOIN_MM);
  return [frame, ...continuationsOf(layout, frame).map(({ other }) => other)]
    .flatMap((each) => Object.values(tipsOf(layout, each)))
    .reduce((best, tip) => (awayMm(tip) < awayMm(best) ? tip : best));
}

export const cornersOfFace = memoizeIn((layout: Layout, face: Face): Readonly<Record<FaceEnd, FaceCorner>> => {
  const corner = (end: FaceEnd, far: Point): FaceCorner => {
    const at = face[end];
    const { frame, side } = wallNearest(layout, face.walls, at) as WallFace;
    const met = wallNearest(layout, face.meets[end], at);
    const tip = met && isAcross(frame, met.frame) ? undefined : tipNearest(layout, { frame, side }, at);
    const stopper = met?.frame ?? tip?.frame;
    const wallId = frame.wall.id;
    // A left face runs with its wall, and a right face against it.
    const wallEnd = (end === 'to') === (side === 'left') ? 'end' : 'start';
    const key: CornerKey =
      stopper && stopper !== frame
        ? { wallId, side, end: wallEnd, meetsId: stopper.wall.id }
        : { wallId, side, end: wallEnd };
    return { face, end, at, inward: directionTo(at, far), frame, side, met, tip, key };
  };
  return { from: corner('from', face.to), to: corner('to', face.from) };
});

export const isSameKey = (a: CornerKey, b: CornerKey): boolean =>
  a.wallId === b.wallId && a.side === b.side && a.end === b.end && a.meetsId === b.meetsId;

export function cornerWithKey(layout: Layout, key: CornerKey): FaceCorner | undefined {
  const end = (key.end === 'end') === (key.side === 'left') ? 'to' : 'from';
  const isOwnSide = ({ wallId, side }: WallSide): boolean => side === key.side && wallId === key.wallId;
  const longestThat = (suits: (corner: FaceCorner) => boolean): FaceCorner | undefined => {
    let best: FaceCorner | undefined;
    // A wall that pokes through another shows a sliver of face beyond it, which may have the same key.
    facesOfWall(layout, key.wallId).forEach((face) => {
      if ((best && face.lengthMm <= best.face.lengthMm) || !face.walls.some(isOwnSide)) return;
      const corner = cornersOfFace(layout, face)[end];
      if (suits(corner)) best = corner;
    });
    return best;
  };
  const named = longestThat((corner) => isSameKey(corner.key, key));
  // Where two walls overlap, which of them shows at a corner can change with an edit elsewhere.
  const met = !named && key.meetsId && layout.frames.get(key.meetsId);
  return met ? longestThat(({ at }) => distanceToRing(at, bodyOutline(met)) <= 2 * ROUNDING_MM) : named;
}

/** Faces this near to parallel may be the same one, turned. */
const SAME_WAY_COSINE = 0.9;
/** In a sharp wedge both faces lead off nearly the same way, so the nearer direction must decide. */
const TURN_COST_MM = 300;

/** The nearest corner within reach. Given a direction, only one whose face leads off that way. */
export function cornerNear(layout: Layout, at: Point, reachMm = JOIN_MM, inward?: Point): FaceCorner | undefined {
  let best: FaceCorner | undefined;
  let bestMm = Infinity;
  // A sharp mitre reaches far past its walls' ends.
  for (const { wall } of framesNear(layout)(boxAround([at], reachMm + 500))) {
    for (const face of facesOfWall(layout, wall.id)) {
      for (const end of ['from', 'to'] as const) {
        if (distance(face[end], at) > reachMm) continue;
        const corner = cornersOfFace(layout, face)[end];
        const cosine = inward ? dot(corner.inward, inward) : 1;
        if (cosine < SAME_WAY_COSINE) continue;
        // Ties go to a room's face, and then to the same side of a wall at both ends of a length.
        const way = directionTo(face.from, face.to);
        const tieBreak = (face.space ? 0 : 0.5) + cross(way, { x: 0.07, y: 0.03 });
        const awayMm = distance(corner.at, at) + (1 - cosine) * TURN_COST_MM + tieBreak;
        if (awayMm < bestMm) [best, bestMm] = [corner, awayMm];
      }
    }
  }
  return best;
}

/** The same corner, as the end of the other face that meets there. */
export function cornerOpposite(layout: Layout, { at, face, frame }: FaceCorner): FaceCorner | undefined {
  const others = framesNear(layout)(boxAround([at], frame.wall.thicknessMm))
    .flatMap(({ wall }) => facesOfWall(layout, wall.id))
    .filter((other) => other !== face);
  for (const other of others) {
    const end = (['from', 'to'] as const).find((each) => distance(other[each], at) <= 1);
    if (end) return cornersOfFace(layout, other)[end];
  }
  return undefined;
}

/** Whether masonry juts into the air here, as at a chimney breast or a wall's free end. */
export function isJutting({ met, inward }: FaceCorner): boolean {
  if (!met) return true;
  // The next face's air is on this face's side of the corner only in an inside corner.
  const air = met.side === 'left' ? 1 : -1;
  return air * dot(met.frame.left, inward) < 0;
}
