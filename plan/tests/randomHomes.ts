import fc from 'fast-check';
import { addRoom, frontageOf, placementAgainst } from '../src/edits';
import { advance, directionTo, distance } from '../src/geometry';
import { facesOf, layoutOf, settled } from '../src/layout';
import { type Floor, isRefusal } from '../src/model';
import { areasOf, floorOf, rectangle } from './floors';

export const anyThickness = fc.constantFrom(70, 100, 150, 230, 250, 300, 450);
const sideMm = fc.integer({ min: 1200, max: 5500 });

const extension = fc.record({
  face: fc.nat(),
  flushWith: fc.constantFrom('from' as const, 'to' as const),
  widthMm: fc.option(sideMm, { freq: 3 }),
  depthMm: sideMm,
  thicknessMm: fc.option(anyThickness),
});

/** Rooms that were added one against another, each with its own thickness of wall. */
export const randomHome: fc.Arbitrary<Floor> = fc
  .tuple(sideMm, sideMm, anyThickness, fc.array(extension, { minLength: 1, maxLength: 4 }))
  .map(([width, depth, firstMm, extensions]) =>
    extensions.reduce(
      (floor, { face, flushWith, widthMm, depthMm, thicknessMm }) => {
        const layout = layoutOf(floor);
        const outer = facesOf(layout).filter(({ space, lengthMm }) => !space && lengthMm > 1000);
        const host = outer[face % outer.length];
        const frontage = frontageOf(layout, host, advance(host.from, directionTo(host.from, host.to), 500));
        const alongMm = widthMm ?? Math.round(distance(frontage.from, frontage.to));
        const added = addRoom(floor, placementAgainst(frontage, flushWith), alongMm, depthMm, 'metric');
        if (isRefusal(added)) return floor;
        const next = added.floor;
        const walls = next.walls.map((wall) =>
          thicknessMm && !layout.frames.has(wall.id) ? { ...wall, thicknessMm } : wall,
        );
        const mixed = settled({ ...next, walls }, floor);
        // Thicker walls may have grown into another room.
        return areasOf(mixed).join() === areasOf(next).join() ? mixed : next;
      },
      settled(floorOf(rectangle(width, depth, { thicknessMm: firstMm }))),
    ),
  );
