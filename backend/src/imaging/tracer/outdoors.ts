import { distance, edgesOf, type Ring, signedAreaMm2, times } from '@planner/plan/geometry';
import { type Bar, barBetween, lengthOf, paint, squaredUp, stretchesWhere, stretchOf } from './bar';
import { paneLeftOf } from './bays';
import type { Gap } from './GapFinder';
import type { Point } from '@planner/plan/model';
import { blankLike, combine, inverse, isSetAt, mapImage, type GrayImage, sum, without } from '../grayImage';
import { dilated, opened, outlinesOf, partsAtEdge, resized } from '../openCv';

const SHRINK = 3;
const MARGIN_PX = 1.5;
/** A crack up to this wide passes for closed here, so it must be closed in the end. */
export const CRACK_PX = (2 * MARGIN_PX + 1) * SHRINK;
/** A room that lacks its bay window is still mostly walled; a balcony or a garden is not. */
const WALLED_SHARE = 0.55;

const outdoorsOf = (mask: GrayImage): GrayImage => partsAtEdge(inverse(mask));

function coarseWalls(bars: readonly Bar[], sheet: GrayImage): GrayImage {
  const walls = blankLike({
    ...sheet,
    width: Math.ceil(sheet.width / SHRINK),
    height: Math.ceil(sheet.height / SHRINK),
  });
  for (const { from, to, thicknessPx } of bars) {
    paint(walls, barBetween(times(from, 1 / SHRINK), times(to, 1 / SHRINK), thicknessPx / SHRINK), MARGIN_PX);
  }
  return walls;
}

/** Tells whether a point can be reached from the sheet's edge without passing a wall. */
export function outdoorsTest(bars: readonly Bar[], sheet: GrayImage): (point: Point) => boolean {
  const indoors = inverse(outdoorsOf(coarseWalls(bars, sheet)));
  return (point) => !isSetAt(indoors, times(point, 1 / SHRINK));
}

/** Glazing of any shape: where a room is open to the outdoors in walls, but closed by fine lines, those are windows. */
export function glazingRound(bars: readonly Bar[], marks: GrayImage, doorPx: number, longestPx: number): Gap[] {
  const walls = coarseWalls(bars, marks);
  const lines = resized(
    mapImage(marks, (value) => 255 * value),
    walls.width,
    walls.height,
  );
  const pastWalls = outdoorsOf(walls);
  const pastLines = outdoorsOf(combine(lines, walls, Math.max));
  const leaks = opened(without(pastWalls, pastLines), (0.5 * doorPx) / SHRINK, 'round');
  const tolerancePx = (0.1 * doorPx) / SHRINK;
  const reachPx = tolerancePx + 2;
  const nearWall = dilated(walls, 2 * reachPx);

  const glazingOf = (outline: Ring): Bar[] => {
    const sides = edgesOf(outline);
    const bare = sides.flatMap(({ from, to }) =>
      stretchesWhere(barBetween(from, to, 0), (point) => !isSetAt(nearWall, point)),
    );
    const bareShare = lengthOf(bare) / sum(sides.map(({ from, to }) => distance(from, to)));
    return bareShare < 1 - WALLED_SHARE && lengthOf(bare) * SHRINK < longestPx ? bare : [];
  };
  return outlinesOf(leaks, tolerancePx)
    .filter((outline) => -signedAreaMm2(outline) > 4 * (doorPx / SHRINK) ** 2)
    .flatMap(glazingOf)
    .map((part) => {
      // The outline runs along the glazing's outer line, with the room to its left.
      const face = barBetween(times(part.from, SHRINK), times(part.to, SHRINK), 0);
      const bar = paneLeftOf(squaredUp(face, SHRINK * tolerancePx), marks, doorPx);
      return { ...stretchOf(bar, -reachPx * SHRINK, bar.lengthPx + reachPx * SHRINK), lines: 2 };
    });
}
