import { sharedMm, type Stretch, stretchOf, type WallFrame } from '../geometry';
import { type Face, facesAlong, JOIN_MM, type Layout, layoutOf, roomsAlong, type Space } from '../layout';
import { type Floor, type Outcome, refuse, WALL_LENGTH_MM } from '../model';
import { inPieces, openingRefusal } from '../reshape';

/** The stretch of a wall that stands between one room and another. */
export interface SharedStretch extends Stretch {
  readonly beyond: Space;
}

/** What is left standing on either hand. An end that only reaches into a crossing wall is not. */
function remainders(layout: Layout, frame: WallFrame, { fromMm, toMm }: Stretch): Stretch[] {
  const shown = facesAlong(layout, frame);
  return [
    ...(shown.some((face) => face.fromMm < fromMm - JOIN_MM) ? [{ fromMm: 0, toMm: fromMm }] : []),
    ...(shown.some((face) => face.toMm > toMm + JOIN_MM) ? [{ fromMm: toMm, toMm: frame.lengthMm }] : []),
  ];
}

/** Where a face backs onto other rooms. */
export function sharedStretches(layout: Layout, frame: WallFrame, face: Face): SharedStretch[] {
  if (!face.space) return [];
  const own = stretchOf(frame, face);
  return roomsAlong(layout, frame)
    .filter((room) => room.space !== face.space && sharedMm(room, own) >= WALL_LENGTH_MM.min)
    .map(({ space, fromMm, toMm }) => ({
      beyond: space,
      fromMm: Math.round(Math.max(fromMm, own.fromMm)),
      toMm: Math.round(Math.min(toMm, own.toMm)),
    }));
}

/** Takes a stretch out of a wall, with the openings that are in it. The rest of the wall keeps its own. */
export function knockThrough(floor: Floor, frame: WallFrame, stretch: Stretch): Outcome<Floor> {
  const after = inPieces(floor, frame, remainders(layoutOf(floor), frame, stretch));
  const before = new Set(floor.openings);
  const cramped = after.openings.find((opening) => !before.has(opening) && openingRefusal(after, opening, 'metric'));
  return cramped ? refuse(`That would leave no wall beside a ${cramped.type}. Move the ${cramped.type} first.`) : after;
}
