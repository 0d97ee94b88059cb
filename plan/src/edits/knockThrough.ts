import { mmAlong, pointOnWall, rounded, type WallFrame } from '../geometry';
import { type Face, facesOfWall, JOIN_MM, type Layout, layoutOf, type Space } from '../layout';
import { type Floor, newId, type Outcome, refuse, WALL_LENGTH_MM } from '../model';
import { openingRefusal } from '../reshape';
import { removeWall } from './walls';

/** A stretch of a wall, in millimetres from its start. */
interface Stretch {
  readonly fromMm: number;
  readonly toMm: number;
}

/** The stretch of a wall that stands between one room and another. */
export interface SharedStretch extends Stretch {
  readonly beyond: Space;
}

function stretchOf(frame: WallFrame, face: Face): Stretch {
  const endsMm = [face.from, face.to].map((end) => Math.round(mmAlong(frame, end)));
  return { fromMm: Math.max(0, Math.min(...endsMm)), toMm: Math.min(Math.round(frame.lengthMm), Math.max(...endsMm)) };
}

/** What is left standing on either hand. An end that only reaches into a crossing wall is not. */
function remainders(layout: Layout, frame: WallFrame, { fromMm, toMm }: Stretch): Stretch[] {
  const shown = facesOfWall(layout, frame.wall.id).map((face) => stretchOf(frame, face));
  const { lengthMm } = frame;
  const leastMm = WALL_LENGTH_MM.min + 1;
  return [
    ...(shown.some((face) => face.fromMm < fromMm - JOIN_MM)
      ? [{ fromMm: Math.min(0, fromMm - leastMm), toMm: fromMm }]
      : []),
    ...(shown.some((face) => face.toMm > toMm + JOIN_MM)
      ? [{ fromMm: toMm, toMm: Math.max(lengthMm, toMm + leastMm) }]
      : []),
  ];
}

/** Where a face backs onto other rooms, on a wall that goes on further and so cannot simply be deleted. */
export function sharedStretches(layout: Layout, frame: WallFrame, face: Face): SharedStretch[] {
  if (!face.space) return [];
  const own = stretchOf(frame, face);
  return facesOfWall(layout, frame.wall.id)
    .flatMap((other) => {
      if (!other.space || other.space === face.space) return [];
      const { fromMm, toMm } = stretchOf(frame, other);
      return [{ beyond: other.space, fromMm: Math.max(fromMm, own.fromMm), toMm: Math.min(toMm, own.toMm) }];
    })
    .filter(
      (shared) => shared.toMm - shared.fromMm >= WALL_LENGTH_MM.min && remainders(layout, frame, shared).length > 0,
    )
    .sort((a, b) => a.fromMm - b.fromMm);
}

/** Takes a stretch out of a wall, with the openings that are in it. The rest of the wall keeps its own. */
export function knockThrough(floor: Floor, frame: WallFrame, stretch: Stretch): Outcome<Floor> {
  const parts = remainders(layoutOf(floor), frame, stretch).map(({ fromMm, toMm }) => {
    const [from, to] = [fromMm, toMm].map((mm) => rounded(pointOnWall(frame, mm, 0)));
    const wall = { ...frame.wall, id: newId(), x1: from.x, y1: from.y, x2: to.x, y2: to.y };
    const openings = floor.openings
      .filter(
        ({ wallId, offsetMm, widthMm }) => wallId === frame.wall.id && offsetMm + widthMm > fromMm && offsetMm < toMm,
      )
      .map((opening) => ({ ...opening, wallId: wall.id, offsetMm: opening.offsetMm - fromMm }));
    return { wall, openings };
  });
  const rest = removeWall(floor, frame.wall.id);
  const kept = parts.flatMap(({ openings }) => openings);
  const after = {
    ...rest,
    walls: [...rest.walls, ...parts.map(({ wall }) => wall)],
    openings: [...rest.openings, ...kept],
  };
  const cramped = kept.find((opening) => openingRefusal(after, opening, 'metric'));
  return cramped ? refuse(`That would leave no wall beside a ${cramped.type}. Move the ${cramped.type} first.`) : after;
}
