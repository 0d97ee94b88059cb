import { boxAround, bodyOutline, distanceToSegment, frameOf, rounded } from '../geometry';
import { framesNear, JOIN_MM, layoutOf, settled } from '../layout';
import {
  DEFAULT_WALL_THICKNESS_MM,
  type Floor,
  isWithin,
  LOW_WALL_HEIGHT_MM,
  newId,
  type Outcome,
  type Point,
  type Refusal,
  refuse,
  type Units,
  type Wall,
  WALL_THICKNESS_MM,
} from '../model';
import { openingRefusal, wallRefusal } from '../measuring';
import { formatSmallLength } from '../units';
import { withoutPart, withPart } from './parts';

export const WALL_IS_THERE = refuse('There is a wall there already.');

export function newWall(from: Point, to: Point): Wall {
  const [start, end] = [rounded(from), rounded(to)];
  return { id: newId(), x1: start.x, y1: start.y, x2: end.x, y2: end.y, thicknessMm: DEFAULT_WALL_THICKNESS_MM };
}

export function liesOnAnother(floor: Floor, wall: Wall): boolean {
  const { from, to } = frameOf(wall);
  return framesNear(layoutOf(floor))(boxAround([from])).some(
    (other) => distanceToSegment(from, other) <= JOIN_MM && distanceToSegment(to, other) <= JOIN_MM,
  );
}

/** Says so if one of the walls runs into an opening that was sound before. */
function blockedOpening(before: Floor, after: Floor, walls: readonly Wall[], units: Units): Refusal | undefined {
  const search = framesNear(layoutOf(after));
  const reaches = walls.map((wall) => boxAround(bodyOutline(frameOf(wall)), WALL_THICKNESS_MM.max));
  const nearIds = new Set(reaches.flatMap((reach) => search(reach).map(({ wall }) => wall.id)));
  const blocked = before.openings.find((old, i) => {
    const opening = after.openings[i];
    const isNear = opening !== old || nearIds.has(opening.wallId);
    return isNear && openingRefusal(after, opening, units) && !openingRefusal(before, old, units);
  });
  return blocked && refuse(`That wall would run into a ${blocked.type}. Move the ${blocked.type} first.`);
}

/** `prepared` is the floor with any of its own walls changed to meet the new ones. */
export function addWalls(floor: Floor, walls: readonly Wall[], units: Units, prepared = floor): Outcome<Floor> {
  for (const wall of walls) {
    const refusal = wallRefusal(wall, units);
    if (refusal) return refusal;
    if (liesOnAnother(floor, wall)) return WALL_IS_THERE;
  }
  const after = settled({ ...prepared, walls: [...prepared.walls, ...walls] }, floor);
  return blockedOpening(floor, after, walls, units) ?? after;
}

/** Its openings go with it. */
export const removeWall = (floor: Floor, wallId: string): Floor => ({
  ...floor,
  walls: withoutPart(floor.walls, wallId),
  openings: floor.openings.filter((opening) => opening.wallId !== wallId),
});

export function setLowWallHeight(
  floor: Floor,
  wall: Wall,
  heightMm: number,
  ceilingMm: number,
  units: Units,
): Outcome<Floor> {
  if (isWithin(heightMm, { min: LOW_WALL_HEIGHT_MM.min, max: ceilingMm - 1 })) {
    return { ...floor, walls: withPart(floor.walls, { ...wall, heightMm }) };
  }
  const [least, most] = [LOW_WALL_HEIGHT_MM.min, ceilingMm].map((mm) => formatSmallLength(mm, units));
  return refuse(`A low wall must be at least ${least} high, and lower than the ${most} ceiling.`);
}
