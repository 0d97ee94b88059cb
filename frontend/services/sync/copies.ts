import type { DesignSummary } from '@planner/plan/api';
import { type Design, idFrom, MAX_NAME_CHARS } from '@planner/plan/model';
import { contentOf } from '@planner/plan/schema';
import { checksumOf } from './checksum';

type CopyKind = 'copy' | 'change' | 'conflict copy';

/** Cuts the name, never the suffix, and never through an emoji's two halves. */
function withSuffix(name: string, suffix: string): string {
  const kept = name.slice(0, MAX_NAME_CHARS - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
  return `${kept.trimEnd()}${suffix}`;
}

/** "Flat (copy)", then "Flat (copy 2)", also for a copy of the copy. */
function freeName(name: string, kind: CopyKind, takenNames: ReadonlySet<string>): string {
  const stem = name.replace(new RegExp(` \\(${kind}( \\d+)?\\)$`), '');
  for (let number = 1; ; number++) {
    const candidate = withSuffix(stem, number === 1 ? ` (${kind})` : ` (${kind} ${number})`);
    if (candidate !== name && !takenNames.has(candidate)) return candidate;
  }
}

/** `others` are the account's designs, whose names it avoids. */
export function copyOf(design: Design, id: string, kind: CopyKind, others: readonly DesignSummary[]): Design {
  const takenNames = new Set(others.filter((other) => other.id !== id).map(({ name }) => name));
  return {
    ...design,
    id,
    name: freeName(design.name, kind, takenNames),
    copyOf: design.id,
    conflictOf: kind === 'conflict copy' ? design.id : undefined,
    thumbnailUrl: undefined,
    version: 0,
  };
}

/** The id depends only on the edit that is kept, so a retry or a second device makes the same copy, not another. */
export const conflictCopyOf = (design: Design, others: readonly DesignSummary[]): Design =>
  copyOf(design, idFrom(`${design.id} ${design.updatedAt} ${checksumOf(contentOf(design))}`), 'conflict copy', others);
