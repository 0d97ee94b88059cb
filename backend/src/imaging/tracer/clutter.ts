import { dot } from '@planner/plan/geometry';
import {
  areParallel,
  type Bar,
  groupsOf,
  holds,
  isSquare,
  lengthOf,
  middleOf,
  pxAlong,
  pxLeftOf,
  spanOn,
  touch,
  TOUCH_PX,
} from './bar';
import { type BarEnd, endsOf, type Gap, partitionThicknessPx } from './GapFinder';
import type { Linework } from './linework';
import { marksBesides, sweepsArc } from './symbols';

/** Blur fills the corner where a window's line leaves its jamb. That gives a thin bar which barely leaves a thick one. */
export const withoutSlivers = (bars: readonly Bar[]): Bar[] =>
  bars.filter(
    (bar) =>
      !bars.some((thick) => {
        if (thick.thicknessPx < 1.8 * bar.thicknessPx || !areParallel(thick, bar)) return false;
        const [fromPx, toPx] = spanOn(thick, bar);
        const juttingPx = Math.abs(pxLeftOf(thick, middleOf(bar))) + (bar.thicknessPx - thick.thicknessPx) / 2;
        const isAlongside = fromPx < thick.lengthPx - bar.thicknessPx && toPx > bar.thicknessPx;
        return juttingPx < 2 && isAlongside && Math.max(-fromPx, toPx - thick.lengthPx) < 0.6 * thick.thicknessPx;
      }),
  );

/** Door leaves can be nearly as thick as partitions. They stand at a slant, or at the end of an arc. */
export function withoutLeaves(bars: readonly Bar[], { marks, planPx }: Linework): Bar[] {
  const partitionPx = partitionThicknessPx(bars, planPx);
  const fine = marksBesides(marks, bars);
  const tips = endsOf(bars).filter(({ isTip, bar }) => isTip && bar.lengthPx > 1.5 * bar.thicknessPx);
  // A cupboard's front is as thin as a leaf, but its two ends face each other across the door.
  const isJamb = ({ bar }: BarEnd): boolean =>
    bar.lengthPx < planPx / 25 &&
    tips.some(({ bar: other }) => {
      const apartPx = pxAlong(bar, other.to) - bar.lengthPx;
      const isInLine = dot(bar.along, other.along) < -0.99 && Math.abs(pxLeftOf(bar, other.to)) < partitionPx / 2;
      return isInLine && apartPx > planPx / 60 && apartPx < planPx / 8;
    });
  return bars.filter((bar) => {
    if (bar.lengthPx > planPx / 5) return true;
    const own = tips.filter(({ owner }) => owner === bar);
    const share = bar.thicknessPx / partitionPx;
    // One line of a window, where blur has thickened it.
    if (share < 0.42) return false;
    const isInLine = bars.some(
      (wall) =>
        wall.lengthPx > planPx / 5 && areParallel(wall, bar) && Math.abs(pxLeftOf(wall, middleOf(bar))) < TOUCH_PX,
    );
    if (!isSquare(bar) && !isInLine) return share > (own.length > 0 ? 0.85 : 0.66);
    return (
      share > 0.9 ||
      own.some(isJamb) ||
      !own.some((tip) => (share < 0.6 && bar.lengthPx < planPx / 18) || sweepsArc(fine, tip.bar))
    );
  });
}

/** Keeps the buildings, and the free-standing walls inside them. Compass roses and titles go. */
export function withoutStrays(
  solids: readonly Bar[],
  gaps: readonly Gap[],
  isOutdoors: (bar: Bar) => boolean,
  doorPx: number,
): Bar[] {
  const isAdrift = (gap: Bar): boolean => isOutdoors(gap) && !isSquare(gap);
  const groups = groupsOf([...solids, ...gaps.filter((gap) => !isAdrift(gap))], TOUCH_PX);
  const mostPx = Math.max(...groups.map(lengthOf));
  const isInUse = (bar: Bar): boolean => bar.lengthPx > doorPx && !isOutdoors(bar);
  // A wing of the building counts even while it is open to the outdoors, if it turns a corner.
  const isWing = (group: readonly Bar[]): boolean => {
    const long = group.filter((bar) => bar.lengthPx > Math.max(2 * doorPx, 5 * bar.thicknessPx));
    return lengthOf(group) > 0.15 * mostPx && long.some((bar) => !areParallel(bar, long[0], 0.7));
  };
  const kept = groups.filter((group) => group.some(isInUse) || isWing(group)).flat();
  const spans = (gap: Bar): boolean => [gap.from, gap.to].every((end) => kept.some((bar) => holds(bar, end, TOUCH_PX)));
  return [...kept, ...gaps.filter((gap) => isAdrift(gap) && spans(gap) && (gap.swing || gap.lines > 0))];
}

/** Arrowheads, hinges and letters that touch a wall leave stubs on it. One that links two walls is needed. */
export function withoutStubs(bars: readonly Bar[], doorPx: number): Bar[] {
  let kept = [...bars];
  for (const stub of bars.filter(({ lengthPx }) => lengthPx < 0.3 * doorPx).sort((a, b) => a.lengthPx - b.lengthPx)) {
    const others = kept.filter((bar) => bar !== stub);
    if (
      groupsOf(
        others.filter((bar) => touch(stub, bar, TOUCH_PX)),
        0,
      ).length < 2
    )
      kept = others;
  }
  return kept;
}
