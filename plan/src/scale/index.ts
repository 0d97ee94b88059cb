export * from './draft';
export * from './faces';
export * from './scaleDraft';
