const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** Whether each typed word is in the text, whatever its capitals and accents, and with or without a plural's s. */
export function matchesSearch(text: string, typed: string): boolean {
  const haystack = plain(text);
  return plain(typed)
    .split(/[\s,-]+/)
    .every((word) => haystack.includes(word.length > 3 ? word.replace(/s$/, '') : word));
}
