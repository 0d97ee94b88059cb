import {
  advance,
  boxAround,
  cross,
  directionTo,
  dot,
  faceLineMm,
  minus,
  mmAlong,
  pointOnWall,
  rounded,
  type Segment,
  stretchOf,
  times,
} from '../../geometry';
import {
  ALONGSIDE_SINE,
  framesNear,
  framesThrough,
  JOIN_MM,
  type Layout,
  layoutOf,
  otherSide,
  roomsAlong,
  spaceAt,
} from '../../layout';
import { inPieces } from '../../measuring';
import { type Floor, type Point, WALL_LENGTH_MM } from '../../model';
import { roundedKeepingDistance } from '../typedWalls';
import { newWall } from '../walls';
import type { Bay, Leg, TypedWall } from './types';

/** The bay that starts here, if a wall leaves part way along a room's outside wall for the outdoors. */
export function bayFrom(layout: Layout, at: Point, direction: Point): Bay | undefined {
  for (const host of framesThrough(framesNear(layout), at)) {
    const atMm = mmAlong(host, at);
    const outside = dot(direction, host.left) > 0 ? 'left' : 'right';
    const isInRoom = roomsAlong(layout, host).some(
      ({ side, fromMm, toMm }) => side !== outside && Math.min(atMm - fromMm, toMm - atMm) >= WALL_LENGTH_MM.min,
    );
    if (!isInRoom || spaceAt(layout, pointOnWall(host, atMm, faceLineMm(host, outside, JOIN_MM)))) continue;
    return {
      from: rounded(pointOnWall(host, atMm, faceLineMm(host, otherSide(outside)))),
      outward: times(host.left, outside === 'left' ? 1 : -1),
      body: dot(direction, host.along) > 0 ? outside : otherSide(outside),
      thicknessMm: host.wall.thicknessMm,
    };
  }
  return undefined;
}

const outMm = (bay: Bay, point: Point): number => dot(minus(point, bay.from), bay.outward);

/** A side that comes most of the way back, or further, ends on the wall's inner face. */
export function bayLeg(bay: Bay, from: Point, typed: TypedWall): Leg {
  const end = advance(from, typed.direction, typed.lengthMm);
  const isBack = outMm(bay, end) < Math.min(WALL_LENGTH_MM.min, outMm(bay, from) / 2);
  const to = roundedKeepingDistance(isBack ? advance(end, bay.outward, -outMm(bay, end)) : end, [from]);
  return { from, to, typed, bay, wall: { ...newWall(from, to), body: bay.body, thicknessMm: bay.thicknessMm } };
}

export const closesBay = ({ bay, to }: Leg): boolean => bay !== undefined && outMm(bay, to) < JOIN_MM;

/** A bay is part of its room, so the wall across its mouth goes. */
export function withBayOpened(floor: Floor, mouth: Segment): Floor {
  const along = directionTo(mouth.from, mouth.to);
  return framesNear(layoutOf(floor))(boxAround([mouth.from, mouth.to])).reduce((opened, frame) => {
    const { fromMm, toMm } = stretchOf(frame, mouth);
    const offMm = dot(minus(mouth.from, frame.from), frame.left);
    const isAcrossMouth =
      Math.abs(cross(frame.along, along)) <= ALONGSIDE_SINE &&
      toMm - fromMm > JOIN_MM &&
      offMm <= frame.leftMm + JOIN_MM &&
      offMm >= -frame.rightMm - JOIN_MM;
    const standing = [
      { fromMm: 0, toMm: fromMm },
      { fromMm: toMm, toMm: frame.lengthMm },
    ].filter((piece) => piece.toMm - piece.fromMm > JOIN_MM);
    return isAcrossMouth ? inPieces(opened, frame, standing) : opened;
  }, floor);
}
