import { guideFloorOf, nextFloor, removeFloor, renameFloor } from '../src/edits';
import { layoutOf } from '../src/layout';
import { emptyFloor, newDesign } from '../src/model';
import { sampleHouseFloors } from '../src/sample';
import { areasOf, chain, floorOf, rectangle } from './floors';

const [ground, middle, top] = [emptyFloor(), emptyFloor('First floor', 1), emptyFloor('Second floor', 2)];
const draft = { imageUrl: '/media/plan.png', x: 0, y: 0, widthMm: 9000, heightMm: 6000, scaleSet: true };
const house = newDesign({ ownerId: 'owner', name: 'House', units: 'metric', floors: [ground, middle, top], draft });

test('a new floor goes on top under a name that is not taken', () => {
  expect(nextFloor({ floors: [ground] }, 'top', 'none')).toMatchObject({ name: 'First floor', level: 1, walls: [] });
  expect(nextFloor({ floors: [ground, top] }, 'top', 'none')).toMatchObject({ name: 'Third floor', level: 3 });
});

test('each floor but the lowest is guided by the one below it', () => {
  expect([ground, middle, top].map(({ id }) => guideFloorOf(house, id))).toEqual([undefined, ground, middle]);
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

test('a basement goes under the lowest floor, and the first floor stays first', () => {
  const basement = nextFloor(house, 'basement', 'none');
  expect(basement).toMatchObject({ name: 'Basement', level: -1 });
  const floors = [...house.floors, basement];
  expect(guideFloorOf({ floors }, basement.id)).toBe(ground);
  expect(nextFloor({ floors }, 'basement', 'none')).toMatchObject({ name: 'Basement 2', level: -2 });
  expect(nextFloor({ floors }, 'top', 'none')).toMatchObject({ name: 'Third floor', level: 3 });
});

test('a new floor copies the outside walls or all walls in place, and nothing that is in them', () => {
  const floors = sampleHouseFloors().slice(0, 1);
  const [outside, all] = (['outside', 'all'] as const).map((copied) => nextFloor({ floors }, 'top', copied));
  expect(areasOf(outside)).toEqual([5800 * 8600 + 1700 * 700]);
  expect(layoutOf(outside).outsides).toEqual(layoutOf(floors[0]).outsides);
  expect(areasOf(all)).toEqual(areasOf(floors[0]));
  expect(all).toMatchObject({ openings: [], items: [] });
});

test('of a wall that is partly between rooms, only the outside stretch is copied', () => {
  const annexe = chain(
    [
      [4100, 0],
      [6100, 0],
      [6100, 1500],
      [4100, 1500],
    ],
    { body: 'left' },
  );
  const floor = floorOf([...rectangle(4000, 3000, { body: 'left' }), ...annexe]);
  expect(areasOf(floor)).toEqual([2000 * 1500, 4000 * 3000]);
  expect(areasOf(nextFloor({ floors: [floor] }, 'top', 'outside'))).toEqual([4000 * 3000 + 2100 * 1500]);
});
