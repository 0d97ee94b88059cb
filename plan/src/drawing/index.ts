export * from './camera';
export * from './grid';
export * from './labels';
export * from './lettering';
export * from './picture';
export * from './shapes';
