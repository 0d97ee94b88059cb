// Small floors to type lengths into, and ways to read them afterwards.
import { layoutOf, nameRoom } from '../src/layout';
import { measurementOn } from '../src/measuring';
import { rectangle, wallBetween } from './floors';
import { closed, faceAt } from './measuring';

export const partition = (x, fromY = 0, toY = 3000) => wallBetween([x, fromY], [x, toY], { body: 'centre' });
export const kitchen = (rest = {}) => nameRoom(closed(rectangle(4000, 3000), rest), { x: 100, y: 100 }, 'Kitchen');
/** Inside, 3,000 and 2,000 wide. */
export const twoRooms = (outside = {}) => closed([...rectangle(5100, 3000, outside), partition(3050)]);
export const typedOn = (floor, x, y) => measurementOn(layoutOf(floor), faceAt(floor, x, y))?.mm;
/** Slanted ends round to whole millimetres, so a side may be one off. */
export const about = (sides) => sides.map((mm) => expect.closeTo(mm, -0.4));
export const offSquareMm = ({ x1, y1, x2, y2 }) => Math.min(Math.abs(x2 - x1), Math.abs(y2 - y1));
export const isSquare = ({ walls }) => walls.every((wall) => offSquareMm(wall) === 0);
export const item = (x, y, rest = {}) => ({
  id: `at-${x}`,
  catalogId: 'block',
  x,
  y,
  rotationDeg: 0,
  widthMm: 400,
  depthMm: 200,
  heightMm: 400,
  ...rest,
});
export const THREE_SIDES = [
  [4000, 1500, 3000],
  [2000, 3000, 4000],
  [0, 1500, 3000],
];
