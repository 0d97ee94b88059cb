import type { CatalogItem } from '@planner/plan/catalogue';
import { ImagingError } from '../types';
import { colourNamedIn, type RgbColour } from './colours';
import { plainWords } from './words';

/** A request, as far as the built-in preview can act on it. */
export interface ParsedPrompt {
  readonly items: readonly CatalogItem[];
  readonly itemColour?: RgbColour;
  /** For the marked area. */
  readonly paint?: RgbColour;
}

const ABOUT_SURFACES = /\b((re)?paint\w*|walls?|floors?|ceilings?|carpets?|area|background)\b/;
const ABOUT_OBJECTS = /^(please )?(add|put|place|insert|hang|remove|delete)\b/;

const cannotAct = (reason: string): ImagingError => new ImagingError('cannot_act', reason);

export function parsePrompt(prompt: string, items: readonly CatalogItem[], isMarked: boolean): ParsedPrompt {
  const words = plainWords(prompt);
  if (prompt.trim() === '' && items.length > 0) return { items };
  const colour = colourNamedIn(prompt);
  if (!colour) {
    throw cannotAct(
      'The built-in preview can only place catalogue items and repaint a marked area, and this prompt names no colour. Try "paint it sage green", or choose items and leave the prompt empty.',
    );
  }
  if (items.length > 0 && !ABOUT_SURFACES.test(words)) return { items, itemColour: colour };
  if (items.length === 0 && ABOUT_OBJECTS.test(words) && !/\b(paint|coat|colou?r)\b/.test(words)) {
    throw cannotAct("The built-in preview can't add or remove things from a prompt. Choose items from the catalogue.");
  }
  if (!isMarked) throw cannotAct('Mark the area to repaint with the brush.');
  return { items, paint: colour };
}
