import { clamp, distance, frameOf, rounded, times } from '@planner/plan/geometry';
import { type Layout, layoutOf, type Space, spaceAt } from '@planner/plan/layout';
import {
  DEFAULT_OPENING_SIZES,
  type Divider,
  emptyFloor,
  isWithin,
  newId,
  type Opening,
  WALL_LENGTH_MM,
  WALL_THICKNESS_MM,
} from '@planner/plan/model';
import { withoutArrowheads } from './arrowheads';
import { type Bar, barBetween, pointOn, pointsBeside } from './bar';
import { type Gap, GapFinder } from './GapFinder';
import { withoutLeaves, withoutSlivers, withoutStubs, withoutStrays } from './clutter';
import { coveringBars } from './fitBars';
import { openingsInOutline } from './outlinedOpenings';
import { closeGaps, usualDoorPx } from './closeGaps';
import type { Linework } from './linework';
import type { WallMask } from './wallMasks';
import { joined } from './join';
import { CRACK_PX, outdoorsTest } from './outdoors';
import { openingsOf, type TracedWall } from './openings';

/** The walls that one mask gives, in pixels, with their gaps bridged. */
export interface FoundWalls {
  readonly pieces: readonly Bar[];
  readonly gaps: readonly Gap[];
  readonly dividers: readonly Bar[];
  readonly finder: GapFinder;
  readonly wallMask: WallMask;
  readonly doorPx: number;
  readonly sidesOutdoors: (bar: Bar) => number;
}

/** Those walls as a plan at some scale. */
export interface WallTrace {
  readonly found: FoundWalls;
  readonly bars: readonly Bar[];
  readonly layout: Layout;
  readonly openings: readonly Opening[];
  readonly mmPerPx: number;
}

export const spacesBeside = ({ layout, mmPerPx, found }: WallTrace, bar: Bar): (Space | undefined)[] =>
  pointsBeside(bar, 0.25 * found.doorPx).map((point) => spaceAt(layout, times(point, mmPerPx)));

function lineOf(bar: Bar, mmPerPx: number): Divider {
  const [from, to] = [bar.from, bar.to].map((end) => rounded(times(end, mmPerPx)));
  return { id: newId(), x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

function toWall(bar: Bar, mmPerPx: number): TracedWall {
  const thicknessMm = clamp(Math.round(bar.thicknessPx * mmPerPx), WALL_THICKNESS_MM.min, WALL_THICKNESS_MM.max);
  return { bar, wall: { ...lineOf(bar, mmPerPx), thicknessMm, body: 'centre' } };
}

/** A link too short to be a wall is drawn out into its neighbours, so that the room stays closed. */
function atLeast(bar: Bar, shortestPx: number): Bar {
  const extraPx = Math.max(0, shortestPx - distance(bar.from, bar.to)) / 2;
  return barBetween(pointOn(bar, -extraPx), pointOn(bar, bar.lengthPx + extraPx), bar.thicknessPx);
}

/** Where a freehand stroke wanders off its bar, a short gap is left with the stroke still in it. */
const isUnfittedStroke = (gap: Gap, doorPx: number): boolean =>
  gap.lines > 0 && !gap.swing && gap.lengthPx < 0.8 * doorPx;

/** A gap that shuts off too little to be a room is of a fireplace, or of the corner in front of a slanted door. */
function withRecessesOpen(trace: WallTrace): WallTrace {
  const { gaps, doorPx, sidesOutdoors } = trace.found;
  const guesses = gaps.filter((gap) => gap.lines < 2 && gap.lengthPx > 0.5 * doorPx && gap.lengthPx < 1.6 * doorPx);
  // The last to be closed was the least sure.
  return guesses.reduceRight((best, gap) => {
    const { found, layout, mmPerPx } = best;
    if (sidesOutdoors(gap) > 0 || spacesBeside(best, gap).filter(Boolean).length !== 1) return best;
    const isKept = (bar: Bar): boolean => bar !== gap;
    const opened = planAtScale(
      { ...found, pieces: found.pieces.filter(isKept), gaps: found.gaps.filter(isKept) },
      mmPerPx,
    );
    return opened.layout.spaces.length < layout.spaces.length ? best : opened;
  }, trace);
}

/** The plan at a scale guessed from its doors. */
export function traceWalls(whole: Linework, wallMask: WallMask): WallTrace | undefined {
  const ink = { ...whole, marks: wallMask.marks ?? whole.marks };
  const solids = withoutLeaves(withoutSlivers(withoutArrowheads(coveringBars(wallMask, ink.planPx), ink)), ink);
  const finder = new GapFinder(solids, ink);
  if (finder.solids().length === 0) return undefined;
  const doorPx = usualDoorPx(finder);
  closeGaps(finder, doorPx);

  const isOutdoors = outdoorsTest([...finder.solids(), ...finder.gaps], ink.marks);
  const sidesOutdoors = (bar: Bar): number => pointsBeside(bar, 0.25 * doorPx).filter(isOutdoors).length;
  const pieces = withoutStrays(finder.solids(), finder.gaps, (bar) => sidesOutdoors(bar) === 2, doorPx);
  const found = { pieces, gaps: finder.gaps, dividers: [], finder, wallMask, doorPx, sidesOutdoors };
  return withRecessesOpen(planAtScale(found, DEFAULT_OPENING_SIZES.door.widthMm / doorPx));
}

/** The limits on walls and the kinds of openings depend on the scale, so a plan is made anew for each. */
export function planAtScale(found: FoundWalls, mmPerPx: number): WallTrace {
  const { pieces, finder, wallMask, doorPx, sidesOutdoors } = found;
  const wobblePx = wallMask.style === 'sketched' ? 0.2 * doorPx : 0;
  const slackPx = Math.max(CRACK_PX, 0.12 * doorPx) + wobblePx;
  const bars = withoutStubs(joined(pieces, { slackPx, wobblePx, thickestPx: WALL_THICKNESS_MM.max / mmPerPx }), doorPx);
  const walls = bars
    .map((bar) => toWall(atLeast(bar, (WALL_LENGTH_MM.min + 2) / mmPerPx), mmPerPx))
    .filter(({ wall }) => isWithin(frameOf(wall).lengthMm, WALL_LENGTH_MM));

  const dividers = found.dividers.map((bar) => lineOf(bar, mmPerPx));
  const layout = layoutOf({ ...emptyFloor(), walls: walls.map(({ wall }) => wall), dividers });
  const { lines } = wallMask;
  // Between two lines, a break that lines still cross is wall that was taken for stairs or tiles.
  const gaps = lines
    ? [
        ...found.gaps.filter((gap) => gap.swing || gap.lines === 0),
        ...bars
          .flatMap((bar) => openingsInOutline(bar, lines, finder, doorPx))
          .filter((gap) => gap.swing || sidesOutdoors(gap) > 0),
      ]
    : found.gaps.filter((gap) => wobblePx === 0 || !isUnfittedStroke(gap, doorPx));
  return {
    found,
    bars,
    layout,
    openings: openingsOf(gaps, walls, layout, { mmPerPx, wobblePx, sidesOutdoors, fine: finder.fine }),
    mmPerPx,
  };
}
