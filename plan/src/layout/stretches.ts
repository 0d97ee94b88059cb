import { type Stretch, stretchOf, type WallFrame } from '../geometry';
import { type Side, SIDES } from '../model';
import { facesOnSide } from './faces';
import type { Face, Layout, Space } from './types';

/** The stretch of one side of a wall that shows on a face. The face may run on past the wall's ends. */
export interface FaceStretch extends Stretch {
  readonly side: Side;
  readonly face: Face;
}

export interface RoomStretch extends FaceStretch {
  readonly space: Space;
}

/** Both sides together, in order from the wall's start. */
export const facesAlong = (layout: Layout, frame: WallFrame): FaceStretch[] =>
  SIDES.flatMap((side) =>
    facesOnSide(layout, frame.wall.id, side).map((face) => ({ ...stretchOf(frame, face), side, face })),
  ).sort((a, b) => a.fromMm - b.fromMm);

export const roomsAlong = (layout: Layout, frame: WallFrame): RoomStretch[] =>
  facesAlong(layout, frame).flatMap((shown) => (shown.face.space ? { ...shown, space: shown.face.space } : []));

/** The sides of a wall that look into rooms. */
export function sidesIndoors(layout: Layout, frame: WallFrame): Side[] {
  const rooms = roomsAlong(layout, frame);
  return SIDES.filter((side) => rooms.some((room) => room.side === side));
}
