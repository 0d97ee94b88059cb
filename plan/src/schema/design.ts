import {
  CEILING_HEIGHT_MM,
  DEFAULT_CEILING_HEIGHT_MM,
  type Design,
  type Draft,
  isRefusal,
  type Outcome,
  type PrintedScale,
  refuse,
  type Refusal,
} from '../model';
import { floor } from './floor';
import { isNewerFormat } from './migrations';
import {
  anyText,
  checked,
  flag,
  isRecord,
  numberIn,
  oneOf,
  optional,
  orElse,
  readWith,
  recordOf,
  wholeIn,
} from './readers';
import { PLANE_MM, SPAN_MM, isoTime, mediaUrl, name, partsOf, units, uuid, versionNumber } from './values';

const MAX_NESTING = 16;
const UPDATE_TO_OPEN = 'This design was made by a newer version of the app. Update the app to open it.';

const draft = recordOf<Draft>({
  imageUrl: mediaUrl,
  x: numberIn(PLANE_MM),
  y: numberIn(PLANE_MM),
  widthMm: numberIn(SPAN_MM),
  heightMm: numberIn(SPAN_MM),
  scaleSet: flag,
  printedScale: optional(
    recordOf<PrintedScale>({
      from: oneOf(['sizes', 'area', 'disagreement']),
      count: optional(wholeIn({ min: 0, max: 1_000 })),
      withinPercent: optional(wholeIn({ min: 0, max: 100 })),
    }),
  ),
  hidden: optional(flag),
});

const design = recordOf<Design>({
  id: uuid,
  ownerId: orElse(anyText, ''),
  formatVersion: orElse(wholeIn({ min: 1, max: 1_000 }), 1),
  name,
  units,
  ceilingHeightMm: orElse(wholeIn(CEILING_HEIGHT_MM), DEFAULT_CEILING_HEIGHT_MM),
  floors: checked(partsOf(floor), ({ length }) => (length ? undefined : 'must hold a floor')),
  thumbnailUrl: optional(mediaUrl),
  source: orElse(oneOf(['manual', 'photo']), 'manual'),
  draft: optional(draft),
  copyOf: optional(uuid),
  conflictOf: optional(uuid),
  variantOf: optional(uuid),
  version: versionNumber,
  createdAt: isoTime,
  updatedAt: isoTime,
  deletedAt: optional(isoTime),
});

const nestsWithin = (value: unknown, levels: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (levels > 0 && Object.values(value).every((inner) => nestsWithin(inner, levels - 1)));

/**
 * Checks a design from outside and gives a clean copy, in the format that it came in.
 * One of a newer format keeps its unknown fields.
 */
export function parseDesign(value: unknown): Outcome<Design> {
  const known = readWith(design, value, 'The design');
  if (!isRecord(value) || !isNewerFormat(value)) return known;
  if (isRefusal(known)) return refuse(UPDATE_TO_OPEN);
  if (!nestsWithin(value, MAX_NESTING)) return refuse(`The design is nested more than ${MAX_NESTING} levels deep.`);
  return { ...value, ...known, floors: value.floors, ...(known.draft && { draft: value.draft }) } as Design;
}

/** Why a design must not be drawn. A newer format may keep its plan in fields unknown here, and would look empty. */
export function formatRefusal(stored: Design): Refusal | undefined {
  if (!isNewerFormat(stored)) return undefined;
  const known = readWith(design, stored, 'The design');
  return isRefusal(known) || known.floors.some(({ walls }) => walls.length === 0) ? refuse(UPDATE_TO_OPEN) : undefined;
}
