import fc from 'fast-check';
import { frameOfSize, labelsOf, letteringOf, pictureOf } from '../src/drawing';
import { deriveLayout, facesOf, layoutOf, roomOf, settled } from '../src/layout';
import { emptyFloor } from '../src/model';
import { storeyAlone } from '../src/storeys';
import { floorOf, gridOfRooms, openingIn, rectangle, turnedBy, wallBetween } from './floors';
import { anyThickness } from './randomHomes';

const at = ({ x, y }) => `${Math.round(x * 16) / 16} ${Math.round(y * 16) / 16}`;
const described = (layout) => ({
  walls: layout.floor.walls,
  outsides: layout.outsides.map((ring) => ring.map(at).sort().join()).sort(),
  rooms: layout.spaces.map((space) => JSON.stringify({ ...roomOf(layout, space), outline: space.outline.map(at) })),
  faces: facesOf(layout).map(({ from, to, walls, meets, space }) =>
    JSON.stringify([at(from), at(to), walls, meets, space && layout.spaces.indexOf(space)]),
  ),
});

const withEnds = (floor, moved) => ({
  ...floor,
  walls: floor.walls.map((wall, i) => {
    const [[x1, y1], [x2, y2]] = [moved([wall.x1, wall.y1], 2 * i), moved([wall.x2, wall.y2], 2 * i + 1)];
    return { ...wall, x1, y1, x2, y2 };
  }),
});

function withLongPartitions() {
  const partitions = [3137, 6274, 9011, 12_148].flatMap((mm) => [
    wallBetween([mm, 0], [mm, 15_000]),
    wallBetween([0, mm], [14_990, mm]),
  ]);
  const walls = [...rectangle(15_000, 15_000, { thicknessMm: 300 }), ...partitions];
  return floorOf(walls, { openings: walls.map((wall) => openingIn(wall, 4000)) });
}

const STARTS = Object.entries({
  'a grid': () => gridOfRooms(5, 5),
  'a slanted grid': () => withEnds(gridOfRooms(5, 5), turnedBy(15)),
  'a grid whose ends only nearly meet': () =>
    withEnds(gridOfRooms(5, 5), ([x, y], i) => [x + ((i * 7) % 3) * 14 - 14, y + ((i * i) % 5)]),
  'a home with long partitions': withLongPartitions,
});

const mm = fc.oneof(fc.integer({ min: -2000, max: 20_000 }), fc.constantFrom(0, 3137, 6274, 9011, 12_148));
const step = fc.constantFrom(0, 0, 15, 400, -1500, 3137);
const edit = fc.record({
  kind: fc.constantFrom('add', 'add', 'remove', 'move', 'thicken', 'replace'),
  index: fc.nat(),
  x: mm,
  y: mm,
  dx: step,
  dy: step,
  thicknessMm: anyThickness,
});

function edited(walls, { kind, index, x, y, dx, dy, thicknessMm }) {
  if (kind === 'add') return [...walls, wallBetween([x, y], [x + (dx || 900), y + dy], { thicknessMm })];
  return walls.flatMap((wall, i) => {
    if (i !== index % walls.length) return wall;
    return {
      remove: [],
      move: { ...wall, x2: wall.x2 + dx, y2: wall.y2 + dy },
      thicken: { ...wall, thicknessMm },
      replace: { ...wall, id: `${wall.id}.1` },
    }[kind];
  });
}

/** Also moves some doors, and names a room or adds an item. */
function refitted(floor, { index, x, y }) {
  const item = {
    id: `item${index}`,
    catalogId: 'block',
    x,
    y,
    rotationDeg: 0,
    widthMm: 2000,
    depthMm: 2000,
    heightMm: 500,
  };
  const rooms = floor.rooms.map((room, i) => (i === index % floor.rooms.length ? { ...room, name: 'Study' } : room));
  const openings = floor.openings.map((door, i) =>
    i % 5 === index % 5 ? { ...door, offsetMm: 100 + (index % 1500) } : door,
  );
  return { ...floor, openings, ...(index % 3 === 0 ? { items: [...floor.items, item] } : { rooms }) };
}

const VIEW = { camera: { pxPerMm: 0.04, xPx: 200, yPx: 100 }, frame: frameOfSize(1000, 1000), units: 'metric' };
const drawn = (floor) => [pictureOf(storeyAlone(floor)), letteringOf(labelsOf(floor, VIEW))];
const edits = fc.array(edit, { minLength: 3, maxLength: 8 });
const RUNS = 10;

test.each(STARTS)('after any edits, %s is drawn and labelled as a copy that was never drawn', (_, start) => {
  fc.assert(
    fc.property(edits, (list) => {
      let floor = settled(start());
      for (const each of list) {
        drawn(floor);
        floor = settled(refitted({ ...floor, walls: edited(floor.walls, each) }, each), floor);
      }
      const afterEdits = drawn(floor);
      layoutOf(emptyFloor());
      expect(afterEdits).toEqual(drawn(JSON.parse(JSON.stringify(floor))));
    }),
    { seed: 7, numRuns: RUNS, endOnFailure: true },
  );
});

test.each(STARTS)(
  'after any edits, %s has the layout that is derived from scratch, and keeps far rooms',
  (_, start) => {
    let kept = 0;
    fc.assert(
      fc.property(edits, (list) => {
        let floor = settled(start());
        for (const each of list) {
          const before = new Set(layoutOf(floor).spaces);
          const unsettled = { ...floor, walls: edited(floor.walls, each) };
          floor = settled(unsettled, floor);
          const layout = layoutOf(floor);
          kept += layout.spaces.filter((space) => before.has(space)).length;
          expect(described(layout)).toEqual(described(deriveLayout({ ...unsettled, rooms: floor.rooms })));
        }
      }),
      { seed: 6, numRuns: RUNS, endOnFailure: true },
    );
    expect(kept).toBeGreaterThan(400);
  },
);
