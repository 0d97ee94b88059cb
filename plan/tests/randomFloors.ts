import fc from 'fast-check';
import { frameOf } from '../src/geometry';
import type { Floor } from '../src/model';
import { floorOf, openingIn, rectangle, wallBetween } from './floors';

export const HALL_MM = { width: 8000, depth: 6000 };

const mm = (min: number, max: number, step = 1) =>
  fc.integer({ min: min / step, max: max / step }).map((steps) => steps * step);
const pair = (step: number) => fc.tuple(mm(0, HALL_MM.width, step), mm(0, HALL_MM.depth, step));

export const pointInHall = pair(1).map(([x, y]) => ({ x, y }));

// Ends on a coarse grid make walls overlap and share corners; free ends make sharp wedges and slits.
const wall = fc
  .tuple(fc.oneof(fc.tuple(pair(2000), pair(2000)), fc.tuple(pair(1), pair(1))), mm(50, 400, 50))
  .map(([[from, to], thicknessMm]) => wallBetween(from, to, { thicknessMm, body: 'centre' }))
  .filter((each) => frameOf(each).lengthMm >= 1000);

const opening = fc.record({
  wall: fc.nat(),
  share: mm(0, 10).map((tenths) => tenths / 10),
  type: fc.constantFrom('door', 'doorway', 'window'),
  widthMm: mm(300, 900, 100),
  sillMm: fc.constantFrom(0, 0, 200, 900, 1200),
  heightMm: fc.constantFrom(300, 1200, 2040, 2500),
});

const item = fc.record({
  at: pointInHall,
  catalogId: fc.constantFrom('sofa-2', 'block', 'pendant'),
  rotationDeg: mm(0, 359),
  widthMm: mm(20, 2000),
  depthMm: mm(20, 1200),
  heightMm: fc.constantFrom(10, 450, 1800),
});

/** A closed hall, with walls, furniture and openings thrown into it anyhow. The hall's own walls have no openings. */
export const clutteredHall: fc.Arbitrary<Floor> = fc
  .tuple(
    fc.array(wall, { minLength: 1, maxLength: 7 }),
    fc.array(opening, { maxLength: 10, size: 'max' }),
    fc.array(item, { maxLength: 6 }),
  )
  .map(([walls, openings, items]) =>
    floorOf([...rectangle(HALL_MM.width + 1000, HALL_MM.depth + 1000, { body: 'left' }, [-500, -500]), ...walls], {
      openings: openings.map(({ wall: index, share, ...rest }) => {
        const host = walls[index % walls.length];
        return openingIn(host, Math.floor(50 + share * (frameOf(host).lengthMm - rest.widthMm - 100)), rest);
      }),
      items: items.map(({ at, ...rest }, i) => ({ id: `item-${i}`, ...at, ...rest })),
    }),
  );
