import type { DoorKind, Opening, Point, WallEnd } from '../model';
import { faceLineMm, pointOnWall, type WallFrame } from './parts';
import { leftOf } from './point';

/** From this width up, a door of no stated kind is a pair of leaves. */
const DOUBLE_DOOR_MM = 1_200;
/** A folding door has one pair of panels for each stretch of up to this width. */
const FOLDING_PAIR_MM = 1_200;

/** Undefined for a window or a doorway. */
export function doorKindOf({ type, doorKind, widthMm }: Opening): DoorKind | undefined {
  if (type !== 'door') return undefined;
  return doorKind ?? (widthMm < DOUBLE_DOOR_MM ? 'hinged' : 'double');
}

/** Where a door is hung, and the unit directions of its leaf when shut and when open at a right angle. */
export interface DoorSwing {
  readonly hinge: Point;
  readonly shut: Point;
  readonly open: Point;
}

export function doorSwing(
  frame: WallFrame,
  { offsetMm, widthMm, hinge = 'start', swing = 'right' }: Opening,
): DoorSwing {
  const back = { x: -frame.along.x, y: -frame.along.y };
  return {
    hinge: pointOnWall(frame, offsetMm + (hinge === 'end' ? widthMm : 0), faceLineMm(frame, swing)),
    shut: hinge === 'end' ? back : frame.along,
    open: swing === 'left' ? frame.left : leftOf(back),
  };
}

export interface DoorLeaf extends DoorSwing {
  readonly widthMm: number;
}

/**
 * What swings out into the room. A folding door's panels stack at the jamb, so each stack is a leaf one panel wide.
 * Nothing swings in a sliding door, a garage door, a doorway or a window.
 */
export function doorLeaves({ frame, opening }: { readonly frame: WallFrame; readonly opening: Opening }): DoorLeaf[] {
  const hungAt = (ends: readonly WallEnd[], widthMm: number): DoorLeaf[] =>
    ends.map((hinge) => ({ ...doorSwing(frame, { ...opening, hinge }), widthMm }));
  const { hinge = 'start', widthMm } = opening;
  switch (doorKindOf(opening)) {
    case 'hinged':
      return hungAt([hinge], widthMm);
    case 'double':
      return hungAt(['start', 'end'], widthMm / 2);
    case 'folding': {
      const pairs = Math.ceil(widthMm / FOLDING_PAIR_MM);
      return hungAt(pairs === 1 ? [hinge] : ['start', 'end'], widthMm / pairs / 2);
    }
    default:
      return [];
  }
}
