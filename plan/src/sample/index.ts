export * from './flat';
