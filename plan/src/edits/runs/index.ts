export * from './addLeg';
export { closingLeg } from './closing';
export { headingOf, lengthOf, startRun, typedLeg, withHeight } from './legs';
export * from './turns';
export type { ClosingError, Leg, TypedWall, WallRun } from './types';
