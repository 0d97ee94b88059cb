import { advance, boxAround, directionTo, distance, edgesOf, type Ring, type Segment } from '../geometry';
import { cutsOf, grow, type Layout, memoize, ROUNDING_MM, solidsWithout, spaceAt } from '../layout';
import { fullHeightOf } from './ceilings';
import { ringsNear } from './search';
import { stretchesClearOf, stripBeside } from './spans';
import { middleOfTread } from './staircase';
import type { Storey, Tread, Well } from './types';

export const STAIR_HEADROOM_MM = 2_000;
/** A wall this near to the edge of a well guards it. */
const GUARDED_MM = 100;
const SHORTEST_RAIL_MM = 60;

/** The masonry less its doors and doorways. */
export const wallsInTheWayOf = memoize((layout: Layout) =>
  solidsWithout(
    layout,
    cutsOf(layout).filter(({ opening }) => opening.type !== 'window'),
  ),
);

function railsAlong({ from, to }: Segment, guards: readonly Ring[]): Segment[] {
  const axis = { from, along: directionTo(from, to) };
  const strip = stripBeside(axis, { fromMm: 0, toMm: distance(from, to) }, ROUNDING_MM, GUARDED_MM);
  return stretchesClearOf(axis, strip, guards, SHORTEST_RAIL_MM).map(({ fromMm, toMm }) => ({
    from: advance(from, axis.along, fromMm),
    to: advance(from, axis.along, toMm),
  }));
}

/** The wells that the staircases of one storey cut in the floor above it. */
export function wellsOver(below: Storey, above: Layout): Well[] {
  if (below.staircases.length === 0) return [];
  const walls = wallsInTheWayOf(above);
  const isTooLow = (tread: Tread): boolean =>
    fullHeightOf(below, spaceAt(below.layout, middleOfTread(tread))) - tread.heightMm < STAIR_HEADROOM_MM;
  return below.staircases.map((staircase) => {
    const treads = staircase.treads.slice(staircase.treads.findIndex(isTooLow));
    const outline = joined(treads);
    const { from, to } = staircase.exit;
    const way = stripBeside({ from, along: directionTo(from, to) }, { fromMm: 0, toMm: distance(from, to) }, 0, 10);
    const guards = [...ringsNear(walls)(boxAround(outline.flat(), GUARDED_MM)), way];
    const rails = outline.flatMap(edgesOf).flatMap((edge) => railsAlong(edge, guards));
    return { staircase, treads, outline, rails };
  });
}

/** Growing and shrinking closes the hairlines that rounding leaves between slanted treads. */
const joined = (treads: readonly Tread[]): Ring[] =>
  grow(
    grow(
      treads.map(({ outline }) => outline),
      1,
    ),
    -1,
  );
