import { floorBelow, nextFloor, removeFloor, renameFloor } from '../src/edits';
import { emptyFloor, newDesign } from '../src/model';

const [ground, middle, top] = [emptyFloor(), emptyFloor('Floor 2', 1), emptyFloor('Floor 3', 2)];
const draft = { imageUrl: '/media/plan.png', x: 0, y: 0, widthMm: 9000, heightMm: 6000, scaleSet: true };
const house = newDesign({ ownerId: 'owner', name: 'House', units: 'metric', floors: [ground, middle, top], draft });

test('a new floor goes on top under a name that is not taken', () => {
  expect(nextFloor({ floors: [ground] })).toMatchObject({ name: 'Floor 2', level: 1, walls: [] });
  expect(nextFloor({ floors: [ground, top] })).toMatchObject({ name: 'Floor 4', level: 3 });
});

test('each floor but the lowest has one below it', () => {
  expect([ground, middle, top].map(({ id }) => floorBelow(house, id))).toEqual([undefined, ground, middle]);
});

test('renaming changes that floor alone, and the same name changes nothing', () => {
  expect(renameFloor(house, top.id, 'Attic').floors).toEqual([ground, middle, { ...top, name: 'Attic' }]);
  expect(renameFloor(house, top.id, top.name)).toBe(house);
});

test('an imported photo goes with the first floor and no other', () => {
  expect(removeFloor(house, middle.id)).toMatchObject({ floors: [ground, top], draft });
  expect(removeFloor(house, ground.id)).toMatchObject({ floors: [middle, top], draft: undefined });
});

test('the last floor cannot be deleted', () => {
  expect(removeFloor({ ...house, floors: [ground] }, ground.id)).toEqual({
    refused: 'A design needs at least one floor.',
  });
});
