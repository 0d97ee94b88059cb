export * from './flat';
export * from './house';
