/** The entries of one list that are not in another. An edit leaves most in their places, and those cost no look-up. */
export function entriesNotIn<T>(entries: readonly T[], others: readonly T[]): T[] {
  if (entries === others) return [];
  const shift = others.length - entries.length;
  const moved = entries.filter((entry, i) => entry !== others[i] && entry !== others[i + shift]);
  if (moved.length === 0) return moved;
  const rest = new Set(others.filter((other, i) => other !== entries[i] && other !== entries[i - shift]));
  return moved.filter((entry) => !rest.has(entry));
}

/** The first answer that is given. The entries after it are not tried. */
export function firstOf<T, Answer>(
  entries: readonly T[],
  attempt: (entry: T) => Answer | undefined,
): Answer | undefined {
  let answer: Answer | undefined;
  for (let i = 0; i < entries.length && answer === undefined; i++) answer = attempt(entries[i]);
  return answer;
}
