export * from './create';
export * from './limits';
export * from './outcome';
export * from './types';
