// Where a wall's end goes once the lines have moved.
import {
  advance,
  directionTo,
  dot,
  faceLineMm,
  leftOf,
  meetingPoint,
  minus,
  mmAlong,
  mmLeftOf,
  pointOnWall,
} from '../geometry';
import { facesOfWall, JOIN_MM, PARALLEL_SINE, ROUNDING_MM } from '../layout';
import { type Point } from '../model';
import { crossWallsOf, isAcross, joins, memoizeIn } from './contacts';
import { SAME_FACE_SINE } from './corners';
import type { Lines, LineSurface } from './lines';
import { type Run } from './runs';
import { isStep, piecesOf, pieceAt } from './pieces';
import { type Tip, tipBeyond } from './tips';
import { pointOf, type Intersection, vertexOfTip } from './quantities';

/** Rounding would kink a face of several walls a little more at every solve, so their ends are put back on that face. */
export function straightened(lines: Lines, { frame }: Run, vertex: Intersection): Intersection {
  const { piece, line } = vertex.along.member;
  // A wall along an axis that only shifts is rounded alike from end to end.
  const isAlongAxis = Math.abs(frame.along.x * frame.along.y) < PARALLEL_SINE;
  if (!piece || !line?.hasMoved || (isAlongAxis && line.tilt === 0 && line.growthMm === 0)) return vertex;
  const atMm = mmAlong(frame, vertex.rest);
  for (const { from, to, walls } of facesOfWall(lines.layout, frame.wall.id)) {
    const [fromMm, toMm] = [mmAlong(frame, from) - atMm, mmAlong(frame, to) - atMm];
    if (walls.length < 2 || fromMm * toMm > 0) continue;
    const way = directionTo(from, to);
    // At a shallow corner, a sliver of this wall shows on the next wall's face.
    if (Math.abs(dot(way, frame.left)) > SAME_FACE_SINE) continue;
    const onFace = pointOnWall(frame, atMm, faceLineMm(frame, toMm > fromMm ? 'left' : 'right'));
    const offMm = dot(minus(from, onFace), leftOf(way));
    if (Math.abs(offMm) > ROUNDING_MM) continue;
    return { ...vertex, along: lines.surfaceOn(piece, advance(vertex.rest, leftOf(way), offMm), way) };
  }
  return vertex;
}

// What a wall's end is tied to does not change as the lines move, so a drag finds it once for all its frames.

const surfacesAcross = memoizeIn((lines: Lines, { frame, at, across }: Tip): readonly LineSurface[] => {
  const nearMm = frame.wall.thicknessMm + JOIN_MM;
  return across
    .filter((other) => !isAcross(other, across[0]))
    .flatMap((other) =>
      piecesOf(lines.layout, other).filter(
        ({ fromMm, toMm }) => fromMm - nearMm <= mmAlong(other, at) && mmAlong(other, at) <= toMm + nearMm,
      ),
    )
    .map((piece) => lines.surfaceOn(piece, at));
});

/** The walls that end on this one, short of its end. */
const surfacesBehind = memoizeIn((lines: Lines, tip: Tip): readonly LineSurface[] => {
  const { layout } = lines;
  const { frame, at, outward, across } = tip;
  return (tip.next ? [] : crossWallsOf(layout, frame)).flatMap((other) => {
    const lands = !across.includes(other) && [other.from, other.to].some((end) => joins(end, other, frame));
    const point = lands && meetingPoint(frame.from, frame.along, other.from, other.along);
    return point && dot(minus(point, at), outward) < JOIN_MM
      ? lines.surfaceOn(pieceAt(layout, other, point), point)
      : [];
  });
});

/** Whether a wall carries straight on from this end, and the two have not parted in a step. */
function runsOn(lines: Lines, tip: Tip): boolean {
  const { frame, next } = tip;
  if (!next) return false;
  const shiftMm = (each: Tip): number => mmLeftOf(frame, pointOf(vertexOfTip(lines, each))) - mmLeftOf(frame, each.at);
  const beyond = (lines.mayMove(frame) || lines.mayMove(next.other)) && tipBeyond(lines.layout, tip);
  const partedMm = beyond ? shiftMm(beyond) - shiftMm(tip) : 0;
  return !isStep(next.leftStepMm + partedMm, next.rightStepMm + partedMm);
}

export const twinOf = (lines: Lines, tip: Tip): Tip | undefined =>
  runsOn(lines, tip) ? tipBeyond(lines.layout, tip) : undefined;

/** The walls across an end may have parted. It must then reach the furthest, and any that has slid off it from behind. */
export function endOf(lines: Lines, tip: Tip, vertex: Intersection): Point {
  // Two ends that meet must go to the same place.
  if (runsOn(lines, tip)) return pointOf(vertex);
  const across = surfacesAcross(lines, tip);
  return [...(across.length > 0 ? across : [vertex.across]), ...surfacesBehind(lines, tip)]
    .map((guide) => pointOf({ ...vertex, across: guide }))
    .reduce((best, point) => (dot(minus(point, best), tip.outward) > 0.01 ? point : best));
}
