import fc from 'fast-check';
import { openingShapes, wallsShapeOf } from '../src/drawing';
import { cutsOf, deriveLayout, facesOf, layoutOf, roomOf, settled } from '../src/layout';
import { gridOfRooms, wallBetween } from './floors';
import { anyThickness } from './randomHomes';

const at = ({ x, y }) => `${Math.round(x * 4) / 4} ${Math.round(y * 4) / 4}`;
const described = (layout) => ({
  walls: layout.floor.walls,
  rooms: layout.spaces
    .map((space) => JSON.stringify({ ...roomOf(layout, space), outline: space.outline.map(at).sort() }))
    .sort(),
  faces: facesOf(layout)
    .map(({ from, to, walls, meets, space }) =>
      JSON.stringify([at(from), at(to), walls, meets, layout.spaces.indexOf(space) >= 0]),
    )
    .sort(),
});

const mm = fc.oneof(fc.integer({ min: -2000, max: 20_000 }), fc.constantFrom(0, 3137, 6274, 9011, 12_148));
const step = fc.constantFrom(0, 0, 15, 400, -1500, 3137);
const edit = fc.record({
  kind: fc.constantFrom('add', 'add', 'remove', 'move', 'thicken'),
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
    return { remove: [], move: { ...wall, x2: wall.x2 + dx, y2: wall.y2 + dy }, thicken: { ...wall, thicknessMm } }[
      kind
    ];
  });
}

const subpaths = ({ path }) => path.split('M').sort();
const drawn = (layout) => [wallsShapeOf(layout), ...openingShapes(cutsOf(layout))].map(subpaths);

test('the walls and openings after any edits are drawn as those of a copy that was never drawn', () => {
  fc.assert(
    fc.property(fc.array(edit, { minLength: 3, maxLength: 8 }), (edits) => {
      let floor = settled(gridOfRooms(3, 3));
      for (const each of edits) {
        drawn(layoutOf(floor));
        floor = settled({ ...floor, walls: edited(floor.walls, each) }, floor);
        expect(drawn(layoutOf(floor))).toEqual(drawn(deriveLayout(JSON.parse(JSON.stringify(floor)))));
      }
    }),
    { seed: 7, numRuns: 15, endOnFailure: true },
  );
});

test('the layout after any edits is the one that is derived from scratch, and keeps the rooms far from them', () => {
  let kept = 0;
  fc.assert(
    fc.property(fc.array(edit, { minLength: 3, maxLength: 8 }), (edits) => {
      let floor = settled(gridOfRooms(6, 6));
      for (const each of edits) {
        const before = new Set(layoutOf(floor).spaces);
        floor = settled({ ...floor, walls: edited(floor.walls, each) }, floor);
        const layout = layoutOf(floor);
        kept += layout.spaces.filter((space) => before.has(space)).length;
        expect(described(layout)).toEqual(described(deriveLayout(floor)));
      }
    }),
    { seed: 6, numRuns: 15, endOnFailure: true },
  );
  expect(kept).toBeGreaterThan(1000);
});
