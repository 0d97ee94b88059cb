// The preview understands a few sentence patterns. Any other prompt fails, as a guess would cost the user a run.
import type { CatalogItem } from '@planner/plan/catalogue';
import { ImagingError } from '../types';
import { type ColourPhrase, leadingColour, type RgbColour } from './colours';
import { plainWords } from './words';

/** A request, as far as the built-in preview can act on it. */
export interface ParsedPrompt {
  readonly items: readonly CatalogItem[];
  readonly itemColour?: RgbColour;
  /** For the marked area. */
  readonly paint?: RgbColour;
}

// These run on a clause in which each colour has been replaced by @ and its index.
const POLITENESS =
  /\b(please|thanks|thank you|(can|could|would) you|i (want|would like|d like)( to)?|let s|just|now)\b/g;
const LEAVE_ALONE = /^(keep|keeping|leave|leaving|don t|dont|do not|not|no)\b.*|\bto (match|go with)\b.*/;
const OLD_COLOUR = /\b(instead of|rather than|not|from) @\d+|(?<=\b(the|my|our) )@\d+(?= \w)/g;
const PLACE =
  /\b(behind|above|below|under|beside|next to|near|around|by|between|opposite|on|in|of) (the|my|our)\b((?! (with|without)\b)[^@])*/g;
const FILLER =
  /\b(a|an|the|my|our|in|to|into|all|nice|warm|matte?|should be|colou?r(ed)?|shade( of)?|tones?|finish)\b/g;
const REQUEST =
  /^(?<verb>(re)?paint|recolou?r|make|turn|change|add|put|place|use|try)? ?(?<before>[^@]*?) ?@(?<index>\d+) ?(?<after>[^@]*)$/;
const QUALIFIER = /\b(less|more|except|without|never|with|or)\b/;
const SURFACE = /^(\w+ )?(walls?|floors?|ceilings?|carpets?|area|background|paint)( painted)?$/;
const PRONOUN = /^(it|them|this|that|these|those)?$/;

const cannotAct = (reason: string): ImagingError => new ImagingError('cannot_act', reason);
const ABILITIES = 'The built-in preview can only place catalogue items and repaint a marked area in one colour';
const ADVICE = 'Try "paint it sage green", or choose items and leave the prompt empty.';

/** The clauses that ask for something, with their colours taken out. */
function requestsIn(prompt: string): { clauses: string[]; colours: ColourPhrase[] } {
  const colours: ColourPhrase[] = [];
  const clauses = prompt.split(/[,.;!?]|\b(?:and|but|then)\b/i).map((clause) => {
    const words = plainWords(clause).split(' ');
    for (let i = 0; i < words.length; i++) {
      const phrase = leadingColour(words.slice(i));
      if (phrase) words.splice(i, phrase.wordCount, `@${colours.push(phrase) - 1}`);
    }
    return [POLITENESS, LEAVE_ALONE, OLD_COLOUR, PLACE, FILLER].reduce(
      (text, aside) => text.replace(aside, ' ').replace(/ +/g, ' ').trim(),
      words.join(' '),
    );
  });
  return { clauses: clauses.filter(Boolean), colours };
}

const isAbout = (subject: string, items: readonly CatalogItem[]): boolean =>
  subject !== '' &&
  subject.split(' ').every((word) => items.some(({ name }) => plainWords(name).includes(word.replace(/s$/, ''))));

export function parsePrompt(prompt: string, items: readonly CatalogItem[], isMarked: boolean): ParsedPrompt {
  if (prompt.trim() === '' && items.length > 0) return { items };
  const { clauses, colours } = requestsIn(prompt);
  if (!clauses.join().includes('@')) throw cannotAct(`${ABILITIES}, and this prompt names no colour. ${ADVICE}`);
  const unclear = cannotAct(`${ABILITIES}. ${ADVICE}`);
  const request = clauses.length === 1 ? REQUEST.exec(clauses[0])?.groups : undefined;
  if (!request) throw unclear;

  const { verb = '', before, index, after } = request;
  const { colour, mayBeThing } = colours[Number(index)];
  const subject = `${before} ${after}`.trim();
  const saysPaint = /\b(re)?(paint|colou?r)/.test(plainWords(prompt));
  if (QUALIFIER.test(subject) || (mayBeThing && !saysPaint)) throw unclear;
  if (isAbout(subject, items) || (items.length > 0 && PRONOUN.test(subject) && !verb.endsWith('paint'))) {
    return { items, itemColour: colour };
  }
  if (/add|put|place/.test(verb) && subject !== 'paint') {
    throw cannotAct("The built-in preview can't add or remove things from a prompt. Choose items from the catalogue.");
  }
  // "Make the doors navy" is a repaint whatever it names, but "navy curtains" may ask for new ones.
  const isRepaint = items.length === 0 && verb !== '' && after === '';
  if (!isRepaint && !SURFACE.test(subject) && !PRONOUN.test(subject)) throw unclear;
  if (!isMarked) throw cannotAct('Mark the area to repaint with the brush.');
  return { items, paint: colour };
}
