import { stairFaultMessage, stairFaultsOf } from '../fit';
import { boxAround, centreOfBox, outlineOfBox } from '../geometry';
import { looseEnds, NOT_CLOSED } from '../layout';
import type { Point, Units } from '../model';
import { type Building, type Storey, storeysOf } from '../storeys';
import { groundStoreyOf, homeObstaclesOf, type Obstacles, type Walker } from '../walking';
import { routesToRooms } from './access';
import { accessFindings, isRoomToVisit, type RoomAccess } from './accessFindings';
import { doorFindings } from './doorFindings';
import { type Entrance, entranceOf } from './entrance';
import { type Finding, FINDING_KINDS } from './finding';
import { clashFindings, coveredFindings } from './itemFindings';
import { turningCircleIn } from './turningCircles';

/** A place to start from that the user chose, where there is no front door. */
export interface ChosenStart extends Point {
  readonly floorId: string;
}

export interface FloorCheck {
  readonly obstacles: Obstacles;
  /** If absent, the ways through this floor were not checked. */
  readonly entrance?: Entrance;
  readonly rooms: readonly RoomAccess[];
}

export interface HomeCheck {
  /** Worst first. */
  readonly findings: readonly Finding[];
  readonly floors: readonly FloorCheck[];
  readonly onFloor: (floorId: string) => FloorCheck;
  /** The ground floor has no front door, and no start was chosen on it. */
  readonly needsStart: boolean;
}

const LOOSE_END_MM = 150;

export const entranceFor = (storeys: readonly Storey[], storey: Storey, start?: ChosenStart): Entrance | undefined =>
  start?.floorId === storey.floor.id ? { kind: 'chosen', point: start } : entranceOf(storeys, storey);

function checkFloor(obstacles: Obstacles, entrance: Entrance | undefined): FloorCheck {
  if (!entrance) return { obstacles, rooms: [] };
  const routes = routesToRooms(obstacles, entrance);
  const rooms = obstacles.layout.spaces
    .map((space) => ({ space, route: routes.get(space) }))
    .filter((room) => isRoomToVisit(obstacles, room))
    .map((room) =>
      obstacles.walker.kind === 'foot' ? room : { ...room, circle: turningCircleIn(obstacles, room.space) },
    );
  return { obstacles, entrance, rooms };
}

function stairFindings(building: Building, { floor, staircases }: Storey, units: Units): Finding[] {
  const faults = stairFaultsOf(building, floor);
  return staircases.flatMap(({ stair, outline }) => {
    const fault = faults.get(stair.id);
    const message =
      fault &&
      stairFaultMessage(fault, units)
        .replace(/^It /, 'A stair ')
        .replace(/^Its /, 'A stair’s ')
        .replace(' leaves it ', ' leaves a stair ');
    return message
      ? { kind: 'stair', message, floorId: floor.id, at: centreOfBox(boxAround(outline.flat())), outlines: outline }
      : [];
  });
}

function unclosedFindings({ layout, floor }: Storey): Finding[] {
  const ends = layout.spaces.length > 0 ? [] : looseEnds(layout);
  const outlines = ends.map((end) => outlineOfBox(boxAround([end], LOOSE_END_MM)));
  return ends.length > 0 ? [{ kind: 'unclosed', message: NOT_CLOSED, floorId: floor.id, at: ends[0], outlines }] : [];
}

function otherFloorFindings({ obstacles: { storey, walker }, entrance }: FloorCheck, ground: Storey): Finding[] {
  const { floor, layout } = storey;
  if (storey === ground || layout.spaces.length === 0) return [];
  const why = !entrance
    ? `No stair leads to ${floor.name}.`
    : entrance.kind === 'stairs' && walker.kind === 'wheelchair' && `${floor.name} can be reached only by stairs.`;
  const at = entrance?.point ?? centreOfBox(boxAround(layout.outsides.flat()));
  return why ? [{ kind: 'unreachable', message: why, floorId: floor.id, at, outlines: [] }] : [];
}

/** All that is wrong with a home for one walker. It meets the very obstacles that Walk does. */
export function checkHome(building: Building, walker: Walker, units: Units, start?: ChosenStart): HomeCheck {
  const storeys = storeysOf(building);
  const home = homeObstaclesOf(storeys, walker);
  const floors = storeys.map((storey) =>
    checkFloor(home.onFloor(storey.floor.id), entranceFor(storeys, storey, start)),
  );
  const findings = floors.flatMap((check) => {
    const { storey } = check.obstacles;
    return [
      ...otherFloorFindings(check, groundStoreyOf(storeys)),
      ...accessFindings(check.obstacles, check.rooms, units),
      ...stairFindings(building, storey, units),
      ...clashFindings(storey, units),
      ...doorFindings(storey, units),
      ...coveredFindings(storey, units),
      ...unclosedFindings(storey),
    ];
  });
  const onFloor = (floorId: string): FloorCheck =>
    floors.find(({ obstacles }) => obstacles === home.onFloor(floorId)) ?? floors[0];
  return {
    floors,
    onFloor,
    needsStart: !onFloor(groundStoreyOf(storeys).floor.id).entrance,
    findings: FINDING_KINDS.flatMap((kind) => findings.filter((finding) => finding.kind === kind)),
  };
}
