export * from './ceilings';
export * from './finishes';
export * from './stack';
export * from './staircase';
export * from './types';
