import { memoize } from '@planner/plan/layout';

/** Two unrelated 32-bit hashes, in a fraction of the time that SHA-1 takes without a JIT. */
function hashOf(text: string): string {
  let [polynomial, fnv] = [0, 0x811c9dc5];
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    polynomial = (Math.imul(polynomial, 31) + code) | 0;
    fnv = Math.imul(fnv ^ code, 0x01000193);
  }
  return `${polynomial.toString(36)}.${fnv.toString(36)}`;
}

const textOf = (value: unknown): string =>
  typeof value === 'object' && value !== null ? checksumOf(value) : JSON.stringify(value);

/**
 * The same for equal data, whatever the order of its fields. Each part's is remembered, so after an edit only the
 * parts that it changed are read again.
 */
export const checksumOf: (data: object) => string = memoize((data: object) => {
  if (Array.isArray(data)) return hashOf(`[${data.map(textOf).join()}]`);
  const fields = Object.entries(data).filter(([, value]) => value !== undefined);
  return hashOf(
    fields
      .map(([key, value]) => `${key}:${textOf(value)}`)
      .sort()
      .join(),
  );
});
