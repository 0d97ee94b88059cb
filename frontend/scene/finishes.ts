import { type Layout, memoize, type Space } from '@planner/plan/layout';
import { roomFinishesOf, WALL_PAINTS } from '@planner/plan/storeys';
import { type Rgb, rgb } from './MeshBuilder';

/** The floor shader tells these apart by number. A plank is one piece of wood, such as a tread. */
export const FLOORING = { boards: 0, tiles: 1, paving: 2, carpet: 3, plank: 4 } as const;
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
  carpet: rgb('#C4BBAD'),
  plank: rgb('#CBA377'),
};
export const JOINERY = rgb('#FFFEFB');
export const HANDRAIL = rgb('#A67C52');
export const STEEL = rgb('#9AA1AA');
export const CEILING = rgb('#FBFAF7');
export const WALL_TOP = rgb('#3A4354');
export const SLATE = rgb('#77808D');

export const OUTDOORS: Finish = { flooring: 'paving', wall: rgb('#F6F2EB') };

const finishesIn = memoize((layout: Layout) =>
  memoize((space: Space): Finish => {
    const { floorFinish, wallColour, hasTiledWalls } = roomFinishesOf(layout, space);
    return { flooring: floorFinish, wall: rgb(WALL_PAINTS[wallColour]), tiledWalls: hasTiledWalls };
  }),
);

export const finishOf = (layout: Layout, space: Space | undefined): Finish =>
  space ? finishesIn(layout)(space) : OUTDOORS;
