import { newDesign } from '@planner/plan/model';
import { gridOfRooms, star } from '../../plan/tests/floors';
import { thumbnailStoreyOf } from '@/components/designs/Thumbnail';

const designOf = (...floors) => newDesign({ ownerId: 'me', name: 'Flat', units: 'metric', floors });

test('A card finds no rooms for a design with too many crossings on any floor', () => {
  expect(thumbnailStoreyOf(designOf(gridOfRooms(3, 3)))?.layout.spaces).toHaveLength(9);
  expect(thumbnailStoreyOf(designOf(star(2000)))).toBeUndefined();
  expect(thumbnailStoreyOf(designOf(gridOfRooms(3, 3), { ...star(2000), level: -1 }))).toBeUndefined();
});
