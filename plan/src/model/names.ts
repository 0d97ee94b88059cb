import { MAX_NAME_CHARS } from './limits';
import { type Outcome, refuse } from './outcome';
import type { OpeningType } from './types';

export const OPENING_NAMES: Record<OpeningType, string> = { door: 'Door', doorway: 'Doorway', window: 'Window' };

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** An emoji counts once, although it takes two places in a string. */
export const fitsChars = (text: string, maxChars: number): boolean =>
  text.length <= maxChars || (text.length <= 2 * maxChars && [...text].length <= maxChars);

/** The name to store for what was typed. A blank gives none. */
export function readName(typed: string): Outcome<{ name: string | undefined }> {
  const name = typed.trim();
  return fitsChars(name, MAX_NAME_CHARS)
    ? { name: name || undefined }
    : refuse(`A name can have up to ${MAX_NAME_CHARS} characters.`);
}
