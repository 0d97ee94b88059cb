import { type Layout, memoize, roomSettingsOf, type Space, spaceAt } from '../layout';
import type { FloorFinish, WallColour } from '../model';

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

/** The first that fits is taken, so "Bedroom with en suite" is a bedroom and "Guest bathroom" a bathroom. */
const BY_NAME: readonly (readonly [RegExp, RoomFinishes])[] = [
  [/bed\s?room.*(with|and|[+&])/i, { ...LIVING_ROOM, wallColour: 'blue' }],
  [/\bbath|shower|toilet|\bw\.?c\b|\ben[\s-]?suite|cloak|\b(wet|wash|powder|rest)\s?room|\bloo\b/i, BATHROOM],
  [/living|lounge|\bdin(ing|er)/i, LIVING_ROOM],
  [/kitchen|utility|laundry|pantry|garage/i, { ...LIVING_ROOM, floorFinish: 'tiles' }],
  [/\bbed|nursery|guest|master|suite/i, { ...LIVING_ROOM, wallColour: 'blue' }],
  [/study|office/i, { ...LIVING_ROOM, wallColour: 'sage' }],
];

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
  const named = room && BY_NAME.find(([words]) => words.test(room.name ?? ''));
  const guess = named?.[1] ?? (spacesWithBathroomItems(layout).has(space) ? BATHROOM : LIVING_ROOM);
  return {
    floorFinish: room?.floorFinish ?? guess.floorFinish,
    wallColour: room?.wallColour ?? guess.wallColour,
    hasTiledWalls: guess.hasTiledWalls && room?.wallColour === undefined,
  };
}
