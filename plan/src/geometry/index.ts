export * from './box';
export * from './doors';
export * from './gap';
export * from './nearest';
export * from './parts';
export * from './point';
export * from './ring';
export * from './segment';
