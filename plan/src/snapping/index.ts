export * from './picking';
export * from './snap';
