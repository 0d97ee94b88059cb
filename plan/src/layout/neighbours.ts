import { boxAround, edgesOf, frameOf, type Ring, type WallFrame } from '../geometry';
import type { Wall } from '../model';
import { enclosureOf, fitsCircle, ringsOf } from './enclosedSpaces';
import { type Exposure, exposuresOn } from './exposure';
import { indexFrames } from './frameSearch';
import { wallOutlinesOf } from './wallOutlines';
import type { Space } from './types';
import type { Derived } from './untouchedHoles';

/** What lies beside a stretch of a wall. A pier is too narrow to have been measured from inside. */
export interface Neighbour extends Exposure {
  readonly kind: 'outdoors' | 'room' | 'pier';
  readonly space: Space | null;
}

const WIDEST_PIER_MM = 450;
const HAIRLINE_MM = 0.25;

/** What is on either side of each undecided wall, while those walls are still only lines. */
export function neighboursOfUndecided(walls: readonly Wall[], earlier?: Derived): Map<WallFrame, Neighbour[]> {
  const frames = walls.map((wall) =>
    wall.body ? frameOf(wall) : { ...frameOf(wall), leftMm: HAIRLINE_MM, rightMm: HAIRLINE_MM },
  );
  const undecided = frames.filter(({ wall }) => !wall.body);
  const search = indexFrames(undecided);
  const neighbours = new Map(undecided.map((frame): [WallFrame, Neighbour[]] => [frame, []]));
  const note = (rings: readonly Ring[], space: Space | null): void => {
    const exposures = rings.flatMap(edgesOf).flatMap((edge) => exposuresOn(edge, search));
    if (exposures.length === 0) return;
    const kind = !space ? 'outdoors' : fitsCircle(space, WIDEST_PIER_MM + 2 * HAIRLINE_MM) ? 'room' : 'pier';
    for (const exposure of exposures) neighbours.get(exposure.frame)?.push({ ...exposure, kind, space });
  };

  const { outsides, enclosed } = enclosureOf(wallOutlinesOf(frames, earlier));
  note(outsides, null);
  for (const space of enclosed) if (search(boxAround(space.outline)).length > 0) note(ringsOf(space), space);
  return neighbours;
}
