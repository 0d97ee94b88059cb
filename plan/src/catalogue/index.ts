export * from './items';
export * from './parts';
export * from './solids';
