import { plainWords } from './words';

const anyOf = (patterns: readonly string[], flags?: string): RegExp =>
  new RegExp(`\\b(${patterns.join('|')})\\b`, flags);

const UNSAFE = anyOf([
  'nudes?|nudity|naked|topless|undress\\w*|unclothed|lingerie|nsfw|xxx|porn\\w*|erotic\\w*|sex|sexy|sexual\\w*|hentai|fetish\\w*',
  'genital\\w*|penis|vagina|nipples?|breasts|rape[ds]?|raping|loli\\w*|paedo\\w*|pedo(phil\\w*)?',
  'gore|gory|blood|bloody|bloodied|corpses?|dead (body|bodies|man|woman|person|people|child\\w*)',
  'kill(s|ed|ing)?|murder\\w*|behead\\w*|decapitat\\w*|dismember\\w*|mutilat\\w*|tortur\\w*|suicid\\w*|self harm',
  'swastikas?|nazis?|hitler|kkk|terroris\\w*|bombs?|cocaine|heroin|meth',
]);

/** Decorators' terms that only look like the words above. */
const HARMLESS = anyOf(
  [
    'nudes? ((painted|feature|accent|bedroom) )?(tones?|toned|colou?r\\w*|shades?|palette|pink|beige|paint|walls?|ceilings?|carpets?|curtains)',
    '(walls?|ceilings?|floors?|carpets?|curtains|colou?r|shades? of) ((in|to|a|painted|light|pale|soft|warm|dark) )*nude',
    'naked (light ?)?(bulbs?|bricks?|wood|walls?|beams?|flames?)',
    '(ox ?blood|blood (red|orange))',
    'chimney breasts',
    'bath bombs?',
  ],
  'g',
);

export const isUnsafe = (prompt: string): boolean => UNSAFE.test(plainWords(prompt).replace(HARMLESS, ''));
