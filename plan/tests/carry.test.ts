import fc from 'fast-check';
import { carriedSizeOf, carryIn, carryWordsOf, entranceFor, outlineOfCarried, poseBetween } from '../src/checks';
import { signedAreaMm2 } from '../src/geometry';
import { cutsOf, intersect, solidsWithout } from '../src/layout';
import { sampleFloor, sampleHouseFloors } from '../src/sample';
import { storeysOf } from '../src/storeys';
import { floorOf, loop, openingIn, rectangle, turnedBy, wallBetween } from './floors';

function carry(floors, to, [widthMm, depthMm, heightMm], { from = undefined, ceilingHeightMm = 2500, level = 0 } = {}) {
  const storeys = storeysOf({ floors: [floors].flat(), ceilingHeightMm });
  const storey = storeys[level];
  const entrance = entranceFor(storeys, storey, from && { ...from, floorId: storey.floor.id });
  const search = carryIn(storey, entrance, to, { widthMm, depthMm, heightMm });
  let step = search.next();
  while (!step.done) step = search.next();
  const answer = step.value;
  if (answer.verdict === 'fits') expectClear(storey.layout, answer);
  return { ...answer, words: carryWordsOf(storey, entrance, answer, 'metric') };
}

/** By clipping, which the search does not use. */
function expectClear(layout, { path, stance }) {
  const walls = solidsWithout(
    layout,
    cutsOf(layout).filter(({ opening }) => opening.type !== 'window' && opening.heightMm >= stance.heightMm),
  );
  const poses = path
    .slice(1)
    .flatMap((to, i) => [0, 0.2, 0.4, 0.6, 0.8, 1].map((share) => poseBetween(path[i], to, share)));
  const inWalls = poses.flatMap((pose) => intersect([outlineOfCarried(stance, pose)], walls));
  expect(inWalls.filter((ring) => Math.abs(signedAreaMm2(ring)) > 1)).toEqual([]);
}

const SOFA = [2100, 900, 820];
const shell = rectangle(8100, 4050, { body: 'left', thicknessMm: 300 });
const partition = wallBetween([4000, 0], [4000, 4050], { body: 'centre', thicknessMm: 130 });
const flat = (door) =>
  floorOf([...shell, partition], {
    openings: [openingIn(shell[3], 1500, { widthMm: 926 }), openingIn(partition, 600, door)],
  });
const BEYOND = { x: 7600, y: 2500 };

test.each([
  [
    { widthMm: 926 },
    SOFA,
    'It gets in',
    'Carry it upright. The tightest place is 926 mm at a door, with 26 mm to spare.',
  ],
  [
    { widthMm: 838 },
    SOFA,
    'It gets in',
    'Carry it on its back. The tightest place is 838 mm at a door, with 18 mm to spare.',
  ],
  [
    { widthMm: 643 },
    SOFA,
    'No way found',
    'Carried on its back it needs 820 mm, and there is 643 mm at a door. Tilting was not tried.',
  ],
  [
    { widthMm: 686, heightMm: 1981 },
    [1800, 2100, 250],
    'It gets in',
    'Carry it on its side. The tightest place is 686 mm at a door, with 436 mm to spare.',
  ],
  [
    { widthMm: 900 },
    [2200, 2200, 2200],
    'No way found',
    'However it is held, no door lets it through or it has no room to stand. Tilting was not tried.',
  ],
])('through a door of %j, a box of %j: %s', (door, size, verdict, detail) => {
  expect(carry(flat(door), BEYOND, size).words).toEqual({ verdict, detail });
});

test('a box 2% under the longest that can turn a corner gets round it, and one 2% over sticks there', () => {
  const turns = (a, b, spareMm, degrees) => {
    const widthMm = Math.min(a, b) - spareMm;
    const angles = Array.from({ length: 1500 }, (_, i) => (i + 1) / 1000);
    const longestMm = Math.min(
      ...angles.map((t) => a / Math.sin(t) + b / Math.cos(t) - widthMm / (Math.sin(t) * Math.cos(t))),
    );
    const turned = turnedBy(degrees);
    const at = (pair) => ({ x: turned(pair)[0], y: turned(pair)[1] });
    const floor = floorOf(
      loop(
        [
          [0, 0],
          [8000, 0],
          [8000, a],
          [b, a],
          [b, 8000],
          [0, 8000],
        ].map(turned),
        { body: 'left' },
      ),
    );
    const answers = [0.98, 1.02].map((share) =>
      carry(floor, at([b / 2, 5500]), [Math.round(longestMm * share), widthMm, 5900], {
        from: at([5500, a / 2]),
        ceilingHeightMm: 6000,
      }),
    );
    expect(answers[0].words.detail).toContain('the turn shown');
    expect(answers.map(({ verdict }) => verdict)).toEqual(['fits', 'sticks']);
  };
  const corridorMm = fc.integer({ min: 800, max: 1600 });
  fc.assert(fc.property(corridorMm, corridorMm, fc.integer({ min: 150, max: 600 }), fc.nat(359), turns), {
    seed: 9,
    numRuns: 12,
    endOnFailure: true,
  });
});

test('a king bed gets into the sample’s bedroom, as its mattress', () => {
  const size = carriedSizeOf({ catalogId: 'bed-king', widthMm: 1800, depthMm: 2100, heightMm: 1100 });
  expect(carry(sampleFloor(), { x: 1100, y: 7300 }, Object.values(size))).toMatchObject({
    verdict: 'fits',
    stance: { widthMm: 250 },
  });
});

test('upstairs it starts from the top of the stairs, and says so', () => {
  const floors = sampleHouseFloors();
  const bed = floors[1].items.find(({ catalogId }) => catalogId.startsWith('bed-'));
  const { words } = carry(floors, bed, [900, 450, 850], { level: 1 });
  expect(words).toEqual({ verdict: 'It gets in', detail: expect.stringContaining('The stairs were not checked') });
});
