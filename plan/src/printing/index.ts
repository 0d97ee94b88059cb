export * from './outputs';
export * from './markup';
export { type Paper, PX_PER_PT } from './papers';
export type { Layer, PrintedWords, Printout, Size } from './printout';
