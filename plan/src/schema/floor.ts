import {
  CEILING_HEIGHT_MM,
  type Divider,
  type Floor,
  FLOOR_FINISHES,
  ITEM_SIZE_MM,
  MAX_NOTE_CHARS,
  type Note,
  type PlacedItem,
  type Point,
  type Room,
  SIDES,
  SLAB_MM,
  type Slope,
  SLOPE_REACH_MM,
  WALL_COLOURS,
} from '../model';
import { measurement } from './measurements';
import { stair } from './stairs';
import { opening, openingsProblem, wall } from './walls';
import { checked, flag, listOf, numberIn, oneOf, optional, recordOf, wholeIn } from './readers';
import { PLANE_MM, SPAN_MM, aboveFloor, coordinate, name, partId, partsOf, rotation, trimmedText } from './values';

const room = recordOf<Room>({
  id: partId,
  name: optional(name),
  tint: optional(wholeIn({ min: 0, max: 99 })),
  wallIds: listOf(partId),
  areaMm2: numberIn({ min: 0, max: SPAN_MM.max ** 2 }),
  anchor: optional(recordOf<Point>({ x: numberIn(PLANE_MM), y: numberIn(PLANE_MM) })),
  ceilingHeightMm: optional(wholeIn(CEILING_HEIGHT_MM)),
  floorFinish: optional(oneOf(FLOOR_FINISHES)),
  wallColour: optional(oneOf(WALL_COLOURS)),
});

const item = recordOf<PlacedItem>({
  id: partId,
  catalogId: partId,
  x: coordinate,
  y: coordinate,
  rotationDeg: rotation,
  widthMm: wholeIn(ITEM_SIZE_MM),
  depthMm: wholeIn(ITEM_SIZE_MM),
  heightMm: wholeIn(ITEM_SIZE_MM),
  elevationMm: optional(aboveFloor),
  name: optional(name),
  mirrored: optional(flag),
});

const divider = recordOf<Divider>({ id: partId, x1: coordinate, y1: coordinate, x2: coordinate, y2: coordinate });

const slope = recordOf<Slope>({
  id: partId,
  wallId: partId,
  side: oneOf(SIDES),
  lowMm: aboveFloor,
  reachMm: wholeIn(SLOPE_REACH_MM),
});

const note = recordOf<Note>({ id: partId, x: coordinate, y: coordinate, text: trimmedText(MAX_NOTE_CHARS) });

const floorFields = recordOf<Floor>({
  id: partId,
  name,
  level: wholeIn({ min: -1_000, max: 1_000 }),
  walls: partsOf(wall),
  openings: partsOf(opening),
  rooms: partsOf(room),
  items: partsOf(item),
  stairs: optional(partsOf(stair)),
  dividers: optional(partsOf(divider)),
  slopes: optional(partsOf(slope)),
  notes: optional(partsOf(note)),
  measurements: optional(partsOf(measurement)),
  ceilingHeightMm: optional(wholeIn(CEILING_HEIGHT_MM)),
  slabMm: optional(wholeIn(SLAB_MM)),
});

export const floor = checked(floorFields, openingsProblem);
