import fc from 'fast-check';
import { facesOfWall, layoutOf, nameRoom, roomOf, settled } from '../src/layout';
import { moveCorner, moveWall, openingRefusal } from '../src/measuring';
import {
  areasOf,
  chain,
  floorOf,
  gridOfRooms,
  insideLengthsOf,
  LIVING_ROOM,
  loop,
  openingIn,
  rectangle,
  ROOM_WITH_PIER,
  turnedBy,
  wallBetween,
} from './floors';
import { accepted, closed, dropped, typedInTurn, typing, typingAt, typingThickness, typingWall } from './measuring';

const resizeWall = (...typed) => accepted(typingWall(...typed)).floor;
const setThickness = (...typed) => accepted(typingThickness(...typed)).floor;
const lengthOf = (floor, wallId) => facesOfWall(layoutOf(floor), wallId)[0].lengthMm;
const plus = (floor, walls) => settled({ ...floor, walls: [...floor.walls, ...walls] });
const withBedroom = () =>
  plus(
    closed(loop(LIVING_ROOM)),
    chain([
      [4200, 0],
      [7000, 0],
      [7000, 3600],
      [4200, 3600],
    ]),
  );

describe('changing a length', () => {
  test.each([
    ['start', -500],
    ['end', 0],
  ])('moving the %s keeps a rectangle square', (moving, leftMm) => {
    const floor = closed(rectangle(4000, 3000));
    const resized = resizeWall(floor, floor.walls[0].id, 4500, moving);
    expect(insideLengthsOf(resized)).toEqual([3000, 3000, 4500, 4500]);
    expect(resized.walls[0].x1).toBe(leftMm);
  });

  test.each(['start', 'end'])('a chimney breast or a bay is carried with its side when the %s moves', (moving) => {
    const floor = closed(loop(LIVING_ROOM));
    const resized = resizeWall(floor, floor.walls[11].id, 3700, moving);
    expect(insideLengthsOf(resized)).toEqual(insideLengthsOf(floor).map((mm) => (mm === 3600 ? 3700 : mm)));
  });

  test('the distance to a partition moves the partition', () => {
    const floor = closed([...rectangle(4000, 3000), wallBetween([2000, 0], [2000, 3000])]);
    const face = facesOfWall(layoutOf(floor), floor.walls[0].id).find(({ to }) => to.x === 0);
    expect(areasOf(accepted(typing(floor, { kind: 'length', face, mm: 1200, moving: 'from' })).floor)).toEqual([
      1200 * 3000,
      2700 * 3000,
    ]);
  });

  test('in an open chain, the walls after it keep their lengths', () => {
    const floor = floorOf(
      chain([
        [0, 0],
        [4000, 0],
        [4000, 3000],
        [1000, 3000],
        [1000, 2000],
      ]),
    );
    const resized = resizeWall(floor, floor.walls[0].id, 4200, 'end');
    expect(resized.walls.map(({ id }) => lengthOf(resized, id))).toEqual([4200, 3000, 3000, 1000]);
  });

  test('an opening keeps its distance from the corner that did not move', () => {
    const walls = rectangle(4000, 3000);
    const floor = closed(walls, { openings: [openingIn(walls[0], 200), openingIn(walls[2], 3000)] });
    expect(resizeWall(floor, walls[0].id, 5000, 'end').openings.map(({ offsetMm }) => offsetMm)).toEqual([200, 4000]);
  });

  test('a wall cannot be made too short for its door', () => {
    const walls = rectangle(2000, 3000);
    const floor = closed(walls, { openings: [openingIn(walls[0], 50, { widthMm: 900 })] });
    expect(typingWall(floor, walls[0].id, 950, 'end').refused).toBe(
      'That would leave no room for the 900 mm door in the top wall of the 6.0 m² room.',
    );
  });

  test('a room that shrinks off its anchor keeps its name', () => {
    const floor = nameRoom(closed(rectangle(4000, 3000)), { x: 3500, y: 1500 }, 'Hall');
    const layout = layoutOf(settled(resizeWall(floor, floor.walls[0].id, 2000, 'end')));
    expect(roomOf(layout, layout.spaces[0])).toMatchObject({ name: 'Hall', areaMm2: 6e6 });
  });

  test('at any angle and with any body, the face is what was typed, but for rounding its ends', () => {
    const turn = fc.integer({ min: 0, max: 359 });
    const body = fc.constantFrom('left', 'centre', 'right');
    fc.assert(
      fc.property(
        turn,
        body,
        fc.nat(3),
        fc.integer({ min: 1000, max: 9000 }),
        fc.constantFrom('start', 'end'),
        (degrees, side, index, mm, moving) => {
          const floor = floorOf(
            loop(
              [
                [0, 0],
                [4000, 0],
                [4080, 3000],
                [0, 3000],
              ].map(turnedBy(degrees)),
              { body: side },
            ),
          );
          const resized = resizeWall(floor, floor.walls[index].id, mm, moving);
          expect(Math.abs(lengthOf(resized, floor.walls[index].id) - mm)).toBeLessThanOrEqual(1);
          expect(insideLengthsOf(resized)).toHaveLength(4);
        },
      ),
      { seed: 4, numRuns: 80 },
    );
  });
});

describe('changing a thickness changes no room', () => {
  test('with every wall of a living room and bedroom changed in turn', () => {
    const floor = withBedroom();
    const thickened = floor.walls.reduce(
      (each, { id }, i) => setThickness(each, id, i === 5 ? 150 : 300, 'right'),
      floor,
    );
    expect(areasOf(thickened)).toEqual([3600 * 2700, 4200 * 3600 - 1400 * 350 + 1500 * 400]);
    expect(insideLengthsOf(thickened)).toEqual(insideLengthsOf(floor));
  });

  test('the pushed room takes its window and its furniture along', () => {
    const floor = withBedroom();
    const bed = {
      id: 'bed',
      catalogId: 'bed-double',
      x: 5000,
      y: 1000,
      rotationDeg: 0,
      widthMm: 1400,
      depthMm: 2000,
      heightMm: 1000,
    };
    const furnished = {
      ...floor,
      items: [bed],
      openings: [openingIn(floor.walls[12], 600), openingIn(floor.walls[14], 600)],
    };
    const thickened = setThickness(furnished, floor.walls[5].id, 150, 'right');
    expect(thickened.items[0].x).toBe(5050);
    expect(thickened.openings.map(({ offsetMm }) => offsetMm)).toEqual([650, 600]);
  });

  test('for any wall of a grid of rooms, keeping either face', () => {
    const grid = { ...gridOfRooms(3, 3), openings: [] };
    fc.assert(
      fc.property(
        fc.nat(grid.walls.length - 1),
        fc.integer({ min: 25, max: 250 }),
        fc.constantFrom('left', 'right'),
        (index, half, keep) => {
          const thickened = setThickness(grid, grid.walls[index].id, 2 * half, keep);
          expect(areasOf(thickened)).toEqual(areasOf(grid));
        },
      ),
      { seed: 5, numRuns: 80 },
    );
  });

  test('a wall that would come through a pier is refused', () => {
    const floor = closed(loop(ROOM_WITH_PIER));
    expect(typingThickness(floor, floor.walls[1].id, 300, 'right').refused).toMatch(/come through/);
  });
});

test('a partition moves sooner than the outside walls, also where it lands on a joint in them or meets a later one', () => {
  const shell = closed(
    loop(
      [
        [0, 0],
        [5400, 0],
        [5400, 7500],
        [3580, 7500],
        [0, 7500],
        [0, 3692],
      ],
      { thicknessMm: 280 },
    ),
  );
  const start = [
    [
      [0, 3700],
      [5400, 3700],
    ],
    [
      [3550, 3700],
      [3550, 7500],
    ],
    [
      [3550, 3700],
      [3550, 0],
    ],
  ].reduce((floor, ends) => plus(floor, [wallBetween(...ends)]), shell);
  const { floor } = typedInTurn(start, [
    [1800, 3750, 3600],
    [0, 5600, 3900],
  ]);
  expect(areasOf(floor)).toContain(3600 * 3900);
  expect(layoutOf(floor).outsides).toEqual(layoutOf(start).outsides);
});

test('a boxed-in duct can be lengthened, and stays solid', () => {
  const duct = chain(
    [
      [3580, 0],
      [3580, 400],
      [4000, 400],
    ],
    { body: 'centre' },
  );
  const start = closed([...rectangle(4000, 3000, { body: 'left' }), ...duct]);
  const { floor } = accepted(typingAt(start, [3530, 200, 700]));
  expect(areasOf(floor)).toEqual([4000 * 3000 - 470 * 700]);
});

describe('dragging', () => {
  test('a wall takes its door along, its neighbours stretch, and the rest are untouched', () => {
    const walls = [...rectangle(4000, 3000), wallBetween([2000, 0], [2000, 3000])];
    const floor = closed(walls, { openings: [openingIn(walls[2], 200, { swing: 'left' })] });
    const dragged = dropped(moveWall(floor, walls[2].id, 500, 'metric'));
    expect(areasOf(dragged)).toEqual([1950 * 3500, 1950 * 3500]);
    expect(dragged.openings).toBe(floor.openings);
    expect(dragged.walls[0]).toBe(floor.walls[0]);
  });

  test('a partition cannot leave its room or squeeze out a door', () => {
    const walls = [...rectangle(4000, 3000), wallBetween([2000, 0], [2000, 3000])];
    const floor = closed(walls, { openings: [openingIn(walls[0], 200)] });
    expect(moveWall(floor, walls[4].id, 3000, 'metric').refused).toMatch(/too narrow to stand in/);
    expect(moveWall(floor, walls[4].id, -1400, 'metric').refused).toMatch(/no room for the 800 mm door/);
  });

  test('a partition follows the wall that a corner turns', () => {
    const floor = closed([...rectangle(4000, 3000), wallBetween([2000, 0], [2000, 3000])]);
    const dragged = dropped(moveCorner(floor, { x: 4000, y: 0 }, { x: 4000, y: -1000 }, 'metric'));
    expect(dragged.walls[4]).toMatchObject({ x1: 2000, y1: -500 });
    expect(areasOf(dragged)).toHaveLength(2);
  });

  test('an end cannot be put on its own start', () => {
    expect(
      moveCorner(
        floorOf(
          chain([
            [0, 0],
            [900, 0],
          ]),
        ),
        { x: 900, y: 0 },
        { x: 0, y: 0 },
        'metric',
      ).refused,
    ).toMatch(/between 100 mm/);
  });
});

describe('an opening', () => {
  const walls = [...rectangle(4000, 3000), wallBetween([2000, 0], [2000, 3000])];
  const floor = closed(walls, { openings: [openingIn(walls[0], 200)] });

  test.each([
    [49, /fit within its wall/],
    [900, /overlap a door/],
    [1200, /another wall joins/],
    [3151, /fit within its wall/],
  ])('at %i mm is refused', (offsetMm, reason) => {
    expect(openingRefusal(floor, openingIn(walls[0], offsetMm), 'metric').refused).toMatch(reason);
  });

  test.each([1000, 1150, 2050, 3150])('at %i mm just fits', (offsetMm) => {
    expect(openingRefusal(floor, openingIn(walls[0], offsetMm), 'metric')).toBeUndefined();
  });
});

test('a face is not carried through another wall: its other end moves instead', () => {
  const walls = rectangle(4000, 3000);
  const floor = plus(closed(walls), [wallBetween([5000, -1000], [5000, 1000])]);
  expect(resizeWall(floor, walls[0].id, 6000, 'end').walls[0]).toMatchObject({ x1: -2000, x2: 4000 });
  const hemmedIn = plus(floor, [wallBetween([-1000, -1000], [-1000, 1000])]);
  expect(typingWall(hemmedIn, walls[0].id, 6000, 'end').refused).toMatch(
    /top wall of the 12.0 m² room through another/,
  );
});
