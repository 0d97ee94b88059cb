export * from './footprint';
export * from './items';
export * from './namedItems';
export * from './parts';
export * from './search';
export * from './solids';
