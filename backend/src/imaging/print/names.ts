import { MAX_NAME_CHARS } from '@planner/plan/model';
import { bestBy } from '../grayImage';
import { areasIn, lengthsIn } from './figures';
import type { PrintedLabel } from './labels';
import type { PrintedLine } from './readText';
import { letterHeightPx } from './textLines';

const ROOM_WORDS =
  `bedroom bed bathroom bath kitchen kitchenette reception living lounge sitting dining diner drawing family
  breakfast room area hall hallway entrance lobby landing corridor porch foyer study studio office library utility laundry
  pantry larder shower ensuite suite en wc toilet cloakroom closet cupboard wardrobe dressing store storage garage workshop
  conservatory balcony terrace patio garden cellar loft attic master principal guest double nursery playroom snug den gym`.split(
    /\s+/,
  );
const RUN_TOGETHER = new RegExp(`^(${ROOM_WORDS.join('|')})[il]?(${ROOM_WORDS.join('|')})$`, 'i');
/** What plans print inside a room that is not its name. */
const REMARK =
  /\b(max(imum)?|min|into|bay|approx|up|down|dn|in|out|fitted|reduced|restricted|head ?room|height|eaves|sky ?light|velux|fire ?place|fridge|freezer|boiler|oven|void|sloping|below|above|floor)\b/i;
const UNWALLED = /balcony|terrace|patio|garden|porch|entrance$|wardrobe|cupboard|closet|stor/i;
const SMALL_PRINT =
  /approx|gross|internal|\barea\b|\bsq|scale|illustrat|purpose|measure|guid|accura|copyright|©|www|\.co|produced|responsib|headroom|height|includ|exclud|\btel\b|\d{4,} ?\d{3}/i;
const ADDRESS =
  /\b(road|rd|street|st|avenue|ave|lane|close|court|drive|gardens|place|square|terrace|way|crescent|grove|hill|mews|mansions|house|cottage|walk|park|wharf|flat|apartment|[a-z]{1,2}\d{1,2}[a-z]?)\b/i;
const STOREY = /^[a-z\d]+( ground)? floor$|^basement$/i;
const SURE = 84;

function editDistance(a: string, b: string): number {
  let costs = Array.from({ length: b.length + 1 }, (_, j) => j);
  for (let i = 0; i < a.length; i++) {
    const next = [i + 1];
    for (let j = 0; j < b.length; j++) next.push(Math.min(costs[j + 1] + 1, next[j] + 1, costs[j] + +(a[i] !== b[j])));
    costs = next;
  }
  return costs[b.length];
}

/** The room word that this is, allowing a misread letter or two in a long one, and one more in a doubtful reading. */
function roomWordLike(word: string, isDoubtful = false): string | undefined {
  const errorsIn = (known: string): number => editDistance(word.toLowerCase(), known);
  const known = bestBy(ROOM_WORDS, (other) => -errorsIn(other)) ?? '';
  return errorsIn(known) <= (known.length < 5 ? 0 : (known.length < 8 ? 1 : 2) + +(isDoubtful && known.length > 5))
    ? known
    : undefined;
}

const hasRoomWord = (name: string): boolean => name.split(' ').some((word) => roomWordLike(word));

const capitalised = (word: string): string =>
  /^wc$|\d/i.test(word) ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();

const clipped = (name: string): string => name.slice(0, MAX_NAME_CHARS).trim();

/** The words of a line that come before any size, with misread room words put right. */
function nameWordsIn({ text, confidence }: PrintedLine, isOverSize: boolean): string[] {
  const hasSize = lengthsIn(text).length + areasIn(text).length > 0;
  const words = (hasSize ? text.replace(/\d\S.*/, '') : text).match(/[a-z]+|\d+|[/&]/gi) ?? [];
  const isSure = confidence >= SURE && !hasSize && !REMARK.test(text);
  return words.flatMap((word) => {
    const isPlain = /^([1-9/&]|one|two)$/i.test(word)
      ? confidence > 50
      : isSure && /^(?=.*[aeiou])[a-z]{3,}$/i.test(word);
    // Small print loses its spaces, as in "RECEPTIONROOM".
    const joined = RUN_TOGETHER.exec(word)?.slice(1);
    return (
      roomWordLike(word, isOverSize && confidence < SURE && !hasSize && !REMARK.test(word)) ??
      joined ??
      (isPlain ? word : [])
    );
  });
}

/** The name of a room from the labels in it. An open-plan space has more than one. */
export function roomNameFrom(labels: readonly PrintedLabel[]): string | undefined {
  const names = labels
    .map(({ lines }) => {
      const isOverSize = lines.some(({ text }) => lengthsIn(text).length > 0);
      return (
        lines
          .flatMap((line) => {
            const words = nameWordsIn(line, isOverSize);
            return words.length > 0
              ? words
              : nameWordsIn({ ...line, text: line.otherText ?? '', confidence: 0 }, isOverSize);
          })
          .map(capitalised)
          .join(' ')
          // An arrowhead can read as a digit, so only rooms that are commonly numbered keep one.
          .replace(/(?<=Study|Kitchen|Hall|Lounge|Dining|Area|WC|Utility) \d\b/g, '')
          .replace(/^[^a-z]+|[ /&]+$/gi, '')
      );
    })
    .filter((name) => /[a-z]{4}|WC|Bed|Den|Gym/i.test(name) && !/^(Room|Area)$/.test(name));
  const known = names.filter(hasRoomWord);
  return clipped([...new Set(known.length > 0 ? known : names)].slice(0, 3).join(' / ')) || undefined;
}

/** Whether a label is that of a room with walls all round. */
export function namesRoom(label: PrintedLabel): boolean {
  const name = roomNameFrom([label]) ?? '';
  return (
    hasRoomWord(name) &&
    !UNWALLED.test(name) &&
    !label.lines.some(({ text }) => /gross|internal|total|flat/i.test(text))
  );
}

/** From the lines outside the rooms: an address, or else the name of the storey if there is only one. */
export function titleFrom(lines: readonly PrintedLine[]): string | undefined {
  const legible = lines.filter(({ text, confidence }) => confidence > 70 && !SMALL_PRINT.test(text));
  const addresses = legible.filter(({ text }) => ADDRESS.test(text) && /^\w.*[a-z]{3}.* \w/i.test(text));
  const storeys = legible.filter(({ text }) => STOREY.test(text));
  const title =
    bestBy(
      addresses.filter(({ text }) => text.length <= MAX_NAME_CHARS && lengthsIn(text).length === 0),
      letterHeightPx,
    ) ?? (storeys.length === 1 ? storeys[0] : undefined);
  return title && clipped(/[a-z]/.test(title.text) ? title.text : title.text.replace(/\w+/g, capitalised));
}
