import {
  distance,
  faceLineMm,
  frameOf,
  midpoint,
  minus,
  mmLeftOf,
  nearest,
  pointOnWall,
  rounded,
  times,
} from '../geometry';
import { type Face, facesOnSide, JOIN_MM, type Layout, layoutOf, measuredFaces } from '../layout';
import { measure } from '../measuring';
import { type Floor, isRefusal, type Wall, WALL_LENGTH_MM } from '../model';

/** The wall to offer first: a pixel's error matters least on the longest. */
export const longestFace = (layout: Layout): Face | undefined =>
  nearest(measuredFaces(layout), ({ lengthMm }) => -lengthMm);

/** Several walls can make one face. A hair's step between them grows with the plan, and would cut that face in two. */
export function keptFlush(walls: readonly Wall[], { walls: [first, ...others] }: Face): readonly Wall[] {
  const leader = walls.find(({ id }) => id === first.wallId);
  if (!leader) return walls;
  const line = frameOf(leader);
  return walls.map((wall) => {
    const side = others.find(({ wallId }) => wallId === wall.id)?.side;
    if (!side) return wall;
    const frame = frameOf(wall);
    const onFace = pointOnWall(frame, frame.lengthMm / 2, faceLineMm(frame, side));
    const stepMm = mmLeftOf(line, onFace) - faceLineMm(line, first.side);
    if (Math.abs(stepMm) > JOIN_MM / 2) return wall;
    const [from, to] = [frame.from, frame.to].map((end) => minus(end, rounded(times(line.left, stepMm))));
    return { ...wall, x1: from.x, y1: from.y, x2: to.x, y2: to.y };
  });
}

/** The same face on the scaled floor. If it has split or run into another, its length means something else. */
export function faceAfter(before: Floor, face: Face, after: Floor, factor: number): Face | undefined {
  const { wallId, side } = face.walls[0];
  const [from, to] = [times(face.from, factor), times(face.to, factor)];
  const found = nearest(facesOnSide(layoutOf(after), wallId, side), (other) =>
    distance(midpoint(other.from, other.to), midpoint(from, to)),
  );
  // A corner moves by as much as a thickness that did not scale, or as a wall that was lengthened.
  const unscaledMm = before.walls.map(({ thicknessMm }, i) =>
    Math.abs(thicknessMm * factor - after.walls[i].thicknessMm),
  );
  const slackMm = WALL_LENGTH_MM.min / 2 + 2 * Math.max(...unscaledMm);
  return found && distance(found.from, from) <= slackMm && distance(found.to, to) <= slackMm ? found : undefined;
}

/** Keeps the length that a face already has as the floor's one measurement. No wall moves. */
export function withMeasuredFace(sketch: Floor, face: Face): Floor {
  const solution = measure(sketch, [{ kind: 'length', face, mm: face.lengthMm }], 'metric');
  return isRefusal(solution) ? sketch : { ...sketch, measurements: solution.floor.measurements };
}
