import { CATALOGUE } from '../catalogue';
import {
  DEFAULT_OPENING_SIZES,
  newId,
  type Opening,
  type OpeningType,
  type PlacedItem,
  type Room,
  type Wall,
} from '../model';

/** The way that an item's front faces on the plan, as its rotation. */
export const FACING = { down: 0, left: 90, up: 180, right: 270 } as const;

const USUAL_SIZES = Object.fromEntries(CATALOGUE.map(({ id, defaults }) => [id, defaults]));

export const outer = (x1: number, y1: number, x2: number, y2: number): Wall => ({
  ...{ id: newId(), x1, y1, x2, y2 },
  thicknessMm: 250,
  body: 'left',
});

export const inner = (x1: number, y1: number, x2: number, y2: number): Wall => ({
  ...outer(x1, y1, x2, y2),
  thicknessMm: 100,
  body: 'centre',
});

export const opening = (type: OpeningType, wall: Wall, offsetMm: number, rest?: Partial<Opening>): Opening => ({
  id: newId(),
  wallId: wall.id,
  type,
  offsetMm,
  ...DEFAULT_OPENING_SIZES[type],
  ...rest,
});

export const room = (name: string, x: number, y: number): Room => ({
  id: newId(),
  name,
  wallIds: [],
  areaMm2: 0,
  anchor: { x, y },
});

export const item = (
  catalogId: string,
  x: number,
  y: number,
  rotationDeg = 0,
  rest?: Partial<PlacedItem>,
): PlacedItem => ({
  id: newId(),
  catalogId,
  x,
  y,
  rotationDeg,
  ...USUAL_SIZES[catalogId],
  ...rest,
});
