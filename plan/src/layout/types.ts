import type { Ring, Segment, WallFrame } from '../geometry';
import type { Floor, Opening, WallSide } from '../model';

/** A closed room: a hole in the walls that is wide enough to stand in, or the part of one that dividers mark off. */
export interface Space {
  /** The inner faces, anticlockwise. */
  readonly outline: Ring;
  /** Free-standing walls inside it, clockwise. */
  readonly islands: readonly Ring[];
  readonly areaMm2: number;
  /** The hole that dividers have cut it from. Some edges of such a part have no wall behind them. */
  readonly whole?: Space;
  /** The walls round it, if they were found along with it. */
  readonly frames?: readonly WallFrame[];
}

/** Everything that is derived from a floor's walls. The plan, the 3D view and the walker all read this. */
export interface Layout {
  /** The floor with the sides of its walls settled. */
  readonly floor: Floor;
  /** Each wall's body as it is drawn, by the wall's id. */
  readonly frames: ReadonlyMap<string, WallFrame>;
  /**
   * The outlines of all masonry, before openings are cut. Masonry lies to the right of every edge and air to the left.
   * These are the very rings that the undivided spaces hold, plus the outside ones.
   */
  readonly solids: readonly Ring[];
  /** The rings of `solids` that face the outdoors. */
  readonly outsides: readonly Ring[];
  readonly spaces: readonly Space[];
}

/** An opening in its wall. It cuts everything inside `outline`, from its sill to its head. */
export interface Cut {
  readonly opening: Opening;
  /** Its wall's, but widened to take in any second wall that stands right behind it. */
  readonly frame: WallFrame;
  readonly outline: Ring;
}

export type FaceEnd = 'from' | 'to';

/** A straight stretch of wall from corner to corner, as a tape would take it. Air lies to its left. */
export interface Face extends Segment {
  readonly lengthMm: number;
  /** The walls that show on it, the longest share first, and which side of each. */
  readonly walls: readonly WallSide[];
  /** The walls of the faces that it meets at its two corners. There are none at a wall's free end. */
  readonly meets: Readonly<Record<FaceEnd, readonly WallSide[]>>;
  /** The room that it looks into, or null for the outdoors. It runs on past dividers, so this is the room at its middle. */
  readonly space: Space | null;
}
