import type { Ring, WallFrame } from '../geometry';
import { entriesNotIn } from '../model';
import { fitsCircle, ringsOf } from './enclosedSpaces';
import { type Enclosure, enclosureOf } from './enclosure';
import { type Exposure, exposuresRound } from './exposure';
import { indexFrames } from './frameSearch';
import type { Space } from './types';

/** What lies beside a stretch of a wall. A pier is too narrow to have been measured from inside. */
export interface Neighbour extends Exposure {
  readonly kind: 'outdoors' | 'room' | 'pier';
  readonly space: Space | null;
}

const WIDEST_PIER_MM = 450;
const HAIRLINE_MM = 0.25;

/** What is on either side of each undecided wall, while those walls are still only lines. */
export function neighboursOfUndecided(drawn: readonly WallFrame[], earlier?: Enclosure): Map<WallFrame, Neighbour[]> {
  const frames = drawn.map((frame) =>
    frame.wall.body ? frame : { ...frame, leftMm: HAIRLINE_MM, rightMm: HAIRLINE_MM },
  );
  const undecided = frames.filter(({ wall }) => !wall.body);
  const search = indexFrames(undecided);
  const neighbours = new Map(undecided.map((frame): [WallFrame, Neighbour[]] => [frame, []]));
  const note = (rings: readonly Ring[], space: Space | null): void => {
    const exposures = rings.flatMap((ring) => exposuresRound(ring, search).flat());
    if (exposures.length === 0) return;
    const kind = !space ? 'outdoors' : fitsCircle(space, WIDEST_PIER_MM + 2 * HAIRLINE_MM) ? 'room' : 'pier';
    for (const exposure of exposures) neighbours.get(exposure.frame)?.push({ ...exposure, kind, space });
  };

  const { outsides, enclosed } = enclosureOf(frames, earlier);
  note(outsides, null);
  for (const space of entriesNotIn(enclosed, earlier?.enclosed ?? [])) note(ringsOf(space), space);
  return neighbours;
}
