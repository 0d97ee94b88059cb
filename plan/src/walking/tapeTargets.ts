import { elevationMm } from '../catalogue';
import { boxAround, cross, directionTo, dot, indexByBox, itemOutline, openingOutline, ringContains } from '../geometry';
import { cutsOf, type Layout } from '../layout';
import type { Point } from '../model';

/** The sine of the slightest bend in a wall that counts as a corner. */
export const LEAST_BEND = 0.1;

/** An upright edge that the tape hooks on: a corner of a wall or an item, or the side of an opening. */
export interface Post extends Point {
  readonly bottomMm: number;
  readonly topMm: number;
  readonly jamb?: { readonly openingId: string; readonly onLeftFace: boolean };
}

/** What the tape can catch on, on one floor. */
export interface TapeTargets {
  readonly posts: readonly Post[];
  readonly ceilingHeightMm: number;
}

function postsOf(layout: Layout, ceilingHeightMm: number): Post[] {
  const cuts = cutsOf(layout);
  const cutsNear = indexByBox(cuts, ({ outline }) => boxAround(outline));
  const corners = layout.solids.flatMap((ring) =>
    ring.filter((corner, i) => {
      const [before, after] = [directionTo(ring.at(i - 1)!, corner), directionTo(corner, ring[(i + 1) % ring.length])];
      const bends = Math.abs(cross(before, after)) > LEAST_BEND || dot(before, after) < 0;
      return bends && !cutsNear(boxAround([corner])).some(({ outline }) => ringContains(outline, corner));
    }),
  );
  return [
    ...corners.map(({ x, y }) => ({ x, y, bottomMm: 0, topMm: ceilingHeightMm })),
    ...cuts.flatMap(({ frame, opening }) =>
      openingOutline(frame, opening).map((corner, i) => ({
        ...corner,
        bottomMm: opening.sillMm,
        topMm: Math.min(ceilingHeightMm, opening.sillMm + opening.heightMm),
        jamb: { openingId: opening.id, onLeftFace: i < 2 },
      })),
    ),
    ...layout.floor.items.flatMap((item) => {
      const bottomMm = elevationMm(item, ceilingHeightMm);
      return itemOutline(item).map((corner) => ({ ...corner, bottomMm, topMm: bottomMm + item.heightMm }));
    }),
  ];
}

export const tapeTargetsOf = (layout: Layout, ceilingHeightMm: number): TapeTargets => ({
  posts: postsOf(layout, ceilingHeightMm),
  ceilingHeightMm,
});
