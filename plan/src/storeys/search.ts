import { boxAround, type BoxSearch, indexByBox, type Ring } from '../geometry';
import { memoize } from '../layout';
import type { Stair } from '../model';
import { staircaseOf } from './staircase';
import type { Staircase, Storey, Well } from './types';

/** A ring whose box is clear of an area changes nothing in it, so clipping can leave that ring out. */
export const ringsNear = memoize((rings: readonly Ring[]): BoxSearch<Ring> =>
  indexByBox(rings, (ring) => boxAround(ring)),
);

export const staircasesNear = memoize(({ staircases }: Storey): BoxSearch<Staircase> =>
  indexByBox(staircases, ({ outline }) => boxAround(outline.flat())),
);

export const wellsNear = memoize(({ wells }: Storey): BoxSearch<Well> =>
  indexByBox(wells, ({ outline }) => boxAround(outline.flat())),
);

export const stairOutlinesNear = memoize((stairs: readonly Stair[]): BoxSearch<Ring> =>
  ringsNear(stairs.flatMap((stair) => staircaseOf(stair, 0).outline)),
);
