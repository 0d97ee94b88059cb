// One wall stands between two rooms, so a wall that is there already grows or shrinks to meet a new room's face.
import {
  boxAround,
  cross,
  directionTo,
  dot,
  faceLineMm,
  frameOf,
  leftOf,
  midpoint,
  minus,
  mmLeftOf,
  pointOnWall,
  rounded,
  type Segment,
  type Stretch,
  stretchOf,
  type WallFrame,
} from '../geometry';
import { ALONGSIDE_SINE, facesAlong, framesNear, JOIN_MM, layoutOf, ROUNDING_MM } from '../layout';
import { type Floor, isWithin, type Side, type Wall, WALL_LENGTH_MM, WALL_THICKNESS_MM } from '../model';
import { inPieces } from '../measuring';
import { withPart } from './parts';

/** A line this near to a wall's face is that face. */
export const SAME_FACE_MM = 50;

/** The wall with one face moved outward and the other left where it is, if its ends then still meet their corners. */
function withFaceMoved(frame: WallFrame, side: Side, byMm: number): Wall | undefined {
  const { wall } = frame;
  const thicknessMm = wall.thicknessMm + byMm;
  const shiftMm = (side === 'left' ? frame.rightMm : -frame.leftMm) * (byMm / wall.thicknessMm);
  if (!isWithin(thicknessMm, WALL_THICKNESS_MM) || Math.abs(shiftMm) >= JOIN_MM) return undefined;
  const [from, to] = [0, frame.lengthMm].map((mm) => rounded(pointOnWall(frame, mm, shiftMm)));
  return { ...wall, x1: from.x, y1: from.y, x2: to.x, y2: to.y, thicknessMm };
}

function withStretchGrown(floor: Floor, frame: WallFrame, stretch: Stretch, side: Side, byMm: number): Floor {
  if (!withFaceMoved(frame, side, byMm)) return floor;
  const leastMm = WALL_LENGTH_MM.min + frame.wall.thicknessMm;
  const fromMm = stretch.fromMm > leastMm ? Math.round(stretch.fromMm) : 0;
  const toMm = frame.lengthMm - stretch.toMm > leastMm ? Math.round(stretch.toMm) : frame.lengthMm;
  const pieces = [
    { fromMm: 0, toMm: fromMm },
    { fromMm, toMm },
    { fromMm: toMm, toMm: frame.lengthMm },
  ].filter((piece) => piece.toMm > piece.fromMm);
  const split = inPieces(floor, frame, pieces);
  const place = floor.walls.findIndex(({ id }) => id === frame.wall.id) + (fromMm > 0 ? 1 : 0);
  const grown = withFaceMoved(frameOf(split.walls[place]), side, byMm);
  return grown ? { ...split, walls: withPart(split.walls, grown) } : floor;
}

/**
 * Brings onto a line the outdoor faces that run beside it. If the line is known to have a room on its right, any gap on
 * its left that one wall can span is filled.
 */
export function withFacesOn(floor: Floor, line: Segment, hasRoomOnRight = false): Floor {
  const layout = layoutOf(floor);
  const along = directionTo(line.from, line.to);
  let grown = layout.floor;
  for (const frame of framesNear(layout)(boxAround([line.from, line.to], WALL_THICKNESS_MM.max))) {
    if (!frame.wall.body || Math.abs(cross(frame.along, along)) > ALONGSIDE_SINE) continue;
    const beside = stretchOf(frame, line);
    // A line that runs on a wall's own line stands for that wall, and not for one of its faces.
    if (!hasRoomOnRight && Math.abs(mmLeftOf(frame, midpoint(line.from, line.to))) <= JOIN_MM) continue;
    for (const shown of facesAlong(layout, frame).filter(({ face }) => !face.space)) {
      const stretch = { fromMm: Math.max(beside.fromMm, shown.fromMm), toMm: Math.min(beside.toMm, shown.toMm) };
      const outward = leftOf(directionTo(shown.face.from, shown.face.to));
      const facesRoom = dot(outward, leftOf(along)) < 0;
      if (stretch.toMm - stretch.fromMm <= ROUNDING_MM || (hasRoomOnRight && !facesRoom)) continue;

      const middle = pointOnWall(frame, (stretch.fromMm + stretch.toMm) / 2, faceLineMm(frame, shown.side));
      const gapMm = Math.round(dot(minus(line.from, middle), leftOf(along)) * (facesRoom ? -1 : 1));
      const reachMm = hasRoomOnRight ? WALL_THICKNESS_MM.max : SAME_FACE_MM;
      const isNear = gapMm <= reachMm && -gapMm <= Math.min(SAME_FACE_MM, frame.wall.thicknessMm / 2);
      if (!isNear || Math.abs(gapMm) < ROUNDING_MM) continue;
      // So small a step would show in the next room along, so the whole face moves.
      const isSmall = Math.abs(gapMm) <= SAME_FACE_MM;
      if (!isSmall && stretch.toMm - stretch.fromMm <= WALL_LENGTH_MM.min) continue;
      grown = withStretchGrown(grown, frame, isSmall ? shown : stretch, shown.side, gapMm);
      break;
    }
  }
  return grown;
}
