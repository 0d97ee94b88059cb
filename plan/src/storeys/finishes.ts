import { type Layout, memoize, roomSettingsOf, type Space, spaceAt } from '../layout';
import type { FloorFinish, WallColour } from '../model';
import { type RoomUse, roomUseOf } from './roomUses';

export interface RoomFinishes {
  readonly floorFinish: FloorFinish;
  readonly wallColour: WallColour;
  /** A bathroom's walls, until a colour is chosen for them. */
  readonly hasTiledWalls: boolean;
}

/** The paint, for swatches and for 3D. */
export const WALL_PAINTS: Record<WallColour, string> = {
  white: '#F1F2F0',
  cream: '#EEE8DE',
  grey: '#CFD0CE',
  sage: '#CBD8C3',
  blue: '#D2DEE9',
  navy: '#4A5D7E',
  blush: '#EDD5CE',
  terracotta: '#CE8C6E',
};

const LIVING_ROOM: RoomFinishes = { floorFinish: 'boards', wallColour: 'cream', hasTiledWalls: false };
const BATHROOM: RoomFinishes = { floorFinish: 'tiles', wallColour: 'white', hasTiledWalls: true };

const BY_USE: Record<RoomUse, RoomFinishes> = {
  living: LIVING_ROOM,
  bedroom: { ...LIVING_ROOM, wallColour: 'blue' },
  bathroom: BATHROOM,
  kitchen: { ...LIVING_ROOM, floorFinish: 'tiles' },
  study: { ...LIVING_ROOM, wallColour: 'sage' },
};

const BATHROOM_ITEMS = ['bath', 'wc', 'shower'];

const spacesWithBathroomItems = memoize(
  (layout: Layout) =>
    new Set(
      layout.floor.items
        .filter(({ catalogId }) => BATHROOM_ITEMS.includes(catalogId))
        .map((item) => spaceAt(layout, item)),
    ),
);

/** What was chosen for a room. The rest is guessed from its name, or else from what stands in it. */
export function roomFinishesOf(layout: Layout, space: Space): RoomFinishes {
  const room = roomSettingsOf(layout, space);
  const use = roomUseOf(room?.name);
  const guess = BY_USE[use ?? (spacesWithBathroomItems(layout).has(space) ? 'bathroom' : 'living')];
  return {
    floorFinish: room?.floorFinish ?? guess.floorFinish,
    wallColour: room?.wallColour ?? guess.wallColour,
    hasTiledWalls: guess.hasTiledWalls && room?.wallColour === undefined,
  };
}
