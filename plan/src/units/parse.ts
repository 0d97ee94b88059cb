import { type Outcome, refuse, type Units } from '../model';
import { MM_PER_FOOT, MM_PER_INCH } from './format';

export type LengthUnit = 'm' | 'cm' | 'mm' | 'ft' | 'in';

const MM_PER_UNIT: Record<LengthUnit, number> = { m: 1000, cm: 10, mm: 1, ft: MM_PER_FOOT, in: MM_PER_INCH };

const SPELLINGS: readonly (readonly [RegExp, LengthUnit])[] = [
  [/^(m|met(er|re)s?)$/, 'm'],
  [/^(cms?|centimet(er|re)s?)$/, 'cm'],
  [/^(mm|millimet(er|re)s?)$/, 'mm'],
  [/^('|ft|foot|feet)$/, 'ft'],
  [/^("|ins?|inch(es)?)$/, 'in'],
];

const SMALLER_UNITS: Record<LengthUnit, readonly LengthUnit[]> = {
  m: ['cm', 'mm'],
  cm: ['mm'],
  mm: [],
  ft: ['in'],
  in: [],
};

/** A number (a fraction with an optional whole part, or a decimal), then its unit if it has one. */
const PART =
  /^(?:(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)|(\d+(?:[.,]\d*)?|[.,]\d+)) ?(?:(['"]|[a-z]+\.?)(?: ?[-,] ?| and | )?|$)/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST_TEXT_CHARS = 60;

export const largeUnit = (units: Units): LengthUnit => (units === 'metric' ? 'm' : 'ft');
export const smallUnit = (units: Units): LengthUnit => (units === 'metric' ? 'mm' : 'in');

function tidy(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $& ')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(^| )([1-9]\d{0,2}) (\d{3})(?![\d/])/, '$1$2$3')
    .trim()
    .toLowerCase();
}

function parseTerm(text: string, bareUnit: LengthUnit): Outcome<number> {
  const example = bareUnit === 'ft' || bareUnit === 'in' ? `12' 6"` : '3.65 m';
  const unreadable = refuse(`That is not a length. Type one such as ${example}.`);
  let rest = tidy(text);
  if (rest === '') return refuse(`Type a length, such as ${example}.`);
  if (rest.startsWith('-')) return refuse('A length cannot be negative.');
  if (rest.length > LONGEST_TEXT_CHARS) return unreadable;

  let totalMm = 0;
  let previous: LengthUnit | undefined;
  while (rest !== '') {
    const match = PART.exec(rest);
    if (!match) return unreadable;
    const [matched, whole = '0', numerator, denominator, decimal, spelling] = match;
    const implied = previous ? SMALLER_UNITS[previous][0] : bareUnit;
    const unit = spelling ? SPELLINGS.find(([form]) => form.test(spelling.replace('.', '')))?.[1] : implied;
    if (!unit || (previous && !SMALLER_UNITS[previous].includes(unit))) return unreadable;
    if (previous === 'm' && !spelling && !/^\d\d$/.test(matched)) {
      return refuse('Add cm or mm after the second number.');
    }
    if (Number(denominator) === 0) return refuse('A fraction cannot have 0 below the line.');
    // Nobody measures to a thousandth of a millimetre, so "3,650 mm" has only one reading.
    const isGrouped = unit === 'mm' && THOUSANDS.test(decimal);
    if (unit === 'cm' && THOUSANDS.test(decimal)) {
      return refuse(`${decimal} cm can be read two ways. Leave out the thousands mark, or use fewer decimals.`);
    }
    const amount = decimal
      ? Number(decimal.replace(/[.,]/, isGrouped ? '' : '.'))
      : Number(whole) + Number(numerator) / Number(denominator);
    totalMm += amount * MM_PER_UNIT[unit];
    previous = unit;
    rest = rest.slice(matched.length);
  }
  // The nudge keeps an exact half, such as 2½ inches, from rounding down through binary error.
  return Math.round(totalMm + 1e-6);
}

/**
 * Reads a length as people write it, or a sum of lengths. A bare number is in `bareUnit`. Limits are for the caller to
 * apply.
 */
export function parseLength(text: string, bareUnit: LengthUnit): Outcome<number> {
  const terms = text.split(/[+＋]/);
  if (terms.length > 1 && terms.some((term) => term.trim() === ''))
    return refuse('Type a length on each side of the +.');
  let sumMm = 0;
  for (const term of terms) {
    const mm = parseTerm(term, bareUnit);
    if (typeof mm !== 'number') return mm;
    sumMm += mm;
  }
  return sumMm;
}
