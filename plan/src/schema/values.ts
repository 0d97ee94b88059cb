// Readers of the values that many parts of a design share.
import { CEILING_HEIGHT_MM, fitsChars, MAX_COORDINATE_MM, MAX_NAME_CHARS, UNIT_SYSTEMS } from '../model';
import { anyText, checked, listOf, oneOf, type Reader, reject, textLike, wholeIn } from './readers';

export const PLANE_MM = { min: -MAX_COORDINATE_MM, max: MAX_COORDINATE_MM };
export const SPAN_MM = { min: 0, max: 2 * MAX_COORDINATE_MM };

export const uuid = textLike(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'a UUID');
export const versionNumber = wholeIn({ min: 0, max: 2 ** 40 });
export const mediaUrl = textLike(/^\/media\/[\w-]{1,64}$/, 'an address that POST /media gave');
export const units = oneOf(UNIT_SYSTEMS);

export const partId = textLike(/^[\w.:-]{1,64}$/, 'an id of up to 64 letters, digits and dashes');
export const coordinate = wholeIn(PLANE_MM);
export const rotation = wholeIn({ min: -360, max: 360 });
export const aboveFloor = wholeIn({ min: 0, max: CEILING_HEIGHT_MM.max });
const isoText = textLike(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/, 'an ISO 8601 time');

/** In UTC, so that times compare as text. */
export const isoTime: Reader<string> = (value) => {
  const ms = Date.parse(isoText(value));
  return Number.isNaN(ms) ? reject('must be a real date and time') : isoText(new Date(ms).toISOString());
};

export const trimmedText =
  (maxChars: number): Reader<string> =>
  (value) => {
    const text = anyText(value).trim();
    return text && fitsChars(text, maxChars) ? text : reject(`must have 1 to ${maxChars} characters`);
  };
export const name = trimmedText(MAX_NAME_CHARS);

export const partsOf = <T extends { readonly id: string }>(part: Reader<T>): Reader<T[]> =>
  checked(listOf(part), (parts) =>
    new Set(parts.map(({ id }) => id)).size < parts.length ? 'must not use an id twice' : undefined,
  );
