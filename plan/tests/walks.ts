import type { Floor, Point } from '../src/model';
import { storeysOf } from '../src/storeys';
import { type HomeObstacles, homeObstaclesOf, ON_FOOT, type Position, positionOn, stepWalker } from '../src/walking';

export const homeOf = (floors: Floor | Floor[], walker = ON_FOOT, ceilingHeightMm = 2500): HomeObstacles =>
  homeObstaclesOf(storeysOf({ floors: [floors].flat(), ceilingHeightMm }), walker);

export const lowestFloorOf = (home: HomeObstacles) => home.onFloor(home.storeys[0].floor.id);

/** A bare point is on the lowest floor. */
export function walk(home: HomeObstacles, from: Point | Position, stick: Point, seconds: number, fps = 60) {
  let at = { touching: false, ...('floorId' in from ? from : positionOn(home.storeys[0], from)) };
  for (let frame = 0; frame < seconds * fps; frame++) at = stepWalker(home, at, stick, 1 / fps);
  return at;
}
