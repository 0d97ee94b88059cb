import { type Design, idFrom, MAX_NAME_CHARS } from '@planner/plan/model';

/** Cuts the name, never the suffix, and never through an emoji's two halves. */
function withSuffix(name: string, suffix: string): string {
  const kept = name.slice(0, MAX_NAME_CHARS - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
  return `${kept.trimEnd()}${suffix}`;
}

export function copyOf(design: Design, id: string, suffix: string): Design {
  return {
    ...design,
    id,
    name: withSuffix(design.name, suffix),
    copyOf: design.id,
    thumbnailUrl: undefined,
    version: 0,
  };
}

/** The id depends only on the edit that is kept, so a retry or a second device makes the same copy, not another. */
export const conflictCopyOf = (design: Design): Design =>
  copyOf(design, idFrom(`${design.id} ${design.updatedAt} ${checksumOf(contentOf(design))}`), ' (conflict copy)');

function sortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

function contentOf({ name, units, ceilingHeightMm, floors, draft, formatVersion }: Design): string {
  return JSON.stringify({ name, units, ceilingHeightMm, floors, draft, formatVersion }, sortedKeys);
}

/** Tells apart two edits made in the same millisecond, in a fraction of the time that SHA-1 takes without a JIT. */
function checksumOf(text: string): number {
  let sum = 0;
  for (let i = 0; i < text.length; i++) sum = (Math.imul(sum, 31) + text.charCodeAt(i)) | 0;
  return sum;
}

export const haveEqualContent = (a: Design, b: Design): boolean => contentOf(a) === contentOf(b);
