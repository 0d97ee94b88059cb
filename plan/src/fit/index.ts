export * from './clashes';
export * from './flush';
export * from './gaps';
export * from './stairFaults';
export * from './stairPlacing';
