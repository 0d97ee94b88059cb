import { rounded } from '../geometry';
import { type Floor, MAX_NOTE_CHARS, type Note, type Outcome, refuse } from '../model';
import { withoutPart, withPart } from './parts';

/** Adds the note, or replaces the one with its id. Pasted line breaks and runs of spaces become one space. */
export function putNote(floor: Floor, note: Note): Outcome<Floor> {
  const text = note.text.replace(/\s+/g, ' ').trim();
  if (text === '') return refuse('Type the note.');
  if ([...text].length > MAX_NOTE_CHARS) return refuse(`A note can have up to ${MAX_NOTE_CHARS} characters.`);
  return { ...floor, notes: withPart(floor.notes ?? [], { id: note.id, ...rounded(note), text }) };
}

export const removeNote = (floor: Floor, id: string): Floor => ({
  ...floor,
  notes: withoutPart(floor.notes ?? [], id),
});
