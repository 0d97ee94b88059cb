import { advance, cross, distance, dot, meetingPoint, pointOnWall, type WallFrame } from '../geometry';
import type { Point } from '../model';
import type { Spoke } from './corners';
import { JOIN_MM } from './tolerances';

export const MITRE_THICKNESSES = 4;
/** An end is sunk this far into the wall that it meets, so that rounding leaves no hairline between them. */
const SINK_MM = 1;

const leftCorner = ({ at, away, leftMm }: Spoke): Point => ({ x: at.x + away.y * leftMm, y: at.y - away.x * leftMm });
const rightCorner = ({ at, away, rightMm }: Spoke): Point => ({
  x: at.x - away.y * rightMm,
  y: at.y + away.x * rightMm,
});

/** In a sharp wedge, a body stops at the other wall's line when that line is a face. */
function heldBack(spoke: Spoke, corner: Point, other: Spoke, beyondOtherMm: number): Point {
  if (beyondOtherMm > 0 || dot(spoke.away, other.away) <= 0) return corner;
  const stop = meetingPoint(corner, spoke.away, other.at, other.away);
  return stop && distance(stop, corner) <= spoke.frame.lengthMm ? stop : corner;
}

/** The outline from the right face of one spoke to the left face of the next one clockwise. */
export function jointBetween(first: Spoke, next: Spoke): Point[] {
  const from = rightCorner(first);
  const to = leftCorner(next);
  const turn = cross(first.away, next.away);
  const isInside = turn > 0;
  if (Math.abs(turn) > 1e-9) {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    // How far along each wall the two faces meet; negative beyond its end.
    const onFirstMm = (dx * next.away.y - dy * next.away.x) / turn;
    const onNextMm = (dx * first.away.y - dy * first.away.x) / turn;
    const tip = advance(from, first.away, onFirstMm);
    // Past half a wall's length, the cuts from its two ends could cross and turn the face inside out.
    const cutsLittle = isInside
      ? onFirstMm <= first.frame.lengthMm / 2 && onNextMm <= next.frame.lengthMm / 2
      : onFirstMm <= JOIN_MM && onNextMm <= JOIN_MM;
    if (cutsLittle && onFirstMm >= 0 && onNextMm >= 0) return [tip];
    const reachMm = MITRE_THICKNESSES * Math.max(first.frame.wall.thicknessMm, next.frame.wall.thicknessMm);
    if (cutsLittle && distance(tip, first.at) <= reachMm) return [tip];
    if (!isInside) return [from, to];
  }
  return [heldBack(first, from, next, next.rightMm), first.at, next.at, heldBack(next, to, first, first.leftMm)];
}

/** The outline round a wall's end. On the line of a one-sided wall, the end is cut to lie flush with that line. */
export function endCap(spoke: Spoke, host?: WallFrame): Point[] {
  const square = [rightCorner(spoke), leftCorner(spoke)];
  if (!host) return square;
  const onHost = pointOnWall(host, 0, host.leftMm > 0 ? SINK_MM : -SINK_MM);
  const reachMm = Math.min(MITRE_THICKNESSES * spoke.frame.wall.thicknessMm, spoke.frame.lengthMm / 2);
  return square.flatMap((corner, i) => {
    const flush = meetingPoint(corner, spoke.away, onHost, host.along);
    if (flush && distance(flush, corner) <= reachMm) return [flush];
    return i === 0 ? [corner, spoke.at] : [spoke.at, corner];
  });
}
