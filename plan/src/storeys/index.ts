export * from './ceilings';
export * from './finishes';
export * from './headroom';
export * from './search';
export * from './spans';
export * from './stack';
export * from './staircase';
export * from './types';
export { STAIR_HEADROOM_MM, wallsInTheWayOf } from './wells';
