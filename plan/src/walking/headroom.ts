import { ringContains } from '../geometry';
import { spaceAt } from '../layout';
import { ceilingHeightAt, soffitHeightAt, type Storey, treadAt } from '../storeys';
import type { Position } from './position';

/** From the walker's feet up to the ceiling or the underside of a stair, through any well. Infinity under the sky. */
export function headroomAt(storeys: readonly Storey[], at: Position): number {
  const lowest = storeys.findIndex(({ floor }) => floor.id === (at.tread ?? at).floorId);
  for (const [i, storey] of storeys.entries()) {
    if (i < lowest) continue;
    const space = spaceAt(storey.layout, at);
    const isUnderWell = storeys[i + 1]?.wells.some(({ outline }) => outline.some((ring) => ringContains(ring, at)));
    const soffitsMm = storey.staircases.flatMap((staircase) => {
      const tread = staircase.stair.id === at.tread?.stairId && i === lowest ? undefined : treadAt(staircase, at);
      return tread ? soffitHeightAt(staircase, tread, at) : [];
    });
    const overheadMm = Math.min(space && !isUnderWell ? ceilingHeightAt(storey, at, space) : Infinity, ...soffitsMm);
    if (overheadMm < Infinity || !isUnderWell) return storey.elevationMm + overheadMm - at.footMm;
  }
  return Infinity;
}
