import { newDesign } from '../src/model';
import { crossingsRefusal, hasTooManyCrossings } from '../src/schema';
import { floorOf, gridOfRooms, lattice, star, wallBetween } from './floors';

const designOf = (floor) => newDesign({ ownerId: 'me', name: 'Tangle', units: 'metric', floors: [floor] });

test('the largest home has none, and a lattice or a star has too many', () => {
  const floors = [gridOfRooms(30, 30), lattice(30), lattice(33), star(2000)];
  expect(floors.map(hasTooManyCrossings)).toEqual([false, false, true, true]);
});

test('a floor that is past the limit can be changed, but gets no more crossings', () => {
  const floor = lattice(100);
  const refusalOf = (walls) => crossingsRefusal(designOf(floor), designOf({ ...floor, walls }))?.refused;
  expect(refusalOf(structuredClone(floor.walls))).toBeUndefined();
  expect(refusalOf(floor.walls.slice(1))).toBeUndefined();
  expect(refusalOf([...floor.walls, wallBetween([0, -5000], [3000, -5000])])).toBeUndefined();
  expect(refusalOf([...floor.walls, wallBetween([-500, 250], [9000, 250])])).toMatch(/at most 1,000 times/);
  expect(crossingsRefusal(designOf(floorOf([])), designOf(floor))).toBeDefined();
});
