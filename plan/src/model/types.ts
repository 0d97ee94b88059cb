// Integer millimetres; x runs right, y down, and rotation is clockwise. Times are ISO 8601 in UTC.

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

/** Seen from the wall's start. The left normal is (dy, -dx). */
export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type WallEnd = 'start' | 'end';
export type WallBody = Side | 'centre';
export type OpeningType = 'door' | 'window' | 'doorway';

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
}

export interface Room {
  readonly id: string;
  readonly name: string;
  readonly wallIds: readonly string[];
  readonly areaMm2: number;
  /** A point inside the room, by which it keeps its name. */
  readonly anchor?: Point;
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
}

export interface Floor {
  readonly id: string;
  readonly name: string;
  readonly level: number;
  readonly walls: readonly Wall[];
  readonly openings: readonly Opening[];
  readonly rooms: readonly Room[];
  readonly items: readonly PlacedItem[];
}

/** The photo that lies under the first floor of an imported plan. */
export interface Draft {
  readonly imageUrl: string;
  /** The photo's top left corner and size on the plan. */
  readonly x: number;
  readonly y: number;
  readonly widthMm: number;
  readonly heightMm: number;
  readonly scaleSet: boolean;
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
  readonly version: number;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly deletedAt?: string;
}
