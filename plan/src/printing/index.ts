export * from './outputs';
export * from './markup';
export { type Paper, PX_PER_PT } from './papers';
export type { PrintLayer, PrintedWords, Printout, PageSize } from './printout';
