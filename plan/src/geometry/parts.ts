import type { Opening, PlacedItem, Point, Side, Wall, WallEnd } from '../model';
import { advance, directionAt, leftOf } from './point';
import type { Ring } from './ring';
import type { Segment } from './segment';

/** A wall's line, and how far its body reaches to each side. An undecided wall is taken as centred. */
export interface WallFrame extends Segment {
  readonly wall: Wall;
  readonly along: Point;
  readonly left: Point;
  readonly lengthMm: number;
  readonly leftMm: number;
  readonly rightMm: number;
}

export const endOf = (wall: Wall, end: WallEnd): Point =>
  end === 'start' ? { x: wall.x1, y: wall.y1 } : { x: wall.x2, y: wall.y2 };

export function frameOf(wall: Wall): WallFrame {
  const dx = wall.x2 - wall.x1;
  const dy = wall.y2 - wall.y1;
  const lengthMm = Math.sqrt(dx * dx + dy * dy);
  const along = lengthMm === 0 ? { x: 1, y: 0 } : { x: dx / lengthMm, y: dy / lengthMm };
  const leftMm = wall.body === 'left' ? wall.thicknessMm : wall.body === 'right' ? 0 : wall.thicknessMm / 2;
  return {
    wall,
    from: { x: wall.x1, y: wall.y1 },
    to: { x: wall.x2, y: wall.y2 },
    along,
    left: leftOf(along),
    lengthMm,
    leftMm,
    rightMm: wall.thicknessMm - leftMm,
  };
}

/** The point so far along a wall's line and so far to its left. */
export const pointOnWall = ({ from, along, left }: WallFrame, alongMm: number, leftMm = 0): Point => ({
  x: from.x + along.x * alongMm + left.x * leftMm,
  y: from.y + along.y * alongMm + left.y * leftMm,
});

export const mmAlong = ({ from, along }: WallFrame, point: Point): number =>
  (point.x - from.x) * along.x + (point.y - from.y) * along.y;

export const mmLeftOf = ({ from, left }: WallFrame, point: Point): number =>
  (point.x - from.x) * left.x + (point.y - from.y) * left.y;

/** A stretch of a wall, in millimetres from its start. */
export interface Stretch {
  readonly fromMm: number;
  readonly toMm: number;
}

/** The part of a wall that a segment lies beside. It ends before it starts if there is none. */
export function stretchOf(frame: WallFrame, { from, to }: Segment): Stretch {
  const startMm = mmAlong(frame, from);
  const endMm = mmAlong(frame, to);
  return { fromMm: Math.max(0, Math.min(startMm, endMm)), toMm: Math.min(frame.lengthMm, Math.max(startMm, endMm)) };
}

/** Negative for the gap between two that lie apart. */
export const sharedMm = (a: Stretch, b: Stretch): number => Math.min(a.toMm, b.toMm) - Math.max(a.fromMm, b.fromMm);

/** How far to the left of the wall's line one of its faces lies, or a line so far out from that face. */
export const faceLineMm = (frame: WallFrame, side: Side, outMm = 0): number =>
  side === 'left' ? frame.leftMm + outMm : -frame.rightMm - outMm;

/** A stretch of a wall's body, clockwise from its left face. */
export function bodyOutline(frame: WallFrame, fromMm = 0, toMm = frame.lengthMm, overhangMm = 0): Ring {
  const leftMm = frame.leftMm + overhangMm;
  const rightMm = -frame.rightMm - overhangMm;
  return [
    pointOnWall(frame, fromMm, leftMm),
    pointOnWall(frame, toMm, leftMm),
    pointOnWall(frame, toMm, rightMm),
    pointOnWall(frame, fromMm, rightMm),
  ];
}

export const openingOutline = (frame: WallFrame, opening: Opening, overhangMm = 0): Ring =>
  bodyOutline(frame, opening.offsetMm, opening.offsetMm + opening.widthMm, overhangMm);

/** An item's footprint, clockwise from its back left corner. */
export function itemOutline(item: Pick<PlacedItem, 'x' | 'y' | 'rotationDeg' | 'widthMm' | 'depthMm'>): Ring {
  const across = directionAt(item.rotationDeg);
  const back = leftOf(across);
  const corner = (toRight: number, toBack: number): Point =>
    advance(advance(item, across, (toRight * item.widthMm) / 2), back, (toBack * item.depthMm) / 2);
  return [corner(-1, 1), corner(1, 1), corner(1, -1), corner(-1, -1)];
}
