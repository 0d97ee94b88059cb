import { type Design, emptyFloor, type Floor, type Outcome, refuse } from '../model';

type Floors = Pick<Design, 'floors'>;

/** Floors are kept from the lowest up. */
export const floorBelow = ({ floors }: Floors, floorId: string): Floor | undefined =>
  floors[floors.findIndex(({ id }) => id === floorId) - 1];

/** An empty floor to go on top, under a name that is not taken. */
export function nextFloor({ floors }: Floors): Floor {
  let number = floors.length + 1;
  while (floors.some(({ name }) => name === `Floor ${number}`)) number++;
  return emptyFloor(`Floor ${number}`, Math.max(...floors.map(({ level }) => level)) + 1);
}

export function renameFloor(design: Design, floorId: string, name: string): Design {
  if (!design.floors.some((floor) => floor.id === floorId && floor.name !== name)) return design;
  return { ...design, floors: design.floors.map((floor) => (floor.id === floorId ? { ...floor, name } : floor)) };
}

export function removeFloor(design: Design, floorId: string): Outcome<Design> {
  const floors = design.floors.filter(({ id }) => id !== floorId);
  if (floors.length === 0) return refuse('A design needs at least one floor.');
  // An imported photo belongs to the first floor, and goes with it.
  return { ...design, floors, draft: floors[0] === design.floors[0] ? design.draft : undefined };
}
