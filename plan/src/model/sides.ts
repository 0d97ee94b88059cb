/** Seen from the wall's start. The left normal is (dy, -dx). */
export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type WallEnd = 'start' | 'end';
