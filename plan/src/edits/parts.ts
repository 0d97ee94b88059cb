interface Identified {
  readonly id: string;
}

/** Replaces the part that has this one's id, or adds it. The others stay the very same objects. */
export function withPart<T extends Identified>(parts: readonly T[], part: T): T[] {
  return parts.some(({ id }) => id === part.id)
    ? parts.map((other) => (other.id === part.id ? part : other))
    : [...parts, part];
}

export const withoutPart = <T extends Identified>(parts: readonly T[], id: string): T[] =>
  parts.filter((part) => part.id !== id);
