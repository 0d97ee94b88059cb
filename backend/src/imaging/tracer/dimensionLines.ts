// A dimension line is known by the arrowheads or slanted ticks at both its ends, and its number. The number
// alone proves nothing, as people write lengths beside the walls themselves.
import { advance, distance, dot, leftOf, minus } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type Bar, barBetween, eachPixel, paint, pointOn, stretchOf } from './bar';
import { blankLike, both, type GrayImage, shareSetAlong, without } from '../grayImage';
import { dilated } from '../openCv';
import { AXES, cutNear, hitsFrom, indexesOf, pointAt, stepOf, turned } from './strokes';

const ARROW_ANGLES_DEG = [17, 21, 26, 32, 38, 45];
const TICK_ANGLES_DEG = [35, 45, 55, -35, -45, -55];
/** Shares of a barb's least length: it is inked at the first, and has ended before the second. */
const ON_BARB = [1, 0.85, 0.7, 0.55, 0.4];
const PAST_BARB = [2.8, 3.4];

interface Drawing {
  readonly lines: GrayImage;
  /** The lines that run far along a row or a column. */
  readonly long: GrayImage;
  /** All other ink, also where it stands apart from the lines. */
  readonly writing: GrayImage;
  readonly penPx: number;
  readonly planPx: number;
}

/** An arrowhead or a tick, and the way that its line leaves it. */
interface Mark {
  readonly at: Point;
  readonly along: Point;
}

function marksAlong(along: Point, indexes: readonly number[], short: GrayImage, drawing: Drawing): Mark[] {
  const { lines, penPx, planPx } = drawing;
  const barbAt = (degrees: number): ((index: number) => boolean) => {
    const way = turned(along, degrees);
    const sine = dot(way, leftOf(along));
    const px = Math.max(1.9 * penPx, planPx / 140, (0.6 * penPx + 2) / Math.abs(sine));
    const [tip, ...stem] = ON_BARB.map((share) => stepOf(lines, way, share * px));
    // A short stroke that crosses squarely is a jamb or an overshoot.
    const bare = [stepOf(lines, leftOf(along), sine * px), ...PAST_BARB.map((share) => stepOf(lines, way, share * px))];
    return (i) => short.data[i + tip] > 0 && hitsFrom(lines, i, stem) === stem.length && hitsFrom(short, i, bare) === 0;
  };
  const [left, right] = [1, -1].map((side) => ARROW_ANGLES_DEG.map((degrees) => barbAt(side * degrees)));
  const ticks = TICK_ANGLES_DEG.map((degrees) => [barbAt(degrees), barbAt(degrees + 180)]);

  const marks: Mark[] = [];
  for (const i of indexes) {
    const isArrow = left.some((has) => has(i)) && right.some((has) => has(i));
    if (!isArrow && !ticks.some(([has, hasOpposite]) => has(i) && hasOpposite(i))) continue;
    const at = pointAt(lines, i);
    const onLine = cutNear(lines, advance(at, along, planPx / 35), leftOf(along), 0.7 * penPx, penPx);
    if (onLine && marks.every((other) => distance(other.at, at) > planPx / 100)) marks.push({ at, along });
  }
  return marks;
}

/** The cuts across a stroke at each pixel of its way. A crossing stroke gives a long one, and a break none. */
const cutsAlong = (line: Bar, { lines, planPx }: Drawing): (Bar | undefined)[] =>
  Array.from({ length: line.lengthPx }, (_, px) =>
    cutNear(lines, pointOn(line, px), leftOf(line.along), planPx / 110, planPx / 40),
  );

function isNumbered(line: Bar, { writing, penPx, planPx }: Drawing): boolean {
  const middle = { ...stretchOf(line, 0.25 * line.lengthPx, 0.75 * line.lengthPx), thicknessPx: planPx / 16 };
  let writtenPx = 0;
  eachPixel(writing, middle, 0, 1, (i) => (writtenPx += writing.data[i]));
  return writtenPx > (penPx * planPx) / 40;
}

/** The line from a mark to the next one that faces it. It may break for its number. */
function lineFrom({ at, along }: Mark, marks: readonly Mark[], drawing: Drawing): Bar | undefined {
  const { penPx, planPx } = drawing;
  const [line] = marks
    .filter((other) => dot(other.along, along) < -0.5 && dot(minus(other.at, at), along) > planPx / 14)
    .map((other) => barBetween(at, other.at, penPx))
    .filter((way) => Math.abs(dot(way.along, leftOf(along))) < 0.035 + planPx / 150 / way.lengthPx)
    .sort((a, b) => a.lengthPx - b.lengthPx);
  if (!line) return undefined;
  const cuts = cutsAlong(line, drawing).flatMap((cut) => cut ?? []);
  // It may cross a door, but a wall meets more on its way.
  const isCrossed =
    cuts.slice(planPx / 35, -planPx / 35).filter(({ lengthPx }) => lengthPx > planPx / 40).length > 2.2 * penPx;
  return cuts.length > 0.6 * line.lengthPx && !isCrossed && isNumbered(line, drawing) ? line : undefined;
}

/** The stroke that crosses a dimension line's end and stops just past it, as far as the wall that it points at. */
function extensionAt(end: Point, along: Point, drawing: Drawing): Bar[] {
  const { penPx, planPx } = drawing;
  const reaches = [1, -1].map((side) => {
    const way = barBetween(end, advance(end, leftOf(along), (side * planPx) / 4), penPx);
    const cuts = cutsAlong(way, drawing);
    const stopPx = cuts.findIndex((cut, px) => !cut || (px > planPx / 45 && cut.lengthPx > planPx / 45));
    return { bar: stretchOf(way, 0, stopPx < 0 ? way.lengthPx : stopPx + 1), isFree: stopPx >= 0 && !cuts[stopPx] };
  });
  const isOvershoot = reaches.some(({ bar, isFree }) => isFree && bar.lengthPx < planPx / 30);
  return isOvershoot ? reaches.map(({ bar }) => bar).filter(({ lengthPx }) => lengthPx < planPx / 4 - 1) : [];
}

/** The mask of a drawing's dimension lines and their extension lines, less the places where others cross them. */
export function dimensionsIn(drawing: Drawing): GrayImage {
  const { lines, long, writing, penPx, planPx } = drawing;
  const short = both(lines, writing);
  const found = blankLike(lines);
  const wipe = (line: Bar, widestPx: number): void => {
    for (const cut of cutsAlong(line, drawing)) if (cut && cut.lengthPx < widestPx) paint(found, cut, 1.5);
  };
  const indexes = indexesOf(both(lines, dilated(short, planPx / 50)), 1);
  const marks = AXES.flatMap((along) => marksAlong(along, indexes, short, drawing));
  const dimensions = marks.flatMap((mark) => lineFrom(mark, marks, drawing) ?? []);
  for (const line of dimensions) wipe(line, 4 * penPx);
  // Indoors, a dimension line ends on the walls themselves.
  if (dimensions.length === 0) return found;
  const walls = without(long, dilated(found, 5));
  const isOutdoors = (line: Bar): boolean =>
    [1, -1].some((side) =>
      [0.3, 0.5, 0.7].every((share) => {
        const [from, to] = [0, side * planPx].map((px) => pointOn(line, share * line.lengthPx, px));
        return shareSetAlong(walls, { from, to }, planPx / 2) === 0;
      }),
    );
  for (const { from, along } of dimensions.filter(isOutdoors)) {
    for (const part of extensionAt(from, along, drawing)) wipe(part, 3 * penPx);
  }
  return found;
}
