// Lengths and areas in recognised text. Small print loses its points and its foot marks, so "159" may be 15'9 or 1.59 m:
// a figure keeps every value that it may have, and the drawing decides between them.
import { MM_PER_FOOT, MM_PER_INCH } from '@planner/plan/units';

export interface PossibleValue {
  /** Millimetres, or square millimetres for an area. */
  readonly value: number;
  /** 1 if the text plainly says so, and less for a guess. */
  readonly weight: number;
}

export type Figure = readonly PossibleValue[];

const ROOM_SIDE_MM = { min: 700, max: 25_000 };
const LOOKALIKES: Record<string, string> = { o: '0', i: '1', l: '1', '|': '1', s: '5', b: '8' };
const LENGTH = /(\d+)(?:(\.)(\d+)|(') ?-? ?(\d{1,2}(?![\d.]| ?m))?|"(\d{1,2})\b)? ?(mm|cm|m(?!a)|"|')?/g;
/** American house plans write 14'3" x 12'6" as 14-3 x 12-6. */
const DASHED_FEET = /\b(\d\d?) ?- ?(1[01]|\d) ?x ?(\d\d?) ?- ?(1[01]|\d)\b(?! ?m\b)/g;
const AREA = /(\d[\d.,]*) ?(?:s[qag]\w*?\.? ?(m|f|t|ii)|(m|ft)[2?*°²](?!\d)|(kvm|qm|mq))/g;

/** Lower case, with one sign each for feet, inches, times and the decimal point. */
const tidied = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[‘’`´′°]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/(?<=\d) ?(ft|feet)\.?/g, "'")
    .replace(/(?<=\d) ?ins?\b(?!to)/g, '"')
    .replace(/[×%*«»]|\bby\b/g, 'x')
    .replace(DASHED_FEET, "$1'$2 x $3'$4")
    .replace(/(?<=\d)( ?[,:] ?| \.|\. )(?=\d)/g, '.')
    .replace(/(?<=\d['.]?)[oilsb|](?![a-ln-wyz])|(?<![a-wyz])[oilsb](?=['.]?\d)/g, (letter) => LOOKALIKES[letter]);

const feet = (ft: string, inches = '0', weight = 1): PossibleValue[] =>
  +inches < 12 && !/^0\d/.test(inches) ? [{ value: +ft * MM_PER_FOOT + +inches * MM_PER_INCH, weight }] : [];
const metric = (mm: number, weight = 1): PossibleValue[] => [{ value: mm, weight }];

/** Digits with no mark between them: a mark was lost, or they are whole feet, centimetres or millimetres. */
function bareValues(digits: string, unit?: string): Figure {
  const asFeet = (weight: number): PossibleValue[] =>
    [1, 2].flatMap((count) =>
      digits.length > count ? feet(digits.slice(0, -count), digits.slice(-count), weight) : [],
    );
  const asMetres = (weight: number): PossibleValue[] => [
    ...metric(+digits * 10 ** (4 - digits.length), weight),
    ...(digits.length > 2 ? metric(+digits * 10 ** (5 - digits.length), weight / 2) : []),
  ];
  if (unit === 'mm' || unit === 'cm') return metric(+digits * (unit === 'cm' ? 10 : 1));
  if (unit === 'm') return asMetres(0.8);
  if (unit === '"') return asFeet(0.8);
  return [...asMetres(digits.length > 1 ? 0.7 : 0.3), ...asFeet(0.7), ...feet(digits, '0', 0.5)];
}

function valuesOf([, whole, point, decimals, footMark, inches, inchesAfterQuote, unit]: RegExpMatchArray): Figure {
  if (point) {
    const number = +`${whole}.${decimals}`;
    if (unit === '"') return feet(whole, decimals, 0.8);
    if (unit === "'") return feet(String(number));
    return [...metric(1000 * number), ...(unit ? [] : feet(String(number), '0', 0.5))];
  }
  if (inchesAfterQuote) return feet(whole, inchesAfterQuote, 0.8);
  if (!footMark) return bareValues(whole, unit);
  // An inch mark is often taken for a foot mark, or for a digit.
  if (!inches) return [...feet(whole), ...bareValues(whole, '"')];
  return +inches < 12 ? feet(whole, String(+inches)) : feet(whole, inches[0], 0.6);
}

/** The lengths in a line such as 16'2" x 14'10", (4.93m x 4.52m) or x 12'1 (3.68) max. */
export function lengthsIn(text: string): Figure[] {
  const line = tidied(text.toLowerCase().replace(AREA, ''));
  const isSize = /\d.*x|x.*\d|\d['.]\d|\d ?m\b|\d{3}\D+\d{3}/.test(line.replace(/\bmax|box/g, ''));
  if (!isSize || /=|\b(c\.?h|clg|ht)\b|height|headroom|ceiling/.test(line)) return [];
  return [...line.replace(/[a-z]{3,} \d (?=\d|\()/, '').matchAll(LENGTH)]
    .map((match) => valuesOf(match).filter(({ value }) => value >= ROOM_SIDE_MM.min && value <= ROOM_SIDE_MM.max))
    .filter((figure) => figure.length > 0);
}

/** The areas in a line such as "1,076 sq ft / 100.0 sq m" or "12,5 m²". */
export const areasIn = (text: string): Figure[] =>
  [...text.toLowerCase().matchAll(AREA)].map(([, digits, ...units]) => {
    const number = parseFloat(digits.replace(/,(?=\d{3})/, '').replace(',', '.'));
    const isMetric = units.some((unit) => unit?.includes('m'));
    const value = number * (isMetric ? 1000 : MM_PER_FOOT) ** 2;
    const mayLackPoint = /^\d{3,}$/.test(digits);
    return [{ value, weight: 1 }, ...(mayLackPoint ? [10, 100].map((by) => ({ value: value / by, weight: 0.4 })) : [])];
  });
