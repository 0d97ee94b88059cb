export * from './clashes';
export * from './flush';
export * from './newItem';
export { withFittingsCarried } from './onWalls';
export * from './gaps';
export * from './headroomClashes';
export * from './newStair';
export * from './stairFaults';
export * from './stairPlacing';
