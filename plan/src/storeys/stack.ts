import { type Layout, layoutOf } from '../layout';
import { DEFAULT_CEILING_HEIGHT_MM, DEFAULT_SLAB_MM, type Floor, MAX_FLOORS } from '../model';
import { staircaseOf } from './staircase';
import type { Building, Storey, Well } from './types';
import { wellsOver } from './wells';

/** From the lowest up. A design lists them in the order in which they were made. */
export const floorsByLevel = ({ floors }: Pick<Building, 'floors'>): Floor[] =>
  [...floors].sort((a, b) => a.level - b.level);

type Placing = Pick<Storey, 'floor' | 'elevationMm' | 'ceilingMm' | 'isTop'>;

/** The layout and the wells are derived when first read, so that showing one floor does not derive all ten. */
function deriveStorey(placing: Placing, stairsBelow: Storey | undefined): Storey {
  const { floor, ceilingMm } = placing;
  const slabMm = floor.slabMm ?? DEFAULT_SLAB_MM;
  let layout: Layout | undefined;
  let wells: readonly Well[] | undefined;
  return {
    ...placing,
    slabMm,
    staircases: (floor.stairs ?? []).map((stair) => staircaseOf(stair, ceilingMm + slabMm)),
    get layout() {
      return (layout ??= layoutOf(floor));
    },
    get wells() {
      return (wells ??= stairsBelow ? wellsOver(stairsBelow, this.layout) : []);
    },
  };
}

/** Undo keeps hundreds of designs alive, so only the latest storeys are kept. */
const STOREYS_KEPT = 2 * MAX_FLOORS;
const recent: { storey: Storey; stairsBelow: Storey | undefined }[] = [];

function storeyPlaced(placing: Placing, stairsBelow: Storey | undefined): Storey {
  const place = recent.findIndex(
    ({ storey, stairsBelow: known }) =>
      storey.floor === placing.floor &&
      storey.elevationMm === placing.elevationMm &&
      storey.ceilingMm === placing.ceilingMm &&
      storey.isTop === placing.isTop &&
      known === stairsBelow,
  );
  const entry = place < 0 ? { storey: deriveStorey(placing, stairsBelow), stairsBelow } : recent.splice(place, 1)[0];
  recent.unshift(entry);
  recent.splice(STOREYS_KEPT);
  return entry.storey;
}

/** The floors stacked, from the lowest up. A storey that an edit left alone stays the same object. */
export function storeysOf(building: Building): Storey[] {
  const storeys: Storey[] = [];
  for (const floor of floorsByLevel(building)) {
    const below = storeys.at(-1);
    const placing = {
      floor,
      elevationMm: below ? below.elevationMm + below.ceilingMm + below.slabMm : 0,
      ceilingMm: floor.ceilingHeightMm ?? building.ceilingHeightMm,
      isTop: storeys.length === building.floors.length - 1,
    };
    storeys.push(storeyPlaced(placing, below?.staircases.length ? below : undefined));
  }
  return storeys;
}

/** A floor's storey and the one above it. The floor may be a newer version of one in the building, as during a drag. */
export function storeysFrom(building: Building, floor: Floor): [storey: Storey, above: Storey | undefined] {
  const floors = building.floors.map((each) => (each.id === floor.id ? floor : each));
  if (!floors.includes(floor)) floors.push(floor);
  const storeys = storeysOf({ floors, ceilingHeightMm: building.ceilingHeightMm });
  const place = storeys.findIndex((each) => each.floor === floor);
  return [storeys[place], storeys.at(place + 1)];
}

export const storeyOf = (building: Building, floor: Floor): Storey => storeysFrom(building, floor)[0];

/** A floor as if it had none above or below it, which is enough for its ceilings. */
export const storeyAlone = (floor: Floor, ceilingHeightMm = DEFAULT_CEILING_HEIGHT_MM): Storey =>
  storeysOf({ floors: [floor], ceilingHeightMm })[0];
