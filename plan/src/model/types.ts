// Integer millimetres; x runs right, y down, and rotation is clockwise. Times are ISO 8601 in UTC.
import type { Measurement } from './measurements';
import type { Side, WallEnd } from './sides';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export type WallBody = Side | 'centre';
export type OpeningType = 'door' | 'window' | 'doorway';

export const DOOR_KINDS = ['hinged', 'double', 'sliding', 'folding', 'garage'] as const;
export type DoorKind = (typeof DOOR_KINDS)[number];
export const FLOOR_FINISHES = ['boards', 'tiles', 'carpet'] as const;
export type FloorFinish = (typeof FLOOR_FINISHES)[number];
export const WALL_COLOURS = ['white', 'cream', 'grey', 'sage', 'blue', 'navy', 'blush', 'terracotta'] as const;
export type WallColour = (typeof WALL_COLOURS)[number];

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Wall {
  readonly id: string;
  readonly x1: number;
  readonly y1: number;
  readonly x2: number;
  readonly y2: number;
  readonly thicknessMm: number;
  /** The side of the line on which the thickness lies. Absent until the wall bounds a room. */
  readonly body?: WallBody;
  /** Only a low wall has this. Any other reaches the ceiling. */
  readonly heightMm?: number;
  /** The heading and the thickness that it was drawn with, kept while measurements hold it away from them. */
  readonly drawnDeg?: number;
  readonly drawnThicknessMm?: number;
  /** It is a side of a pier or a chimney breast, so the hollow behind its body is solid and no room. */
  readonly isPier?: boolean;
}

/** One of the two long sides of a wall. */
export interface WallSide {
  readonly wallId: string;
  readonly side: Side;
}

/**
 * Names a face by the wall side that shows on it and the wall sides that it meets at its two corners, so that the name
 * holds however the walls move. A corner is absent at a free end.
 */
export interface FaceKey extends WallSide {
  readonly from?: WallSide;
  readonly to?: WallSide;
}

export interface Opening {
  readonly id: string;
  readonly wallId: string;
  readonly type: OpeningType;
  /** From the wall's start to the near edge. */
  readonly offsetMm: number;
  readonly widthMm: number;
  readonly heightMm: number;
  readonly sillMm: number;
  readonly hinge?: WallEnd;
  readonly swing?: Side;
  /** If absent, a door is hinged, or double from 1,200 mm wide. */
  readonly doorKind?: DoorKind;
}

/** Each closed room has one of these, which follows it through every edit. */
export interface Room {
  readonly id: string;
  readonly name?: string;
  /** Which of the plan's room colours it has, counted from 0. */
  readonly tint?: number;
  readonly wallIds: readonly string[];
  readonly areaMm2: number;
  /** A point inside the room, by which it is known when its walls change. */
  readonly anchor?: Point;
  /** In place of its floor's, and no higher. */
  readonly ceilingHeightMm?: number;
  /** If absent, these are guessed from the name. */
  readonly floorFinish?: FloorFinish;
  readonly wallColour?: WallColour;
}

export interface PlacedItem {
  readonly id: string;
  readonly catalogId: string;
  /** The centre. The width lies along x at rotation 0, and the front faces +y. */
  readonly x: number;
  readonly y: number;
  readonly rotationDeg: number;
  readonly widthMm: number;
  readonly depthMm: number;
  readonly heightMm: number;
  /** Its underside above the floor. */
  readonly elevationMm?: number;
  /** The user's own name for it. */
  readonly name?: string;
  /** Left and right are swapped. */
  readonly mirrored?: boolean;
}

/** Each step is a riser with its tread. A turn is a square as wide as the stair: a landing at 1 step, else winders. */
export type StairPiece =
  | { readonly kind: 'flight'; readonly runMm: number; readonly steps: number }
  | { readonly kind: Side; readonly steps: number };

/** All steps rise equally, and the last tread is level with the floor above. */
export interface Stair {
  readonly id: string;
  /** The middle of the bottom step's front edge. At rotation 0 it climbs toward -y. */
  readonly x: number;
  readonly y: number;
  readonly rotationDeg: number;
  readonly widthMm: number;
  readonly pieces: readonly StairPiece[];
}

/** A line with no thickness that splits an open space into rooms. */
export interface Divider {
  readonly id: string;
  readonly x1: number;
  readonly y1: number;
  readonly x2: number;
  readonly y2: number;
}

/** In the room on that side of the wall, the ceiling rises from `lowMm` at the face to full height `reachMm` from it. */
export interface Slope {
  readonly id: string;
  readonly wallId: string;
  readonly side: Side;
  readonly lowMm: number;
  readonly reachMm: number;
}

export interface Floor {
  readonly id: string;
  readonly name: string;
  readonly level: number;
  readonly walls: readonly Wall[];
  readonly openings: readonly Opening[];
  readonly rooms: readonly Room[];
  readonly items: readonly PlacedItem[];
  readonly stairs?: readonly Stair[];
  readonly dividers?: readonly Divider[];
  readonly slopes?: readonly Slope[];
  /** The oldest first. */
  readonly measurements?: readonly Measurement[];
  /** In place of the design's. */
  readonly ceilingHeightMm?: number;
  /** The structure above this floor. */
  readonly slabMm?: number;
}

/** What the figures printed on an imported plan said of its scale. */
export interface PrintedScale {
  readonly from: 'sizes' | 'area' | 'disagreement';
  /** For sizes: how many agree, and how closely. */
  readonly count?: number;
  readonly withinPercent?: number;
}

/** The photo that lies under the first floor of an imported plan. */
export interface Draft {
  readonly imageUrl: string;
  /** The photo's top left corner and size on the plan. */
  readonly x: number;
  readonly y: number;
  readonly widthMm: number;
  readonly heightMm: number;
  /** The user has set the scale, or confirmed the one that was read. */
  readonly scaleSet: boolean;
  readonly printedScale?: PrintedScale;
  readonly hidden?: boolean;
}

export interface Design {
  readonly id: string;
  readonly ownerId: string;
  readonly formatVersion: number;
  readonly name: string;
  readonly units: Units;
  readonly ceilingHeightMm: number;
  readonly floors: readonly Floor[];
  readonly thumbnailUrl?: string;
  readonly source: 'manual' | 'photo';
  readonly draft?: Draft;
  /** The design that this one is a duplicate or conflict copy of. */
  readonly copyOf?: string;
  /** On a conflict copy, the design that it conflicted with, until the user dismisses the conflict. */
  readonly conflictOf?: string;
  /** The design that this one tries a change to. */
  readonly variantOf?: string;
  readonly version: number;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly deletedAt?: string;
}
