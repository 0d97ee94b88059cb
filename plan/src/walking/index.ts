export * from './clearance';
export * from './edges';
export * from './marks';
export * from './obstacles';
export * from './spots';
export * from './tape';
export * from './walker';
