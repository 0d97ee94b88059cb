export * from './draft';
export { longestFace } from './measuredFace';
export * from './scaleDraft';
