import { boxAround, directionTo, distanceToSegment, indexByBox, type Segment } from '../geometry';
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

interface DrawnLine extends Segment {
  readonly key: string;
  readonly along: Point;
  readonly halfMm: number;
}

function strokeOf(line: Divider & Partial<Wall>): DrawnLine {
  const { x1, y1, x2, y2, thicknessMm = 0 } = line;
  const key = `${line.id} ${x1} ${y1} ${x2} ${y2} ${thicknessMm}`;
  const [from, to] = [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  return { key, from, to, along: directionTo(from, to), halfMm: thicknessMm / 2 };
}

const linesOf = ({ walls, dividers = [] }: Floor): Divider[] => [...walls, ...dividers];

/** Whether a stroke's two ends lie on the same side of a line, and both further from it than this. */
function isClearOf({ from, along }: DrawnLine, other: DrawnLine, byMm: number): boolean {
  const startMm = along.x * (other.from.y - from.y) - along.y * (other.from.x - from.x);
  const endMm = along.x * (other.to.y - from.y) - along.y * (other.to.x - from.x);
  return Math.min(startMm, endMm) > byMm || Math.max(startMm, endMm) < -byMm;
}

/** How many others each of these strokes crosses, added up until the sum passes `most`. */
function countCrossings(some: readonly DrawnLine[], all: readonly DrawnLine[], most: number): number {
  if (some.length === 0) return 0;
  const near = indexByBox(all, ({ from, to, halfMm }) => boxAround([from, to], halfMm));
  let count = 0;
  for (const one of some) {
    let [atStart, atEnd] = [0, 0];
    for (const other of near(boxAround([one.from, one.to], one.halfMm))) {
      const reachMm = one.halfMm + other.halfMm;
      if (other === one || isClearOf(one, other, reachMm)) continue;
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
  const lines = linesOf(floor);
  if (lines.length * (lines.length - 1) <= 2 * MAX_CROSSINGS) return false;
  const strokes = lines.map(strokeOf);
  // Each crossing is counted from both of its walls.
  return countCrossings(strokes, strokes, 2 * MAX_CROSSINGS) > 2 * MAX_CROSSINGS;
}

function addsCrossings(before: Floor | undefined, after: Floor): boolean {
  if (before?.walls === after.walls && before.dividers === after.dividers) return false;
  const [was, is] = [before ? linesOf(before) : [], linesOf(after)];
  const changed = [...entriesNotIn(was, is), ...entriesNotIn(is, was)].map(strokeOf);
  // Only lines that lie near a changed one can cross it.
  const { minX, minY, maxX, maxY } = boxAround(
    changed.flatMap(({ from, to }) => [from, to]),
    WALL_THICKNESS_MM.max,
  );
  const isNear = ({ x1, y1, x2, y2 }: Divider): boolean =>
    Math.max(x1, x2) >= minX && Math.min(x1, x2) <= maxX && Math.max(y1, y2) >= minY && Math.min(y1, y2) <= maxY;
  const [old, now] = [was, is].map((lines) => lines.filter(isNear).map(strokeOf));
  const missingFrom = (others: readonly DrawnLine[], strokes: readonly DrawnLine[]): DrawnLine[] => {
    const keys = new Set(others.map(({ key }) => key));
    return strokes.filter(({ key }) => !keys.has(key));
  };
  const added = countCrossings(missingFrom(old, now), now, MOST_COUNTED);
  return added > MOST_COUNTED || (added > 0 && added > countCrossings(missingFrom(now, old), old, added));
}

/** A floor that was stored past the limit can still be changed and saved, as long as it gets no more crossings. */
export function crossingsRefusal(before: Design | undefined, after: Design): Refusal | undefined {
  const isRefused = after.floors.some((floor) => {
    const old = before?.floors.find(({ id }) => id === floor.id);
    return addsCrossings(old, floor) && hasTooManyCrossings(floor);
  });
  return isRefused
    ? refuse(`The walls of a floor can cross each other at most ${MAX_CROSSINGS.toLocaleString('en-GB')} times.`)
    : undefined;
}
