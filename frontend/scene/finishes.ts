import { type Layout, roomOf, type Space, spaceAt } from '@planner/plan/layout';
import { type Rgb, rgb } from './MeshBuilder';

/** The floor shader tells these apart by number. */
export const FLOORING = { boards: 0, tiles: 1, paving: 2 } as const;
export type Flooring = keyof typeof FLOORING;

export interface Finish {
  readonly flooring: Flooring;
  readonly wall: Rgb;
  readonly tiledWalls?: boolean;
}

export const FLOOR_COLOURS: Record<Flooring, Rgb> = {
  boards: rgb('#D3B088'),
  tiles: rgb('#C9CCCB'),
  paving: rgb('#E9E6DF'),
};
export const JOINERY = rgb('#FFFEFB');
export const CEILING = rgb('#FBFAF7');
export const WALL_TOP = rgb('#3A4354');

export const LIVING: Finish = { flooring: 'boards', wall: rgb('#EEE8DE') };
export const OUTDOORS: Finish = { flooring: 'paving', wall: rgb('#F6F2EB') };
const BATHROOM: Finish = { flooring: 'tiles', wall: rgb('#EDF0EF'), tiledWalls: true };

const BY_NAME: readonly [RegExp, Finish][] = [
  [/bath|shower|toilet|\bwc\b|suite|cloak/i, BATHROOM],
  [/living|lounge|din(ing|er)/i, LIVING],
  [/kitchen|utility|laundry|pantry|garage/i, { ...LIVING, flooring: 'tiles' }],
  [/bed|nursery|guest/i, { ...LIVING, wall: rgb('#D9E1E8') }],
  [/study|office/i, { ...LIVING, wall: rgb('#DDE4D7') }],
];

const BATHROOM_ITEMS = ['bath', 'wc'];

/** A room is decorated by its name, or else by what stands in it. */
export function finishesOf(layout: Layout): (space: Space) => Finish {
  const bathrooms = new Set(
    layout.floor.items
      .filter(({ catalogId }) => BATHROOM_ITEMS.includes(catalogId))
      .map((item) => spaceAt(layout, item)),
  );
  return (space) => {
    const name = roomOf(layout, space)?.name;
    const named = name === undefined ? undefined : BY_NAME.find(([words]) => words.test(name));
    return named?.[1] ?? (bathrooms.has(space) ? BATHROOM : LIVING);
  };
}
