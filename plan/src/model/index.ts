export * from './create';
export * from './limits';
export * from './measurements';
export * from './namedItem';
export * from './names';
export * from './outcome';
export * from './sides';
export * from './types';
