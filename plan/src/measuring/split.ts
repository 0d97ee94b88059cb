import { clamp, meetingPoint, mmAlong, pointOnWall, rounded, type Stretch, type WallFrame } from '../geometry';
import type { Layout } from '../layout';
import { type Floor, newId, OPENING_CLEARANCE_MM, type Wall, WALL_LENGTH_MM } from '../model';
import { contactsOf, isAcross, openingsIn } from './contacts';

/** One more than the limit, for the rounding of slanted ends. */
export const SHORTEST_MM = WALL_LENGTH_MM.min + 1;

/** The same wall over another stretch of its line. */
function wallOver(frame: WallFrame, { fromMm, toMm }: Stretch): Wall {
  const [from, to] = [fromMm, toMm].map((mm) => rounded(pointOnWall(frame, mm)));
  return { ...frame.wall, x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

/** Puts these stretches of a wall in its place, each with the openings that are in it. The first keeps the wall's id. */
export function inPieces(floor: Floor, frame: WallFrame, stretches: readonly Stretch[]): Floor {
  const { id } = frame.wall;
  const pieces = stretches.map((stretch, i) => {
    // A piece too short to be a wall reaches on past the wall's end, into whatever it joins there.
    const fromMm = stretch.fromMm > 0 ? stretch.fromMm : Math.min(0, stretch.toMm - SHORTEST_MM);
    const toMm = Math.max(stretch.toMm, fromMm + SHORTEST_MM);
    return { fromMm, toMm, wall: { ...wallOver(frame, { fromMm, toMm }), id: i === 0 ? id : newId() } };
  });
  return {
    ...floor,
    walls: floor.walls.flatMap((wall) => (wall.id === id ? pieces.map((piece) => piece.wall) : wall)),
    openings: floor.openings.flatMap((opening) => {
      if (opening.wallId !== id) return opening;
      const { offsetMm, widthMm } = opening;
      const piece = pieces.find(({ fromMm, toMm }) => offsetMm + widthMm > fromMm && offsetMm < toMm);
      return piece ? { ...opening, wallId: piece.wall.id, offsetMm: Math.round(offsetMm - piece.fromMm) } : [];
    }),
  };
}

/** A place in the gap between two stretches: on the line of the wall that divides them, so that three ends form a corner. */
function partingMm(layout: Layout, frame: WallFrame, fromMm: number, toMm: number): number {
  const middleMm = (fromMm + toMm) / 2;
  const [nearestMm = middleMm] = contactsOf(layout, frame)
    .filter((other) => isAcross(frame, other))
    .flatMap((other) => meetingPoint(frame.from, frame.along, other.from, other.along) ?? [])
    .map((point) => mmAlong(frame, point))
    .sort((a, b) => Math.abs(a - middleMm) - Math.abs(b - middleMm));
  return Math.round(clamp(nearestMm, Math.min(fromMm, toMm), Math.max(fromMm, toMm)));
}

/** A stretch of a wall, marked as one of two kinds. */
export type Marked = Stretch & { readonly isMarked: boolean };

/** Splits walls wherever a marked stretch follows an unmarked one, or the other way round. Stretches come in order. */
export function splitByMarks(
  layout: Layout,
  frames: readonly WallFrame[],
  marksOn: (frame: WallFrame) => Marked[],
): Floor {
  let { floor } = layout;
  for (const frame of frames) {
    const startsMm = [0];
    let last: Marked | undefined;
    for (const next of marksOn(frame)) {
      if (last && last.isMarked !== next.isMarked) startsMm.push(partingMm(layout, frame, last.toMm, next.fromMm));
      if (last?.isMarked !== next.isMarked || next.toMm > last.toMm) last = next;
    }
    const pieces = startsMm.map((fromMm, i) => ({ fromMm, toMm: startsMm[i + 1] ?? frame.lengthMm }));
    const crampsOpening = openingsIn(layout, frame).some(({ offsetMm, widthMm }) =>
      startsMm
        .slice(1)
        .some((mm) => mm > offsetMm - OPENING_CLEARANCE_MM - 1 && mm < offsetMm + widthMm + OPENING_CLEARANCE_MM + 1),
    );
    if (pieces.length > 1 && !crampsOpening) floor = inPieces(floor, frame, pieces);
  }
  return floor;
}
