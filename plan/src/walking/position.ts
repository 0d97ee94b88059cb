import type { Point } from '../model';
import type { Storey } from '../storeys';

export interface Position extends Point {
  /** On a stair, the floor that it is nearer to. */
  readonly floorId: string;
  /** The walker's feet above the lowest floor. */
  readonly footMm: number;
  /** Set while it is on a stair: the floor that the stair rises from, the stair, and the tread from the bottom. */
  readonly tread?: { readonly floorId: string; readonly stairId: string; readonly index: number };
}

/** Where the walker stands, and the way it faces: clockwise from +x. */
export interface Pose extends Position {
  readonly headingDeg: number;
}

export const positionOn = ({ floor, elevationMm }: Storey, { x, y }: Point): Position => ({
  x,
  y,
  floorId: floor.id,
  footMm: elevationMm,
});
