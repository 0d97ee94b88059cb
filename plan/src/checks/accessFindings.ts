import { midpoint } from '../geometry';
import { cutsOf, labelPoint, roomOf, type Space } from '../layout';
import { roomCalled } from '../measuring';
import { capitalised, type Units } from '../model';
import { formatSmallLength } from '../units';
import { letsThrough, type Obstacles } from '../walking';
import type { Circle } from './clearanceMesh';
import { roomsBeside } from './entrance';
import type { Finding } from './finding';
import type { Route } from './routes';
import { diameterOf } from './turningCircles';
import { doorAcross, placeOfGap, roomsCalled } from './wording';

const SQUEEZE_MM = 600;
/** From the ADA standards. */
export const WHEELCHAIR_GUIDES_MM = { door: 815, route: 915, circle: 1_525 } as const;
/** An unnamed space smaller than this, with no way in, is a duct or a void. */
const VOID_MM2 = 1_500_000;
/** An unnamed space smaller than the smallest WC is a cupboard, which nobody walks into. */
const CUPBOARD_MM2 = 900_000;
const CUPBOARD_NAME = /cupboard|^closet|wardrobe|\bstor(e|age)\b/i;

export interface RoomAccess {
  readonly space: Space;
  readonly route?: Route;
  /** Only worked out for a wheelchair. */
  readonly circle?: Circle;
}

export function isRoomToVisit({ layout }: Obstacles, { space, route }: RoomAccess): boolean {
  if (space.areaMm2 >= VOID_MM2) return true;
  const name = roomOf(layout, space)?.name;
  return name === undefined ? route !== undefined && space.areaMm2 >= CUPBOARD_MM2 : !CUPBOARD_NAME.test(name);
}

const areaOf = (spaces: readonly Space[]): number => spaces.reduce((sum, { areaMm2 }) => sum + areaMm2, 0);

/** The least width that this walker should find at a route's narrowest place. */
export function guideMmFor({ layout, walker }: Obstacles, { pinch }: Route): number {
  const guideMm =
    walker.kind === 'foot' ? SQUEEZE_MM : WHEELCHAIR_GUIDES_MM[doorAcross(layout, pinch) ? 'door' : 'route'];
  return Math.max(guideMm, walker.widthMm);
}

/** The place with the most floor behind it comes first. */
function narrowWays(obstacles: Obstacles, rooms: readonly RoomAccess[], units: Units): Finding[] {
  const { storey, layout, walker } = obstacles;
  const byPinch = new Map<string, { route: Route; spaces: Space[] }>();
  for (const { space, route } of rooms) {
    if (!route || route.widthMm >= guideMmFor(obstacles, route)) continue;
    const key = JSON.stringify(route.pinch);
    byPinch.set(key, { route, spaces: [...(byPinch.get(key)?.spaces ?? []), space] });
  }
  return [...byPinch.values()]
    .sort((a, b) => areaOf(b.spaces) - areaOf(a.spaces))
    .map(({ route, spaces }) => {
      const { pinch, path, widthMm } = route;
      const names = roomsCalled(layout, spaces, units);
      const gap = `${formatSmallLength(widthMm, units)} ${placeOfGap(storey, pinch)}`;
      const guide =
        walker.kind === 'foot' ? '' : ` The guide is ${formatSmallLength(guideMmFor(obstacles, route), units)}.`;
      const isShut = widthMm < walker.widthMm;
      return {
        kind: isShut ? 'unreachable' : 'squeeze',
        message: isShut
          ? `${capitalised(names)} can’t be reached: only ${gap}.`
          : `The way to ${names} narrows to ${gap}.${guide}`,
        floorId: storey.floor.id,
        at: midpoint(pinch.from, pinch.to),
        outlines: [],
        dimension: pinch,
        path,
      };
    });
}

/** A step that stops the walker on the edge of what it can reach, or else that there is no way at all. */
function shutOff(obstacles: Obstacles, rooms: readonly RoomAccess[], units: Units): Finding[] {
  const { storey, layout, walker } = obstacles;
  const spaces = rooms.flatMap(({ space, route }) => (route ? [] : [space]));
  if (spaces.length === 0) return [];
  const step = cutsOf(layout).find(
    (cut) =>
      letsThrough(cut.opening) &&
      !letsThrough(cut.opening, walker) &&
      roomsBeside(layout, cut).filter((space) => space && spaces.includes(space)).length === 1,
  );
  const common = { kind: 'unreachable', floorId: storey.floor.id } as const;
  if (step) {
    const message = `${capitalised(roomsCalled(layout, spaces, units))} can’t be reached: a door has a step of ${formatSmallLength(step.opening.sillMm, units)}.`;
    return [{ ...common, message, at: midpoint(step.outline[0], step.outline[2]), outlines: [step.outline] }];
  }
  return spaces.map((space) => ({
    ...common,
    message: `There is no way into ${roomCalled(layout, space, units)}.`,
    at: labelPoint(space),
    outlines: [space.outline],
  }));
}

function tightRooms({ storey, layout, walker }: Obstacles, rooms: readonly RoomAccess[], units: Units): Finding[] {
  return rooms.flatMap(({ space, route, circle }) => {
    const diameterMm = Math.round(2 * (circle?.radiusMm ?? Infinity));
    if (!circle || !route || route.widthMm < walker.widthMm || diameterMm >= WHEELCHAIR_GUIDES_MM.circle) return [];
    const [has, guide] = [diameterMm, WHEELCHAIR_GUIDES_MM.circle].map((mm) => formatSmallLength(mm, units));
    return {
      kind: 'turning',
      message: `${capitalised(roomCalled(layout, space, units))} has ${has} to turn in. The guide is ${guide}.`,
      floorId: storey.floor.id,
      at: { x: circle.x, y: circle.y },
      outlines: [],
      dimension: diameterOf(circle),
    };
  });
}

export const accessFindings = (obstacles: Obstacles, rooms: readonly RoomAccess[], units: Units): Finding[] => [
  ...shutOff(obstacles, rooms, units),
  ...narrowWays(obstacles, rooms, units),
  ...tightRooms(obstacles, rooms, units),
];
