// Finds the lines of text on a sheet and cuts each out. Tesseract's own page analysis is made for paragraphs: it takes
// walls for letters, misses text that runs up the page, and loses words on a coloured floor.
import { type Box, centreOfBox, clamp } from '@planner/plan/geometry';
import {
  boxOver,
  combine,
  cropped,
  type GrayImage,
  levelAt,
  longSideOf,
  mapImage,
  shareSetAlong,
  sum,
  without,
} from '../grayImage';
import { closed, connectedComponents, dilated, longRunsIn, resized, rotatedClockwise } from '../openCv';

export interface TextLine {
  readonly box: Box;
  readonly isVertical: boolean;
}

/** Wider than the stroke of any letter. */
const STROKE_PX = 15;
/** A stroke this long is part of the drawing. */
const LONGEST_STROKE_PX = 64;
const SHORTEST_LETTER_PX = 7;
const MOST_GLYPHS = 2_000;
/** Ink is at least this much darker than its ground, out of 255, and has this share of the darkest ink nearby. */
const FAINTEST_INK = { depth: 45, share: 0.35 };
/** The height of a line as the recogniser gets it. */
const LINE_PX = 32;

const heightOf = (box: Box): number => box.maxY - box.minY;
const widthOf = (box: Box): number => box.maxX - box.minX;
const transposed = ({ minX, minY, maxX, maxY }: Box): Box => ({ minX: minY, minY: minX, maxX: maxY, maxY: maxX });

export const letterHeightPx = ({ box, isVertical }: TextLine): number => (isVertical ? widthOf(box) : heightOf(box));

const slenderness = (line: TextLine): number => longSideOf(line.box) / letterHeightPx(line);

/** A glyph is a letter, or several that have run together. */
function follows(left: Box, right: Box): boolean {
  const [short, tall] = [heightOf(left), heightOf(right)].sort((a, b) => a - b);
  const sharedPx = Math.min(left.maxY, right.maxY) - Math.max(left.minY, right.minY);
  return sharedPx > 0.6 * short && tall < 2 * short && right.minX - left.maxX < 1.25 * tall;
}

function rowsOf(glyphs: readonly Box[], isVertical: boolean, strokes: GrayImage): (TextLine & { glyphs: Box[] })[] {
  const upright = (box: Box): Box => (isVertical ? transposed(box) : box);
  const rows: Box[][] = [];
  const letters = glyphs.filter((box) => heightOf(upright(box)) >= SHORTEST_LETTER_PX && heightOf(upright(box)) < 72);
  for (const glyph of letters.sort((a, b) => upright(a).minX - upright(b).minX)) {
    const isNextTo = (other: Box): boolean =>
      follows(upright(other), upright(glyph)) &&
      shareSetAlong(strokes, { from: centreOfBox(other), to: centreOfBox(glyph) }) === 0;
    const row = rows.find((other) => other.slice(-2).some(isNextTo));
    if (row) row.push(glyph);
    else rows.push([glyph]);
  }
  return rows.map((row) => ({ box: boxOver(row), isVertical, glyphs: row }));
}

const longStrokesIn = (tones: GrayImage): GrayImage =>
  longRunsIn(
    mapImage(tones, (value) => value < 120),
    LONGEST_STROKE_PX,
  );

/** The sheet with these lines painted over in the tone of the floor round them. Walls that cross them stay. */
export function withoutText(tones: GrayImage, lines: readonly TextLine[]): GrayImage {
  const [ground, walls] = [closed(tones, STROKE_PX), dilated(longStrokesIn(tones), 3)];
  const data = tones.data.slice();
  for (const { box } of lines) {
    for (let y = Math.max(0, box.minY - 2); y < Math.min(tones.height, box.maxY + 2); y++) {
      for (let x = Math.max(0, box.minX - 2); x < Math.min(tones.width, box.maxX + 2); x++) {
        const i = y * tones.width + x;
        if (!walls.data[i]) data[i] = ground.data[i];
      }
    }
  }
  return { ...tones, data };
}

/** How dark each pixel is against its surroundings, without walls and long lines. */
export function separateLettering(tones: GrayImage): { lettering: GrayImage; lines: TextLine[] } {
  const relief = combine(closed(tones, STROKE_PX), tones, (ground, value) =>
    clamp((255 * (ground - value)) / Math.max(ground, 96), 0, 255),
  );
  // Judged against its neighbours, pale print stays whole and bold lines of it stay apart.
  const inked = combine(
    relief,
    dilated(relief, STROKE_PX),
    (depth, darkest) => depth > Math.max(FAINTEST_INK.depth, FAINTEST_INK.share * darkest),
  );
  const strokes = longStrokesIn(tones);
  const drawing = dilated(strokes, 3);
  const glyphs = connectedComponents(without(inked, drawing))
    .components.filter((glyph) => longSideOf(glyph) >= SHORTEST_LETTER_PX)
    .filter((glyph) => glyph.areaPx > 0.18 * widthOf(glyph) * heightOf(glyph))
    .slice(0, MOST_GLYPHS);

  // Each glyph is in a row and in a column. The longer of the two is its line.
  const rank = (line: TextLine): number => slenderness(line) * (line.isVertical ? 0.6 : 1);
  const taken = new Set<Box>();
  const lines = [false, true]
    .flatMap((isVertical) => rowsOf(glyphs, isVertical, strokes))
    .sort((a, b) => rank(b) - rank(a))
    .filter((line) => {
      const isWide = widthOf(line.box) > heightOf(line.box) !== line.isVertical;
      const isDigit = !line.isVertical && line.glyphs.length === 1 && slenderness(line) < 1.1;
      const isText = isDigit || (isWide && slenderness(line) > (line.isVertical ? 2.5 : 1.4));
      if (!isText || line.glyphs.filter((glyph) => taken.has(glyph)).length >= line.glyphs.length / 2) return false;
      for (const glyph of line.glyphs) taken.add(glyph);
      return true;
    });
  // A lone glyph is worth reading only under a word, as the number of "Bedroom 2" is.
  const words = lines.filter((line) => slenderness(line) > 1.4);
  const isUnderWord = ({ box }: TextLine): boolean =>
    words.some(
      ({ box: word }) =>
        Math.abs(centreOfBox(word).x - centreOfBox(box).x) < heightOf(word) / 2 &&
        Math.abs(box.minY - word.maxY - heightOf(word) / 2) < heightOf(word) / 2 &&
        Math.abs(heightOf(box) / heightOf(word) - 1) < 0.3,
    );
  return {
    lettering: combine(relief, drawing, (depth, isDrawing) => (isDrawing ? 0 : depth)),
    lines: [...words, ...lines.filter((line) => !words.includes(line) && isUnderWord(line))],
  };
}

/** A measure of how much print runs along the sheet's axes. A slanted line falls into short, tall pieces. */
export const levelPrintIn = (tones: GrayImage): number =>
  sum(separateLettering(tones).lines.map((line) => slenderness(line) ** 2));

/** One line, black on white with a margin. A vertical one is taken to read upwards. */
export function imageOfLine(lettering: GrayImage, line: TextLine, heightPx = LINE_PX): GrayImage {
  const { box, isVertical } = line;
  const letterPx = letterHeightPx(line);
  // Inch marks and brackets lie just outside the box.
  const [alongPx, acrossPx] = [0.6 * letterPx, 0.12 * letterPx + 1];
  const [x, y] = isVertical ? [acrossPx, alongPx] : [alongPx, acrossPx];
  const cut = cropped(lettering, { minX: box.minX - x, minY: box.minY - y, maxX: box.maxX + x, maxY: box.maxY + y }, 0);
  const level = isVertical ? rotatedClockwise(cut) : cut;
  const sized = resized(level, (level.width * heightPx) / letterPx, (level.height * heightPx) / letterPx);
  const darkest = Math.max(1, levelAt(sized, 0.98));
  const margin = { minX: -10, minY: -8, maxX: sized.width + 10, maxY: sized.height + 8 };
  return mapImage(cropped(sized, margin, 0), (depth) => clamp(255 - (255 * depth) / darkest, 0, 255));
}
