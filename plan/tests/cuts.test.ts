import { cutsOf, layoutOf } from '../src/layout';
import { floorOf, openingIn, rectangle } from './floors';

const depthOfDoor = (gapMm) => {
  const [first, second] = [0, 4200 + gapMm].map((x) => rectangle(4000, 3000, { body: 'left' }, [x, 0]));
  const closing = rectangle(8200 + gapMm, 3000, { body: 'left' }).filter(({ y1, y2 }) => y1 === y2);
  const [{ frame }] = cutsOf(
    layoutOf(floorOf([...first, ...second, ...closing], { openings: [openingIn(first[1], 900)] })),
  );
  return frame.leftMm + frame.rightMm;
};

test.each([
  [-70, 130],
  [0, 200],
  [250, 450],
  [450, 100],
])('a door goes through two walls %i mm apart, unless there is a room between them', (gapMm, depthMm) => {
  expect(depthOfDoor(gapMm)).toBe(depthMm);
});
