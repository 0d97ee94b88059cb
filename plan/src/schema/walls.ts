import { frameOf } from '../geometry';
import {
  DOOR_KINDS,
  type Floor,
  LOW_WALL_HEIGHT_MM,
  type Opening,
  OPENING_CLEARANCE_MM,
  OPENING_SIZE_MM,
  SIDES,
  type Wall,
  WALL_LENGTH_MM,
  WALL_THICKNESS_MM,
} from '../model';
import { checked, flag, numberIn, oneOf, optional, recordOf, wholeIn } from './readers';
import { aboveFloor, coordinate, partId } from './values';

// A slanted wall's length is not whole, so the two length rules round in its favour.
function wallProblem(wall: Wall): string | undefined {
  const { lengthMm } = frameOf(wall);
  const { min, max } = WALL_LENGTH_MM;
  return Math.ceil(lengthMm) < min || Math.floor(lengthMm) > max ? `must be from ${min} to ${max} mm long` : undefined;
}

export function openingsProblem({ walls, openings }: Floor): string | undefined {
  const wallsById = new Map(walls.map((wall) => [wall.id, wall]));
  for (const { id, wallId, offsetMm, widthMm } of openings) {
    const host = wallsById.get(wallId);
    if (!host) return `has an opening (${id}) in a wall that is not there`;
    if (Math.min(offsetMm, Math.ceil(frameOf(host).lengthMm) - offsetMm - widthMm) < OPENING_CLEARANCE_MM) {
      return `has an opening (${id}) that does not fit within its wall, with ${OPENING_CLEARANCE_MM} mm clear at each end`;
    }
  }
  return undefined;
}

const wallFields = recordOf<Wall>({
  id: partId,
  x1: coordinate,
  y1: coordinate,
  x2: coordinate,
  y2: coordinate,
  thicknessMm: wholeIn(WALL_THICKNESS_MM),
  body: optional(oneOf(['left', 'centre', 'right'])),
  heightMm: optional(wholeIn(LOW_WALL_HEIGHT_MM)),
  isPier: optional(flag),
  drawnDeg: optional(numberIn({ min: -180, max: 180 })),
  drawnThicknessMm: optional(wholeIn(WALL_THICKNESS_MM)),
});

export const wall = checked(wallFields, wallProblem);

export const opening = recordOf<Opening>({
  id: partId,
  wallId: partId,
  type: oneOf(['door', 'window', 'doorway']),
  offsetMm: coordinate,
  widthMm: wholeIn(OPENING_SIZE_MM),
  heightMm: wholeIn(OPENING_SIZE_MM),
  sillMm: aboveFloor,
  hinge: optional(oneOf(['start', 'end'])),
  swing: optional(oneOf(SIDES)),
  doorKind: optional(oneOf(DOOR_KINDS)),
});
