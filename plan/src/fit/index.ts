export * from './clashes';
export * from './flush';
export * from './gaps';
