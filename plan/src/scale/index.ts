export * from './draft';
export * from './scaleDraft';
