import { settled } from '../layout';
import { carryMeasurements } from '../measuring';
import { type Design, emptyFloor, type Floor, type Outcome, refuse } from '../model';
import { floorsByLevel } from '../storeys';
import { outsideWallsOf } from './outsideWalls';

type Floors = Pick<Design, 'floors'>;

/** The floor that shows through this one and guides its walls: the one below, or for a basement the one above. */
export function guideFloorOf(design: Floors, floorId: string): Floor | undefined {
  const stack = floorsByLevel(design);
  const place = stack.findIndex(({ id }) => id === floorId);
  return stack[place < stack.indexOf(design.floors[0]) ? place + 1 : place - 1];
}

export type FloorPlace = 'top' | 'basement';
export type WallsToCopy = 'outside' | 'all' | 'none';

/** The floor that a new one would stand on, or lie under. */
export const floorNextTo = (design: Floors, place: FloorPlace): Floor =>
  floorsByLevel(design)[place === 'top' ? design.floors.length - 1 : 0];

const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth', 'Seventh', 'Eighth', 'Ninth'];

/** Counted from the one above the ground floor. */
const upperFloorName = (number: number): string =>
  number <= ORDINALS.length ? `${ORDINALS[number - 1]} floor` : `Floor ${number}`;

function freeName({ floors }: Floors, place: FloorPlace): string {
  const nameWith = (number: number): string =>
    place === 'top' ? upperFloorName(number) : number === 1 ? 'Basement' : `Basement ${number}`;
  let number = place === 'top' ? floors.filter(({ level }) => level >= floors[0].level).length : 1;
  while (floors.some(({ name }) => name === nameWith(number))) number++;
  return nameWith(number);
}

/** A floor to add to the end of the design's. Copied walls keep their ids, by which their measurements know them. */
export function nextFloor(design: Floors, place: FloorPlace, copied: WallsToCopy): Floor {
  const source = floorNextTo(design, place);
  const floor = emptyFloor(freeName(design, place), source.level + (place === 'top' ? 1 : -1));
  if (copied === 'none') return floor;
  const walls = copied === 'all' ? source.walls : outsideWallsOf(source);
  const { measurements } = carryMeasurements(source, { ...source, walls, openings: [] });
  return settled({ ...floor, walls, measurements });
}

export function renameFloor(design: Design, floorId: string, name: string): Design {
  if (!design.floors.some((floor) => floor.id === floorId && floor.name !== name)) return design;
  return { ...design, floors: design.floors.map((floor) => (floor.id === floorId ? { ...floor, name } : floor)) };
}

/** Its stairs go with it. One that led up to it stays, and leads to whatever is now above. */
export function removeFloor(design: Design, floorId: string): Outcome<Design> {
  const floors = design.floors.filter(({ id }) => id !== floorId);
  if (floors.length === 0) return refuse('A design needs at least one floor.');
  // An imported photo belongs to the first floor, and goes with it.
  return { ...design, floors, draft: floors[0] === design.floors[0] ? design.draft : undefined };
}
