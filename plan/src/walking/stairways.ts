import { type Box, boxAround, boxesTouch } from '../geometry';
import type { Staircase, Storey, Tread } from '../storeys';
import { bothOf, indexEdges } from './edges';
import type { Barriers, Obstacles } from './obstacles';
import { itemPrismsOf, lowCeilingsOf, type Prism, treadPrismOf } from './solids';
import { HEADROOM_MM } from './walkers';

/** A staircase that can be climbed, between its two floors. */
export interface Stairway {
  readonly staircase: Staircase;
  readonly below: Obstacles;
  readonly above: Obstacles;
  /** For each tread. */
  readonly barriers: readonly Barriers[];
}

const MARGIN_MM = 50;

function prismsNear(storey: Storey, box: Box, except: Staircase): Prism[] {
  const others = storey.staircases.filter((each) => each !== except);
  const treads = others.flatMap((each) => each.treads.map((tread) => treadPrismOf(each, tread)));
  return [...itemPrismsOf(storey), ...treads].filter(({ outline }) => boxesTouch(box, boxAround(outline)));
}

/** On each tread the walker meets whatever, of either floor, is between its knees and the top of its head. */
export function stairwayOf(staircase: Staircase, below: Obstacles, above: Obstacles): Stairway {
  const { widthMm, highestSillMm } = below.walker;
  const reachMm = widthMm / 2 + MARGIN_MM;
  const around = boxAround(staircase.pieceOutlines.flat(), reachMm);
  const floors = [below, above].map((obstacles) => ({
    obstacles,
    prisms: prismsNear(obstacles.storey, around, staircase),
    liftMm: obstacles.storey.elevationMm - below.storey.elevationMm,
  }));

  function barriersOn({ outline, heightMm }: Tread): Barriers {
    const isMet = (bottomMm: number, topMm: number): boolean =>
      topMm > heightMm + highestSillMm && bottomMm < heightMm + HEADROOM_MM;
    const rings = [
      ...floors.flatMap(({ prisms, liftMm }) =>
        prisms.flatMap((prism) => (isMet(liftMm + prism.bottomMm, liftMm + prism.topMm) ? [prism.outline] : [])),
      ),
      ...lowCeilingsOf(above.storey, heightMm + HEADROOM_MM - floors[1].liftMm, widthMm / 2),
    ];
    const solids = floors
      .filter(({ obstacles, liftMm }) => isMet(liftMm, liftMm + obstacles.storey.ceilingMm))
      .reduce((all, { obstacles }) => bothOf(all, obstacles.walls), indexEdges(rings));
    const box = boxAround(outline, reachMm);
    const sides = staircase.sides.filter(
      ({ from, to, toMm }) => Math.abs(toMm - heightMm) < HEADROOM_MM && boxesTouch(box, boxAround([from, to])),
    );
    const edges = [...sides, ...solids.edgesIn(box)];
    return { edgesNear: () => edges, covers: solids.covers };
  }

  return { staircase, below, above, barriers: staircase.treads.map(barriersOn) };
}
