// Fields are declared once, as tables of these readers. yup is not used for designs: it takes about
// twenty times as long, and one large design would hold up every other request to the server.
import { ValidationError } from 'yup';
import { isWithin, type Outcome, type Range, refuse } from '../model';

/** Gives a clean copy of a value from outside, or throws a ReadError. */
export type Reader<T> = (value: unknown) => T;

/** Each reader that it passes adds to its path, so no path is built for good input. */
class ReadError {
  readonly path: (string | number)[] = [];
  constructor(
    readonly problem: string,
    readonly isSentence = false,
  ) {}
}

export function reject(problem: string): never {
  throw new ReadError(problem);
}

export function readWith<T>(reader: Reader<T>, value: unknown, subject: string): Outcome<T> {
  try {
    return reader(value);
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    if (error.isSentence) return refuse(error.problem);
    const path = error.path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${step}`)).join('');
    return refuse(`${subject}${path && `'s ${path.slice(1)}`} ${error.problem}.`);
  }
}

function readAt<T>(step: string | number, reader: Reader<T>, value: unknown): T {
  try {
    return reader(value);
  } catch (error) {
    if (error instanceof ReadError) error.path.unshift(step);
    throw error;
  }
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const numberIn =
  (range: Range): Reader<number> =>
  (value) =>
    typeof value === 'number' && isWithin(value, range)
      ? value
      : reject(`must be a number from ${range.min} to ${range.max}`);

export const wholeIn =
  (range: Range): Reader<number> =>
  (value) =>
    typeof value === 'number' && Number.isInteger(value) && isWithin(value, range)
      ? value
      : reject(`must be a whole number from ${range.min} to ${range.max}`);

export const flag: Reader<boolean> = (value) => (typeof value === 'boolean' ? value : reject('must be true or false'));

export const anyText: Reader<string> = (value) => (typeof value === 'string' ? value : reject('must be text'));

export const textLike =
  (pattern: RegExp, kind: string): Reader<string> =>
  (value) =>
    typeof value === 'string' && pattern.test(value) ? value : reject(`must be ${kind}`);

export const oneOf =
  <const T extends string>(choices: readonly T[]): Reader<T> =>
  (value) =>
    choices.includes(value as T) ? (value as T) : reject(`must be one of ${choices.join(', ')}`);

export const optional =
  <T>(reader: Reader<T>): Reader<T | undefined> =>
  (value) =>
    value === undefined || value === null ? undefined : reader(value);

export const orElse =
  <T>(reader: Reader<T>, standard: T): Reader<T> =>
  (value) =>
    reader(value ?? standard);

export const listOf =
  <T>(reader: Reader<T>): Reader<T[]> =>
  (value) =>
    Array.isArray(value) ? value.map((entry, index) => readAt(index, reader, entry)) : reject('must be a list');

/** Adds a rule that spans several fields. It gives the problem, if there is one. */
export const checked =
  <T>(reader: Reader<T>, problemOf: (value: T) => string | undefined): Reader<T> =>
  (value) => {
    const clean = reader(value);
    const problem = problemOf(clean);
    return problem === undefined ? clean : reject(problem);
  };

export type Fields<T> = { readonly [Key in keyof Required<T>]: Reader<T[Key]> };

/** Fields that are not in the table are left out. */
export function recordOf<T>(fields: Fields<T>): Reader<T> {
  const keys = Object.keys(fields);
  const readers = Object.values<Reader<unknown>>(fields);
  return (value) => {
    if (!isRecord(value)) return reject('must be a JSON object');
    const clean: Record<string, unknown> = {};
    for (let i = 0; i < keys.length; i++) {
      const field = readAt(keys[i], readers[i], value[keys[i]]);
      if (field !== undefined) clean[keys[i]] = field;
    }
    return clean as T;
  };
}

/** Applies a form's rule. The type is checked first, since yup would turn other values into text. */
export const typedAs =
  (rule: { validateSync(value: unknown): string }): Reader<string> =>
  (value) => {
    try {
      return rule.validateSync(optional(anyText)(value));
    } catch (error) {
      throw error instanceof ValidationError ? new ReadError(error.message, true) : error;
    }
  };
