/** The prompt as plain lower-case words, whatever its capitals, accents, punctuation or invisible characters. */
export const plainWords = (prompt: string): string =>
  prompt
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .trim();
