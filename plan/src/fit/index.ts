export * from './clashes';
export * from './flush';
export * from './gaps';
export * from './headroomClashes';
export * from './newStair';
export * from './stairFaults';
export * from './stairPlacing';
