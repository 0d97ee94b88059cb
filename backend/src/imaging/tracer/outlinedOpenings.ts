import { type Bar, stretchesWhere } from './bar';
import type { GapFinder, Gap } from './GapFinder';
import { isSetAt, type GrayImage } from '../grayImage';

const INSIDE_SHARES = [0, -0.1, 0.1, -0.2, 0.2];

/** An outlined wall runs on through its openings: a window is a line along its inside, and a door a cell with a swing. */
export function openingsInOutline(wall: Bar, lines: GrayImage, finder: GapFinder, doorPx: number): Gap[] {
  const runs = (isInked: boolean): Bar[] =>
    INSIDE_SHARES.flatMap((share) =>
      stretchesWhere(wall, (point) => isSetAt(lines, point) === isInked, share * wall.thicknessPx),
    )
      .filter(({ lengthPx }) => lengthPx > 0.55 * doorPx && lengthPx < Math.min(5 * doorPx, 0.9 * wall.lengthPx))
      .sort((a, b) => b.lengthPx - a.lengthPx);
  const doors = runs(false)
    .filter(({ lengthPx }) => lengthPx < 2.4 * doorPx)
    .map((cell) => finder.gapAt(cell))
    .filter(({ swing }) => swing);
  const windows = wall.thicknessPx > 0.18 * doorPx ? runs(true).map((pane) => finder.gapAt(pane)) : [];
  return [...doors, ...windows];
}
