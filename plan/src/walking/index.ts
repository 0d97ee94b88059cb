export * from './clearance';
export * from './edges';
export * from './tapeTargets';
export * from './obstacles';
export * from './poses';
export * from './tape';
export * from './walker';
