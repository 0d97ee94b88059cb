export * from './draft';
export { longestFace } from './measuredFace';
export * from './scaleDraft';
export * from './scaleCheck';
export * from './scalePoints';
