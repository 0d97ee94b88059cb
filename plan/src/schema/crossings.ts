import { boxAround, boxBetween, directionTo, distanceToSegment, indexByBox, type Segment } from '../geometry';
import {
  type Design,
  type Divider,
  entriesNotIn,
  type Floor,
  MAX_CROSSINGS,
  type Point,
  type Refusal,
  refuse,
  type Wall,
  WALL_THICKNESS_MM,
} from '../model';

/** So many others may meet a wall's end before they count as crossing it. */
const FREE_AT_A_CORNER = 8;
/** Counting stops here, so that a refusal is quick however tangled the floor is. */
const MOST_COUNTED = 20 * MAX_CROSSINGS;

type StoredLine = Divider & Partial<Wall>;

interface DrawnLine extends Segment {
  readonly line: StoredLine;
  readonly along: Point;
  readonly halfMm: number;
}

function strokeOf(line: StoredLine): DrawnLine {
  const { x1, y1, x2, y2, thicknessMm = 0 } = line;
  const from = { x: x1, y: y1 };
  const to = { x: x2, y: y2 };
  return { line, from, to, along: directionTo(from, to), halfMm: thicknessMm / 2 };
}

const isDrawnAlike = (a: StoredLine, b?: StoredLine): boolean =>
  a.x1 === b?.x1 && a.y1 === b.y1 && a.x2 === b.x2 && a.y2 === b.y2 && a.thicknessMm === b.thicknessMm;

/** The server compares two copies, in which no line is the same object. */
function drawnOtherwise(lines: readonly StoredLine[], others: readonly StoredLine[]): StoredLine[] {
  const byId = new Map(others.map((other) => [other.id, other]));
  return lines.filter((line) => !isDrawnAlike(line, byId.get(line.id)));
}

const linesOf = ({ walls, dividers = [] }: Floor): Divider[] => [...walls, ...dividers];

function hasFewLines({ walls, dividers = [] }: Floor): boolean {
  const count = walls.length + dividers.length;
  return count * (count - 1) <= 2 * MAX_CROSSINGS;
}

/** Whether a stroke's two ends lie on the same side of a line, and both further from it than this. */
function isClearOf({ from, along }: DrawnLine, other: DrawnLine, byMm: number): boolean {
  const startMm = along.x * (other.from.y - from.y) - along.y * (other.from.x - from.x);
  const endMm = along.x * (other.to.y - from.y) - along.y * (other.to.x - from.x);
  return Math.min(startMm, endMm) > byMm || Math.max(startMm, endMm) < -byMm;
}

/** How many others each of these lines crosses, added up until the sum passes `most`. */
function countCrossings(some: readonly StoredLine[], all: readonly StoredLine[], most: number): number {
  if (some.length === 0) return 0;
  const near = indexByBox(all.map(strokeOf), ({ from, to, halfMm }) => boxBetween(from, to, halfMm));
  let count = 0;
  for (const one of some.map(strokeOf)) {
    let [atStart, atEnd] = [0, 0];
    for (const other of near(boxBetween(one.from, one.to, one.halfMm))) {
      const reachMm = one.halfMm + other.halfMm;
      if (other.line === one.line || isClearOf(one, other, reachMm)) continue;
      if (distanceToSegment(one.from, other) <= reachMm) atStart++;
      else if (distanceToSegment(one.to, other) <= reachMm) atEnd++;
      else if (!isClearOf(one, other, 0) && !isClearOf(other, one, 0)) {
        if (Math.min(distanceToSegment(other.from, one), distanceToSegment(other.to, one)) > reachMm) count++;
      }
    }
    count += Math.max(0, atStart - FREE_AT_A_CORNER) + Math.max(0, atEnd - FREE_AT_A_CORNER);
    if (count > most) break;
  }
  return count;
}

/** Finding the rooms of such a floor can take many seconds. */
export function hasTooManyCrossings(floor: Floor): boolean {
  if (hasFewLines(floor)) return false;
  const lines = linesOf(floor);
  // Each crossing is counted from both of its walls.
  return countCrossings(lines, lines, 2 * MAX_CROSSINGS) > 2 * MAX_CROSSINGS;
}

function addsCrossings(before: Floor | undefined, after: Floor): boolean {
  if (before?.walls === after.walls && before.dividers === after.dividers) return false;
  const [was, is] = [before ? linesOf(before) : [], linesOf(after)];
  const [left, came] = [entriesNotIn(was, is), entriesNotIn(is, was)];
  const [gone, fresh] = [drawnOtherwise(left, came), drawnOtherwise(came, left)];
  // Only lines that lie near a changed one can cross it.
  const { minX, minY, maxX, maxY } = boxAround(
    [...gone, ...fresh].map(strokeOf).flatMap(({ from, to }) => [from, to]),
    WALL_THICKNESS_MM.max,
  );
  const isNear = ({ x1, y1, x2, y2 }: Divider): boolean =>
    (x1 >= minX || x2 >= minX) &&
    (x1 <= maxX || x2 <= maxX) &&
    (y1 >= minY || y2 >= minY) &&
    (y1 <= maxY || y2 <= maxY);
  const added = countCrossings(fresh, is.filter(isNear), MOST_COUNTED);
  return added > MOST_COUNTED || (added > 0 && added > countCrossings(gone, was.filter(isNear), added));
}

/** A floor that was stored past the limit can still be changed and saved, as long as it gets no more crossings. */
export function crossingsRefusal(before: Design | undefined, after: Design): Refusal | undefined {
  const isRefused = after.floors.some((floor) => {
    const old = before?.floors.find(({ id }) => id === floor.id);
    return !hasFewLines(floor) && addsCrossings(old, floor) && hasTooManyCrossings(floor);
  });
  return isRefused
    ? refuse(`The walls of a floor can cross each other at most ${MAX_CROSSINGS.toLocaleString('en-GB')} times.`)
    : undefined;
}
