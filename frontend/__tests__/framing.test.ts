import { draggedCrop, pixelsToKeep, turnedClockwise, WHOLE_PHOTO } from '@/services/photos/framing';

const SCREEN = { width: 400, height: 200 };
const MIDDLE = { minX: 0.25, minY: 0.25, maxX: 0.75, maxY: 0.75 };

test.each([
  ['a corner moves two edges', [100, 50], [60, 30], { minX: 0.15, minY: 0.15 }],
  ['an edge moves alone', [300, 100], [340, 150], { maxX: 0.85 }],
  ['an edge stops at the photo', [300, 100], [900, 100], { maxX: 1 }],
  ['an edge stops short of the opposite one', [300, 100], [0, 100], { maxX: 0.4 }],
  ['the middle moves the crop whole, as far as the photo goes', [200, 100], [900, 100], { minX: 0.5, maxX: 1 }],
])('In a crop, %s', (_, [x1, y1], [x2, y2], changed) => {
  expect(draggedCrop(MIDDLE, { x: x1, y: y1 }, { x: x2, y: y2 }, SCREEN)).toEqual({ ...MIDDLE, ...changed });
});

test('A crop keeps the same pixels through every turn', () => {
  let framing = { quarterTurns: 0, crop: { minX: 0, minY: 0.5, maxX: 0.25, maxY: 1 } };
  for (let turn = 0; turn <= 4; turn++, framing = turnedClockwise(framing)) {
    expect(pixelsToKeep({ width: 800, height: 600 }, framing).kept).toEqual({
      originX: 0,
      originY: 300,
      width: 200,
      height: 300,
    });
  }
});

test('After a turn clockwise, the top of the screen is the left of the photo', () => {
  const topHalf = { quarterTurns: 1, crop: { minX: 0, minY: 0, maxX: 1, maxY: 0.5 } };
  expect(pixelsToKeep({ width: 800, height: 600 }, topHalf).kept).toEqual({
    originX: 0,
    originY: 0,
    width: 400,
    height: 600,
  });
});

test('A large photo comes down to 2,048 px, and a small one is never enlarged', () => {
  expect(pixelsToKeep({ width: 3024, height: 4032 }, WHOLE_PHOTO).size).toEqual({ width: 1536, height: 2048 });
  expect(pixelsToKeep({ width: 800, height: 600 }, WHOLE_PHOTO).size).toEqual({ width: 800, height: 600 });
});
