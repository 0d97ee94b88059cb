// Where the openings of a wall can stand once its corners have moved.
import { clamp, dot, minus, mmAlong, pointOnWall, stretchOf, type WallFrame } from '../geometry';
import { facesOfWall, memoize } from '../layout';
import { type Measurement, type Opening, OPENING_CLEARANCE_MM, type OpeningMeasurement } from '../model';
import { openingsIn } from './contacts';
import { cornersOfFace } from './corners';
import type { SpanLimit } from './limits';
import type { Lines } from './lines';
import { locate } from './located';
import { pointOf, spanAlong, type Intersection, vertexOf } from './quantities';
import type { Run } from './runs';

/** Something that an opening's edge must keep so far from. */
interface Stop {
  readonly vertex: Intersection;
  readonly clearMm: number;
  /** How much nearer the edge may come sooner than have a length refused. */
  readonly giveMm: number;
  readonly kind: 'corner' | 'end' | 'typed';
}

/** An opening, with what stops it toward each end of its wall. */
export interface Hemmed {
  readonly opening: Opening;
  readonly before: readonly Stop[];
  readonly after: readonly Stop[];
  /** The two corners of each face that it is in. */
  readonly faces: readonly { readonly ends: readonly Intersection[]; readonly isIndoors: boolean }[];
}

/** A stored opening may overrun a corner already. One that runs on past it, as a window past a partition, is not held by it. */
const cornerStop = (vertex: Intersection, clearMm: number): Stop => ({
  vertex,
  clearMm: Math.min(0, clearMm),
  giveMm: clearMm < -2 * MOST_OVERRUN_MM ? Infinity : MOST_OVERRUN_MM,
  kind: 'corner',
});

const typedByOpening = memoize((measurements: readonly Measurement[]) => {
  const byId = new Map<string, OpeningMeasurement>();
  measurements.forEach((each) => each.kind === 'opening' && byId.set(each.openingId, each));
  return byId;
});

export function openingsOfRun(lines: Lines, run: Run, measurements: readonly Measurement[]): Hemmed[] {
  const { layout } = lines;
  const { frame } = run;
  return openingsIn(layout, frame).flatMap((opening): Hemmed[] => {
    const { offsetMm, widthMm } = opening;
    const middleMm = offsetMm + widthMm / 2;
    if (middleMm < run.fromMm || middleMm >= run.toMm) return [];
    const before: Stop[] = [
      { vertex: run.start, clearMm: OPENING_CLEARANCE_MM, giveMm: run.spareMm.start, kind: 'end' },
    ];
    const after: Stop[] = [{ vertex: run.end, clearMm: OPENING_CLEARANCE_MM, giveMm: run.spareMm.end, kind: 'end' }];
    const faces = facesOfWall(layout, frame.wall.id).flatMap((face) => {
      const { fromMm, toMm } = stretchOf(frame, face);
      if (middleMm < fromMm || middleMm > toMm) return [];
      const { from, to } = cornersOfFace(layout, face);
      const ends = [vertexOf(lines, from), vertexOf(lines, to)];
      if (dot(from.inward, frame.along) < 0) ends.reverse();
      before.push(cornerStop(ends[0], offsetMm - mmAlong(frame, ends[0].rest)));
      after.push(cornerStop(ends[1], mmAlong(frame, ends[1].rest) - offsetMm - widthMm));
      return { ends, isIndoors: Boolean(face.space) };
    });

    const typed = typedByOpening(measurements).get(opening.id);
    const corner = typed && locate(layout, typed)?.corners[0];
    if (corner) {
      const vertex = vertexOf(lines, corner);
      const [near, far] = dot(corner.inward, frame.along) > 0 ? [before, after] : [after, before];
      near.push({ vertex, clearMm: typed.mm, giveMm: Infinity, kind: 'typed' });
      far.push({ vertex, clearMm: -typed.mm - widthMm, giveMm: Infinity, kind: 'typed' });
    }
    return [{ opening, before, after, faces }];
  });
}

/** How far on from one opening the next must start. Two that are stacked, or overlap already, may stay so. */
const pitchMm = (first: Opening, next: Opening): number => Math.min(first.widthMm, next.offsetMm - first.offsetMm);

/** Sooner than refuse a length, an opening's frame is taken to run this far behind a corner, as real ones do. */
export const MOST_OVERRUN_MM = 60;

/** More openings than this are never all pressed together. */
const MOST_IN_A_ROW = 4;

/** A typed distance pushes walls along where it can, but never makes a length impossible: it gives way instead. */
export function openingLimits({ frame }: Run, row: readonly Hemmed[]): SpanLimit[] {
  const limits: SpanLimit[] = [];
  row.forEach(({ before }, i) => {
    let leadMm = 0;
    for (let j = i; j < Math.min(row.length, i + MOST_IN_A_ROW); j++) {
      const { opening, after } = row[j];
      if (j > i) leadMm += pitchMm(row[j - 1].opening, opening);
      for (const from of before) {
        for (const to of after) {
          if (from.vertex === to.vertex) continue;
          const quantity = spanAlong(from.vertex, to.vertex, frame.along);
          const crampedMm = Math.min(quantity.restMm, from.clearMm + leadMm + opening.widthMm + to.clearMm);
          limits.push({ quantity, crampedMm, leastMm: crampedMm - from.giveMm - to.giveMm, obstacle: opening });
        }
      }
    }
  });
  return limits;
}

/** Of several moves along one axis, the part that all share. */
export const sharedMoveMm = (moves: readonly number[]): number => clamp(0, Math.min(...moves), Math.max(...moves));

/** Each opening's offset in the wall as it now is. It goes with a room that has moved whole, and slides only if it must. */
export function offsetsIn(was: WallFrame, now: WallFrame, row: readonly Hemmed[]): number[] {
  if (row.length === 0) return [];
  const atMm = (vertex: Intersection): number => mmAlong(now, pointOf(vertex));
  const offsets = row.map(({ opening, faces, before }) => {
    const typed = before.find(({ kind }) => kind === 'typed');
    if (typed) return atMm(typed.vertex) + typed.clearMm;
    const indoors = faces.filter(({ isIndoors }) => isIndoors);
    const movesMm = (indoors.length > 0 ? indoors : faces).map(({ ends }) =>
      sharedMoveMm(ends.map((end) => dot(minus(pointOf(end), end.rest), now.along))),
    );
    const moveMm = movesMm.reduce((most, each) => (Math.abs(each) > Math.abs(most) ? each : most), 0);
    return mmAlong(now, pointOnWall(was, opening.offsetMm)) + moveMm;
  });

  // Typed distances are met first and the wall's own ends last, since the last to be applied wins.
  for (const kinds of [['typed', 'corner'], ['corner']]) {
    const stops = (all: readonly Stop[]): Stop[] => all.filter(({ kind }) => kinds.includes(kind));
    row.forEach(({ opening, before }, i) => {
      const pushedMm = i > 0 ? offsets[i - 1] + pitchMm(row[i - 1].opening, opening) : OPENING_CLEARANCE_MM;
      offsets[i] = Math.round(
        Math.max(offsets[i], pushedMm, ...stops(before).map((stop) => atMm(stop.vertex) + stop.clearMm)),
      );
    });
    for (let i = row.length - 1; i >= 0; i--) {
      const { opening, after } = row[i];
      const pushedMm = i < row.length - 1 ? offsets[i + 1] - pitchMm(opening, row[i + 1].opening) : Infinity;
      const edgeMm = Math.min(
        Math.floor(now.lengthMm) - OPENING_CLEARANCE_MM,
        ...stops(after).map((stop) => atMm(stop.vertex) - stop.clearMm),
      );
      offsets[i] = Math.round(Math.min(offsets[i], pushedMm, edgeMm - opening.widthMm));
    }
  }
  // What still does not fit overruns its two corners equally.
  const overrunMm = (i: number): number =>
    Math.max(
      0,
      ...row[i].before.map(({ vertex, clearMm, kind }) =>
        kind === 'corner' ? atMm(vertex) + clearMm - offsets[i] : 0,
      ),
    );
  let leastMm = OPENING_CLEARANCE_MM;
  return offsets.map((mm, i) => {
    const { opening } = row[i];
    const lastMm = Math.floor(now.lengthMm) - OPENING_CLEARANCE_MM - opening.widthMm;
    const offsetMm = Math.max(leastMm, Math.min(lastMm, mm + Math.floor(overrunMm(i) / 2)));
    leastMm = offsetMm + pitchMm(opening, row[i + 1]?.opening ?? opening);
    return offsetMm;
  });
}
