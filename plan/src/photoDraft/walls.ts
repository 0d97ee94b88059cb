import {
  advance,
  clamp,
  distance,
  dot,
  frameOf,
  midpoint,
  minus,
  mmLeftOf,
  plus,
  rounded,
  times,
  type WallFrame,
} from '../geometry';
import { cornersOf, JOIN_MM, type Layout, ROUNDING_MM, type Spoke } from '../layout';
import { type Point, type Wall, WALL_LENGTH_MM, WALL_THICKNESS_MM } from '../model';
import { contactsOf, isAcross, joins } from '../measuring';

export interface ScaledWalls {
  readonly walls: readonly Wall[];
  readonly thicknessesLimited: number;
  readonly lengthened: number;
}

const between = (wall: Wall, from: Point, to: Point): Wall => {
  const [start, end] = [rounded(from), rounded(to)];
  return { ...wall, x1: start.x, y1: start.y, x2: end.x, y2: end.y };
};

/** How far an end must run on to reach a wall's body; 0 if it is there. */
function shortOfMm(end: Point, outward: Point, host: WallFrame): number {
  const leftMm = mmLeftOf(host, end);
  const gapMm = clamp(leftMm, -host.rightMm, host.leftMm) - leftMm;
  return Math.abs(gapMm) <= ROUNDING_MM ? 0 : Math.max(0, gapMm / dot(outward, host.left));
}

function atLeastShortest(wall: Wall, along: Point): Wall {
  const { from, to, lengthMm } = frameOf(wall);
  if (lengthMm >= WALL_LENGTH_MM.min) return wall;
  const middle = midpoint(from, to);
  const isSlanted = along.x !== 0 && along.y !== 0;
  const halfMm = WALL_LENGTH_MM.min / 2 + (isSlanted ? ROUNDING_MM : 0);
  return between(wall, advance(middle, along, -halfMm), advance(middle, along, halfMm));
}

/**
 * Plain multiplication would open rooms: a gap that counted as closed grows with the plan, and a wall held at its
 * greatest thickness draws back from those that ended on its face. So each end keeps hold of what it touched.
 */
export function scaleWalls(layout: Layout, factor: number, thicknessFactor: number): ScaledWalls {
  const frames = [...layout.frames.values()];
  const wantedMm = ({ thicknessMm }: Wall): number => Math.round(thicknessMm * thicknessFactor);
  const multiplied = ({ wall, from, to }: WallFrame): Wall => ({
    ...between(wall, times(from, factor), times(to, factor)),
    thicknessMm: clamp(wantedMm(wall), WALL_THICKNESS_MM.min, WALL_THICKNESS_MM.max),
  });

  function endOf({ frame, at, away }: Spoke, corner: readonly Spoke[]): Point {
    const end = times(at, factor);
    if (corner.length > 1) {
      const hub = times(corner[0].at, factor);
      const shrink = Math.min(1, (JOIN_MM - 2 * ROUNDING_MM) / distance(hub, end));
      return plus(hub, times(minus(end, hub), shrink));
    }
    const outward = times(away, -1);
    const hosts = contactsOf(layout, frame).filter((other) => isAcross(frame, other) && joins(at, frame, other));
    const reachesMm = hosts.map((host) => shortOfMm(end, outward, frameOf(multiplied(host))));
    return advance(end, outward, Math.max(0, ...reachesMm));
  }

  const ends: Point[] = [];
  for (const corner of cornersOf(frames)) for (const spoke of corner) ends[spoke.index] = endOf(spoke, corner);
  const joined = frames.map((frame, i) => between(multiplied(frame), ends[2 * i], ends[2 * i + 1]));
  const walls = joined.map((wall, i) => atLeastShortest(wall, frames[i].along));
  return {
    walls,
    thicknessesLimited: walls.filter((wall, i) => wall.thicknessMm !== wantedMm(frames[i].wall)).length,
    lengthened: walls.filter((wall, i) => wall !== joined[i]).length,
  };
}
