import fc from 'fast-check';
import { knockThrough, sharedStretches } from '../src/edits';
import { facesOf, facesOfWall, layoutOf, settled, spaceAfter } from '../src/layout';
import { areasOf, chain, floorOf, insideLengthsOf, rectangle } from './floors';
import { randomHome } from './randomHomes';

function knockedThrough(floor, wall) {
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wall.id);
  return knockThrough(
    floor,
    frame,
    facesOfWall(layout, wall.id).flatMap((face) => sharedStretches(layout, frame, face))[0],
  );
}

test('a wider room with thin walls, on a thick wall, becomes one room with the room behind it', () => {
  const thick = rectangle(4000, 3000, { thicknessMm: 230, body: 'left' });
  const thin = chain(
    [
      [0, 0],
      [0, -2730],
      [5000, -2730],
      [5000, -230],
      [4000, -230],
    ],
    { body: 'left' },
  );
  expect(areasOf(knockedThrough(floorOf([...thick, ...thin]), thick[0]))).toEqual([12e6 + 12.5e6 + 4000 * 230]);
});

test('a bay that was drawn from the inner face leaves no nib beside it', () => {
  const room = rectangle(4000, 3600, { body: 'left' });
  const floor = settled(
    floorOf([
      ...room,
      ...chain([
        [800, 0],
        [1300, -600],
        [2700, -600],
        [3200, 0],
      ]),
    ]),
  );
  expect(insideLengthsOf(knockedThrough(floor, room[0]))).toEqual([781, 781, 800, 800, 1400, 3600, 3600, 4000]);
});

test('in any home, two rooms become one and the others stay as they are', () => {
  let knocks = 0;
  fc.assert(
    fc.property(randomHome, fc.nat(), (floor, index) => {
      const layout = layoutOf(floor);
      const choices = facesOf(layout).flatMap((face) =>
        face.walls.flatMap(({ wallId }) => {
          const frame = layout.frames.get(wallId);
          return sharedStretches(layout, frame, face).map((stretch) => ({ face, frame, stretch }));
        }),
      );
      if (choices.length === 0) return;
      const { face, frame, stretch } = choices[index % choices.length];
      const after = knockThrough(floor, frame, stretch);
      expect(after.refused).toBeUndefined();
      const others = layout.spaces.filter((space) => space !== face.space && space !== stretch.beyond);
      const now = layoutOf(after);
      expect(now.spaces).toHaveLength(others.length + 1);
      const kept = others.map((space) => spaceAfter(layout, now, space));
      kept.forEach(({ areaMm2 }, i) => expect(Math.abs(areaMm2 - others[i].areaMm2)).toBeLessThan(1000));
      const joined = now.spaces.find((space) => !kept.includes(space));
      const stripMm2 = (stretch.toMm - stretch.fromMm) * frame.wall.thicknessMm;
      expect(joined.areaMm2).toBeGreaterThanOrEqual(face.space.areaMm2 + stretch.beyond.areaMm2 + stripMm2 - 10_000);
      knocks++;
    }),
    { seed: 5, numRuns: 100, endOnFailure: true },
  );
  expect(knocks).toBeGreaterThan(70);
});
