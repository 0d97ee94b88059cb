// Lengths and angles as functions of the lines, each with its derivatives.
import { advance, cross, directionTo, distance, dot, minus } from '../geometry';
import type { Point } from '../model';
import { memoizeIn } from './contacts';
import { type FaceCorner, isJutting } from './corners';
import type { WallLine, Lines, LineSurface } from './lines';
import { pieceAt } from './pieces';
import { type Tip } from './tips';

/**
 * Is told that a quantity grows by `weight` for each millimetre that a surface advances at a point. With no point, the
 * weight is for each radian that the surface turns.
 */
export type Gradient = (surface: LineSurface, weight: number, at?: Point) => void;

export interface LineFunction {
  /** Its value before anything moved. */
  readonly restMm: number;
  valueMm(gradient?: Gradient): number;
}

/** Where two surfaces meet. */
export interface Intersection {
  readonly along: LineSurface;
  readonly across: LineSurface;
  readonly rest: Point;
}

/**
 * Derivatives below this are left out. They come from walls that are all but square, and using them would have a wall
 * slide a metre to gain a few millimetres.
 */
const LEAST_DERIVATIVE = 0.03;

export function normalOf({ normal, member: { line } }: LineSurface): Point {
  if (!line || line.sin === 0) return normal;
  return { x: line.cos * normal.x - line.sin * normal.y, y: line.sin * normal.x + line.cos * normal.y };
}

/** How far a surface advances for a millimetre of its line's offset. */
export const perOffset = ({ normal }: LineSurface, { left }: WallLine): number =>
  normal.x * left.x + normal.y * left.y < 0 ? -1 : 1;

/** How far a surface advances at a point for a radian of its line's tilt. */
export const perTilt = (surface: LineSurface, line: WallLine, at: Point): number =>
  cross(minus(at, line.origin), normalOf(surface));

export function directionOf(surface: LineSurface): Point {
  const { x, y } = normalOf(surface);
  return { x: -y, y: x };
}

// The next three run many thousand times in a solve. Without a JIT a call costs more than its arithmetic, so they make few.

/** How far a point lies beyond a surface, along its normal. */
function beyondMm(surface: LineSurface, normal: Point, { x, y }: Point): number {
  const { through, presetMm } = surface;
  const { line } = surface.member;
  if (!line) return normal.x * (x - through.x) + normal.y * (y - through.y) - presetMm;
  const { origin, left } = line;
  const { x: restX, y: restY } = surface.normal;
  const offsetMm = restX * left.x + restY * left.y < 0 ? -line.offsetMm : line.offsetMm;
  const restMm = restX * (through.x - origin.x) + restY * (through.y - origin.y);
  const movedMm = presetMm + offsetMm + line.growthMm * surface.perGrowth;
  return normal.x * (x - origin.x) + normal.y * (y - origin.y) - restMm - movedMm;
}

export function pointOf({ along, across, rest }: Intersection): Point {
  const first = along.member.line;
  const second = across.member.line;
  const a = first?.sin ? normalOf(along) : along.normal;
  const b = second?.sin ? normalOf(across) : across.normal;
  const aMm = !first && along.through === rest ? -along.presetMm : beyondMm(along, a, rest);
  const bMm = !second && across.through === rest ? -across.presetMm : beyondMm(across, b, rest);
  if (aMm === 0 && bMm === 0) return rest;
  const turn = a.x * b.y - a.y * b.x;
  return { x: rest.x - (aMm * b.y - bMm * a.y) / turn, y: rest.y - (bMm * a.x - aMm * b.x) / turn };
}

/** The derivatives of a vertex's position in one direction. */
function pushVertex(gradient: Gradient, { along, across }: Intersection, at: Point, way: Point, sign: number): void {
  const a = normalOf(along);
  const b = normalOf(across);
  const scale = sign / (a.x * b.y - a.y * b.x);
  const perAlong = scale * (way.x * b.y - way.y * b.x);
  const perAcross = scale * (a.x * way.y - a.y * way.x);
  if (Math.abs(perAlong) >= LEAST_DERIVATIVE) gradient(along, perAlong, at);
  if (Math.abs(perAcross) >= LEAST_DERIVATIVE) gradient(across, perAcross, at);
}

/** Far enough into a face to be clear of the junction at its corner. */
const INTO_FACE_MM = 25;

export const vertexOf = memoizeIn((lines: Lines, corner: FaceCorner): Intersection => {
  const { layout } = lines;
  const { frame, side, face, at, inward, met, tip } = corner;
  // A long face gives its direction more exactly than a short wall on it does.
  const way = face.lengthMm > frame.lengthMm ? inward : frame.along;
  const along = lines.surfaceOn(pieceAt(layout, frame, advance(at, inward, INTO_FACE_MM)), at, way);
  if (tip) return { along, across: lines.surfaceAcross(tip, at), rest: at };
  const onNextFace = advance(at, frame.left, (side === 'left') === isJutting(corner) ? -INTO_FACE_MM : INTO_FACE_MM);
  return { along, across: lines.surfaceOn(pieceAt(layout, (met ?? corner).frame, onNextFace), at), rest: at };
});

/** How far one vertex lies from another along the first one's wall. It goes negative if they pass each other. */
export function spanAlong(from: Intersection, to: Intersection, restWay: Point): LineFunction {
  const { normal } = from.along;
  const sign = cross(normal, restWay) < 0 ? -1 : 1;
  const restMm = sign * (normal.x * (to.rest.y - from.rest.y) - normal.y * (to.rest.x - from.rest.x));
  return {
    restMm,
    valueMm(gradient) {
      const p = pointOf(from);
      const q = pointOf(to);
      if (!gradient && p === from.rest && q === to.rest) return restMm;
      const way = directionOf(from.along);
      if (gradient) {
        pushVertex(gradient, from, p, way, -sign);
        pushVertex(gradient, to, q, way, sign);
      }
      return sign * ((q.x - p.x) * way.x + (q.y - p.y) * way.y);
    },
  };
}

export const spanBetween = (from: Intersection, to: Intersection): LineFunction => ({
  restMm: distance(from.rest, to.rest),
  valueMm(gradient) {
    const p = pointOf(from);
    const q = pointOf(to);
    if (gradient) {
      const way = directionTo(p, q);
      pushVertex(gradient, from, p, way, -1);
      pushVertex(gradient, to, q, way, 1);
    }
    return distance(p, q);
  },
});

/** How far a vertex lies beyond a surface, times a factor. */
export const gapTo = (surface: LineSurface, vertex: Intersection, factor = 1): LineFunction => ({
  restMm: factor * dot(surface.normal, minus(vertex.rest, surface.through)),
  valueMm(gradient) {
    const p = pointOf(vertex);
    const normal = normalOf(surface);
    if (gradient) {
      pushVertex(gradient, vertex, p, normal, factor);
      gradient(surface, -factor, p);
    }
    return factor * beyondMm(surface, normal, p);
  },
});

/** As `gapTo`, signed so that it starts out positive. */
export const clearanceTo = (surface: LineSurface, vertex: Intersection, factor = 1): LineFunction =>
  gapTo(surface, vertex, dot(surface.normal, minus(vertex.rest, surface.through)) < 0 ? -factor : factor);

export const sumOf = (a: LineFunction, b: LineFunction): LineFunction => ({
  restMm: a.restMm + b.restMm,
  valueMm: (gradient) => a.valueMm(gradient) + b.valueMm(gradient),
});

/** The clockwise angle from one surface to another, as the arc that it spans at this radius. */
export const arcBetween = (a: LineSurface, b: LineSurface, restMm: number, radiusMm: number): LineFunction => ({
  restMm,
  valueMm(gradient) {
    gradient?.(a, -radiusMm);
    gradient?.(b, radiusMm);
    return restMm + ((b.member.line?.tilt ?? 0) - (a.member.line?.tilt ?? 0)) * radiusMm;
  },
});

/** A wall's end. */
export const vertexOfTip = memoizeIn((lines: Lines, tip: Tip): Intersection => ({
  along: lines.surfaceOn(pieceAt(lines.layout, tip.frame, tip.at), tip.at),
  across: lines.surfaceAcross(tip, tip.at),
  rest: tip.at,
}));
