export * from './closing';
export * from './headings';
export * from './items';
export * from './openings';
export * from './parts';
export * from './roomBySize';
export * from './typedWalls';
export * from './walls';
