import { frameOf } from '../geometry';
import {
  CEILING_HEIGHT_MM,
  DEFAULT_CEILING_HEIGHT_MM,
  type Design,
  type Divider,
  DOOR_KINDS,
  type Draft,
  type Floor,
  FLOOR_FINISHES,
  FORMAT_VERSION,
  isRefusal,
  isWithin,
  ITEM_SIZE_MM,
  LOW_WALL_HEIGHT_MM,
  MAX_COORDINATE_MM,
  MAX_NAME_CHARS,
  type Opening,
  OPENING_CLEARANCE_MM,
  OPENING_SIZE_MM,
  type Outcome,
  type PlacedItem,
  type Point,
  refuse,
  type Room,
  SIDES,
  SLAB_MM,
  type Slope,
  SLOPE_REACH_MM,
  type Stair,
  STAIR_PIECES,
  STAIR_RUN_MM,
  STAIR_STEPS,
  STAIR_WIDTH_MM,
  type StairPiece,
  UNIT_SYSTEMS,
  type Wall,
  WALL_COLOURS,
  WALL_LENGTH_MM,
  WALL_THICKNESS_MM,
} from '../model';
import { fitsChars } from './forms';
import {
  anyText,
  checked,
  flag,
  isRecord,
  listOf,
  numberIn,
  oneOf,
  optional,
  orElse,
  type Reader,
  readWith,
  recordOf,
  reject,
  textLike,
  wholeIn,
} from './readers';

const MAX_NESTING = 16;
const PLANE_MM = { min: -MAX_COORDINATE_MM, max: MAX_COORDINATE_MM };
const SPAN_MM = { min: 0, max: 2 * MAX_COORDINATE_MM };

export const uuid = textLike(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'a UUID');
export const versionNumber = wholeIn({ min: 0, max: 2 ** 40 });
export const mediaUrl = textLike(/^\/media\/[\w-]{1,64}$/, 'an address that POST /media gave');
export const units = oneOf(UNIT_SYSTEMS);

const partId = textLike(/^[\w.:-]{1,64}$/, 'an id of up to 64 letters, digits and dashes');
const coordinate = wholeIn(PLANE_MM);
const rotation = wholeIn({ min: -360, max: 360 });
const aboveFloor = wholeIn({ min: 0, max: CEILING_HEIGHT_MM.max });
const isoText = textLike(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/, 'an ISO 8601 time');

/** In UTC, so that times compare as text. */
export const isoTime: Reader<string> = (value) => {
  const ms = Date.parse(isoText(value));
  return Number.isNaN(ms) ? reject('must be a real date and time') : isoText(new Date(ms).toISOString());
};

const name: Reader<string> = (value) => {
  const text = anyText(value).trim();
  return text && fitsChars(text, MAX_NAME_CHARS) ? text : reject(`must have 1 to ${MAX_NAME_CHARS} characters`);
};

const partsOf = <T extends { readonly id: string }>(part: Reader<T>): Reader<T[]> =>
  checked(listOf(part), (parts) =>
    new Set(parts.map(({ id }) => id)).size < parts.length ? 'must not use an id twice' : undefined,
  );

// A slanted wall's length is not whole, so the two length rules round in its favour.
function wallProblem(wall: Wall): string | undefined {
  const { lengthMm } = frameOf(wall);
  const { min, max } = WALL_LENGTH_MM;
  return Math.ceil(lengthMm) < min || Math.floor(lengthMm) > max ? `must be from ${min} to ${max} mm long` : undefined;
}

function openingsProblem({ walls, openings }: Floor): string | undefined {
  const wallsById = new Map(walls.map((wall) => [wall.id, wall]));
  for (const { id, wallId, offsetMm, widthMm } of openings) {
    const host = wallsById.get(wallId);
    if (!host) return `has an opening (${id}) in a wall that is not there`;
    if (Math.min(offsetMm, Math.ceil(frameOf(host).lengthMm) - offsetMm - widthMm) < OPENING_CLEARANCE_MM) {
      return `has an opening (${id}) that does not fit within its wall, with ${OPENING_CLEARANCE_MM} mm clear at each end`;
    }
  }
  return undefined;
}

const wall = recordOf<Wall>({
  id: partId,
  x1: coordinate,
  y1: coordinate,
  x2: coordinate,
  y2: coordinate,
  thicknessMm: wholeIn(WALL_THICKNESS_MM),
  body: optional(oneOf(['left', 'centre', 'right'])),
  heightMm: optional(wholeIn(LOW_WALL_HEIGHT_MM)),
});

const opening = recordOf<Opening>({
  id: partId,
  wallId: partId,
  type: oneOf(['door', 'window', 'doorway']),
  offsetMm: coordinate,
  widthMm: wholeIn(OPENING_SIZE_MM),
  heightMm: wholeIn(OPENING_SIZE_MM),
  sillMm: aboveFloor,
  hinge: optional(oneOf(['start', 'end'])),
  swing: optional(oneOf(SIDES)),
  doorKind: optional(oneOf(DOOR_KINDS)),
});

const room = recordOf<Room>({
  id: partId,
  name,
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

const steps = wholeIn(STAIR_STEPS);
const flight = recordOf<Extract<StairPiece, { kind: 'flight' }>>({
  kind: oneOf(['flight']),
  runMm: wholeIn(STAIR_RUN_MM),
  steps,
});
const turn = recordOf<Exclude<StairPiece, { kind: 'flight' }>>({ kind: oneOf(SIDES), steps });
const stairPiece: Reader<StairPiece> = (value) => (isRecord(value) && value.kind === 'flight' ? flight : turn)(value);

const stair = recordOf<Stair>({
  id: partId,
  x: coordinate,
  y: coordinate,
  rotationDeg: rotation,
  widthMm: wholeIn(STAIR_WIDTH_MM),
  pieces: checked(listOf(stairPiece), ({ length }) =>
    isWithin(length, STAIR_PIECES) ? undefined : `must hold ${STAIR_PIECES.min} to ${STAIR_PIECES.max} pieces`,
  ),
});

const divider = recordOf<Divider>({ id: partId, x1: coordinate, y1: coordinate, x2: coordinate, y2: coordinate });

const slope = recordOf<Slope>({
  id: partId,
  wallId: partId,
  side: oneOf(SIDES),
  lowMm: aboveFloor,
  reachMm: wholeIn(SLOPE_REACH_MM),
});

const floor = recordOf<Floor>({
  id: partId,
  name,
  level: wholeIn({ min: -1_000, max: 1_000 }),
  walls: partsOf(checked(wall, wallProblem)),
  openings: partsOf(opening),
  rooms: partsOf(room),
  items: partsOf(item),
  stairs: optional(partsOf(stair)),
  dividers: optional(partsOf(divider)),
  slopes: optional(partsOf(slope)),
  ceilingHeightMm: optional(wholeIn(CEILING_HEIGHT_MM)),
  slabMm: optional(wholeIn(SLAB_MM)),
});

const draft = recordOf<Draft>({
  imageUrl: mediaUrl,
  x: numberIn(PLANE_MM),
  y: numberIn(PLANE_MM),
  widthMm: numberIn(SPAN_MM),
  heightMm: numberIn(SPAN_MM),
  scaleSet: flag,
  hidden: optional(flag),
});

const design = recordOf<Design>({
  id: uuid,
  ownerId: orElse(anyText, ''),
  formatVersion: orElse(wholeIn({ min: 1, max: 1_000 }), 1),
  name,
  units,
  ceilingHeightMm: orElse(wholeIn(CEILING_HEIGHT_MM), DEFAULT_CEILING_HEIGHT_MM),
  floors: checked(partsOf(checked(floor, openingsProblem)), ({ length }) => (length ? undefined : 'must hold a floor')),
  thumbnailUrl: optional(mediaUrl),
  source: orElse(oneOf(['manual', 'photo']), 'manual'),
  draft: optional(draft),
  copyOf: optional(uuid),
  version: versionNumber,
  createdAt: isoTime,
  updatedAt: isoTime,
  deletedAt: optional(isoTime),
});

const nestsWithin = (value: unknown, levels: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (levels > 0 && Object.values(value).every((inner) => nestsWithin(inner, levels - 1)));

/** Such a design is opened read-only: an edit here would drop what this release does not know. */
export const isNewerFormat = ({ formatVersion }: { readonly formatVersion?: unknown }): boolean =>
  Number.isInteger(formatVersion) && Number(formatVersion) > FORMAT_VERSION;

/** Checks a design from outside and gives a clean copy. One of a newer format keeps its unknown fields. */
export function parseDesign(value: unknown): Outcome<Design> {
  const known = readWith(design, value, 'The design');
  if (!isRecord(value) || !isNewerFormat(value)) return known;
  if (isRefusal(known)) return refuse('This design was made by a newer version. Update to open it.');
  if (!nestsWithin(value, MAX_NESTING)) return refuse(`The design is nested more than ${MAX_NESTING} levels deep.`);
  return { ...value, ...known, floors: value.floors, ...(known.draft && { draft: value.draft }) } as Design;
}

export const NEWER_FORMAT = 'This design was made by a newer version of the app. Update the app to change it.';
