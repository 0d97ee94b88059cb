export * from './links';
export * from './receipts';
export * from './types';
