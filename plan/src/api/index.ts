export * from './receipts';
export * from './types';
