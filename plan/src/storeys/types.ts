import type { Ring, Segment } from '../geometry';
import type { Layout } from '../layout';
import type { Design, Floor, Point, Side, Stair } from '../model';

/** As much of a design as its geometry depends on. */
export type Building = Pick<Design, 'floors' | 'ceilingHeightMm'>;

/** A floor in its place in the building. Heights are above this floor, but for `elevationMm`. */
export interface Storey {
  readonly floor: Floor;
  readonly layout: Layout;
  /** Above the lowest floor. */
  readonly elevationMm: number;
  readonly ceilingMm: number;
  /** The structure above the ceiling. */
  readonly slabMm: number;
  /** With nothing above, its stairs end at the ceiling and cut no well. */
  readonly isTop: boolean;
  /** Those that rise from this floor. */
  readonly staircases: readonly Staircase[];
  /** The holes in this floor, one for each staircase of the floor below. */
  readonly wells: readonly Well[];
}

/** A stretch of a stair's left or right edge, running upstairs. */
export interface StairSide extends Segment {
  readonly side: Side;
  /** The height of the ramp (see `rampHeightAt`) at each end. */
  readonly fromMm: number;
  readonly toMm: number;
}

export interface Tread {
  /** Convex and clockwise. */
  readonly outline: Ring;
  readonly heightMm: number;
  /** Its riser, and the next one. Both run from left to right for someone going up. */
  readonly front: Segment;
  readonly back: Segment;
  /** The inner corner that a landing or a winder turns about. */
  readonly pivot?: Point;
  /** A landing or a winder has no inner side. */
  readonly sides: readonly StairSide[];
}

/** The shape of a stair. */
export interface Staircase {
  readonly stair: Stair;
  readonly riseMm: number;
  /** From the bottom up. The last is level with the floor above. */
  readonly treads: readonly Tread[];
  /** One clockwise rectangle for each flight and each turn. */
  readonly pieceOutlines: readonly Ring[];
  /** The union of those. The two flights of a half turn touch, so the edge between them is only in `sides`. */
  readonly outline: readonly Ring[];
  readonly sides: readonly StairSide[];
  /** The bottom step's front edge and the top step's back edge. Upstairs lies to the left of each. */
  readonly entry: Segment;
  readonly exit: Segment;
  /** Up the middle, from the entry to the exit. */
  readonly walkingLine: readonly Point[];
}

/** The hole that a staircase needs in the floor above it. */
export interface Well {
  /** Its heights are above the floor below. */
  readonly staircase: Staircase;
  /** Those that lie under the hole, up to and with the last. */
  readonly treads: readonly Tread[];
  /** Clockwise. */
  readonly outline: readonly Ring[];
  /** The edges but for the exit and where a wall guards them. The floor lies to the left of each. */
  readonly rails: readonly Segment[];
}

/** A plane that is `heightMm` high at `origin`, and rises by `gradient` for each millimetre along x and y. */
export interface CeilingPlane {
  readonly origin: Point;
  readonly heightMm: number;
  readonly gradient: Point;
}

/** A part of a room's ceiling that lies in one plane. Clockwise rings are filled, and the others are holes. */
export interface CeilingPatch {
  readonly plane: CeilingPlane;
  readonly rings: readonly Ring[];
  readonly isSloped: boolean;
}
