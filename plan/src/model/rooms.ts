import type { Room } from './types';

/** Whether the user chose anything for a room. All else in its record is derived from the walls. */
export const hasSettings = ({ name, ceilingHeightMm, floorFinish, wallColour }: Room): boolean =>
  (name ?? ceilingHeightMm ?? floorFinish ?? wallColour) !== undefined;
